import { phone } from "./phone";

/** The phone's AsyncStorage, by key. It outlasts a restart of the app. */
export const storage = new Map<string, string>();

function openHandle() {
  const handle = {
    getAllKeys: async () => [...storage.keys()],
    getItem: async (key: string) => storage.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (phone.isDiskFull) throw new Error("database or disk is full");
      if (handle === liveHandle) storage.set(key, value);
    },
    async removeItem(key: string) {
      if (handle === liveHandle) storage.delete(key);
    },
  };
  return handle;
}

let liveHandle = openHandle();

/** A killed app writes nothing more. An unmounted one still has timers that would. */
export function cutOffStorage() {
  liveHandle = openHandle();
}

export const asyncStorageModule = {
  __esModule: true,
  get default() {
    return liveHandle;
  },
};
