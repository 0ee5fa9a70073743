import { randomBytes } from "node:crypto";
import { Problem, photoSizeSchema } from "@mashta/domain";
import type { DocumentReference, Query, Transaction } from "firebase-admin/firestore";
import { media, sizesOf, type Reservation } from "../collections";
import { removeEach } from "../database";
import { db } from "../firebase";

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

/** Deletes a key's reservation and its bytes, in a transaction or a batch. */
export function deleteMedia(
  writes: { delete(document: DocumentReference): unknown },
  storageKey: string,
): void {
  for (const size of photoSizeSchema.options) writes.delete(sizesOf(storageKey).doc(size));
  writes.delete(media.doc(storageKey));
}

export function sweepMedia(query: Query<Reservation>): Promise<void> {
  return removeEach(query, ({ storageKey }) => {
    const batch = db.batch();
    deleteMedia(batch, storageKey);
    return batch.commit();
  });
}
