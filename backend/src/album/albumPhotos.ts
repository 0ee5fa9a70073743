import type { AlbumPhoto, CallData } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readSupervisor } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { albumPhotos, media, type Reservation } from "../collections";
import { readAll, readOne, transact } from "../database";
import {
  deleteMedia,
  finishUpload,
  newStorageKey,
  requireOwnReservation,
  reserveKey,
} from "../media/reservations";

export function reserveAlbumPhoto(uid: string, { photoId }: CallData<"reserveAlbumPhoto">) {
  return transact(async (tx) => {
    const supervisor = await readSupervisor(tx, uid);
    const earlier = await findReservation(tx, photoId);
    if (earlier) return { storageKey: requireOwnReservation(uid, earlier).storageKey };

    countAgainstDailyLimit(tx, supervisor, "photos");
    const storageKey = newStorageKey();
    reserveKey(tx, { storageKey, ownerId: uid, campId: null, photoId });
    return { storageKey };
  });
}

export function addAlbumPhoto(uid: string, { photoId, caption }: CallData<"addAlbumPhoto">) {
  return transact(async (tx) => {
    await readSupervisor(tx, uid);
    const earlier = await readOne(tx, albumPhotos.doc(photoId));
    const { storageKey } = finishUpload(tx, uid, await findReservation(tx, photoId));

    const createdAt = earlier?.createdAt ?? Date.now();
    const photo: AlbumPhoto = { id: photoId, storageKey, caption, addedBy: uid, createdAt };
    tx.set(albumPhotos.doc(photoId), photo);
    return photo;
  });
}

export function deleteAlbumPhoto(uid: string, { photoId }: CallData<"deleteAlbumPhoto">) {
  return transact(async (tx) => {
    await readSupervisor(tx, uid);
    const reservation = await findReservation(tx, photoId);

    tx.delete(albumPhotos.doc(photoId));
    if (reservation) deleteMedia(tx, reservation.storageKey);
    return null;
  });
}

async function findReservation(tx: Transaction, photoId: string): Promise<Reservation | undefined> {
  const inAlbum = media.where("campId", "==", null);
  return (await readAll(tx, inAlbum.where("photoId", "==", photoId)))[0];
}
