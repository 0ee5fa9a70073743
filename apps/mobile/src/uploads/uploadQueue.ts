import { problemCodeSchema } from "@mashta/domain";
import { z } from "zod";
import type { PhotoFolder } from "../services/photoFolder";
import { openPersistedStore } from "../stores/persistedStore";

const queuedPhotoSchema = z.object({
  id: z.string(),
  /** Null for a photo of the general album. */
  campId: z.string().nullable(),
  caption: z.string(),
  width: z.int(),
  height: z.int(),
  /** A held photo belongs to a new camp, and waits for that camp's first save. */
  state: z.enum(["held", "pending", "failed"]),
  /** True from the first request on, since the server may have got one that it never answered. */
  mayBeOnServer: z.boolean(),
  /** Null until the server has reserved the photo. */
  storageKey: z.string().nullable(),
  problem: problemCodeSchema.nullable().catch("unexpected"),
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

const UNSENT = { mayBeOnServer: false, storageKey: null, problem: null };

const isHeldFor = (campId: string, photo: QueuedPhoto) =>
  photo.campId === campId && photo.state === "held";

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

  function dropWhere(matches: (photo: QueuedPhoto) => boolean) {
    const dropped = all().filter(matches);
    store.setState({ photos: all().filter((photo) => !matches(photo)) });
    for (const photo of dropped) photoFolder.remove(queuedFileName(photo.id));
  }

  return {
    store,
    all,
    update,
    find: (photoId: string) => all().find((photo) => photo.id === photoId),
    async add(photo: Omit<QueuedPhoto, keyof typeof UNSENT>, uri: string) {
      await photoFolder.add(queuedFileName(photo.id), uri);
      photoFolder.removeTemporary(uri);
      store.setState({ photos: [...all(), { ...photo, ...UNSENT }] });
    },
    release(campId: string) {
      const held = all().filter((photo) => isHeldFor(campId, photo));
      for (const photo of held) update(photo.id, { state: "pending" });
    },
    retry: (photoId: string) =>
      update(photoId, { state: "pending", storageKey: null, problem: null }),
    reorder(photoIds: string[]) {
      const place = (photo: QueuedPhoto) => photoIds.indexOf(photo.id);
      store.setState({ photos: [...all()].sort((a, b) => place(a) - place(b)) });
    },
    drop: (photoId: string) => dropWhere((photo) => photo.id === photoId),
    dropCamp: (campId: string) => dropWhere((photo) => photo.campId === campId),
    dropHeld: (campId: string) => dropWhere((photo) => isHeldFor(campId, photo)),
    clear: () => dropWhere(() => true),
  };
}
