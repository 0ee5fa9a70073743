import { Problem, reportIdFor, type CallData, type Report, type TargetRef } from "@mashta/domain";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { reports } from "../collections";
import { readAll, readOne, transact } from "../database";
import { documentOf, itemOf, ownerIdOf, readContent, setReported } from "./content";

export function openReportsOn({ targetId }: TargetRef) {
  return reports.where("targetId", "==", targetId).where("open", "==", true);
}

export function reportTarget(uid: string, { reason, ...target }: CallData<"reportTarget">) {
  return transact(async (tx) => {
    const reporter = await readCaller(tx, uid);
    const content = await readContent(tx, reporter, target);
    const item = itemOf(content);
    // An author reports their own review only for the reply that stands under it.
    if (ownerIdOf(content) === uid && !content.review?.reply) throw new Problem("ownContent");
    if (item.status === "hidden") throw new Problem(content.review ? "reviewGone" : "campGone");

    const id = reportIdFor(target.targetId, uid);
    const earlier = await readOne(tx, reports.doc(id));
    // A second report replaces the first only if it is about something that has changed since.
    if (earlier && earlier.createdAt >= item.updatedAt) return null;

    countAgainstDailyLimit(tx, reporter, "reports");
    tx.set(reports.doc(id), {
      ...target,
      id,
      campId: content.camp.id,
      reporterId: uid,
      reason,
      open: true,
      createdAt: Date.now(),
    });
    if (!item.reported) setReported(tx, target, true);
    return null;
  });
}

/** Deletes a report, and takes its target out of Moderation unless another report is open. */
export function withdrawReport(report: Report): Promise<void> {
  return transact(async (tx) => {
    const target = await tx.get(documentOf(report));
    const open = await readAll(tx, openReportsOn(report).limit(2));

    tx.delete(reports.doc(report.id));
    if (target.exists && open.every(({ id }) => id === report.id)) setReported(tx, report, false);
  });
}
