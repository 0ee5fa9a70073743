import { reviewSchema, type Review, type ReviewForm } from "@mashta/domain";
import { collection, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readAll, readPage, type Cursor } from "./documents";

function reviewsOf({ db }: FirebaseHandles, campId: string) {
  return query(collection(db, "reviews"), where("campId", "==", campId));
}

export function fetchReviews(firebase: FirebaseHandles, campId: string, after: Cursor | null) {
  const visible = query(reviewsOf(firebase, campId), where("status", "==", "visible"));
  return readPage(visible, reviewSchema, after);
}

/** A query, because the rules refuse to get a review that does not exist. */
export async function fetchOwnReview(firebase: FirebaseHandles, campId: string, uid: string) {
  const own = query(reviewsOf(firebase, campId), where("authorId", "==", uid));
  const [review] = await readAll(own, reviewSchema);
  return review ?? null;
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
