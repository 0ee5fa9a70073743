import { filterCamps, searchCamps, sortCamps, type Card } from "@mashta/domain";
import { useMemo } from "react";
import { useFinder } from "../context/FinderContext";
import { useCards } from "./useDirectory";

/** The cards that match the search and the filters, in the chosen order. */
export function useFoundCards(): Card[] {
  const cards = useCards();
  const { search, filters, sort, origin } = useFinder();
  const { priceDay } = filters;
  // Sorting is the slow step and comes first, so that typing repeats only the quick ones.
  const sorted = useMemo(
    () => sortCamps(cards, sort, { origin, priceDay }),
    [cards, sort, origin, priceDay],
  );
  return useMemo(
    () => searchCamps(filterCamps(sorted, filters), search),
    [sorted, filters, search],
  );
}

/** The same cards unsorted, which is enough to count them or to put them on the map. */
export function useMatchingCards(): Card[] {
  return useMatchesIn(useFinder().filters.city);
}

/** The cards that would match if `city` were the chosen one. Null is every city. */
export function useMatchesIn(city: string | null): Card[] {
  const cards = useCards();
  const { search, filters } = useFinder();
  return useMemo(
    () => searchCamps(filterCamps(cards, { ...filters, city }), search),
    [cards, filters, city, search],
  );
}
