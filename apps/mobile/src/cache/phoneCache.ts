import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import type { Services } from "../services/services";
import { openPreferences, type Preferences } from "../stores/preferences";
import { openSavedCamps, type SavedCamps } from "../stores/savedCamps";
import { openSeenReviews, type SeenReviews } from "../stores/seenReviews";
import { openSession, type Session } from "../stores/session";
import { openUnsavedForms, type UnsavedForms } from "../stores/unsavedForms";
import { openUnsavedReviews, type UnsavedReviews } from "../stores/unsavedReviews";
import { openUploadQueue, type UploadQueue } from "../uploads/uploadQueue";
import { expireCampDetails } from "./campDetails";
import { openDirectory, type Directory } from "./directory";
import { createDirectoryRefresher, type DirectoryRefresher } from "./directoryRefresh";
import { prefetchSavedCamps } from "./prefetchSavedCamps";
import { createQueryClient } from "./queryClient";
import { persistQueries } from "./queryPersistence";
import { upgradeSavedCamps } from "./upgradeSavedCamps";

/** All that the phone stores. Each part has its own rows, so damage to one spares the rest. */
export type PhoneCache = {
  directory: Directory;
  refresher: DirectoryRefresher;
  queryClient: QueryClient;
  preferences: StoreApi<Preferences>;
  session: StoreApi<Session>;
  savedCamps: SavedCamps;
  uploadQueue: UploadQueue;
  unsavedForms: UnsavedForms;
  unsavedReviews: UnsavedReviews;
  seenReviews: SeenReviews;
};

export async function openPhoneCache(services: Services): Promise<PhoneCache> {
  const { firebase, photoFolder } = services;
  const queryClient = createQueryClient();
  const [directory, session] = await Promise.all([
    openDirectory(),
    openSession(),
    persistQueries(queryClient),
  ]);

  const cache: PhoneCache = {
    directory,
    refresher: createDirectoryRefresher(firebase, directory, () => {
      expireCampDetails(cache);
      prefetchSavedCamps(services, cache);
    }),
    queryClient,
    session,
    preferences: await openPreferences(),
    savedCamps: await openSavedCamps((stored) => ({
      uid: session.getState().workOwner,
      camps: upgradeSavedCamps(stored, queryClient, photoFolder),
    })),
    uploadQueue: await openUploadQueue(photoFolder),
    unsavedForms: await openUnsavedForms(),
    unsavedReviews: await openUnsavedReviews(),
    seenReviews: await openSeenReviews(),
  };
  return cache;
}
