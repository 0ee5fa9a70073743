import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { logUnexpected } from "../services/log";

/** Android cannot read back a row of 2 MB, and a character takes up to three bytes. */
const ROW_MAX_LENGTH = 650_000;

/**
 * Cached values in AsyncStorage, one row of JSON each. A cache can be fetched again, so a row that
 * cannot be read or written is dropped.
 */
export function cacheRows<Value>(prefix: string, schema: z.ZodType<Value>) {
  const { getAllKeys, getItem, removeItem, setItem } = AsyncStorage;
  const remove = (name: string) => removeItem(prefix + name).catch(logUnexpected);

  return {
    remove,

    async names(): Promise<string[]> {
      const allKeys = await getAllKeys().catch(logUnexpected);
      const keys = (allKeys ?? []).filter((key) => key.startsWith(prefix));
      return keys.map((key) => key.slice(prefix.length));
    },

    async read(name: string): Promise<Value | undefined> {
      try {
        const json = await getItem(prefix + name);
        return json === null ? undefined : schema.parse(JSON.parse(json));
      } catch {
        await remove(name);
        return undefined;
      }
    },

    write(name: string, value: Value): Promise<void> {
      const json = JSON.stringify(value);
      if (json.length > ROW_MAX_LENGTH) return remove(name);
      return setItem(prefix + name, json).catch(logUnexpected);
    },
  };
}
