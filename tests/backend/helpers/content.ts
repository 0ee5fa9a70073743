import { randomUUID } from "node:crypto";
import {
  BLANK_CAMP_FORM,
  campIdFor,
  reviewIdFor,
  targetRefOf,
  type Camp,
  type CampForm,
  type Review,
  type Target,
  type TargetRef,
} from "@mashta/domain";
import { stored } from "./database";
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
  return { campId: campIdFor(owner.uid, randomUUID()), revision: 0, form };
}

/** What `saveCamp` takes for an edit. */
export function editOf(camp: Camp, form: CampForm) {
  return { campId: camp.id, revision: camp.revision, form };
}

/** What `reserveCampPhoto` takes. */
export function newPhoto(camp: { id: string }, photoId: string = randomUUID()) {
  return { campId: camp.id, photoId, width: 1600, height: 1200 };
}

export function idsOf(photo: { id: string; campId: string }) {
  return { campId: photo.campId, photoId: photo.id };
}

/** What `reportTarget` takes. */
export function complaintAbout(target: Target, reason = "Abusive") {
  return { ...targetRefOf(target), reason };
}

/** What `dismissReports` takes from a supervisor who has read every report so far. */
export function dismissalOf(target: TargetRef) {
  return { ...target, newestSeenAt: Date.now() };
}

/** A complete camp, which is published unless something holds it. */
export function publishedCamp(owner: Person, fields: Partial<CampForm> = {}) {
  return owner.direct.saveCamp(newCamp(owner, { ...COMPLETE, ...fields }));
}

export function draftCamp(owner: Person) {
  return owner.direct.saveCamp(newCamp(owner, NAME_ONLY));
}

// These act from the revision that is stored now, as a phone that is up to date would.

async function campRevisionOf(campId: string): Promise<number> {
  return (await stored(`camps/${campId}`))?.revision ?? 0;
}

export async function editCamp(owner: Person, { id }: { id: string }, fields: Partial<CampForm>) {
  const revision = await campRevisionOf(id);
  return owner.direct.saveCamp({ campId: id, revision, form: { ...COMPLETE, ...fields } });
}

export async function setPaused(owner: Person, { id }: { id: string }, paused: boolean) {
  const revision = await campRevisionOf(id);
  return owner.direct.setCampPaused({ campId: id, revision, paused });
}

export async function deleteCamp(owner: Person, { id }: { id: string }) {
  return owner.direct.deleteCamp({ campId: id, revision: await campRevisionOf(id) });
}

async function reviewRevisionOf(author: Person, campId: string): Promise<number> {
  const id = reviewIdFor(campId, author.uid);
  const found = (await stored(`reviews/${id}`)) ?? (await stored(`deletedReviews/${id}`));
  return found?.revision ?? 0;
}

export async function reviewBy(author: Person, { id: campId }: { id: string }, stars = 4) {
  const revision = await reviewRevisionOf(author, campId);
  return (await author.direct.saveReview({ campId, revision, stars, comment: "Quiet" })).review;
}

export async function deleteReviewBy(author: Person, { id: campId }: { id: string }) {
  return author.direct.deleteReview({ campId, revision: await reviewRevisionOf(author, campId) });
}

export async function replyTo(owner: Person, { id }: Pick<Review, "id">, reply = "Thank you") {
  const revision = (await stored(`reviews/${id}`))?.replyRevision ?? 0;
  return owner.direct.saveReply({ reviewId: id, revision, reply });
}

export async function deleteReplyTo(owner: Person, { id }: Pick<Review, "id">) {
  const revision = (await stored(`reviews/${id}`))?.replyRevision ?? 0;
  return owner.direct.deleteReply({ reviewId: id, revision });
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
