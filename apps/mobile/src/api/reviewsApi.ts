import { reviewSchema, type ReviewForm } from "@mashta/domain";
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

export function saveReview(firebase: FirebaseHandles, campId: string, form: ReviewForm) {
  return call(firebase, "saveReview", { campId, ...form });
}

export function deleteReview(firebase: FirebaseHandles, campId: string) {
  return call(firebase, "deleteReview", { campId });
}

export function saveReply(firebase: FirebaseHandles, reviewId: string, reply: string) {
  return call(firebase, "saveReply", { reviewId, reply });
}

export function deleteReply(firebase: FirebaseHandles, reviewId: string) {
  return call(firebase, "deleteReply", { reviewId });
}
