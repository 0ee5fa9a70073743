import { PHOTO_MAX_BYTES, Problem } from "@mashta/domain";
import type { MediaStore } from "@mashta/mobile/src/services/mediaStore";
import { dataUrlOf, NO_PICTURE } from "./dataUrl";

export type FakeMediaStore = MediaStore & {
  /** While false, `put` and `remove` fail as they do when no response comes. */
  reachable: boolean;
  storedKeys(): string[];
};

/** How JPEG, PNG and WebP files begin, in base64. */
const PHOTO_DATA_URL = /;base64,(\/9j\/|iVBORw0KGg|UklGR)/;

/** Keeps pictures in memory. Unlike the real store it takes any key, and it resizes nothing. */
export function createFakeMediaStore(): FakeMediaStore {
  const pictures = new Map<string, string>();

  const store: FakeMediaStore = {
    reachable: true,
    storedKeys: () => [...pictures.keys()],
    async put(file, key) {
      if (!store.reachable) throw new Problem("timedOut");
      if (pictures.has(key)) return key;
      if (file.size >= PHOTO_MAX_BYTES) throw new Problem("imageTooLarge");
      const url = await dataUrlOf(file);
      if (!PHOTO_DATA_URL.test(url)) throw new Problem("notAnImage");
      pictures.set(key, url);
      return key;
    },
    urlFor: (storageKey) => pictures.get(storageKey) ?? NO_PICTURE,
    remove(storageKey) {
      if (!store.reachable) return Promise.reject(new Problem("timedOut"));
      pictures.delete(storageKey);
      return Promise.resolve();
    },
  };
  return store;
}
