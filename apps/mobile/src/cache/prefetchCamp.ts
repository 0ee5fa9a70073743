import type { Card } from "@mashta/domain";
import type { QueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import noop from "lodash/noop";
import type { FirebaseHandles } from "../services/firebase";
import type { Services } from "../services/services";
import { campQuery, isOlderThanCard, newestReviewsQuery } from "./campDetails";

/** Puts a saved camp's page on the phone. What fails is tried at the next refresh. */
export function prefetchCamp(
  { firebase, mediaStore }: Services,
  queryClient: QueryClient,
  card: Card,
) {
  fetchIfOutdated(firebase, queryClient, card).catch(noop);
  // This makes no request for a cover that is on the disk already.
  if (card.coverKey) void Image.prefetch(mediaStore.urlFor(card.coverKey, "small"), "disk");
}

/** The details come last, so that they stay outdated until the reviews have arrived too. */
async function fetchIfOutdated(firebase: FirebaseHandles, queryClient: QueryClient, card: Card) {
  const details = campQuery(firebase, card.id);
  if (!isOlderThanCard(queryClient.getQueryData(details.queryKey), card)) return;

  if (card.ratingCount > 0) {
    await queryClient.query({ ...newestReviewsQuery(firebase, card.id), staleTime: 0 });
  }
  await queryClient.query({ ...details, staleTime: 0 });
}
