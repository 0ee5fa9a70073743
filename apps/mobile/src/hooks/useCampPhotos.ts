import { useQuery } from "@tanstack/react-query";
import * as photosApi from "../api/photosApi";
import { showChangedPhotos } from "../cache/campUpdates";
import { campTiles } from "../uploads/photoTiles";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices, useUploader } from "../context/appContexts";
import { useQueuedPhotos, useSendingPhotoId } from "./useUploads";

/** A camp's album as its owner manages it. A new camp has only the photos held on the phone. */
export function useCampPhotos(campId: string, { isNew }: { isNew: boolean }) {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  const uploader = useUploader();
  const queued = useQueuedPhotos(campId);
  const sendingId = useSendingPhotoId();
  const stored = useQuery({
    queryKey: keys.campPhotos(campId),
    queryFn: () => photosApi.fetchCampPhotos(firebase, campId),
    enabled: !isNew,
  });

  async function reorder(photoIds: string[]) {
    if (isNew) return cache.uploadQueue.reorder(photoIds);
    // The server can place only the photos that it knows of.
    for (const photo of queued) {
      if (photo.state === "pending" && !photo.storageKey) await uploader.reserve(photo);
    }
    showChangedPhotos(cache, await photosApi.reorderCampPhotos(firebase, campId, photoIds));
  }

  return { stored, tiles: campTiles(stored.data ?? [], queued, sendingId), reorder };
}
