import type { Card } from "./card";
import { distanceKm, KM_PER_DEGREE_OF_LATITUDE } from "./distance";
import type { FacilityKey } from "./facilities";
import { LIMITS } from "./limits";
import { LARGE_CITIES, placeOf } from "./places";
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

const CITY_RADIUS_IN_DEGREES = LIMITS.cityRadiusKm / KM_PER_DEGREE_OF_LATITUDE;

/** The camps that name a city, and those in the desert around it. */
export function campsAround(cards: Card[], city: string): Card[] {
  const centre = placeOf(city);
  if (!centre) return cards.filter((card) => card.city === city);
  return cards.filter(
    (card) =>
      card.city === city ||
      // Latitude alone rules out most camps, far faster than the distance does.
      (Math.abs(card.lat - centre.lat) <= CITY_RADIUS_IN_DEGREES &&
        distanceKm(centre, card) <= LIMITS.cityRadiusKm),
  );
}

/** A camp with no stated capacity, or no rating, does not pass a filter on it. */
export function filterCamps(cards: Card[], filters: Filters): Card[] {
  const { city, priceDay, maxPrice, guests, facilities, minRating } = filters;
  const inArea = city === null ? cards : campsAround(cards, city);
  return inArea.filter(
    (card) =>
      (maxPrice === null || priceOn(card, priceDay) <= maxPrice) &&
      (guests === null || (card.capacity ?? 0) >= guests) &&
      (minRating === null || (shownAverage(card) ?? 0) >= minRating) &&
      facilities.every((facility) => card.facilities.includes(facility)),
  );
}

/** Counts the filters other than the city and the day. Each chosen facility counts as one. */
export function activeFilterCount({ maxPrice, guests, facilities, minRating }: Filters): number {
  return [maxPrice, guests, minRating].filter((value) => value !== null).length + facilities.length;
}

export function onlyCityAndDay({ city, priceDay }: Filters): Filters {
  return { ...NO_FILTERS, city, priceDay };
}

/**
 * The cities to filter by. Those that the most camps name come first: ordered by the camps around
 * them, a large city's suburbs would push every other city down.
 */
export function citiesOf(cards: Card[], chosen: string | null): string[] {
  const timesNamed = new Map(LARGE_CITIES.map((place) => [place.ar, 0]));
  if (chosen !== null) timesNamed.set(chosen, 0);
  for (const { city } of cards) timesNamed.set(city, (timesNamed.get(city) ?? 0) + 1);

  return [...timesNamed]
    .filter(([city, times]) => times > 0 || city === chosen || campsAround(cards, city).length > 0)
    .sort(([, a], [, b]) => b - a)
    .map(([city]) => city);
}
