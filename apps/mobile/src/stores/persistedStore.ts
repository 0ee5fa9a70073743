import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type Format<State> = {
  key: string;
  version: number;
  schema: z.ZodType<State>;
  empty: State;
  /** Turns what an earlier version stored into the current format. */
  migrate?: (stored: unknown, storedVersion: number) => State | Promise<State>;
};

/** State that is read from its own storage key at start, and written back on every change. */
export async function openPersistedStore<State>(format: Format<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => format.empty, {
      name: format.key,
      version: format.version,
      storage: createJSONStorage(() => AsyncStorage),
      migrate: format.migrate,
      merge: (stored) => format.schema.parse(stored ?? format.empty),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
