import type { Card } from "@mashta/domain";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchCards } from "../api/campsApi";
import { forgetUnlistedCamps } from "../cache/campUpdates";
import type { PhoneCache } from "../cache/phoneCache";
import { keys, type Directory } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import type { FirebaseHandles } from "../services/firebase";

const NO_CARDS: Card[] = [];

export function directoryQuery(firebase: FirebaseHandles, cache: PhoneCache) {
  return queryOptions({
    queryKey: keys.directory,
    staleTime: 15 * 60_000,
    // Sharing pairs cards by position, so when one moves it copies, and redraws, all that follow.
    structuralSharing: false,
    async queryFn(): Promise<Directory> {
      const cards = await fetchCards(firebase);
      forgetUnlistedCamps(cache, cards);
      return { cards, isPartial: false };
    },
  });
}

function useDirectoryQuery() {
  return directoryQuery(useServices().firebase, usePhoneCache());
}

/** Loads a card for every published camp. */
export function useDirectory() {
  return useQuery(useDirectoryQuery());
}

/** The directory as the phone holds it now. This never starts a request. */
export function useHeldDirectory(): Directory | undefined {
  return useQuery({ ...useDirectoryQuery(), enabled: false }).data;
}

export function useCards(): Card[] {
  return useHeldDirectory()?.cards ?? NO_CARDS;
}

export function useCard(campId: string): Card | undefined {
  const cards = useCards();
  return useMemo(() => cards.find((card) => card.id === campId), [cards, campId]);
}
