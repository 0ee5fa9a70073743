import type { PhotoFolder } from "@mashta/mobile/src/services/photoFolder";
import { dataUrlOf, NO_PICTURE } from "./dataUrl";

/** Takes any address that `fetch` can read, a `blob:` or `data:` one too. */
export function createMemoryPhotoFolder(): PhotoFolder {
  const files = new Map<string, { blob: Blob; uri: string }>();

  return {
    async add(name, uri) {
      const blob = await (await fetch(uri)).blob();
      files.set(name, { blob, uri: await dataUrlOf(blob) });
    },
    open: (name) => files.get(name)?.blob ?? null,
    uriOf: (name) => files.get(name)?.uri ?? NO_PICTURE,
    remove(name) {
      files.delete(name);
    },
    // A browser frees its temporary files by itself.
    removeTemporary: () => undefined,
  };
}
