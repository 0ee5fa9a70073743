import { earnedStatus, type Account, type CallData, type TargetRef } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readSupervisor } from "../accounts/caller";
import { changeCamp } from "../camps/campStore";
import { reports } from "../collections";
import { DOCUMENTS_PER_COMMIT, readAll, transact } from "../database";
import { storeReview } from "../reviews/reviewStore";
import { itemOf, readContent, setReported, type Content } from "./content";
import { recordDecision } from "./decisionLog";
import { openReportsOn } from "./reporting";

export function hideTarget(uid: string, { reason, ...target }: CallData<"hideTarget">) {
  return closeReportsAndDecide(uid, target, (tx, supervisor, content) => {
    if (itemOf(content).hiddenReason === reason) return;

    const { camp, review } = content;
    const hidden = { status: "hidden", hiddenReason: reason, reported: false } as const;
    if (review) storeReview(tx, camp, { before: review, after: { ...review, ...hidden } });
    else changeCamp(tx, camp, hidden);
    recordDecision(tx, supervisor, content, "hide", reason);
  });
}

export function dismissReports(uid: string, target: TargetRef) {
  return closeReportsAndDecide(uid, target, (tx, supervisor, content) => {
    if (!itemOf(content).reported) return;

    setReported(tx, target, false);
    recordDecision(tx, supervisor, content, "dismiss");
  });
}

export function unhideTarget(uid: string, target: TargetRef) {
  return transact(async (tx) => {
    const supervisor = await readSupervisor(tx, uid);
    const content = await readContent(tx, supervisor, target);
    if (itemOf(content).status !== "hidden") return null;

    const { camp, review } = content;
    if (review) {
      const after = { ...review, status: "visible", hiddenReason: null } as const;
      storeReview(tx, camp, { before: review, after });
    } else {
      changeCamp(tx, camp, { status: earnedStatus(camp), hiddenReason: null });
    }
    recordDecision(tx, supervisor, content, "unhide");
    return null;
  });
}

/**
 * Reports may be too many for one transaction. The decision goes with the last of them, so after
 * an interruption the target is still in Moderation.
 */
async function closeReportsAndDecide(
  uid: string,
  target: TargetRef,
  decide: (tx: Transaction, supervisor: Account, content: Content) => void,
): Promise<null> {
  let decided = false;
  while (!decided) {
    decided = await transact(async (tx) => {
      const supervisor = await readSupervisor(tx, uid);
      const content = await readContent(tx, supervisor, target);
      const page = await readAll(tx, openReportsOn(target).limit(DOCUMENTS_PER_COMMIT));

      for (const report of page) tx.update(reports.doc(report.id), { open: false });
      const isLastPage = page.length < DOCUMENTS_PER_COMMIT;
      if (isLastPage) decide(tx, supervisor, content);
      return isLastPage;
    });
  }
  return null;
}
