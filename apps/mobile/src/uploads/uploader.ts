import { problemOf, type ProblemCode } from "@mashta/domain";
import { onlineManager } from "@tanstack/react-query";
import noop from "lodash/noop";
import uniqBy from "lodash/uniqBy";
import { createStore } from "zustand";
import type { Services } from "../services/services";
import type { PhoneCache } from "../cache/phoneCache";
import { queuedFileName, type QueuedPhoto } from "./uploadQueue";
import { uploadSteps } from "./uploadSteps";

/** These say nothing against the photo, so it stays pending. */
const PASSING: ProblemCode[] = ["offline", "timedOut", "signInRequired"];
/** The photo or its camp was deleted meanwhile. */
const GONE: ProblemCode[] = ["campGone", "photoGone"];

export type Uploader = ReturnType<typeof createUploader>;

/** Sends the upload queue to the server, one photo at a time. */
export function createUploader({ firebase, mediaStore, photoFolder }: Services, cache: PhoneCache) {
  const queue = cache.uploadQueue;
  const progress = createStore<{ sendingId: string | null }>(() => ({ sendingId: null }));
  const stepsFor = (campId: string | null) => uploadSteps(firebase, cache, campId);
  let isRunning = false;

  async function reserve(photo: QueuedPhoto) {
    if (onlineManager.isOnline()) queue.update(photo.id, { mayBeOnServer: true });
    const storageKey = await stepsFor(photo.campId).reserve(photo);
    // The owner may have deleted the photo while it was being reserved.
    if (queue.find(photo.id)) queue.update(photo.id, { storageKey });
    else await stepsFor(photo.campId).delete(photo.id);
  }

  async function send(photo: QueuedPhoto, storageKey: string) {
    const file = photoFolder.open(queuedFileName(photo.id));
    if (file) {
      await mediaStore.put(file, storageKey);
      await stepsFor(photo.campId).markUploaded(photo);
    }
    queue.drop(photo.id);
  }

  async function recordRefusal(photo: QueuedPhoto, problem: ProblemCode) {
    queue.update(photo.id, { state: "failed", problem });
    // If the server is not told, it keeps the photo pending, which campers do not see either.
    if (photo.storageKey) await stepsFor(photo.campId).markFailed?.(photo).catch(noop);
  }

  /** Takes a photo one step on. False means that the network was in the way. */
  async function advance(photo: QueuedPhoto): Promise<boolean> {
    progress.setState({ sendingId: photo.id });
    try {
      await (photo.storageKey ? send(photo, photo.storageKey) : reserve(photo));
    } catch (error) {
      const problem = problemOf(error);
      if (PASSING.includes(problem)) return false;
      if (GONE.includes(problem)) queue.drop(photo.id);
      else await recordRefusal(photo, problem);
    } finally {
      progress.setState({ sendingId: null });
    }
    return true;
  }

  /** Reserving fixes a photo's place in its album, so that comes first and strictly in order. */
  function nextPhoto(stuckIds: Set<string>): QueuedPhoto | undefined {
    const pending = queue.all().filter((photo) => photo.state === "pending");
    const unreserved = pending.filter((photo) => !photo.storageKey);
    const toReserve = uniqBy(unreserved, (photo) => photo.campId);
    const toSend = pending.filter((photo) => photo.storageKey);
    return [...toReserve, ...toSend].find((photo) => !stuckIds.has(photo.id));
  }

  return {
    progress,
    reserve,

    /** Goes through the queue once. What the network holds up stays pending for the next run. */
    async run() {
      if (isRunning) return;
      isRunning = true;
      const stuckIds = new Set<string>();
      try {
        for (let photo = nextPhoto(stuckIds); photo; photo = nextPhoto(stuckIds)) {
          if (!(await advance(photo))) stuckIds.add(photo.id);
        }
      } finally {
        isRunning = false;
      }
    },

    /** Deletes a photo, however far its upload has come. */
    async delete(campId: string | null, photoId: string) {
      const queued = queue.find(photoId);
      if (!queued || queued.mayBeOnServer) await stepsFor(campId).delete(photoId);
      if (queued?.storageKey) await mediaStore.remove(queued.storageKey);
      queue.drop(photoId);
    },
  };
}
