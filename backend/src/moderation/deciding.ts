import { Problem, type Account, type CallData, type Camp, type TargetRef } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readSupervisor } from "../accounts/caller";
import { changeCamp } from "../camps/campStore";
import { reports, users } from "../collections";
import { DOCUMENTS_PER_COMMIT, readAll, readOne, transact } from "../database";
import { clearReply } from "../reviews/replies";
import { changeReview } from "../reviews/reviewStore";
import { requireRevision } from "../revisions";
import { recordDecision, requireDecisionCount } from "./decisionLog";
import { readHoldFacts, recordApproval, updateHiddenCamps } from "./holds";
import { openReportsOn } from "./reporting";
import { hiddenIfSuspended } from "./suspending";
import { isReported, ownerIdOf, readTarget, setReported, type StoredTarget } from "./targets";

export function hideTarget(uid: string, { reason, decisionCount, ...ref }: CallData<"hideTarget">) {
  return closeReportsAndDecide(uid, ref, async (tx, supervisor, target) => {
    const { camp, review } = target;
    const { hiddenBy, hiddenReason } = review ?? camp;
    if (hiddenBy === "supervisor" && hiddenReason === reason) return null;
    await requireDecisionCount(tx, ref.targetId, decisionCount);

    const hidden = { hiddenBy: "supervisor", hiddenReason: reason, reported: false } as const;
    if (review) {
      changeReview(tx, { camp, review }, hidden);
    } else {
      const owner = await readOne(tx, users.doc(camp.ownerId));
      const hiddenCamp = changeCamp(tx, camp, hidden);
      if (owner) updateHiddenCamps(tx, owner, hiddenCamp);
    }
    recordDecision(tx, supervisor, target, "hide", reason);
    return null;
  });
}

/** Undoes a supervisor's hide. A suspension or a held phone number may still hide the target. */
export function unhideTarget(
  uid: string,
  { revision, decisionCount, ...ref }: CallData<"unhideTarget">,
) {
  return transact(async (tx) => {
    const { supervisor, target } = await readForDecision(tx, uid, ref);
    const { camp, review } = target;
    const hidden = review ?? camp;
    if (hidden.hiddenBy !== "supervisor") return hidden.hiddenBy;
    requireRevision(hidden.revision, revision);
    await requireDecisionCount(tx, ref.targetId, decisionCount);

    const owner = await readOne(tx, users.doc(ownerIdOf(target)));
    const unhidden = review
      ? changeReview(tx, { camp, review }, hiddenIfSuspended(owner))
      : await unhideCamp(tx, camp, owner);
    recordDecision(tx, supervisor, target, "unhide");
    return unhidden.hiddenBy;
  });
}

async function unhideCamp(tx: Transaction, camp: Camp, owner: Account | undefined) {
  const { isPhoneHeld, isPhoneCleared } = await readHoldFacts(tx, camp);
  const waits = isPhoneHeld && !isPhoneCleared;
  if (!waits) recordApproval(tx, camp);

  const waiting = { hiddenBy: "hold", hiddenReason: null } as const;
  const unhidden = changeCamp(tx, camp, waits ? waiting : hiddenIfSuspended(owner));
  if (owner) updateHiddenCamps(tx, owner, unhidden);
  return unhidden;
}

export function approveCamp(uid: string, { campId, revision }: CallData<"approveCamp">) {
  return transact(async (tx) => {
    const ref = { targetKind: "camp", targetId: campId } as const;
    const { supervisor, target } = await readForDecision(tx, uid, ref);
    const { camp } = target;
    if (camp.hiddenBy !== "hold") return camp.hiddenBy;
    requireRevision(camp.revision, revision);

    const owner = await readOne(tx, users.doc(camp.ownerId));
    const approved = changeCamp(tx, camp, hiddenIfSuspended(owner));
    recordApproval(tx, camp);
    recordDecision(tx, supervisor, target, "approve");
    return approved.hiddenBy;
  });
}

export function removeReply(uid: string, { reviewId, revision }: CallData<"removeReply">) {
  const ref = { targetKind: "reply", targetId: reviewId } as const;
  return closeReportsAndDecide(uid, ref, (tx, supervisor, target) => {
    const { camp, review } = target;
    if (!review) throw new Problem("reviewGone");
    if (review.reply !== null) recordDecision(tx, supervisor, target, "removeReply");
    return clearReply(tx, { camp, review }, revision);
  });
}

export function dismissReports(uid: string, dismissal: CallData<"dismissReports">) {
  return closeReportsAndDecide(uid, dismissal, (tx, supervisor, target) => {
    if (!isReported(target)) return null;

    setReported(tx, target, false);
    recordDecision(tx, supervisor, target, "dismiss");
    return null;
  });
}

/**
 * Reports may be too many for one transaction. The decision goes with the last of them, so after
 * an interruption the target is still in Moderation.
 */
async function closeReportsAndDecide<Result>(
  uid: string,
  { newestSeenAt = Infinity, ...ref }: TargetRef & { newestSeenAt?: number },
  decide: (tx: Transaction, supervisor: Account, target: StoredTarget) => Result | Promise<Result>,
): Promise<Result> {
  let decided: { result: Result } | undefined;
  while (!decided) {
    decided = await transact(async (tx) => {
      const { supervisor, target } = await readForDecision(tx, uid, ref);
      const page = await readAll(tx, openReportsOn(ref).limit(DOCUMENTS_PER_COMMIT));
      const hasUnseenReport = page.some(({ createdAt }) => createdAt > newestSeenAt);
      if (hasUnseenReport) throw new Problem("staleRevision");
      const isLastPage = page.length < DOCUMENTS_PER_COMMIT;

      const outcome = isLastPage ? { result: await decide(tx, supervisor, target) } : undefined;
      for (const report of page) tx.update(reports.doc(report.id), { open: false });
      return outcome;
    });
  }
  return decided.result;
}

/** A supervisor decides nothing about their own camp, what is written on it, or their own review. */
async function readForDecision(tx: Transaction, uid: string, ref: TargetRef) {
  const supervisor = await readSupervisor(tx, uid);
  const target = await readTarget(tx, supervisor, ref);
  if (target.camp.ownerId === uid || target.review?.authorId === uid) {
    throw new Problem("ownContentDecision");
  }
  return { supervisor, target };
}
