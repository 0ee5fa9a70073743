import * as albumApi from "../api/albumApi";
import * as photosApi from "../api/photosApi";
import { pagesWith, pagesWithout, patchQuery, without } from "../cache/patchQuery";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";
import type { FirebaseHandles } from "../services/firebase";
import type { QueuedPhoto, UploadQueue } from "../stores/uploadQueue";
import { showChangedPhotos } from "./photoUpdates";

/** The calls around one photo's upload. Each is safe to repeat, and shows its response at once. */
type UploadSteps = {
  /** Returns the key to upload the file under. */
  reserve(photo: QueuedPhoto): Promise<string>;
  markUploaded(photo: QueuedPhoto, storageKey: string): Promise<void>;
  markFailed?(photoId: string): Promise<void>;
  delete(photoId: string): Promise<void>;
};

type Dependencies = { firebase: FirebaseHandles; cache: PhoneCache; queue: UploadQueue };

function campSteps({ firebase, cache, queue }: Dependencies, campId: string): UploadSteps {
  const { queryClient } = cache;

  return {
    async reserve({ id, width, height }) {
      const input = { campId, photoId: id, width, height };
      const reserved = await photosApi.reserveCampPhoto(firebase, input);
      // The owner may have deleted the photo while the response was on its way.
      if (queue.find(id)) {
        patchQuery(queryClient, keys.campPhotos(campId), (all) => [...without(all, id), reserved]);
      }
      return reserved.storageKey;
    },
    async markUploaded({ id }, storageKey) {
      const input = { campId, photoId: id, uploadState: "uploaded", storageKey } as const;
      showChangedPhotos(cache, await photosApi.settleCampPhoto(firebase, input));
    },
    async markFailed(photoId) {
      const input = { campId, photoId, uploadState: "failed" } as const;
      const response = await photosApi.settleCampPhoto(firebase, input);
      showChangedPhotos(cache, response);
      // An earlier attempt may have succeeded without the phone hearing of it.
      const stored = response.photos.find(({ id }) => id === photoId);
      if (stored?.uploadState === "uploaded") queue.drop(photoId);
    },
    async delete(photoId) {
      showChangedPhotos(cache, await photosApi.deleteCampPhoto(firebase, campId, photoId));
    },
  };
}

function albumSteps({ firebase, cache, queue }: Dependencies): UploadSteps {
  const { queryClient } = cache;

  return {
    async reserve(photo) {
      const { storageKey } = await albumApi.reserveAlbumPhoto(firebase, photo.id);
      return storageKey;
    },
    async markUploaded({ id, caption }, storageKey) {
      const added = await albumApi.addAlbumPhoto(firebase, { photoId: id, caption, storageKey });
      // The supervisor may have deleted the photo while the response was on its way.
      if (queue.find(id)) {
        patchQuery(queryClient, keys.album, (pages) => pagesWith(pages, added));
      }
    },
    async delete(photoId) {
      await albumApi.deleteAlbumPhoto(firebase, photoId);
      patchQuery(queryClient, keys.album, (pages) => pagesWithout(pages, photoId));
    },
  };
}

/** A null `campId` is the general album. */
export function uploadSteps(dependencies: Dependencies, campId: string | null) {
  return campId === null ? albumSteps(dependencies) : campSteps(dependencies, campId);
}
