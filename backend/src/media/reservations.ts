import { randomBytes } from "node:crypto";
import { Problem, photoSizeSchema, type Account } from "@mashta/domain";
import type { DocumentReference, Query, Transaction } from "firebase-admin/firestore";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { media, sizesOf, type Reservation } from "../collections";
import { readAll, removeEach } from "../database";
import { db } from "../firebase";

export function newStorageKey(): string {
  // An id may not start with "-" or "_", as base64url may.
  return `k${randomBytes(16).toString("base64url")}`;
}

/** A reservation allows one upload, so each one counts toward the daily limit. */
export function reserveKey(
  tx: Transaction,
  owner: Account,
  photo: Pick<Reservation, "storageKey" | "campId" | "photoId">,
): void {
  countAgainstDailyLimit(tx, owner, "photos");
  const reservation = { ...photo, ownerId: owner.id, hasBytes: false, finished: false };
  tx.set(media.doc(photo.storageKey), reservation);
}

export function requireOwnReservation(uid: string, found: Reservation | undefined): Reservation {
  if (!found) throw new Problem("photoGone");
  if (found.ownerId !== uid) throw new Problem("notAllowed");
  return found;
}

/** A null `campId` is the general album. */
export async function findReservation(
  tx: Transaction,
  { campId, photoId }: Pick<Reservation, "campId" | "photoId">,
): Promise<Reservation | undefined> {
  const query = media.where("campId", "==", campId).where("photoId", "==", photoId);
  return (await readAll(tx, query))[0];
}

/**
 * Returns the photo's final storage key, and refuses a cancelled upload. It does not look for the
 * bytes, since another MediaStore may hold them.
 */
export function finishUpload(
  tx: Transaction,
  uid: string,
  found: Reservation | undefined,
  keyFromStore: string | undefined,
): string {
  const reservedKey = requireOwnReservation(uid, found).storageKey;
  const storageKey = keyFromStore ?? reservedKey;
  // Otherwise a caller could claim somebody else's photo.
  if (!storageKey.includes(reservedKey)) throw new Problem("notAllowed");
  tx.update(media.doc(reservedKey), { finished: true });
  return storageKey;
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
