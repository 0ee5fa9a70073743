import * as albumApi from "../api/albumApi";
import * as photosApi from "../api/photosApi";
import type { FirebaseHandles } from "../services/firebase";
import { showChangedPhotos } from "../cache/campUpdates";
import { pagesWith, pagesWithout, patchQuery, without } from "../cache/patchQuery";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";
import type { QueuedPhoto } from "./uploadQueue";

/** The calls around one photo's upload. Each is safe to repeat, and shows its answer at once. */
type UploadSteps = {
  /** Gives the storage key. */
  reserve(photo: QueuedPhoto): Promise<string>;
  markUploaded(photo: QueuedPhoto): Promise<void>;
  markFailed?(photo: QueuedPhoto): Promise<void>;
  delete(photoId: string): Promise<void>;
};

function campSteps(firebase: FirebaseHandles, cache: PhoneCache, campId: string): UploadSteps {
  async function settle(photoId: string, uploadState: "uploaded" | "failed") {
    const input = { campId, photoId, uploadState };
    showChangedPhotos(cache, await photosApi.settleCampPhoto(firebase, input));
  }

  return {
    async reserve({ id, width, height }) {
      const input = { campId, photoId: id, width, height };
      const reserved = await photosApi.reserveCampPhoto(firebase, input);
      patchQuery(cache.queryClient, keys.campPhotos(campId), (photos) => [
        ...without(photos, id),
        reserved,
      ]);
      return reserved.storageKey;
    },
    markUploaded: (photo) => settle(photo.id, "uploaded"),
    markFailed: (photo) => settle(photo.id, "failed"),
    async delete(photoId) {
      showChangedPhotos(cache, await photosApi.deleteCampPhoto(firebase, campId, photoId));
    },
  };
}

function albumSteps(firebase: FirebaseHandles, { queryClient }: PhoneCache): UploadSteps {
  return {
    async reserve(photo) {
      const { storageKey } = await albumApi.reserveAlbumPhoto(firebase, photo.id);
      return storageKey;
    },
    async markUploaded(photo) {
      const added = await albumApi.addAlbumPhoto(firebase, photo.id, photo.caption);
      patchQuery(queryClient, keys.album, (pages) => pagesWith(pages, added));
    },
    async delete(photoId) {
      await albumApi.deleteAlbumPhoto(firebase, photoId);
      patchQuery(queryClient, keys.album, (pages) => pagesWithout(pages, photoId));
    },
  };
}

/** A null `campId` is the general album. */
export function uploadSteps(firebase: FirebaseHandles, cache: PhoneCache, campId: string | null) {
  return campId === null ? albumSteps(firebase, cache) : campSteps(firebase, cache, campId);
}
