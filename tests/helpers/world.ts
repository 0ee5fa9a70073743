import {
  BLANK_CAMP_FORM,
  campFormOf,
  campIdFor,
  campSchema,
  reviewIdFor,
  targetRefOf,
  type Camp,
  type CampForm,
  type Review,
  type Target,
} from "@mashta/domain";
import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  increment,
  setDoc,
} from "firebase/firestore/lite";
import once from "lodash/once";
import { randomUUID } from "node:crypto";
import { call } from "../../apps/mobile/src/api/call";
import { hideTarget, suspendAccount } from "../../apps/mobile/src/api/moderationApi";
import { register } from "../../apps/mobile/src/api/registration";
import { PROJECT_ID } from "../../dev/emulators/address";
import { connectClient, emulatorAddress, PASSWORD } from "./emulators";

// What other people have done before a journey starts, through the real functions.

export type Person = Awaited<ReturnType<typeof registered>>;

/** The emulator lets the token "owner" past the rules. */
const database = once(() => {
  const { host, ports } = emulatorAddress();
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, "operator"));
  connectFirestoreEmulator(db, host, ports.firestore, { mockUserToken: "owner" });
  return db;
});

export async function storedIn(path: string) {
  return (await getDocs(collection(database(), path))).docs.map((document) => document.data());
}

async function stored(path: string) {
  return (await getDoc(doc(database(), path))).data();
}

export function overwrite(path: string, fields: object) {
  return setDoc(doc(database(), path), fields, { merge: true });
}

async function registered(role: "camper" | "manager", displayName: string) {
  const firebase = connectClient();
  const email = `${randomUUID()}@example.test`;
  const { id } = await register(firebase, { email, password: PASSWORD, displayName, role });
  return { ...firebase, uid: id, email };
}

export const camper = (name = "A camper") => registered("camper", name);
export const manager = () => registered("manager", "A manager");

export async function supervisor() {
  const person = await camper("A supervisor");
  await overwrite(`users/${person.uid}`, { role: "supervisor" });
  return person;
}

/** It does not count toward the owner's daily limit, so a test can make any number of camps. */
export async function draftCamp(owner: Person, fields: Partial<CampForm> = {}) {
  await overwrite(`users/${owner.uid}`, { today: { camps: increment(-1) } });
  const form = { ...BLANK_CAMP_FORM, name: "Sidra Camp", ...fields };
  return call(owner, "saveCamp", { campId: campIdFor(owner.uid, randomUUID()), revision: 0, form });
}

export function publishedCamp(owner: Person, fields: Partial<CampForm> = {}) {
  const location = { lat: 25.1, lng: 46.7 };
  return draftCamp(owner, {
    priceSar: "350",
    phone: "0500000001",
    city: "Riyadh",
    location,
    ...fields,
  });
}

/** Old Camp is number 1, on page 0 of the directory. New Camp is number 201, on page 1. */
export async function campsOnTwoPages(owner: Person, oldCampFields: Partial<CampForm> = {}) {
  const oldCamp = await publishedCamp(owner, { name: "Old Camp", ...oldCampFields });
  await overwrite("counters/campNumber", { value: 200 });
  const newCamp = await publishedCamp(owner, { name: "New Camp" });
  return { oldCamp, newCamp };
}

/** Saves from the camp as it is stored now, as its owner would on another phone. */
export async function editCamp(owner: Person, { id }: Pick<Camp, "id">, fields: Partial<CampForm>) {
  const camp = campSchema.parse(await stored(`camps/${id}`));
  const form = { ...campFormOf(camp), ...fields };
  return call(owner, "saveCamp", { campId: id, revision: camp.revision, form });
}

export async function setCampPaused(owner: Person, { id }: Pick<Camp, "id">, paused: boolean) {
  const { revision } = await stored(`camps/${id}`);
  return call(owner, "setCampPaused", { campId: id, revision, paused });
}

/** Writes the author's review, or replaces the one that is stored now. */
export async function reviewBy(author: Person, camp: Camp, { stars = 4, comment = "Quiet" } = {}) {
  const id = reviewIdFor(camp.id, author.uid);
  const earlier = (await stored(`reviews/${id}`)) ?? (await stored(`deletedReviews/${id}`));
  const revision = earlier?.revision ?? 0;
  return (await call(author, "saveReview", { campId: camp.id, revision, stars, comment })).review;
}

export async function replyTo(owner: Person, { id }: Review, reply: string) {
  const { replyRevision } = await stored(`reviews/${id}`);
  return call(owner, "saveReply", { reviewId: id, revision: replyRevision, reply });
}

/** A photo in the camp's album. Its bytes would be in the media store. */
export async function photoOf(owner: Person, camp: Camp) {
  const photo = await unfinishedPhotoOf(owner, camp);
  await call(owner, "settleCampPhoto", {
    campId: camp.id,
    photoId: photo.id,
    uploadState: "uploaded",
  });
  return photo;
}

export function unfinishedPhotoOf(owner: Person, camp: Camp) {
  return call(owner, "reserveCampPhoto", {
    campId: camp.id,
    photoId: randomUUID(),
    width: 64,
    height: 48,
  });
}

export async function albumPhotoBy(curator: Person, caption: string) {
  const photoId = randomUUID();
  await call(curator, "reserveAlbumPhoto", { photoId });
  return call(curator, "addAlbumPhoto", { photoId, caption });
}

export async function report(target: Target, reason: string) {
  await call(await camper(), "reportTarget", { ...targetRefOf(target), reason });
}

export async function hide(target: Target, reason = "Against the terms") {
  await hideTarget(await supervisor(), targetRefOf(target), reason);
}

export async function suspend({ uid }: Person, reason = "Fake listings") {
  await suspendAccount(await supervisor(), uid, reason);
}

export async function deleteCamp(owner: Person, { id }: Pick<Camp, "id">) {
  const { revision } = await stored(`camps/${id}`);
  return call(owner, "deleteCamp", { campId: id, revision });
}
