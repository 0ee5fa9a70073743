import type { Account, Camp, Target, Review, TargetRef } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCamp } from "../camps/campAccess";
import { camps, reviews } from "../collections";
import { db } from "../firebase";
import { readReview } from "../reviews/reviewAccess";

/** What a target names: a review with its camp, or else the camp itself. */
export type Content = { camp: Camp; review?: Review };

export async function readContent(
  tx: Transaction,
  caller: Account,
  { targetKind, targetId }: TargetRef,
): Promise<Content> {
  return targetKind === "review"
    ? readReview(tx, caller, targetId)
    : { camp: await readCamp(tx, caller, targetId) };
}

export function itemOf({ camp, review }: Content): Target {
  return review ?? camp;
}

export function ownerIdOf({ camp, review }: Content): string {
  return review ? review.authorId : camp.ownerId;
}

export function documentOf({ targetKind, targetId }: TargetRef) {
  return db.collection(targetKind === "review" ? reviews.path : camps.path).doc(targetId);
}

/** No card or rating depends on `reported`, so it is written by itself. */
export function setReported(tx: Transaction, target: TargetRef, reported: boolean): void {
  tx.update(documentOf(target), { reported });
}
