import { Problem, problemCodeSchema } from "@mashta/domain";
import sortBy from "lodash/sortBy";
import { z } from "zod";
import { logUnexpected } from "../services/log";
import type { PhotoFolder } from "../services/photoFolder";
import { openPersistedStore } from "./persistedStore";

const queuedPhotoSchema = z.object({
  id: z.string(),
  /** Null for a photo of the general album. */
  campId: z.string().nullable(),
  caption: z.string(),
  width: z.int(),
  height: z.int(),
  /** "held" marks a photo that was picked before its camp's first save. See `awaitsCamp`. */
  state: z.enum(["held", "pending", "failed"]),
  /** True from the first request on, since a request can arrive even if its response is lost. */
  mayBeOnServer: z.boolean(),
  /** Null until the server has reserved the photo. */
  storageKey: z.string().nullable(),
  problem: problemCodeSchema.nullable().catch("unexpected"),
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

const UNSENT = { mayBeOnServer: false, storageKey: null, problem: null };

/** `uri` is a temporary file, which the queue moves to the photo folder. */
export type NewPhoto = Omit<QueuedPhoto, keyof typeof UNSENT> & { uri: string };

/** A new camp's photo waits only until the phone learns that the camp exists. */
export function awaitsCamp(photo: QueuedPhoto, ownCamps: { id: string }[] = []): boolean {
  return photo.state === "held" && !ownCamps.some((camp) => camp.id === photo.campId);
}

/** Some of the files are WebP. Decoders go by the content, not by the extension. */
export const queuedFileName = (photoId: string) => `upload-${photoId}.jpg`;

export type UploadQueue = Awaited<ReturnType<typeof openUploadQueue>>;

/** The photos that are not uploaded yet, each with its file in the photo folder. */
export async function openUploadQueue(photoFolder: PhotoFolder) {
  const store = await openPersistedStore({
    key: "mashta.uploadQueue",
    version: 1,
    schema: z.object({ photos: z.array(queuedPhotoSchema) }),
    empty: { photos: [] },
  });
  const all = () => store.getState().photos;

  function update(photoId: string, changes: Partial<QueuedPhoto>) {
    const photos = all().map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo));
    store.setState({ photos });
  }

  function removeFiles(photos: { id: string }[]) {
    for (const { id } of photos) photoFolder.remove(queuedFileName(id));
  }

  function dropWhere(matches: (photo: QueuedPhoto) => boolean) {
    const dropped = all().filter(matches);
    store.setState({ photos: all().filter((photo) => !matches(photo)) });
    removeFiles(dropped);
  }

  return {
    store,
    all,
    update,
    find: (photoId: string) => all().find((photo) => photo.id === photoId),
    /** Queues all of the photos, or none if a file cannot be copied. */
    async add(photos: NewPhoto[]) {
      try {
        for (const { id, uri } of photos) await photoFolder.add(queuedFileName(id), uri);
      } catch (cause) {
        removeFiles(photos);
        logUnexpected(cause);
        throw new Problem("storageFailed", { cause });
      } finally {
        for (const { uri } of photos) photoFolder.removeTemporary(uri);
      }
      const added = photos.map(({ uri, ...photo }) => ({ ...photo, ...UNSENT }));
      store.setState({ photos: [...all(), ...added] });
    },
    retry: (photoId: string) =>
      update(photoId, { state: "pending", storageKey: null, problem: null }),
    reorder: (photoIds: string[]) =>
      store.setState({ photos: sortBy(all(), (photo) => photoIds.indexOf(photo.id)) }),
    drop: (photoId: string) => dropWhere((photo) => photo.id === photoId),
    dropCamp: (campId: string) => dropWhere((photo) => photo.campId === campId),
    clear: () => dropWhere(() => true),
  };
}
