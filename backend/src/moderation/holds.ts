import { isDeepStrictEqual } from "node:util";
import { identityOf, statusOf, type Account, type Camp } from "@mashta/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { clearances, heldPhones, users, type Clearance } from "../collections";
import { readOne } from "../database";

/** What a hold depends on, besides the camp and its owner. */
type HoldFacts = {
  approvedAs: Clearance["approvedAs"];
  isPhoneCleared: boolean;
  isPhoneHeld: boolean;
};

export async function readHoldFacts(tx: Transaction, { id, phone }: Camp): Promise<HoldFacts> {
  const clearance = await readOne(tx, clearances.doc(id));
  const holders = await tx.get(heldPhones.where("phones", "array-contains", phone).limit(1));
  return {
    approvedAs: clearance?.approvedAs,
    isPhoneCleared: clearance?.phones.includes(phone) ?? false,
    isPhoneHeld: !holders.empty,
  };
}

/** What hides a camp once its owner has changed it from `before` to `after`. */
export function hiddenByAfterChange(
  owner: Account,
  { before, after }: { before: Camp; after: Camp },
  facts: HoldFacts,
): Camp["hiddenBy"] {
  const isWaiting = before.hiddenBy === "hold";
  const withoutHold = isWaiting ? { ...after, hiddenBy: null } : after;
  if (statusOf(withoutHold) !== "published") return before.hiddenBy;

  const identity = identityOf(after);
  const isListedAsIs =
    before.status === "published" && isDeepStrictEqual(identityOf(before), identity);
  const isApprovedAsIs = isDeepStrictEqual(facts.approvedAs, identity);
  if (owner.hiddenCampIds.length > 0 && !isListedAsIs && !isApprovedAsIs) return "hold";

  if (facts.isPhoneCleared) return null;
  return isWaiting || facts.isPhoneHeld ? "hold" : null;
}

/** From now on, the camp never waits because of the number that it has now. */
export function clearPhone(tx: Transaction, { id, phone }: Camp): void {
  tx.set(clearances.doc(id), { campId: id, phones: FieldValue.arrayUnion(phone) }, { merge: true });
}

export function recordApproval(tx: Transaction, camp: Camp): void {
  clearPhone(tx, camp);
  tx.set(clearances.doc(camp.id), { approvedAs: identityOf(camp) }, { merge: true });
}

/** Keeps the owner's account in step with a camp that a supervisor has hidden or unhidden. */
export function updateHiddenCamps(tx: Transaction, owner: Account, camp: Camp): void {
  const hiddenCampIds = owner.hiddenCampIds.filter((id) => id !== camp.id);
  const { [camp.id]: phoneWhenFirstHidden, ...hiddenCampPhones } = owner.hiddenCampPhones;
  if (camp.hiddenBy === "supervisor") {
    hiddenCampIds.push(camp.id);
    hiddenCampPhones[camp.id] = phoneWhenFirstHidden ?? camp.phone;
  }
  tx.update(users.doc(owner.id), { hiddenCampIds, hiddenCampPhones });
}
