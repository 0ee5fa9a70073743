import { Problem, replyRefOf, type CallData, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { transact } from "../database";
import { hasOpenReport } from "../moderation/reporting";
import { requireRevision } from "../revisions";
import { readReview } from "./reviewAccess";
import { changeReview } from "./reviewStore";

export function saveReply(uid: string, { reviewId, revision, reply }: CallData<"saveReply">) {
  return transact(async (tx) => {
    const { review, camp } = await readAsCampOwner(tx, uid, reviewId);
    requireRevision(review.replyRevision, revision);

    // A reported reply is still reported when it is deleted and written again.
    const replyReported = await hasOpenReport(tx, replyRefOf(review));
    const changes = { reply, replyReported, repliedAt: Date.now(), replyRevision: revision + 1 };
    return changeReview(tx, { camp, review }, changes);
  });
}

export function deleteReply(uid: string, { reviewId, revision }: CallData<"deleteReply">) {
  return transact(async (tx) => clearReply(tx, await readAsCampOwner(tx, uid, reviewId), revision));
}

export function clearReply(
  tx: Transaction,
  found: { camp: Camp; review: Review },
  revision: number,
) {
  if (found.review.reply === null) return found.review;
  requireRevision(found.review.replyRevision, revision);

  const noReply = { reply: null, replyReported: false, repliedAt: null };
  return changeReview(tx, found, { ...noReply, replyRevision: revision + 1 });
}

async function readAsCampOwner(tx: Transaction, uid: string, reviewId: string) {
  const found = await readReview(tx, await readCaller(tx, uid), reviewId);
  if (found.camp.ownerId !== uid) throw new Problem("notAllowed");
  return found;
}
