import { Problem, reportIdFor, type CallData, type Report, type TargetRef } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { camps, reports, reviews } from "../collections";
import { readAll, readOne, transact } from "../database";
import { ownerIdOf, readTarget, setReported, type StoredTarget } from "./targets";

const OTHER_REASONS_KEPT = 4;

export function openReportsOn({ targetKind, targetId }: TargetRef) {
  return reports
    .where("targetId", "==", targetId)
    .where("targetKind", "==", targetKind)
    .where("open", "==", true);
}

export async function hasOpenReport(tx: Transaction, ref: TargetRef): Promise<boolean> {
  return !(await tx.get(openReportsOn(ref).limit(1))).empty;
}

export function reportTarget(uid: string, { reason, ...ref }: CallData<"reportTarget">) {
  return transact(async (tx) => {
    const reporter = await readCaller(tx, uid);
    const target = await readTarget(tx, reporter, ref);
    if (ownerIdOf(target) === uid) throw new Problem("ownContent");
    if (!isShown(target)) throw new Problem(target.review ? "reviewGone" : "campGone");

    // A new reason is added to an open report, so a stalled one cannot replace its correction.
    const id = reportIdFor(ref, uid);
    const earlier = await readOne(tx, reports.doc(id));
    const given = earlier?.open ? [earlier.reason, ...earlier.otherReasons] : [];
    if (given.includes(reason)) return null;

    countAgainstDailyLimit(tx, reporter, "reports");
    tx.set(reports.doc(id), {
      ...ref,
      id,
      campId: target.camp.id,
      reporterId: uid,
      reason,
      otherReasons: given.slice(0, OTHER_REASONS_KEPT),
      open: true,
      createdAt: Date.now(),
    });
    setReported(tx, target, true);
    return null;
  });
}

function isShown({ targetKind, camp, review }: StoredTarget): boolean {
  if (!review) return camp.status === "published";
  return targetKind === "reply" ? review.reply !== null : review.status === "visible";
}

/** Deletes a report, and takes its target out of Moderation unless another report is open. */
export function withdrawReport({ id, campId, targetKind, targetId }: Report): Promise<void> {
  return transact(async (tx) => {
    const ref = { targetKind, targetId };
    const camp = await readOne(tx, camps.doc(campId));
    const review = targetKind === "camp" ? undefined : await readOne(tx, reviews.doc(targetId));
    const open = await readAll(tx, openReportsOn(ref).limit(2));

    tx.delete(reports.doc(id));
    const targetExists = camp && (targetKind === "camp" || review);
    const wasTheLast = open.every((report) => report.id === id);
    if (targetExists && wasTheLast) setReported(tx, { ...ref, camp, review }, false);
  });
}
