import type { Account } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { decisions, type Decision } from "../collections";
import { requireRevision } from "../revisions";
import { ownerIdOf, type StoredTarget } from "./targets";

type Subject = StoredTarget | { userId: string };

export function recordDecision(
  tx: Transaction,
  supervisor: Account,
  subject: Subject,
  action: Decision["action"],
  reason: string | null = null,
): void {
  const decision = decisions.doc();
  tx.set(decision, {
    ...idsOf(subject),
    id: decision.id,
    action,
    reason,
    supervisorId: supervisor.id,
    createdAt: Date.now(),
  });
}

/** Refuses a decision that arrives after a later one, such as a stalled Hide after an Unhide. */
export async function requireDecisionCount(tx: Transaction, targetId: string, named: number) {
  const earlier = await tx.get(decisions.where("targetId", "==", targetId).count());
  requireRevision(earlier.data().count, named);
}

function idsOf(subject: Subject) {
  if ("userId" in subject) {
    const { userId } = subject;
    return {
      targetKind: "account" as const,
      targetId: userId,
      campId: null,
      targetOwnerId: userId,
    };
  }
  const { targetKind, targetId, camp } = subject;
  return { targetKind, targetId, campId: camp.id, targetOwnerId: ownerIdOf(subject) };
}
