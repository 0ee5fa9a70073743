import { LIMITS, Problem, type CallData, type Camp, type CampPhoto } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { readOwnCamp } from "../camps/campAccess";
import { changeCamp } from "../camps/campStore";
import { camps, media, photosOf } from "../collections";
import { readAll, readOne, transactInTurn } from "../database";
import { deleteMedia, finishUpload, newStorageKey, reserveKey } from "../media/reservations";

export function reserveCampPhoto(
  uid: string,
  { campId, photoId, width, height }: CallData<"reserveCampPhoto">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { owner, photos } = await readOwnPhotos(tx, uid, campId);
    const earlier = photos.find(({ id }) => id === photoId);
    if (earlier) return reserveAgain(tx, uid, earlier);

    if (photos.length >= LIMITS.photosPerCamp) throw new Problem("tooManyPhotos");
    countAgainstDailyLimit(tx, owner, "photos");

    const storageKey = newStorageKey();
    reserveKey(tx, { storageKey, ownerId: uid, campId, photoId });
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
  { campId, photoId, uploadState }: CallData<"settleCampPhoto">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) throw new Problem("photoGone");
    if (photo.uploadState === "uploaded") return { camp, photos };

    const isUploaded = uploadState === "uploaded";
    if (isUploaded) finishUpload(tx, uid, await readOne(tx, media.doc(photo.storageKey)));
    const uploadedAt = isUploaded ? Date.now() : photo.uploadedAt;
    const settled = storePhoto(tx, { ...photo, uploadState, uploadedAt });
    return showPhotos(tx, camp, photos.with(photos.indexOf(photo), settled));
  });
}

export function reorderCampPhotos(
  uid: string,
  { campId, photoIds }: CallData<"reorderCampPhotos">,
) {
  const placeOf = ({ id }: CampPhoto) =>
    photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length;

  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    const reordered = photos
      .toSorted((a, b) => placeOf(a) - placeOf(b))
      .map((photo, order) => (photo.order === order ? photo : storePhoto(tx, { ...photo, order })));
    return showPhotos(tx, camp, reordered);
  });
}

export function deleteCampPhoto(uid: string, { campId, photoId }: CallData<"deleteCampPhoto">) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const { camp, photos } = await readOwnPhotos(tx, uid, campId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) return { camp, photos };

    tx.delete(photosOf(campId).doc(photoId));
    deleteMedia(tx, photo.storageKey);
    const rest = photos.filter(({ id }) => id !== photoId);
    return showPhotos(tx, camp, rest);
  });
}

async function readOwnPhotos(tx: Transaction, uid: string, campId: string) {
  const owner = await readCaller(tx, uid);
  const camp = await readOwnCamp(tx, owner, campId);
  return { owner, camp, photos: await readAll(tx, photosOf(campId).orderBy("order")) };
}

async function reserveAgain(tx: Transaction, ownerId: string, photo: CampPhoto) {
  if (photo.uploadState === "uploaded") return photo;

  const { storageKey, campId, id: photoId } = photo;
  const wasGivenUp = !(await readOne(tx, media.doc(storageKey)));
  if (wasGivenUp) reserveKey(tx, { storageKey, ownerId, campId, photoId });
  if (photo.uploadState === "pending") return photo;
  return storePhoto(tx, { ...photo, uploadState: "pending" });
}

function storePhoto(tx: Transaction, photo: CampPhoto): CampPhoto {
  tx.set(photosOf(photo.campId).doc(photo.id), photo);
  return photo;
}

/** Copies the uploaded photos' keys to the camp, which is all that campers read. */
function showPhotos(tx: Transaction, camp: Camp, photos: CampPhoto[]) {
  const photoKeys = photos
    .filter((photo) => photo.uploadState === "uploaded")
    .map((photo) => photo.storageKey);
  return { camp: changeCamp(tx, camp, { photoKeys }), photos };
}
