import type { Camp } from "@mashta/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useStores, useUploader } from "../context/appContexts";
import type { PhotoTile } from "../uploads/photoTiles";
import { awaitsCamp, type QueuedPhoto } from "../stores/uploadQueue";
import { useOwnCamps } from "./useOwnCamps";
import { useRetryWhile } from "./useRetryWhile";
import { useUid } from "./useSession";

/** The owner's camps, which are fetched only if one of these photos waits for its camp. */
function useOwnCampsFor(photos: QueuedPhoto[]) {
  return useOwnCamps({ enabled: photos.some((photo) => photo.state === "held") }).data;
}

/** Runs the upload queue whenever it or the owner's camps change, and retries what is left. */
export function useRunUploads() {
  const uploader = useUploader();
  const photos = useStore(useStores().uploadQueue.store, (queue) => queue.photos);
  const ownCamps = useOwnCampsFor(photos);
  const hasWork = useUid() !== null && photos.length > 0;

  useEffect(() => {
    if (hasWork) void uploader.run();
  }, [uploader, hasWork, photos, ownCamps]);
  useRetryWhile(hasWork, uploader.run);
}

/** The queued photos of one camp, or of the general album when `campId` is null. */
function useQueuedPhotos(campId: string | null): QueuedPhoto[] {
  return useStore(
    useStores().uploadQueue.store,
    useShallow(({ photos }) => photos.filter((photo) => photo.campId === campId)),
  );
}

export function useQueuedTiles(campId: string | null): PhotoTile[] {
  const photos = useQueuedPhotos(campId);
  const ownCamps = useOwnCampsFor(photos);
  const sendingId = useStore(useUploader().progress, (progress) => progress.sendingId);

  function stateOf(photo: QueuedPhoto): PhotoTile["state"] {
    if (photo.state === "failed") return "failed";
    if (awaitsCamp(photo, ownCamps)) return "awaitingCamp";
    return photo.id === sendingId ? "uploading" : "waiting";
  }
  return photos.map((photo) => ({ ...photo, state: stateOf(photo) }));
}

/** The photos that wait on the phone for a new camp's first save. */
export function usePhotosAwaitingCamp(campId: string) {
  const { uploadQueue } = useStores();
  const photos = useQueuedPhotos(campId);
  const ownCamps = useOwnCampsFor(photos);
  const awaiting = photos.filter((photo) => awaitsCamp(photo, ownCamps));
  return {
    count: awaiting.length,
    discard: () => awaiting.forEach(({ id }) => uploadQueue.drop(id)),
  };
}

/** How many of a camp's photos are uploaded. Null when none is left in the queue. */
export function useUploadProgress({ id, photoKeys }: Pick<Camp, "id" | "photoKeys">) {
  const left = useQueuedPhotos(id).filter(
    ({ storageKey }) => storageKey === null || !photoKeys.includes(storageKey),
  );
  if (left.length === 0) return null;
  return {
    uploaded: photoKeys.length,
    total: photoKeys.length + left.length,
    hasFailed: left.some((photo) => photo.state === "failed"),
  };
}
