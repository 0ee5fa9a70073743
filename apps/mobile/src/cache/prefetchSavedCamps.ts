import { Image } from "expo-image";
import noop from "lodash/noop";
import type { Services } from "../services/services";
import { campQuery, isOlderThanCard } from "./campDetails";
import { allCards } from "./directory";
import type { PhoneCache } from "./phoneCache";

/** Puts each saved camp's details and cover on the phone. What fails is tried at the next refresh. */
export function prefetchSavedCamps({ firebase, mediaStore }: Services, cache: PhoneCache) {
  const { queryClient, directory, savedCamps, session } = cache;
  const savedIds = new Set(savedCamps.of(session.getState().uid).map(({ id }) => id));
  const cards = allCards(directory.store.getState().pages).filter(({ id }) => savedIds.has(id));
  savedCamps.updateNames(cards);

  for (const card of cards) {
    const query = campQuery(firebase, card.id);
    if (isOlderThanCard(queryClient.getQueryData(query.queryKey), card)) {
      queryClient.query({ ...query, staleTime: 0 }).catch(noop);
    }
    // This makes no request for a cover that is on the disk already.
    if (card.coverKey) void Image.prefetch(mediaStore.urlFor(card.coverKey, "small"), "disk");
  }
}
