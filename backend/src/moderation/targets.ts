import type { Account, Camp, Review, TargetRef } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCamp } from "../camps/campAccess";
import { changeCamp } from "../camps/campStore";
import { readReview } from "../reviews/reviewAccess";
import { changeReview } from "../reviews/reviewStore";

/** A target with its documents. A review and a reply have both; a camp has no `review`. */
export type StoredTarget = TargetRef & { camp: Camp; review?: Review };

export async function readTarget(
  tx: Transaction,
  caller: Account,
  ref: TargetRef,
): Promise<StoredTarget> {
  if (ref.targetKind === "camp") return { ...ref, camp: await readCamp(tx, caller, ref.targetId) };
  return { ...ref, ...(await readReview(tx, caller, ref.targetId)) };
}

/** Who wrote the target. */
export function ownerIdOf({ targetKind, camp, review }: StoredTarget): string {
  return review && targetKind === "review" ? review.authorId : camp.ownerId;
}

export function isReported({ targetKind, camp, review }: StoredTarget): boolean {
  if (!review) return camp.reported;
  return targetKind === "reply" ? review.replyReported : review.reported;
}

export function setReported(tx: Transaction, target: StoredTarget, reported: boolean): void {
  const { targetKind, camp, review } = target;
  if (!review) changeCamp(tx, camp, { reported });
  else if (targetKind === "reply") changeReview(tx, { camp, review }, { replyReported: reported });
  else changeReview(tx, { camp, review }, { reported });
}
