import type { Card } from "./card";
import { distanceKm } from "./distance";
import { priceOn, type PriceDay } from "./filters";
import { averageRating } from "./rating";
import type { Spot } from "./spot";

export const SORT_ORDERS = [
  "newest",
  "priceLow",
  "priceHigh",
  "rating",
  "name",
  "nearest",
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type SortContext = { origin: Spot | null; priceDay: PriceDay };

/** What each order sorts by, lowest first. */
const SORT_KEYS: Record<SortOrder, (card: Card, context: SortContext) => number | string> = {
  newest: (card) => -card.createdAt,
  priceLow: (card, { priceDay }) => priceOn(card, priceDay),
  priceHigh: (card, { priceDay }) => -priceOn(card, priceDay),
  rating: (card) => -(averageRating(card) ?? 0),
  // Both alphabets are in order in Unicode, and localeCompare is very slow on Hermes.
  name: (card) => card.nameNormalized,
  nearest: (card, { origin }) => (origin ? distanceKm(origin, card) : -card.createdAt),
};

function newestFirst(a: Card, b: Card): number {
  return b.createdAt - a.createdAt || b.campNumber - a.campNumber;
}

function mostReviewedFirst(a: Card, b: Card): number {
  return b.ratingCount - a.ratingCount || newestFirst(a, b);
}

export function sortCamps(cards: Card[], order: SortOrder, context: SortContext): Card[] {
  const keyOf = SORT_KEYS[order];
  const breakTie = order === "rating" ? mostReviewedFirst : newestFirst;

  // Many camps share a price or a rating, so sorting each key once saves about half the time.
  const cardsByKey = new Map<number | string, Card[]>();
  for (const card of cards) {
    const key = keyOf(card, context);
    const tied = cardsByKey.get(key);
    if (tied) tied.push(card);
    else cardsByKey.set(key, [card]);
  }
  return [...cardsByKey.keys()]
    .sort((a, b) => (a < b ? -1 : 1))
    .flatMap((key) => cardsByKey.get(key)?.sort(breakTie) ?? []);
}
