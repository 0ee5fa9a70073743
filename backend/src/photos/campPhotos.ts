import { isDeepStrictEqual } from "node:util";
import {
  LIMITS,
  Problem,
  type Account,
  type CallData,
  type Camp,
  type CampPhoto,
} from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { readOwnCamp } from "../camps/campAccess";
import { changeCamp } from "../camps/campStore";
import { camps, media, photosOf } from "../collections";
import { readAll, readOne, transactInTurn } from "../database";
import {
  deleteMedia,
  findReservation,
  finishUpload,
  newStorageKey,
  reserveKey,
} from "../media/reservations";
import { requireRevision } from "../revisions";

export function reserveCampPhoto(
  uid: string,
  { campId, photoId, width, height }: CallData<"reserveCampPhoto">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { owner, camp, photos } = await readOwnPhotos(tx, uid, campId);
    if (camp.deletedPhotoIds.includes(photoId)) throw new Problem("photoGone");
    const earlier = photos.find(({ id }) => id === photoId);
    if (earlier) return reserveAgain(tx, owner, earlier);

    if (photos.length >= LIMITS.photosPerCamp) throw new Problem("tooManyPhotos");

    const storageKey = newStorageKey();
    reserveKey(tx, owner, { storageKey, campId, photoId });
    return storePhoto(tx, {
      id: photoId,
      campId,
      storageKey,
      width,
      height,
      order: (photos.at(-1)?.order ?? -1) + 1,
      uploadedAt: Date.now(),
      uploadState: "pending",
    });
  });
}

export function settleCampPhoto(
  uid: string,
  { campId, photoId, uploadState, storageKey }: CallData<"settleCampPhoto">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) throw new Problem("photoGone");
    if (photo.uploadState === "uploaded") return { camp, photos };

    const settled =
      uploadState === "uploaded"
        ? await markUploaded(tx, uid, photo, storageKey)
        : storePhoto(tx, { ...photo, uploadState });
    return updatePhotoKeys(tx, camp, photos.with(photos.indexOf(photo), settled));
  });
}

export function reorderCampPhotos(
  uid: string,
  { campId, photoIds, revision }: CallData<"reorderCampPhotos">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    const sorted = sortedAs(photos, photoIds);
    const isRepeat = revision < camp.photoOrderRevision && isDeepStrictEqual(sorted, photos);
    if (isRepeat) return { camp, photos };
    requireRevision(camp.photoOrderRevision, revision);

    const reordered = sorted.map((photo, order) =>
      photo.order === order ? photo : storePhoto(tx, { ...photo, order }),
    );
    return updatePhotoKeys(tx, camp, reordered, { photoOrderRevision: revision + 1 });
  });
}

export function deleteCampPhoto(uid: string, { campId, photoId }: CallData<"deleteCampPhoto">) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    if (camp.deletedPhotoIds.includes(photoId)) return { camp, photos };
    const reservation = await findReservation(tx, { campId, photoId });

    tx.delete(photosOf(campId).doc(photoId));
    if (reservation) deleteMedia(tx, reservation.storageKey);
    const rest = photos.filter(({ id }) => id !== photoId);
    // Recorded for an unknown photo too, since its reservation may still be on its way.
    const deletedPhotoIds = [...camp.deletedPhotoIds, photoId].slice(-LIMITS.photosPerCamp);
    return updatePhotoKeys(tx, camp, rest, { deletedPhotoIds });
  });
}

async function readOwnPhotos(tx: Transaction, uid: string, campId: string) {
  const owner = await readCaller(tx, uid);
  const camp = await readOwnCamp(tx, owner, campId);
  return { owner, camp, photos: await readAll(tx, photosOf(campId).orderBy("order")) };
}

async function reserveAgain(tx: Transaction, owner: Account, photo: CampPhoto) {
  if (photo.uploadState === "uploaded") return photo;

  const { storageKey, campId, id: photoId } = photo;
  const wasCancelled = !(await readOne(tx, media.doc(storageKey)));
  if (wasCancelled) reserveKey(tx, owner, { storageKey, campId, photoId });
  if (photo.uploadState === "pending") return photo;
  return storePhoto(tx, { ...photo, uploadState: "pending" });
}

async function markUploaded(tx: Transaction, uid: string, photo: CampPhoto, keyFromStore?: string) {
  const reservation = await readOne(tx, media.doc(photo.storageKey));
  const storageKey = finishUpload(tx, uid, reservation, keyFromStore);
  return storePhoto(tx, { ...photo, storageKey, uploadState: "uploaded", uploadedAt: Date.now() });
}

/** Photos that `photoIds` does not list go last. */
function sortedAs(photos: CampPhoto[], photoIds: string[]): CampPhoto[] {
  const positionOf = ({ id }: CampPhoto) =>
    photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length;
  return photos.toSorted((a, b) => positionOf(a) - positionOf(b));
}

function storePhoto(tx: Transaction, photo: CampPhoto): CampPhoto {
  tx.set(photosOf(photo.campId).doc(photo.id), photo);
  return photo;
}

/** Copies the uploaded photos' keys to the camp, which is all that campers read. */
function updatePhotoKeys(
  tx: Transaction,
  camp: Camp,
  photos: CampPhoto[],
  changes?: Partial<Camp>,
) {
  const photoKeys = photos
    .filter((photo) => photo.uploadState === "uploaded")
    .map((photo) => photo.storageKey);
  return { camp: changeCamp(tx, camp, { ...changes, photoKeys }), photos };
}
