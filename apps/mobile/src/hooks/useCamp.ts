import { knownCamp } from "@mashta/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { campQuery, queriesAbout } from "../cache/campDetails";
import { updateCard } from "../cache/campUpdates";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useCard } from "./useDirectory";

/** Combines a camp's card and details. `camp` is undefined while unknown, and null when gone. */
export function useCamp(campId: string) {
  const cache = usePhoneCache();
  const card = useCard(campId);
  const query = useQuery(campQuery(useServices().firebase, campId));
  const details = query.data;
  const wasJustRead = query.isFetchedAfterMount && query.isSuccess;

  useEffect(() => {
    if (wasJustRead && details !== undefined) updateCard(cache, campId, details);
  }, [cache, campId, details, wasJustRead]);

  const camp = useMemo(() => (details === null ? null : knownCamp(card, details)), [card, details]);
  return { camp, query };
}

/** Returns a function that reads a camp and its reviews again. */
export function useRefreshCamp(campId: string) {
  const { queryClient } = usePhoneCache();
  return () => queryClient.invalidateQueries(queriesAbout(campId));
}
