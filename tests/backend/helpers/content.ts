import { randomUUID } from "node:crypto";
import {
  BLANK_CAMP_FORM,
  campIdFor,
  targetRefOf,
  type Camp,
  type CampForm,
  type Target,
} from "@mashta/domain";
import { plainPhoto } from "./images";
import { upload } from "./mediaClient";
import type { Person } from "./people";

export const NAME_ONLY: CampForm = { ...BLANK_CAMP_FORM, name: "مخيم الأمل" };

export const COMPLETE: CampForm = {
  ...NAME_ONLY,
  priceSar: "350",
  phone: "0551234567",
  city: "الرياض",
  location: { lat: 25.1, lng: 46.7 },
};

/** What `saveCamp` takes for a new camp. */
export function newCamp(owner: { uid: string }, form = COMPLETE) {
  return { campId: campIdFor(owner.uid, randomUUID()), isNew: true, form };
}

/** What `saveCamp` takes for an edit. */
export function editOf(camp: Camp, form: CampForm) {
  return { campId: camp.id, isNew: false, form };
}

/** What `reserveCampPhoto` takes. */
export function newPhoto(camp: { id: string }, photoId: string = randomUUID()) {
  return { campId: camp.id, photoId, width: 1600, height: 1200 };
}

export function idsOf(photo: { id: string; campId: string }) {
  return { campId: photo.campId, photoId: photo.id };
}

/** What `reportTarget` and `hideTarget` take. */
export function complaintAbout(item: Target, reason = "Abusive") {
  return { ...targetRefOf(item), reason };
}

export function publishedCamp(owner: Person) {
  return owner.direct.saveCamp(newCamp(owner));
}

export function draftCamp(owner: Person) {
  return owner.direct.saveCamp(newCamp(owner, NAME_ONLY));
}

export async function reviewBy(author: Person, camp: Camp, stars = 4) {
  return (await author.direct.saveReview({ campId: camp.id, stars, comment: "Quiet" })).review;
}

export function pendingPhoto(owner: Person, camp: Camp) {
  return owner.direct.reserveCampPhoto(newPhoto(camp));
}

export async function uploadedPhoto(owner: Person, camp: { id: string }, photoId?: string) {
  const photo = await owner.direct.reserveCampPhoto(newPhoto(camp, photoId));
  await upload(owner, photo.storageKey, await plainPhoto());
  await owner.direct.settleCampPhoto({ ...idsOf(photo), uploadState: "uploaded" });
  return photo;
}

export async function albumPhoto(curator: Person) {
  const photoId = randomUUID();
  const { storageKey } = await curator.direct.reserveAlbumPhoto({ photoId });
  await upload(curator, storageKey, await plainPhoto());
  return curator.direct.addAlbumPhoto({ photoId, caption: "Dunes" });
}
