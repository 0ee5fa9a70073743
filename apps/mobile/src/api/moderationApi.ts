import {
  campSchema,
  reportSchema,
  reviewSchema,
  type Target,
  type TargetRef,
} from "@mashta/domain";
import { collection, getCount, limit, orderBy, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { request } from "../services/network";
import { call } from "./call";
import { readAll, readPage, type Cursor, type Page } from "./documents";

const REASONS_SHOWN = 5;

export type ModerationQueue = { targetKind: TargetRef["targetKind"]; state: "reported" | "hidden" };

export function fetchModerationQueue(
  { db }: FirebaseHandles,
  { targetKind, state }: ModerationQueue,
  after: Cursor | null,
): Promise<Page<Target>> {
  const isHidden = where("status", "==", "hidden");
  const isReported = where("reported", "==", true);
  if (targetKind === "review") {
    const reviews = query(collection(db, "reviews"), state === "hidden" ? isHidden : isReported);
    return readPage(reviews, reviewSchema, after);
  }
  // A reported camp that has become a draft again is its owner's alone.
  const conditions =
    state === "hidden" ? [isHidden] : [isReported, where("status", "==", "published")];
  return readPage(query(collection(db, "camps"), ...conditions), campSchema, after);
}

export async function countReported({ db }: FirebaseHandles) {
  const isReported = where("reported", "==", true);
  const reviews = query(collection(db, "reviews"), isReported);
  const camps = query(collection(db, "camps"), isReported, where("status", "==", "published"));
  const counts = await request("read", () => Promise.all([getCount(reviews), getCount(camps)]));
  return counts.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}

/** How many reports are open against a camp or review, and the newest of them. */
export async function fetchOpenReports({ db }: FirebaseHandles, targetId: string) {
  const open = query(
    collection(db, "reports"),
    where("targetId", "==", targetId),
    where("open", "==", true),
    orderBy("createdAt", "desc"),
  );
  const newest = await readAll(query(open, limit(REASONS_SHOWN)), reportSchema);
  if (newest.length < REASONS_SHOWN) return { newest, count: newest.length };
  const total = await request("read", () => getCount(open));
  return { newest, count: total.data().count };
}

export function reportTarget(firebase: FirebaseHandles, target: TargetRef, reason: string) {
  return call(firebase, "reportTarget", { ...target, reason });
}

export function hideTarget(firebase: FirebaseHandles, target: TargetRef, reason: string) {
  return call(firebase, "hideTarget", { ...target, reason });
}

export function unhideTarget(firebase: FirebaseHandles, target: TargetRef) {
  return call(firebase, "unhideTarget", target);
}

export function dismissReports(firebase: FirebaseHandles, target: TargetRef) {
  return call(firebase, "dismissReports", target);
}
