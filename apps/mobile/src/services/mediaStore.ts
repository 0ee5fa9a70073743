import type { PhotoSize } from "@mashta/domain";

/**
 * Where photos' bytes live. `put` and `remove` reject with a `Problem`: "offline" or "timedOut"
 * when the store cannot be reached, and any other code when it refuses.
 */
export type MediaStore = {
  put(file: Blob, key: string): Promise<string>;
  urlFor(storageKey: string, size?: PhotoSize): string;
  remove(storageKey: string): Promise<void>;
};
