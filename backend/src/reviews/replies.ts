import { Problem, replyRefOf, type CallData, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { transact } from "../database";
import { closeReportsAndDecide } from "../moderation/deciding";
import { recordDecision } from "../moderation/decisionLog";
import { hasOpenReport } from "../moderation/reporting";
import { requireRevision } from "../revisions";
import { readReview } from "./reviewAccess";
import { changeReview } from "./reviewStore";

export function saveReply(uid: string, { reviewId, revision, reply }: CallData<"saveReply">) {
  return transact(async (tx) => {
    const { review, camp } = await readReview(tx, await readCaller(tx, uid), reviewId);
    if (camp.ownerId !== uid) throw new Problem("notAllowed");
    requireRevision(review.replyRevision, revision);

    // A reported reply is still reported when it is deleted and written again.
    const replyReported = await hasOpenReport(tx, replyRefOf(review));
    const changes = { reply, replyReported, repliedAt: Date.now(), replyRevision: revision + 1 };
    return changeReview(tx, { camp, review }, changes);
  });
}

/** The camp's owner deletes their own reply. For anyone else, this is a supervisor's decision. */
export async function deleteReply(uid: string, { reviewId, revision }: CallData<"deleteReply">) {
  const read = async (tx: Transaction) => readReview(tx, await readCaller(tx, uid), reviewId);
  const isOwner = (await transact(read)).camp.ownerId === uid;
  if (isOwner) return transact(async (tx) => clearReply(tx, await read(tx), revision));

  const reply = { targetKind: "reply", targetId: reviewId } as const;
  return closeReportsAndDecide(uid, reply, async (tx, supervisor, target) => {
    const found = await read(tx);
    if (found.review.reply !== null) recordDecision(tx, supervisor, target, "removeReply");
    return clearReply(tx, found, revision);
  });
}

function clearReply(tx: Transaction, found: { camp: Camp; review: Review }, revision: number) {
  if (found.review.reply === null) return found.review;
  requireRevision(found.review.replyRevision, revision);

  const noReply = { reply: null, replyReported: false, repliedAt: null };
  return changeReview(tx, found, { ...noReply, replyRevision: revision + 1 });
}
