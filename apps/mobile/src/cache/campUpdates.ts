import { cardOf, type Camp } from "@mashta/domain";
import { patchQuery, replaceQuery, without } from "./patchQuery";
import type { PhoneCache } from "./phoneCache";
import { keys } from "./queryKeys";

/** Brings a camp's card in line with what the server just said of it. Null means that it is gone. */
export function updateCard(
  { directory, refresher }: PhoneCache,
  campId: string,
  camp: Camp | null,
) {
  const card = camp && cardOf(camp);
  if (card) directory.setCard(card);
  else directory.removeCard(campId);
  // A page that is downloading now may overwrite this card with an older one, so refresh again.
  if (refresher.status.getState().isFetching) void refresher.refresh();
}

/** Shows the camp that a write returned on every screen. */
export function showChangedCamp(cache: PhoneCache, camp: Camp) {
  const { queryClient } = cache;
  const shown = queryClient.getQueryData(keys.camp(camp.id));
  // Responses to two writes, such as a save and an upload, can arrive in either order.
  if (shown && shown.changeCount > camp.changeCount) {
    return void queryClient.invalidateQueries({ queryKey: keys.ownCamps(camp.ownerId) });
  }
  replaceQuery(queryClient, keys.camp(camp.id), camp);
  patchQuery(queryClient, keys.ownCamps(camp.ownerId), (camps) => [
    ...without(camps, camp.id),
    camp,
  ]);
  updateCard(cache, camp.id, camp);
}

export function showDeletedCamp(cache: PhoneCache, uid: string | null, campId: string) {
  replaceQuery(cache.queryClient, keys.camp(campId), null);
  patchQuery(cache.queryClient, keys.ownCamps(uid), (camps) => without(camps, campId));
  updateCard(cache, campId, null);
}
