import { randomBytes } from "node:crypto";
import { Problem, photoSizeSchema } from "@mashta/domain";
import type { Query, Transaction } from "firebase-admin/firestore";
import { media, sizesOf, type Reservation } from "../collections";
import { removeEach, transact } from "../database";

export function newStorageKey(): string {
  // An id may not start with "-" or "_", as base64url may.
  return `k${randomBytes(16).toString("base64url")}`;
}

export function reserveKey(
  tx: Transaction,
  reservation: Omit<Reservation, "hasBytes" | "finished">,
): void {
  tx.set(media.doc(reservation.storageKey), { ...reservation, hasBytes: false, finished: false });
}

export function requireOwnReservation(uid: string, found: Reservation | undefined): Reservation {
  if (!found) throw new Problem("photoGone");
  if (found.ownerId !== uid) throw new Problem("notAllowed");
  return found;
}

/** Refuses an upload that was given up. It asks for no bytes: another MediaStore may hold them. */
export function finishUpload(
  tx: Transaction,
  uid: string,
  found: Reservation | undefined,
): Reservation {
  const finished = { ...requireOwnReservation(uid, found), finished: true };
  tx.set(media.doc(finished.storageKey), finished);
  return finished;
}

/** Deletes a key's reservation and its bytes. */
export function deleteMedia(tx: Transaction, storageKey: string): void {
  for (const size of photoSizeSchema.options) tx.delete(sizesOf(storageKey).doc(size));
  tx.delete(media.doc(storageKey));
}

export function sweepMedia(query: Query<Reservation>): Promise<void> {
  return removeEach(query, ({ storageKey }) => transact(async (tx) => deleteMedia(tx, storageKey)));
}
