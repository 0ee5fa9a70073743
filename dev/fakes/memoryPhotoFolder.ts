import type { PhotoFolder } from "@mashta/mobile/src/services/photoFolder";
import { dataUrlOf, NO_PICTURE } from "./dataUrl";

/** Takes any address that `fetch` can read, a `blob:` or `data:` one too. */
export function createMemoryPhotoFolder(): PhotoFolder {
  const files = new Map<string, { blob: Blob; uri: string }>();

  async function keep(name: string, address: string) {
    const response = await fetch(address);
    if (!response.ok) throw new Error(`${address} answered ${response.status}.`);
    const blob = await response.blob();
    files.set(name, { blob, uri: await dataUrlOf(blob) });
  }

  return {
    add: keep,
    download: keep,
    open: (name) => files.get(name)?.blob ?? null,
    uriOf: (name) => files.get(name)?.uri ?? NO_PICTURE,
    remove(name) {
      files.delete(name);
    },
    readTemporary: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    // A browser frees its temporary files by itself.
    removeTemporary: () => undefined,
  };
}
