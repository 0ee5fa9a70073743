import type { AlbumPhoto, CallData } from "@mashta/domain";
import { readSupervisor } from "../accounts/caller";
import { albumPhotos } from "../collections";
import { readOne, transact } from "../database";
import {
  deleteMedia,
  findReservation,
  finishUpload,
  newStorageKey,
  requireOwnReservation,
  reserveKey,
} from "../media/reservations";

export function reserveAlbumPhoto(uid: string, { photoId }: CallData<"reserveAlbumPhoto">) {
  return transact(async (tx) => {
    const supervisor = await readSupervisor(tx, uid);
    const earlier = await findReservation(tx, { campId: null, photoId });
    if (earlier) return { storageKey: requireOwnReservation(uid, earlier).storageKey };

    const storageKey = newStorageKey();
    reserveKey(tx, supervisor, { storageKey, campId: null, photoId });
    return { storageKey };
  });
}

export function addAlbumPhoto(uid: string, input: CallData<"addAlbumPhoto">) {
  const { photoId, caption } = input;
  return transact(async (tx) => {
    await readSupervisor(tx, uid);
    const earlier = await readOne(tx, albumPhotos.doc(photoId));
    const reservation = await findReservation(tx, { campId: null, photoId });
    const storageKey = finishUpload(tx, uid, reservation, input.storageKey);
    // A late repeat must not undo a caption that was edited since.
    if (earlier) return earlier;

    const createdAt = Date.now();
    const photo: AlbumPhoto = { id: photoId, storageKey, caption, addedBy: uid, createdAt };
    tx.set(albumPhotos.doc(photoId), photo);
    return photo;
  });
}

export function deleteAlbumPhoto(uid: string, { photoId }: CallData<"deleteAlbumPhoto">) {
  return transact(async (tx) => {
    await readSupervisor(tx, uid);
    const reservation = await findReservation(tx, { campId: null, photoId });

    tx.delete(albumPhotos.doc(photoId));
    if (reservation) deleteMedia(tx, reservation.storageKey);
    return null;
  });
}
