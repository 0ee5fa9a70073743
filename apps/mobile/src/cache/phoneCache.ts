import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import type { PhotoFolder } from "../services/photoFolder";
import { openPreferences, type Preferences } from "./preferences";
import { createQueryClient } from "./queryClient";
import { openSavedCamps, type SavedCamps } from "./savedCamps";
import { openSession, type Session } from "./session";
import { openUnsavedForms, type UnsavedForms } from "./unsavedForms";
import { openUploadQueue, type UploadQueue } from "./uploadQueue";

/** All that the phone keeps. Each part has its own storage key, so damage to one spares the rest. */
export type PhoneCache = {
  queryClient: QueryClient;
  preferences: StoreApi<Preferences>;
  session: StoreApi<Session>;
  savedCamps: SavedCamps;
  uploadQueue: UploadQueue;
  unsavedForms: UnsavedForms;
};

export async function openPhoneCache(photoFolder: PhotoFolder): Promise<PhoneCache> {
  const [preferences, session, savedCamps, uploadQueue, unsavedForms] = await Promise.all([
    openPreferences(),
    openSession(),
    openSavedCamps(photoFolder),
    openUploadQueue(photoFolder),
    openUnsavedForms(),
  ]);
  const queryClient = createQueryClient();
  return { queryClient, preferences, session, savedCamps, uploadQueue, unsavedForms };
}
