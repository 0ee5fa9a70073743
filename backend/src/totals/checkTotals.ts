import { isDeepStrictEqual } from "node:util";
import {
  adjustedRating,
  directoryIndexSchema,
  NO_RATING,
  type Camp,
  type RatingTotals,
} from "@mashta/domain";
import { listSignInIds } from "../accounts/authUser";
import { campCountOf, lastCampNumber } from "../camps/campCounters";
import { cardsById, pageIdOf } from "../camps/directoryStore";
import { camps, counters, directory, directoryIndex, reviews, users } from "../collections";
import { everyDocument } from "../database";

export type Fault = {
  kind: "rating" | "lastCampNumber" | "sharedCampNumber" | "campCount" | "page" | "noSignIn";
  /** The id of the camp, counter, user or page at fault. */
  id: string;
};

/** Reads every camp, user and visible review. What changes meanwhile may be listed wrongly. */
export async function checkTotals(): Promise<Fault[]> {
  const allCamps = await readAllCamps();
  return [
    ...(await checkRatings(allCamps)),
    ...(await checkCampNumbers(allCamps)),
    ...(await checkAccounts(allCamps)),
    ...(await checkPages(allCamps)),
  ];
}

/** Oldest first. */
export async function readAllCamps(): Promise<Camp[]> {
  const allCamps: Camp[] = [];
  for await (const camp of everyDocument(camps.orderBy("createdAt"))) allCamps.push(camp);
  return allCamps;
}

/** Every page that exists, is in the index, or should be. */
export async function readPageIds(allCamps: Camp[]): Promise<Set<string>> {
  return new Set([
    ...allCamps.filter(({ status }) => status === "published").map(pageIdOf),
    ...(await directory.listDocuments()).map(({ id }) => id),
    ...Object.keys(await readVersions()),
  ]);
}

async function readVersions(): Promise<Record<string, string>> {
  return directoryIndexSchema.safeParse((await directoryIndex.get()).data()).data?.versions ?? {};
}

async function checkRatings(allCamps: Camp[]): Promise<Fault[]> {
  const ratings = new Map<string, RatingTotals>();
  for await (const { campId, stars } of everyDocument(reviews.where("status", "==", "visible"))) {
    ratings.set(campId, adjustedRating(ratings.get(campId) ?? NO_RATING, { add: stars }));
  }
  return allCamps
    .filter((camp) => !isDeepStrictEqual({ ...camp, ...(ratings.get(camp.id) ?? NO_RATING) }, camp))
    .map(({ id }) => ({ kind: "rating", id }));
}

async function checkCampNumbers(allCamps: Camp[]): Promise<Fault[]> {
  const faults: Fault[] = [];
  const last = (await lastCampNumber.get()).data()?.value ?? 0;
  if (allCamps.some(({ campNumber }) => campNumber > last)) {
    faults.push({ kind: "lastCampNumber", id: lastCampNumber.id });
  }

  const taken = new Set<number>();
  for (const { id, campNumber } of allCamps) {
    if (taken.has(campNumber)) faults.push({ kind: "sharedCampNumber", id });
    taken.add(campNumber);
  }
  return faults;
}

async function checkAccounts(allCamps: Camp[]): Promise<Fault[]> {
  const campCounts = new Map<string, number>();
  for (const { ownerId } of allCamps) campCounts.set(ownerId, (campCounts.get(ownerId) ?? 0) + 1);
  const stored = new Map<string, number>();
  for await (const { name, value } of everyDocument(counters)) stored.set(name, value);
  const signInIds = await listSignInIds();

  const faults: Fault[] = [];
  for await (const { id } of everyDocument(users)) {
    const isCountRight = stored.get(campCountOf(id).id) === campCounts.get(id);
    if (!isCountRight) faults.push({ kind: "campCount", id });
    if (!signInIds.has(id)) faults.push({ kind: "noSignIn", id });
  }
  return faults;
}

async function checkPages(allCamps: Camp[]): Promise<Fault[]> {
  const versions = await readVersions();
  const faults: Fault[] = [];
  for (const id of await readPageIds(allCamps)) {
    const cards = cardsById(allCamps.filter((camp) => pageIdOf(camp) === id));
    const stored = (await directory.doc(id).get()).data();
    if (!isDeepStrictEqual(stored, { version: versions[id], cards }))
      faults.push({ kind: "page", id });
  }
  return faults;
}
