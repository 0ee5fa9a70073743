import type { Account } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { decisions, type Decision } from "../collections";
import { itemOf, ownerIdOf, type Content } from "./content";

export function recordDecision(
  tx: Transaction,
  supervisor: Account,
  content: Content,
  action: Decision["action"],
  reason: string | null = null,
): void {
  const decision = decisions.doc();
  tx.set(decision, {
    id: decision.id,
    targetKind: content.review ? "review" : "camp",
    targetId: itemOf(content).id,
    campId: content.camp.id,
    targetOwnerId: ownerIdOf(content),
    action,
    reason,
    supervisorId: supervisor.id,
    createdAt: Date.now(),
  });
}
