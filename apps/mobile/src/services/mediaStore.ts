import type { PhotoSize } from "@mashta/domain";

/**
 * Where photos' bytes live. `put` and `remove` reject with a `Problem`: "offline" or "timedOut"
 * when the store cannot be reached, and any other code when it fails or refuses.
 */
export type MediaStore = {
  /** Returns the storage key: `key` itself, or `key` with a folder or an extension added. */
  put(file: Blob, key: string): Promise<string>;
  urlFor(storageKey: string, size?: PhotoSize): string;
  /** Succeeds for a key that is already gone. */
  remove(storageKey: string): Promise<void>;
};
