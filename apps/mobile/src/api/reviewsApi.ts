import { deletedReviewSchema, reviewSchema, type Review, type ReviewForm } from "@mashta/domain";
import { collection, doc, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { request } from "../services/network";
import { call } from "./call";
import { readAll, readOne, readPage, type Cursor } from "./documents";

export const REVIEWS_ON_CAMP_PAGE = 3;

function visibleReviews({ db }: FirebaseHandles, campId: string) {
  const reviews = collection(db, "reviews");
  return query(reviews, where("campId", "==", campId), where("status", "==", "visible"));
}

/** A query, because the rules refuse to get a document that does not exist. */
function byAuthor({ db }: FirebaseHandles, path: string, campId: string, uid: string) {
  return query(collection(db, path), where("campId", "==", campId), where("authorId", "==", uid));
}

export async function fetchNewestReviews(firebase: FirebaseHandles, campId: string) {
  const visible = visibleReviews(firebase, campId);
  const { items } = await readPage(visible, reviewSchema, null, REVIEWS_ON_CAMP_PAGE);
  return items;
}

export function fetchReviews(firebase: FirebaseHandles, campId: string, after: Cursor | null) {
  return readPage(visibleReviews(firebase, campId), reviewSchema, after);
}

export function fetchReview({ db }: FirebaseHandles, reviewId: string) {
  return readOne(doc(db, "reviews", reviewId), reviewSchema);
}

export async function fetchOwnReview(firebase: FirebaseHandles, campId: string, uid: string) {
  const [review] = await readAll(byAuthor(firebase, "reviews", campId, uid), reviewSchema);
  return review ?? null;
}

/** The revision that a new review is made from: 0, unless the author has deleted one before. */
export async function fetchFirstRevision(firebase: FirebaseHandles, campId: string, uid: string) {
  const tombstones = byAuthor(firebase, "deletedReviews", campId, uid);
  const [tombstone] = await request("beforeWrite", () => readAll(tombstones, deletedReviewSchema));
  return tombstone?.revision ?? 0;
}

export function saveReview(
  firebase: FirebaseHandles,
  campId: string,
  revision: number,
  form: ReviewForm,
) {
  return call(firebase, "saveReview", { campId, revision, ...form });
}

export function deleteReview(firebase: FirebaseHandles, { campId, revision }: Review) {
  return call(firebase, "deleteReview", { campId, revision });
}

export function saveReply(firebase: FirebaseHandles, review: Review, reply: string) {
  return call(firebase, "saveReply", {
    reviewId: review.id,
    revision: review.replyRevision,
    reply,
  });
}

export function deleteReply(firebase: FirebaseHandles, review: Review) {
  return call(firebase, "deleteReply", { reviewId: review.id, revision: review.replyRevision });
}
