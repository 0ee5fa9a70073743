import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { logUnexpected } from "../services/log";
import { reportBackgroundProblem } from "./backgroundProblems";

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
  const { getItem, removeItem, setItem } = AsyncStorage;
  const store = createStore<State>()(
    persist(() => format.empty, {
      name: format.key,
      version: format.version,
      storage: createJSONStorage(() => ({
        getItem,
        removeItem,
        setItem: (key, json) => setItem(key, json).catch(reportFailedWrite),
      })),
      migrate: format.migrate ?? refuseOtherVersion,
      merge: (stored) => format.schema.parse(stored ?? format.empty),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => error && logUnexpected(error),
    }),
  );
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated()) await setAside(format.key).catch(logUnexpected);
  return store;
}

function reportFailedWrite(error: unknown) {
  logUnexpected(error);
  reportBackgroundProblem("storageFailed");
}

/** Without a `migrate`, zustand would open such a row as empty and report success. */
function refuseOtherVersion(_stored: unknown, storedVersion: number): never {
  throw new Error(`There is no migration from version ${storedVersion}.`);
}

/** Backs up an unreadable row before it is overwritten, so that a later release can recover it. */
async function setAside(key: string) {
  await AsyncStorage.setItem(`${key}.unreadable`, (await AsyncStorage.getItem(key)) ?? "");
}
