import type { Card } from "./card";
import { distanceKm } from "./distance";
import { priceOn, type PriceDay } from "./filters";
import { shownAverage } from "./rating";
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

/** Numbers of equal length compare as text, which puts 2 before 10. */
function withPaddedNumbers(name: string): string {
  return name.replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

/** What each order sorts by, lowest first. */
const SORT_KEYS: Record<SortOrder, (card: Card, context: SortContext) => number | string> = {
  newest: (card) => -card.createdAt,
  priceLow: (card, { priceDay }) => priceOn(card, priceDay),
  priceHigh: (card, { priceDay }) => -priceOn(card, priceDay),
  rating: (card) => -(shownAverage(card) ?? 0),
  // Both alphabets are in order in Unicode, and localeCompare is very slow on Hermes.
  name: (card) => withPaddedNumbers(card.nameNormalized),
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
  return cards
    .map((card) => ({ card, key: keyOf(card, context) }))
    .sort((a, b) => {
      if (a.key === b.key) return breakTie(a.card, b.card);
      return a.key < b.key ? -1 : 1;
    })
    .map(({ card }) => card);
}
