import { isReview, targetRefOf, type Target } from "@mashta/domain";
import { storedCamp, storedIn, storedReview } from "./database";
import type { Person } from "./people";

// These act from what is stored now, as a supervisor's phone that is up to date would.

async function decisionCountOf(id: string) {
  return (await storedIn("decisions")).filter(({ targetId }) => targetId === id).length;
}

export async function hide(supervisor: Person, target: Target, reason = "Abusive") {
  const decisionCount = await decisionCountOf(target.id);
  return supervisor.direct.hideTarget({ ...targetRefOf(target), reason, decisionCount });
}

export async function unhide(supervisor: Person, target: Target) {
  const decisionCount = await decisionCountOf(target.id);
  const latest = await (isReview(target) ? storedReview(target) : storedCamp(target));
  const revision = latest?.revision ?? 0;
  return supervisor.direct.unhideTarget({ ...targetRefOf(target), revision, decisionCount });
}

export async function suspend(supervisor: Person, { uid }: { uid: string }, reason = "Fraud") {
  const decisionCount = await decisionCountOf(uid);
  return supervisor.direct.suspendAccount({ userId: uid, reason, decisionCount });
}

export async function lift(supervisor: Person, { uid }: { uid: string }) {
  const decisionCount = await decisionCountOf(uid);
  return supervisor.direct.liftSuspension({ userId: uid, decisionCount });
}
