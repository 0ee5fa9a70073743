import type { Camp } from "@mashta/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueuedPhoto } from "../uploads/uploadQueue";
import { usePhoneCache, useUploader } from "../context/appContexts";
import { useUid } from "./useSession";

const RETRY_EVERY_MS = 15_000;

/** Runs the upload queue when it grows, when the network or the app comes back, and on a timer. */
export function useRunUploads() {
  const uploader = useUploader();
  const { uploadQueue } = usePhoneCache();
  const uid = useUid();

  useEffect(() => {
    if (!uid) return;
    const run = () => void uploader.run();
    run();
    // A signal can come back without the phone ever having said that it was gone.
    const timer = setInterval(run, RETRY_EVERY_MS);
    const subscriptions = [
      uploadQueue.store.subscribe(run),
      onlineManager.subscribe(run),
      focusManager.subscribe(run),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [uploader, uploadQueue, uid]);
}

/** The queued photos of one camp, or of the general album when `campId` is null. */
export function useQueuedPhotos(campId: string | null): QueuedPhoto[] {
  return useStore(
    usePhoneCache().uploadQueue.store,
    useShallow(({ photos }) => photos.filter((photo) => photo.campId === campId)),
  );
}

export function useSendingPhotoId(): string | null {
  return useStore(useUploader().progress, (progress) => progress.sendingId);
}

/** The photos that wait on the phone for a new camp's first save. */
export function useHeldPhotos(campId: string) {
  const { uploadQueue } = usePhoneCache();
  const held = useQueuedPhotos(campId).filter((photo) => photo.state === "held");
  return { count: held.length, discard: () => held.forEach(({ id }) => uploadQueue.drop(id)) };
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
    hasFailed: left.some((photo) => photo.problem !== null),
  };
}
