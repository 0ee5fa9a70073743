import { statusOf, type Account, type Camp } from "@mashta/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import type { CampChanges } from "../camps/campStore";
import { clearances, heldPhones, users } from "../collections";
import { readOne } from "../database";

/**
 * Returns what hides a camp after its owner's changes. If they would publish it, the camp either
 * waits for a supervisor or has its phone number cleared for good. It reads and then writes.
 */
export async function holdOrClear(
  tx: Transaction,
  owner: Account,
  camp: Camp,
  changes: CampChanges,
): Promise<Camp["hiddenBy"]> {
  const isWaiting = camp.hiddenBy === "hold";
  const changed = { ...camp, ...changes, hiddenBy: isWaiting ? null : camp.hiddenBy };
  if (statusOf(changed) !== "published") return camp.hiddenBy;

  const clearance = await readOne(tx, clearances.doc(camp.id));
  const entersList = camp.status !== "published";
  if (entersList && owner.hiddenCampIds.length > 0 && !clearance?.approved) return "hold";
  if (clearance?.phones.includes(changed.phone)) return null;
  if (isWaiting || (await isPhoneHeld(tx, changed.phone))) return "hold";

  tx.set(clearances.doc(camp.id), clearanceOf(changed), { merge: true });
  return null;
}

/** True if a camp's number is held, and the camp was never published or approved with it. */
export async function waitsForItsPhone(tx: Transaction, { id, phone }: Camp): Promise<boolean> {
  const clearance = await readOne(tx, clearances.doc(id));
  return !clearance?.phones.includes(phone) && isPhoneHeld(tx, phone);
}

export function recordApproval(tx: Transaction, camp: Camp): void {
  tx.set(clearances.doc(camp.id), { ...clearanceOf(camp), approved: true }, { merge: true });
}

/** Keeps `hiddenCampIds` in step with a camp that a supervisor has hidden or unhidden. */
export function updateHiddenCampIds(tx: Transaction, owner: Account, camp: Camp): void {
  const others = owner.hiddenCampIds.filter((id) => id !== camp.id);
  const hiddenCampIds = camp.hiddenBy === "supervisor" ? [...others, camp.id] : others;
  tx.update(users.doc(owner.id), { hiddenCampIds });
}

/** To be merged into a camp's clearance. */
export function clearanceOf(camp: Camp) {
  return { campId: camp.id, phones: FieldValue.arrayUnion(camp.phone) };
}

async function isPhoneHeld(tx: Transaction, phone: string): Promise<boolean> {
  return !(await tx.get(heldPhones.where("phones", "array-contains", phone).limit(1))).empty;
}
