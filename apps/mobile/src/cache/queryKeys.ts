import type { Account, AlbumPhoto, Camp, CampPhoto, Review } from "@mashta/domain";
import type { DataTag, InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Cursor, Page } from "../api/documents";

export type Pages<Item> = InfiniteData<Page<Item>, Cursor | null>;

function key<Data>(...parts: unknown[]) {
  return parts as QueryKey as DataTag<QueryKey, Data, Error>;
}

/** The first part of every key whose data is for one account's eyes only. */
export const PRIVATE = "private";

/** Every query's key, typed with the data that it holds. */
export const keys = {
  album: key<Pages<AlbumPhoto>>("album"),
  allCamps: ["camp"],
  camp: (campId: string) => key<Camp | null>("camp", campId),
  newestReviews: (campId: string) => key<Review[]>("reviews", campId, "newest"),
  allReviews: ["reviews"],
  reviews: (campId: string) => key<Pages<Review>>("reviews", campId),

  account: (uid: string | null) => key<Account | null>(PRIVATE, "account", uid),
  allOwnCamps: [PRIVATE, "camps"],
  ownCamps: (uid: string | null) => key<Camp[]>(PRIVATE, "camps", uid),
  ownReview: (uid: string | null, campId: string) =>
    key<Review | null>(PRIVATE, "review", uid, campId),
  campPhotos: (campId: string) => key<CampPhoto[]>(PRIVATE, "photos", campId),
  idToken: (uid: string | null) => key<string>(PRIVATE, "idToken", uid),
  moderation: [PRIVATE, "moderation"],
  allQueues: [PRIVATE, "moderation", "queue"],
};
