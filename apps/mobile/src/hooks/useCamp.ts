import { knownCamp } from "@mashta/domain";
import { queryOptions, useQuery } from "@tanstack/react-query";
import * as campsApi from "../api/campsApi";
import { spreadCamp } from "../cache/campUpdates";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import type { FirebaseHandles } from "../services/firebase";
import { useCard } from "./useDirectory";
import { useSavedCard } from "./useSavedCamps";

function campQuery(firebase: FirebaseHandles, cache: PhoneCache, campId: string) {
  const saved = cache.savedCamps.find(campId);
  return queryOptions({
    queryKey: keys.camp(campId),
    async queryFn({ signal }) {
      const camp = await campsApi.fetchCamp(firebase, campId);
      if (!signal.aborted) spreadCamp(cache, campId, camp);
      return camp;
    },
    initialData: saved?.camp ?? undefined,
    initialDataUpdatedAt: saved?.fetchedAt,
  });
}

/** Reads a camp however fresh the cached one is, and shows it on every screen. */
export function rereadCamp(firebase: FirebaseHandles, cache: PhoneCache, campId: string) {
  return cache.queryClient.query({ ...campQuery(firebase, cache, campId), staleTime: 0 });
}

/** `camp` is undefined while nothing is known of it, and null when it is gone. */
export function useCamp(campId: string) {
  const query = useQuery(campQuery(useServices().firebase, usePhoneCache(), campId));
  const listedCard = useCard(campId);
  const savedCard = useSavedCard(campId);
  const camp = query.data === null ? null : knownCamp(listedCard ?? savedCard, query.data);
  return { camp, query };
}

/** Returns a function that reads a camp and its reviews again. */
export function useRefreshCamp(campId: string) {
  const { queryClient } = usePhoneCache();
  return () =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(campId) });
}
