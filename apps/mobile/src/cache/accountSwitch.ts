import type { QueryClient } from "@tanstack/react-query";
import type { PhoneCache } from "./phoneCache";
import { keys, PRIVATE } from "./queryKeys";

function removePrivateQueries(queryClient: QueryClient) {
  queryClient.removeQueries({ queryKey: [PRIVATE] });

  // Drafts and hidden camps go too, and so do camps found gone, which the next account may see.
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ["camp"] })) {
    const campId = String(queryKey[1]);
    const camp = queryClient.getQueryData(keys.camp(campId));
    if (camp === undefined || camp?.status === "published") continue;
    queryClient.removeQueries({ queryKey: keys.camp(campId) });
    queryClient.removeQueries({ queryKey: keys.reviews(campId) });
  }
}

/** Drops the photos and forms that the last account had not sent yet. */
export function dropUnsentWork({ uploadQueue, unsavedForms, unsavedReviews }: PhoneCache) {
  uploadQueue.clear();
  unsavedForms.clear();
  unsavedReviews.clear();
}

/**
 * Follows Auth to another account, or to none. A sign-in that merely expires keeps its unsent work
 * until somebody else signs in.
 */
export function switchAccount(cache: PhoneCache, uid: string | null) {
  const before = cache.session.getState();
  if (uid !== null && uid === before.uid) return;
  if (uid !== null && uid !== before.workOwner) dropUnsentWork(cache);
  removePrivateQueries(cache.queryClient);
  cache.session.setState({ uid, workOwner: uid ?? before.workOwner });
}
