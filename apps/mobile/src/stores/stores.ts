import type { PhotoFolder } from "../services/photoFolder";
import { openPreferences } from "./preferences";
import { openSavedCamps } from "./savedCamps";
import { openSeenReviews } from "./seenReviews";
import { openSession } from "./session";
import { openUnsavedForms } from "./unsavedForms";
import { openUnsavedReviews } from "./unsavedReviews";
import { openUploadQueue } from "./uploadQueue";

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** What exists only on this phone. Each store has its own row, so damage to one spares the rest. */
export async function openStores(photoFolder: PhotoFolder) {
  const session = await openSession();
  return {
    session,
    preferences: await openPreferences(),
    savedCamps: await openSavedCamps(session.getState().workOwner, photoFolder),
    seenReviews: await openSeenReviews(),
    unsavedForms: await openUnsavedForms(),
    unsavedReviews: await openUnsavedReviews(),
    uploadQueue: await openUploadQueue(photoFolder),
  };
}
