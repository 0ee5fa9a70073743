import type { QueryClient } from "@tanstack/react-query";
import type { Session } from "../stores/session";
import { cachedCamps, queriesAbout } from "./campDetails";
import type { PhoneCache } from "./phoneCache";
import { keys, PRIVATE } from "./queryKeys";

function removePrivateQueries(queryClient: QueryClient) {
  queryClient.removeQueries({ queryKey: [PRIVATE] });
  // A read that is still under way could bring a draft back.
  void queryClient.cancelQueries({ queryKey: keys.allCamps, type: "inactive" });
  // Drafts and hidden camps go too, and so do camps found gone, which the next account may see.
  for (const { campId, details } of cachedCamps(queryClient)) {
    if (details?.status !== "published") queryClient.removeQueries(queriesAbout(campId));
  }
}

function dropUnsentWork({ uploadQueue, unsavedForms, unsavedReviews, session }: PhoneCache) {
  uploadQueue.clear();
  unsavedForms.clear();
  unsavedReviews.clear();
  session.setState({ workOwner: null });
}

export function startSession(cache: PhoneCache, uid: string) {
  const before = cache.session.getState();
  if (uid === before.uid) return;
  if (before.workOwner !== null && before.workOwner !== uid) dropUnsentWork(cache);
  removePrivateQueries(cache.queryClient);
  cache.session.setState({ uid, workOwner: uid, endedBy: null });
}

export function endSession(cache: PhoneCache, endedBy: NonNullable<Session["endedBy"]>) {
  const { workOwner } = cache.session.getState();
  removePrivateQueries(cache.queryClient);
  // After a sign-in that merely expired, unsent work waits for its owner to sign in again.
  if (endedBy !== "expiry") dropUnsentWork(cache);
  if (endedBy === "deletion" && workOwner) forgetAccount(cache, workOwner);
  cache.preferences.setState({ isPastWelcome: false });
  cache.session.setState({ uid: null, endedBy });
}

function forgetAccount(
  { savedCamps, seenReviews, queryClient, refresher }: PhoneCache,
  uid: string,
) {
  savedCamps.clear(uid);
  seenReviews.dropAccount(uid);
  // Its camps and reviews have gone from the server with it.
  queryClient.removeQueries({ type: "inactive" });
  void refresher.refresh();
}
