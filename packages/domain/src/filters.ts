import type { Card } from "./card";
import type { FacilityKey } from "./facilities";
import { shownAverage } from "./rating";

/** The weekend is Thursday and Friday. */
export type PriceDay = "weekday" | "weekend";

export type Filters = {
  city: string | null;
  priceDay: PriceDay;
  maxPrice: number | null;
  guests: number | null;
  facilities: FacilityKey[];
  minRating: number | null;
};

export const NO_FILTERS: Filters = {
  city: null,
  priceDay: "weekday",
  maxPrice: null,
  guests: null,
  facilities: [],
  minRating: null,
};

export function priceOn(
  card: Pick<Card, "priceSar" | "weekendPriceSar">,
  priceDay: PriceDay,
): number {
  return priceDay === "weekend" ? (card.weekendPriceSar ?? card.priceSar) : card.priceSar;
}

/** A camp with no stated capacity, or no rating, does not pass a filter on it. */
export function filterCamps(cards: Card[], filters: Filters): Card[] {
  const { city, priceDay, maxPrice, guests, facilities, minRating } = filters;
  return cards.filter(
    (card) =>
      (city === null || card.city === city) &&
      (maxPrice === null || priceOn(card, priceDay) <= maxPrice) &&
      (guests === null || (card.capacity ?? 0) >= guests) &&
      (minRating === null || (shownAverage(card) ?? 0) >= minRating) &&
      facilities.every((facility) => card.facilities.includes(facility)),
  );
}

/** Each chosen facility counts as one. */
export function activeFilterCount(filters: Filters): number {
  const { city, priceDay, maxPrice, guests, facilities, minRating } = filters;
  const chosen = [city, maxPrice, guests, minRating].filter((value) => value !== null);
  return chosen.length + facilities.length + (priceDay === "weekend" ? 1 : 0);
}

/** The cities that have camps, those with the most first. */
export function citiesOf(cards: Card[]): { city: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const { city } of cards) counts.set(city, (counts.get(city) ?? 0) + 1);
  const cities = Array.from(counts, ([city, count]) => ({ city, count }));
  return cities.sort((a, b) => b.count - a.count || (a.city < b.city ? -1 : 1));
}
