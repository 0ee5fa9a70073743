import { PHOTO_MAX_BYTES, photoSizeSchema, Problem } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { camps, media, sizesOf, type Reservation } from "../collections";
import { readOne, transact } from "../database";
import { deleteMedia, requireOwnReservation } from "./reservations";

export async function storeUpload(uid: string, storageKey: string, file: Buffer): Promise<void> {
  // Checked before decoding, so that no stranger can make us decode, and again before writing.
  if ((await transact((tx) => readOpenReservation(tx, uid, storageKey))).hasBytes) return;
  if (file.length >= PHOTO_MAX_BYTES) throw new Problem("imageTooLarge");

  // All functions start from one bundle, and only an upload should wait for sharp to load.
  const { encodePhoto } = await import("./encodePhoto");
  const encoded = await encodePhoto(file);

  await transact(async (tx) => {
    const { hasBytes, campId } = await readOpenReservation(tx, uid, storageKey);
    if (hasBytes) return;

    for (const size of photoSizeSchema.options) {
      tx.set(sizesOf(storageKey).doc(size), { campId, bytes: encoded[size] });
    }
    tx.update(media.doc(storageKey), { hasBytes: true });
  });
}

export function cancelUpload(uid: string, storageKey: string): Promise<void> {
  return transact(async (tx) => {
    await readCaller(tx, uid);
    const reservation = await readOne(tx, media.doc(storageKey));
    if (!reservation) return;

    // An uploaded photo loses its bytes only together with its record.
    if (requireOwnReservation(uid, reservation).finished) throw new Problem("notAllowed");
    deleteMedia(tx, storageKey);
  });
}

/** The caller's reservation, if its camp or the album still takes photos from them. */
async function readOpenReservation(
  tx: Transaction,
  uid: string,
  storageKey: string,
): Promise<Reservation> {
  const caller = await readCaller(tx, uid);
  const reservation = requireOwnReservation(uid, await readOne(tx, media.doc(storageKey)));

  if (reservation.campId === null) {
    if (caller.role !== "supervisor") throw new Problem("notAllowed");
  } else {
    const camp = await readOne(tx, camps.doc(reservation.campId));
    if (!camp || camp.deleting) throw new Problem("photoGone");
  }
  return reservation;
}
