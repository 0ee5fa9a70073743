import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import type { PhotoFolder } from "../services/photoFolder";
import { openPreferences, type Preferences } from "../stores/preferences";
import { createQueryClient } from "./queryClient";
import { openSavedCamps, type SavedCamps } from "../stores/savedCamps";
import { openSeenReviews, type SeenReviews } from "../stores/seenReviews";
import { openSession, type Session } from "../stores/session";
import { openUnsavedForms, type UnsavedForms } from "../stores/unsavedForms";
import { openUnsavedReviews, type UnsavedReviews } from "../stores/unsavedReviews";
import { openUploadQueue, type UploadQueue } from "../uploads/uploadQueue";

/** All that the phone keeps. Each part has its own storage key, so damage to one spares the rest. */
export type PhoneCache = {
  queryClient: QueryClient;
  preferences: StoreApi<Preferences>;
  session: StoreApi<Session>;
  savedCamps: SavedCamps;
  uploadQueue: UploadQueue;
  unsavedForms: UnsavedForms;
  unsavedReviews: UnsavedReviews;
  seenReviews: SeenReviews;
};

export async function openPhoneCache(photoFolder: PhotoFolder): Promise<PhoneCache> {
  const [preferences, session, savedCamps, uploadQueue, unsavedForms, unsavedReviews, seenReviews] =
    await Promise.all([
      openPreferences(),
      openSession(),
      openSavedCamps(photoFolder),
      openUploadQueue(photoFolder),
      openUnsavedForms(),
      openUnsavedReviews(),
      openSeenReviews(),
    ]);
  const queryClient = createQueryClient();
  return {
    queryClient,
    preferences,
    session,
    savedCamps,
    uploadQueue,
    unsavedForms,
    unsavedReviews,
    seenReviews,
  };
}
