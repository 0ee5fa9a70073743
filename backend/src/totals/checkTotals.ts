import { isDeepStrictEqual } from "node:util";
import { adjustedRating, cardOf, NO_RATING, type Card, type RatingTotals } from "@mashta/domain";
import type { Query } from "firebase-admin/firestore";
import { pageIdOf } from "../camps/campStore";
import { camps, directory, reviews } from "../collections";

const DOCUMENTS_PER_READ = 2_000;

/** A page of the directory, with the camps that belong on it. */
export type WrongPage = { pageId: string; campIds: string[] };

export type WrongTotals = {
  /** The ids of the camps whose rating is not that of their visible reviews. */
  wrongRatings: string[];
  wrongPages: WrongPage[];
};

/** Reads every camp and visible review. What changes meanwhile may be listed though it is right. */
export async function checkTotals(): Promise<WrongTotals> {
  const ratings = await ratingsByCamp();
  const wrongRatings: string[] = [];
  const cardsByPage = new Map<string, Record<string, Card>>();

  for await (const camp of everyDocument(camps)) {
    const rating = ratings.get(camp.id) ?? NO_RATING;
    if (!isDeepStrictEqual({ ...camp, ...rating }, camp)) wrongRatings.push(camp.id);

    const card = cardOf(camp);
    if (!card) continue;
    const cards = cardsByPage.get(pageIdOf(camp)) ?? {};
    cards[camp.id] = card;
    cardsByPage.set(pageIdOf(camp), cards);
  }
  return { wrongRatings, wrongPages: await pagesThatDiffer(cardsByPage) };
}

async function ratingsByCamp(): Promise<Map<string, RatingTotals>> {
  const ratings = new Map<string, RatingTotals>();
  for await (const { campId, stars } of everyDocument(reviews.where("status", "==", "visible"))) {
    ratings.set(campId, adjustedRating(ratings.get(campId) ?? NO_RATING, { add: stars }));
  }
  return ratings;
}

async function pagesThatDiffer(cardsByPage: Map<string, Record<string, Card>>) {
  const stored = new Map((await directory.get()).docs.map((page) => [page.id, page.data()]));
  const wrongPages: WrongPage[] = [];

  for (const pageId of new Set([...cardsByPage.keys(), ...stored.keys()])) {
    const cards = cardsByPage.get(pageId) ?? {};
    if (!isDeepStrictEqual(stored.get(pageId), { cards })) {
      wrongPages.push({ pageId, campIds: Object.keys(cards) });
    }
  }
  return wrongPages;
}

async function* everyDocument<Stored>(query: Query<Stored>): AsyncGenerator<Stored> {
  const firstPage = query.limit(DOCUMENTS_PER_READ);
  let page = await firstPage.get();
  while (!page.empty) {
    for (const snapshot of page.docs) yield snapshot.data();
    page = await firstPage.startAfter(page.docs.at(-1)).get();
  }
}
