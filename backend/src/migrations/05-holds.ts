import type { Transaction } from "firebase-admin/firestore";
import { camps, users } from "../collections";
import { everyDocument, readOne, transact } from "../database";
import { clearPhone, readHoldFacts, updateHiddenCamps } from "../moderation/holds";

/** Records each hidden camp on its owner's account, and clears each published camp's number. */
export async function migrateHolds() {
  let changed = 0;
  for await (const { id } of everyDocument(camps)) {
    if (await transact((tx) => recordCamp(tx, id))) changed++;
  }
  return changed;
}

/** Returns whether anything was missing. */
async function recordCamp(tx: Transaction, campId: string): Promise<boolean> {
  const camp = await readOne(tx, camps.doc(campId));
  const owner = camp && (await readOne(tx, users.doc(camp.ownerId)));
  if (!camp || !owner || camp.deleting) return false;
  const { isPhoneCleared } = await readHoldFacts(tx, camp);

  const isOwnerOutdated = owner.hiddenCampIds.includes(campId) !== (camp.hiddenBy === "supervisor");
  const lacksClearance = camp.status === "published" && !isPhoneCleared;
  if (isOwnerOutdated) updateHiddenCamps(tx, owner, camp);
  if (lacksClearance) clearPhone(tx, camp);
  return isOwnerOutdated || lacksClearance;
}
