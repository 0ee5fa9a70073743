import { randomBytes } from "node:crypto";
import { cardOf, directoryPageOf, type Camp, type Card } from "@mashta/domain";
import { FieldPath, FieldValue, type Transaction } from "firebase-admin/firestore";
import { directory, directoryIndex } from "../collections";

// Pages are written only here, so that no write leaves a page with its old version.

export function pageIdOf(camp: Pick<Camp, "campNumber">): string {
  return String(directoryPageOf(camp.campNumber));
}

/** Writes a published camp's card, or removes the card of any other camp. */
export function writeCard(tx: Transaction, camp: Camp): void {
  const pageId = pageIdOf(camp);
  const version = renewVersion(tx, pageId);
  tx.set(
    directory.doc(pageId),
    { version, cards: { [camp.id]: cardOf(camp) ?? FieldValue.delete() } },
    { mergeFields: ["version", new FieldPath("cards", camp.id)] },
  );
}

/** Replaces a whole page with the cards of these camps. */
export function writePage(tx: Transaction, pageId: string, camps: Camp[]): void {
  tx.set(directory.doc(pageId), { version: renewVersion(tx, pageId), cards: cardsById(camps) });
}

export function cardsById(camps: Camp[]): Record<string, Card> {
  const cards = camps.map(cardOf).filter((card) => card !== null);
  return Object.fromEntries(cards.map((card) => [card.id, card]));
}

function renewVersion(tx: Transaction, pageId: string): string {
  // Short, because every phone reads all of the versions at every refresh.
  const version = randomBytes(6).toString("base64url");
  tx.set(directoryIndex, { versions: { [pageId]: version } }, { merge: true });
  return version;
}
