import { targetRefOf, type Target } from "@mashta/domain";
import { storedIn } from "./database";
import type { Person } from "./people";

// These name the count of decisions that is stored now, as a supervisor's phone would.

async function decisionCountOf(id: string) {
  return (await storedIn("decisions")).filter(({ targetId }) => targetId === id).length;
}

export async function hide(supervisor: Person, target: Target, reason = "Abusive") {
  const decisionCount = await decisionCountOf(target.id);
  return supervisor.direct.hideTarget({ ...targetRefOf(target), reason, decisionCount });
}

export async function unhide(supervisor: Person, target: Target) {
  const decisionCount = await decisionCountOf(target.id);
  return supervisor.direct.unhideTarget({ ...targetRefOf(target), decisionCount });
}

export async function suspend(supervisor: Person, { uid }: { uid: string }, reason = "Fraud") {
  const decisionCount = await decisionCountOf(uid);
  return supervisor.direct.suspendAccount({ userId: uid, reason, decisionCount });
}

export async function lift(supervisor: Person, { uid }: { uid: string }) {
  const decisionCount = await decisionCountOf(uid);
  return supervisor.direct.liftSuspension({ userId: uid, decisionCount });
}
