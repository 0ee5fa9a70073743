import type { Card } from "@mashta/domain";
import type { QueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import noop from "lodash/noop";
import type { Services } from "../services/services";
import { campQuery, isOlderThanCard } from "./campDetails";

/** Puts a saved camp's details and cover on the phone. What fails is tried at the next refresh. */
export function prefetchCamp(
  { firebase, mediaStore }: Services,
  queryClient: QueryClient,
  card: Card,
) {
  const query = campQuery(firebase, card.id);
  if (isOlderThanCard(queryClient.getQueryData(query.queryKey), card)) {
    queryClient.query({ ...query, staleTime: 0 }).catch(noop);
  }
  // This makes no request for a cover that is on the disk already.
  if (card.coverKey) void Image.prefetch(mediaStore.urlFor(card.coverKey, "small"), "disk");
}
