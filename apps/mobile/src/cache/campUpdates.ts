import { cardOf, type CallResult, type Camp, type Card } from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { patchQuery, replaceQuery, without } from "./patchQuery";
import type { PhoneCache } from "./phoneCache";
import { keys } from "./queryKeys";

function updateCard({ queryClient }: PhoneCache, campId: string, card: Card | null) {
  const listed = queryClient.getQueryData(keys.directory)?.cards.find(({ id }) => id === campId);
  if (isEqual(listed ?? null, card)) return;
  patchQuery(queryClient, keys.directory, (directory) => ({
    ...directory,
    cards: without(directory.cards, campId).concat(card ?? []),
  }));
}

/** Brings the list and the saved camps in line with a camp just read. Null means that it is gone. */
export function spreadCamp(cache: PhoneCache, campId: string, camp: Camp | null) {
  updateCard(cache, campId, camp && cardOf(camp));
  if (camp) return cache.savedCamps.keepDetails(camp, Date.now());
  cache.savedCamps.remove(campId);
  cache.queryClient.removeQueries({ queryKey: keys.reviews(campId) });
}

/** Drops the details and reviews of camps that a fresh list no longer has. */
export function forgetUnlistedCamps({ queryClient }: PhoneCache, cards: Card[]) {
  const listed = new Set<unknown>(cards.map((card) => card.id));
  queryClient.removeQueries({
    type: "inactive",
    predicate: ({ queryKey: [kind, campId] }) =>
      (kind === "camp" || kind === "reviews") && !listed.has(campId),
  });
}

/** Shows a camp that a write answered with on every screen. */
export function showChangedCamp(cache: PhoneCache, camp: Camp) {
  replaceQuery(cache.queryClient, keys.camp(camp.id), camp);
  patchQuery(cache.queryClient, keys.ownCamps(camp.ownerId), (camps) => [
    ...without(camps, camp.id),
    camp,
  ]);
  spreadCamp(cache, camp.id, camp);
}

export function showChangedPhotos(
  cache: PhoneCache,
  { camp, photos }: CallResult<"settleCampPhoto">,
) {
  replaceQuery(cache.queryClient, keys.campPhotos(camp.id), photos);
  showChangedCamp(cache, camp);
}

export function showDeletedCamp(cache: PhoneCache, campId: string) {
  const { uid } = cache.session.getState();
  replaceQuery(cache.queryClient, keys.camp(campId), null);
  patchQuery(cache.queryClient, keys.ownCamps(uid), (camps) => without(camps, campId));
  cache.uploadQueue.dropCamp(campId);
  cache.unsavedForms.drop(campId);
  spreadCamp(cache, campId, null);
}
