import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { fromRow, toRow } from "./cacheRow";

/** Give this to a query as its `meta` to keep its data off the phone's storage. */
export const MEMORY_ONLY = { isMemoryOnly: true };

type QueryPersistence = PersistQueryClientProviderProps["persistOptions"];

export function createQueryPersistence(): QueryPersistence {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "mashta.queries",
      serialize: toRow,
      deserialize: fromRow,
    }),
    // The row's format version. Raise it when a cached document or the row changes shape.
    buster: "1",
    maxAge: Infinity,
    dehydrateOptions: {
      // By default, one failed refresh would drop the data that is needed most when offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta !== MEMORY_ONLY,
    },
  };
}
