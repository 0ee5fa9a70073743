import { Problem, problemOf, type ProblemCode } from "@mashta/domain";
import { onlineManager } from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";
import { createStore } from "zustand";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";
import { logUnexpected } from "../services/log";
import type { Services } from "../services/services";
import { reportBackgroundProblem } from "../stores/backgroundProblems";
import type { Stores } from "../stores/stores";
import { awaitsCamp, queuedFileName, type QueuedPhoto } from "../stores/uploadQueue";
import type { PhotoTile } from "./photoTiles";
import { uploadSteps } from "./uploadSteps";

/** After one of these a photo stays pending, and the next run tries it again. */
const TEMPORARY_PROBLEMS: ProblemCode[] = ["offline", "timedOut", "signInRequired"];

export type Uploader = ReturnType<typeof createUploader>;

/** Sends the upload queue to the server, one photo at a time. */
export function createUploader(
  { firebase, mediaStore, photoFolder }: Services,
  cache: PhoneCache,
  { uploadQueue: queue, session }: Stores,
) {
  const progress = createStore<{ sendingId: string | null }>(() => ({ sendingId: null }));
  const stepsFor = (campId: string | null) => uploadSteps({ firebase, cache, queue }, campId);
  let isRunning = false;

  async function reserve(photo: QueuedPhoto) {
    // Offline no request is sent, so the photo can still be deleted without the server.
    if (onlineManager.isOnline()) queue.update(photo.id, { state: "pending", mayBeOnServer: true });
    queue.update(photo.id, { storageKey: await stepsFor(photo.campId).reserve(photo) });
  }

  async function upload(photo: QueuedPhoto, reservedKey: string) {
    const file = photoFolder.open(queuedFileName(photo.id));
    if (!file) throw new Problem("photoFileMissing");
    const storageKey = await mediaStore.put(file, reservedKey);
    await stepsFor(photo.campId).markUploaded(photo, storageKey);
    queue.drop(photo.id);
  }

  async function handleFailure({ id, campId, storageKey }: QueuedPhoto, error: unknown) {
    logUnexpected(error);
    const problem = problemOf(error);
    if (problem === "campGone" && campId) {
      // A deletion on this phone has emptied the queue already, and needs no explanation.
      if (queue.find(id)) reportBackgroundProblem("photosOfDeletedCamp");
      return queue.dropCamp(campId);
    }
    if (problem === "photoGone") return queue.drop(id);

    queue.update(id, { state: "failed", problem });
    // If this fails too, the server keeps the photo pending, which campers do not see either.
    if (storageKey) await stepsFor(campId).markFailed?.(id).catch(logUnexpected);
  }

  function pendingPhotos() {
    const ownCamps = cache.queryClient.getQueryData(keys.ownCamps(session.getState().uid));
    return queue.all().filter((photo) => photo.state !== "failed" && !awaitsCamp(photo, ownCamps));
  }

  const unreservedPhotos = () => pendingPhotos().filter((photo) => !photo.storageKey);

  /** Reserving fixes a photo's position in its camp, so that comes first and strictly in order. */
  function nextPhoto(skippedIds: Set<string>): QueuedPhoto | undefined {
    const firstOfEachCamp = uniqBy(unreservedPhotos(), (photo) => photo.campId);
    const reserved = pendingPhotos().filter((photo) => photo.storageKey);
    return [...firstOfEachCamp, ...reserved].find((photo) => !skippedIds.has(photo.id));
  }

  async function sendAll() {
    const skippedIds = new Set<string>();
    for (let photo = nextPhoto(skippedIds); photo; photo = nextPhoto(skippedIds)) {
      progress.setState({ sendingId: photo.id });
      try {
        await (photo.storageKey ? upload(photo, photo.storageKey) : reserve(photo));
      } catch (error) {
        if (TEMPORARY_PROBLEMS.includes(problemOf(error))) skippedIds.add(photo.id);
        else await handleFailure(photo, error);
      }
    }
  }

  return {
    progress,
    retry: queue.retry,

    /** Goes through the queue once. */
    async run() {
      if (isRunning) return;
      isRunning = true;
      try {
        await sendAll();
      } finally {
        isRunning = false;
        progress.setState({ sendingId: null });
      }
    },

    /** Reserves a camp's pending photos now, ahead of the rest of the queue. */
    async reserveAll(campId: string) {
      for (const photo of unreservedPhotos()) {
        if (photo.campId === campId) await reserve(photo);
      }
    },

    /** Deletes a photo, however far its upload has come. */
    async delete(campId: string | null, { id, storageKey }: PhotoTile) {
      const queued = queue.find(id);
      if (!queued || queued.mayBeOnServer) await stepsFor(campId).delete(id);
      queue.drop(id);
      // The photo is deleted for everyone by now, so a failure here is not the person's to retry.
      if (storageKey) mediaStore.remove(storageKey).catch(logUnexpected);

      const waitingForRoom = queue
        .all()
        .find((photo) => photo.campId === campId && photo.problem === "tooManyPhotos");
      if (waitingForRoom) queue.retry(waitingForRoom.id);
    },
  };
}
