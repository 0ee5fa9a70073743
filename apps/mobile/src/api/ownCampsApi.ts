import { campSchema, reviewSchema, type CallInput } from "@mashta/domain";
import { collection, limit, orderBy, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readAll } from "./documents";

/** The most new reviews that are counted per camp. */
const MOST_NEW_REVIEWS = 100;

export function fetchOwnCamps({ db }: FirebaseHandles, uid: string) {
  return readAll(query(collection(db, "camps"), where("ownerId", "==", uid)), campSchema);
}

export function fetchReviewsAfter({ db }: FirebaseHandles, campId: string, createdAt: number) {
  const newer = query(
    collection(db, "reviews"),
    where("campId", "==", campId),
    where("status", "==", "visible"),
    where("createdAt", ">", createdAt),
    orderBy("createdAt", "desc"),
    limit(MOST_NEW_REVIEWS),
  );
  return readAll(newer, reviewSchema);
}

export function saveCamp(firebase: FirebaseHandles, input: CallInput<"saveCamp">) {
  return call(firebase, "saveCamp", input);
}

export function setCampPaused(firebase: FirebaseHandles, input: CallInput<"setCampPaused">) {
  return call(firebase, "setCampPaused", input);
}

export function confirmCamp(firebase: FirebaseHandles, campId: string) {
  return call(firebase, "confirmCamp", { campId });
}

export function deleteCamp(firebase: FirebaseHandles, campId: string, revision: number) {
  return call(firebase, "deleteCamp", { campId, revision });
}
