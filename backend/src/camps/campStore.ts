import { isDeepStrictEqual } from "node:util";
import { cardOf, directoryPageOf, type Camp } from "@mashta/domain";
import { FieldPath, FieldValue, type Transaction } from "firebase-admin/firestore";
import { camps, directory } from "../collections";

// Camps are added and changed here alone, so that a card never differs from its camp.

export function addCamp(tx: Transaction, camp: Camp): Camp {
  tx.set(camps.doc(camp.id), camp);
  if (cardOf(camp)) writeCard(tx, camp);
  return camp;
}

export function changeCamp(tx: Transaction, camp: Camp, changes: Partial<Camp>): Camp {
  const changed = { ...camp, ...changes };
  if (!isDeepStrictEqual(changed, camp)) tx.update(camps.doc(camp.id), changes);
  // Many camps share a page of the directory, so it is spared every write that changes nothing.
  if (!isDeepStrictEqual(cardOf(changed), cardOf(camp))) writeCard(tx, changed);
  return changed;
}

export function pageIdOf(camp: Camp): string {
  return String(directoryPageOf(camp.campNumber));
}

function writeCard(tx: Transaction, camp: Camp): void {
  tx.set(
    directory.doc(pageIdOf(camp)),
    { cards: { [camp.id]: cardOf(camp) ?? FieldValue.delete() } },
    { mergeFields: [new FieldPath("cards", camp.id)] },
  );
}
