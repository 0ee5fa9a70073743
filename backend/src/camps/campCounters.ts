import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { counters, type Counter } from "../collections";
import { readOne } from "../database";

export const lastCampNumber = counters.doc("campNumber");

export function campCountOf(ownerId: string): DocumentReference<Counter> {
  return counters.doc(`campsOf-${ownerId}`);
}

export async function readCounter(
  tx: Transaction,
  counter: DocumentReference<Counter>,
): Promise<number> {
  return (await readOne(tx, counter))?.value ?? 0;
}

/** A counter at zero has no document, so none outlives its owner's last camp. */
export function setCounter(
  tx: Transaction,
  counter: DocumentReference<Counter>,
  value: number,
): void {
  if (value > 0) tx.set(counter, { name: counter.id, value });
  else tx.delete(counter);
}
