import { reportIdFor, reviewIdFor, type Report } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { reports, reviews } from "../collections";
import { everyDocument, readOne, transact } from "../database";
import { withdrawReport } from "../moderation/reporting";

/** An author used to report the owner's reply by reporting their own review. */
export async function migrateReplyReports() {
  let changed = 0;
  for await (const report of everyDocument(reports.where("targetKind", "==", "review"))) {
    if (report.targetId !== reviewIdFor(report.campId, report.reporterId)) continue;

    await transact((tx) => copyToReply(tx, report));
    await withdrawReport(report);
    changed++;
  }
  return changed;
}

async function copyToReply(tx: Transaction, report: Report): Promise<void> {
  const ref = { targetKind: "reply", targetId: report.targetId } as const;
  const id = reportIdFor(ref, report.reporterId);
  const review = await readOne(tx, reviews.doc(report.targetId));
  if ((await readOne(tx, reports.doc(id)))?.open) return;

  tx.set(reports.doc(id), { ...report, ...ref, id });
  if (report.open && review?.reply) tx.update(reviews.doc(review.id), { replyReported: true });
}
