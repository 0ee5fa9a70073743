import {
  directoryPageOf,
  reportIdFor,
  reviewIdFor,
  targetRefOf,
  type Camp,
  type Review,
} from "@mashta/domain";
import { db } from "../../../backend/src/firebase";

const SUBCOLLECTIONS = ["photos", "sizes"];

export async function stored(path: string) {
  return (await db.doc(path).get()).data();
}

export function storedCamp(camp: Camp) {
  return stored(`camps/${camp.id}`);
}

export function storedReview(review: Review) {
  return stored(`reviews/${review.id}`);
}

export async function storedCard(camp: Camp) {
  return (await stored(`directory/${directoryPageOf(camp.campNumber)}`))?.cards[camp.id];
}

/** The documents of every collection of that name, at any depth. */
export async function storedIn(collection: string) {
  return (await db.collectionGroup(collection).get()).docs.map((document) => document.data());
}

/** Every document, by its path. */
export async function wholeDatabase() {
  const names = [...(await db.listCollections()).map(({ id }) => id), ...SUBCOLLECTIONS];
  const groups = await Promise.all(names.map((name) => db.collectionGroup(name).get()));
  const documents = groups.flatMap((group) => group.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** The paths of the documents that hold `id` anywhere in their path or fields. */
export async function tracesOf(id: string) {
  const documents = Object.entries(await wholeDatabase());
  return documents.filter((entry) => JSON.stringify(entry).includes(id)).map(([path]) => path);
}

/** Writes past the functions and the rules, to reach a state that would take long or a fault. */
export async function overwrite(path: string, fields: object) {
  await db.doc(path).update(fields);
}

export async function addCopies(
  collection: string,
  count: number,
  copy: (index: number) => { id: string },
) {
  const documents = Array.from({ length: count }, (_, index) => copy(index));
  while (documents.length > 0) {
    const batch = db.batch();
    for (const one of documents.splice(0, 500)) batch.set(db.doc(`${collection}/${one.id}`), one);
    await batch.commit();
  }
}

export function addReviewsLike(review: Review, count: number) {
  return addCopies("reviews", count, (index) => ({
    ...review,
    id: reviewIdFor(review.campId, `author${index}`),
    authorId: `author${index}`,
  }));
}

export async function addReportsOn(review: Review, count: number) {
  await overwrite(`reviews/${review.id}`, { reported: true });
  await addCopies("reports", count, (index) => ({
    id: reportIdFor(targetRefOf(review), `reporter${index}`),
    ...targetRefOf(review),
    campId: review.campId,
    reporterId: `reporter${index}`,
    reason: "Abusive",
    open: true,
    createdAt: index,
  }));
}
