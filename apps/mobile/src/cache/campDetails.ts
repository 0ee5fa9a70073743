import type { Camp, Card } from "@mashta/domain";
import { queryOptions, type QueryClient, type QueryFilters } from "@tanstack/react-query";
import { fetchCamp } from "../api/campsApi";
import { fetchNewestReviews } from "../api/reviewsApi";
import type { FirebaseHandles } from "../services/firebase";
import { allCards, isComplete, type Directory } from "./directory";
import { keys } from "./queryKeys";

/** Besides the saved camps, the phone keeps the details of this many that were opened. */
const RECENT_CAMPS = 50;

/** Its data is null when the camp is gone. */
export function campQuery(firebase: FirebaseHandles, campId: string) {
  return queryOptions({ queryKey: keys.camp(campId), queryFn: () => fetchCamp(firebase, campId) });
}

export function newestReviewsQuery(firebase: FirebaseHandles, campId: string) {
  return queryOptions({
    queryKey: keys.newestReviews(campId),
    queryFn: () => fetchNewestReviews(firebase, campId),
  });
}

/** A camp's details, and every other query about it, such as its reviews. */
export function queriesAbout(campId: string): QueryFilters {
  return { predicate: ({ queryKey }) => queryKey.includes(campId) };
}

type CachedCamp = { campId: string; details: Camp | null; readAt: number };

/** The camps whose details have been read, the most recently read first. */
export function cachedCamps(queryClient: QueryClient): CachedCamp[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keys.allCamps });
  const camps = queries.flatMap(({ queryKey, state }) => {
    const campId = String(queryKey[1]);
    const details = queryClient.getQueryData(keys.camp(campId));
    return details === undefined ? [] : { campId, details, readAt: state.dataUpdatedAt };
  });
  return camps.sort((a, b) => b.readAt - a.readAt);
}

export function isOlderThanCard(details: Camp | null | undefined, card: Card): boolean {
  return !details || details.changeCount < card.changeCount;
}

/** After a refresh: invalidates outdated details, and drops unlisted and least recent ones. */
export function expireCampDetails(
  queryClient: QueryClient,
  directory: Directory,
  savedIds: Set<string>,
) {
  const stored = directory.store.getState();
  const cards = new Map(allCards(stored.pages).map((card) => [card.id, card]));
  const drop = (campId: string) =>
    queryClient.removeQueries({ ...queriesAbout(campId), type: "inactive" });

  for (const { campId, details } of cachedCamps(queryClient)) {
    const card = cards.get(campId);
    const isUnlisted = !card && isComplete(stored) && details?.status === "published";
    const isOutdated = card && isOlderThanCard(details, card);
    if (isUnlisted || details === null) drop(campId);
    if (isUnlisted || isOutdated) void queryClient.invalidateQueries(queriesAbout(campId));
  }

  const opened = cachedCamps(queryClient).filter(({ campId }) => !savedIds.has(campId));
  for (const { campId } of opened.slice(RECENT_CAMPS)) drop(campId);
}
