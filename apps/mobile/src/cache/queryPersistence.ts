import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { logUnexpected } from "../services/log";
import { hasOwnRow, persistQueryRows } from "./queryRows";

/** Give this to a query as its `meta` to keep its data off the phone's storage. */
export const MEMORY_ONLY = { isMemoryOnly: true };

/** By default, one failed refetch would drop the data that is needed most when offline. */
function belongsInSharedRow({ state, meta, queryKey }: Query): boolean {
  return state.data !== undefined && meta !== MEMORY_ONLY && !hasOwnRow(queryKey);
}

/** Restores the persisted queries, and persists every change to them. The small ones share a row. */
export async function persistQueries(queryClient: QueryClient) {
  const sharedRow = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "mashta.queries" }),
    // The row's format version. Raise it when one of its queries changes shape.
    buster: "2",
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: belongsInSharedRow },
  };
  await Promise.all([
    persistQueryClientRestore(sharedRow).catch(logUnexpected),
    persistQueryRows(queryClient),
  ]);

  // Restored data shows as loaded, whatever its last refetch did, and is read again when shown.
  for (const query of queryClient.getQueryCache().getAll()) {
    query.setState({ status: "success", error: null, errorUpdatedAt: 0, isInvalidated: true });
  }
  persistQueryClientSubscribe(sharedRow);
}
