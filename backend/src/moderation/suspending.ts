import { Problem, reviewIdFor, type Account, type CallData, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readSupervisor } from "../accounts/caller";
import { changeCamp } from "../camps/campStore";
import { camps, decisions, heldPhones, reviews, suspensions, users } from "../collections";
import { everyDocument, readAll, readOne, transact } from "../database";
import { changeReview } from "../reviews/reviewStore";
import { recordDecision, requireDecisionCount } from "./decisionLog";

// The account and its camps change in one transaction. Its reviews may be too many for that, so
// they follow one by one, and the suspension's state says whether they all have.

export async function suspendAccount(uid: string, decision: CallData<"suspendAccount">) {
  const { userId } = decision;
  await transact((tx) => startSuspending(tx, uid, decision));
  await updateReviewsBy(userId);
  await transact(async (tx) => {
    const { state } = (await readOne(tx, suspensions.doc(userId))) ?? {};
    if (state === "suspending") tx.update(suspensions.doc(userId), { state: "suspended" });
  });
  return null;
}

export async function liftSuspension(uid: string, decision: CallData<"liftSuspension">) {
  const { userId } = decision;
  await transact((tx) => startLifting(tx, uid, decision));
  await updateReviewsBy(userId);
  await transact(async (tx) => {
    const { state } = (await readOne(tx, suspensions.doc(userId))) ?? {};
    if (state === "lifting") tx.delete(suspensions.doc(userId));
  });
  return null;
}

/**
 * Deleting an account must not free the numbers of its hidden camps for a new account, so it leaves
 * a suspension that holds them, made from the decision that hid one.
 */
export async function holdHiddenCampPhones(tx: Transaction, account: Account): Promise<void> {
  const phones = phonesOf(account, []);
  if (account.suspended || phones.length === 0) return;
  const hides = decisions.where("targetOwnerId", "==", account.id).where("action", "==", "hide");
  const hide = (await readAll(tx, hides)).find(({ targetId }) =>
    account.hiddenCampIds.includes(targetId),
  );
  if (!hide?.reason) return;

  tx.set(heldPhones.doc(account.id), { phones });
  tx.set(suspensions.doc(account.id), {
    id: account.id,
    displayName: null,
    reason: hide.reason,
    phones,
    supervisorId: hide.supervisorId,
    state: "suspended",
    createdAt: Date.now(),
  });
}

/** The fields for an account's camp or review that nothing else hides. */
export function hiddenIfSuspended(account: Pick<Account, "suspended"> | undefined) {
  return account?.suspended
    ? { hiddenBy: "suspension" as const, hiddenReason: account.suspended.reason }
    : { hiddenBy: null, hiddenReason: null };
}

async function startSuspending(
  tx: Transaction,
  uid: string,
  { userId, reason, decisionCount }: CallData<"suspendAccount">,
) {
  const supervisor = await readImpartialSupervisor(tx, uid, userId);
  const account = await readOne(tx, users.doc(userId));
  if (!account) throw new Problem("accountGone");
  if (account.role === "supervisor") throw new Problem("supervisorNotSuspendable");
  if (account.suspended) return;
  await requireDecisionCount(tx, userId, decisionCount);
  const ownCamps = await readAll(tx, camps.where("ownerId", "==", userId));

  const suspended = { reason };
  tx.update(users.doc(userId), { suspended });
  for (const camp of ownCamps.filter(({ status }) => status === "published")) {
    changeCamp(tx, camp, hiddenIfSuspended({ suspended }));
  }
  const phones = phonesOf(account, ownCamps);
  if (phones.length > 0) tx.set(heldPhones.doc(userId), { phones });
  const nonDrafts = ownCamps.filter(({ status }) => status !== "draft");
  tx.set(suspensions.doc(userId), {
    id: userId,
    displayName: account.displayName,
    reason,
    phones: phonesOf(account, nonDrafts),
    supervisorId: uid,
    state: "suspending",
    createdAt: Date.now(),
  });
  recordDecision(tx, supervisor, { userId }, "suspend", reason);
}

async function startLifting(
  tx: Transaction,
  uid: string,
  { userId, decisionCount }: CallData<"liftSuspension">,
) {
  const supervisor = await readImpartialSupervisor(tx, uid, userId);
  const suspension = await readOne(tx, suspensions.doc(userId));
  if (!suspension || suspension.state === "lifting") return;
  await requireDecisionCount(tx, userId, decisionCount);
  const account = await readOne(tx, users.doc(userId));
  const ownCamps = await readAll(tx, camps.where("ownerId", "==", userId));

  if (account) tx.update(users.doc(userId), { suspended: null });
  for (const camp of ownCamps.filter(({ hiddenBy }) => hiddenBy === "suspension")) {
    changeCamp(tx, camp, { hiddenBy: null, hiddenReason: null });
  }
  tx.delete(heldPhones.doc(userId));
  tx.update(suspensions.doc(userId), { state: "lifting" });
  recordDecision(tx, supervisor, { userId }, "lift");
}

/** Suspending a reviewer of one's own camp would hide their review of it. */
async function readImpartialSupervisor(tx: Transaction, uid: string, userId: string) {
  const supervisor = await readSupervisor(tx, uid);
  for (const camp of await readAll(tx, camps.where("ownerId", "==", uid))) {
    const review = await readOne(tx, reviews.doc(reviewIdFor(camp.id, userId)));
    if (review) throw new Problem("ownContentDecision");
  }
  return supervisor;
}

/** Reads the account again per review, so an overlapping suspend and lift stay consistent. */
async function updateReviewsBy(userId: string): Promise<void> {
  for await (const { id, campId } of everyDocument(reviews.where("authorId", "==", userId))) {
    await transact(async (tx) => {
      const author = await readOne(tx, users.doc(userId));
      const camp = await readOne(tx, camps.doc(campId));
      const review = await readOne(tx, reviews.doc(id));
      if (!camp || !review || review.hiddenBy === "supervisor") return;
      changeReview(tx, { camp, review }, hiddenIfSuspended(author));
    });
  }
}

/** The numbers on these camps, and those that the account's hidden camps had when hidden. */
function phonesOf(account: Account, someCamps: Camp[]): string[] {
  const phones = [
    ...someCamps.map(({ phone }) => phone),
    ...Object.values(account.hiddenCampPhones),
  ];
  return [...new Set(phones)].filter((phone) => phone !== "");
}
