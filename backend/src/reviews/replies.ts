import { Problem, type CallData, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { reviews } from "../collections";
import { transact } from "../database";
import { recordDecision } from "../moderation/decisionLog";
import { readReview } from "./reviewAccess";

export function saveReply(uid: string, { reviewId, reply }: CallData<"saveReply">) {
  return transact(async (tx) => {
    const { review, camp } = await readReview(tx, await readCaller(tx, uid), reviewId);
    if (camp.ownerId !== uid) throw new Problem("notAllowed");
    return setReply(tx, review, reply);
  });
}

export function deleteReply(uid: string, { reviewId }: CallData<"deleteReply">) {
  return transact(async (tx) => {
    const caller = await readCaller(tx, uid);
    const { review, camp } = await readReview(tx, caller, reviewId);
    const isOwner = camp.ownerId === uid;
    if (!isOwner && caller.role !== "supervisor") throw new Problem("notAllowed");
    if (review.reply === null) return review;

    if (!isOwner) recordDecision(tx, caller, { camp, review }, "removeReply");
    return setReply(tx, review, null);
  });
}

function setReply(tx: Transaction, review: Review, reply: string | null): Review {
  tx.update(reviews.doc(review.id), { reply });
  return { ...review, reply };
}
