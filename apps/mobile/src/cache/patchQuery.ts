import type { DataTag, QueryClient, QueryKey } from "@tanstack/react-query";
import type { Pages } from "./queryKeys";

type Key<Data> = DataTag<QueryKey, Data, Error>;

/** Puts a write's response in place of a query's data, so that nothing has to be read again. */
export function replaceQuery<Data>(
  queryClient: QueryClient,
  queryKey: Key<Data>,
  data: NoInfer<Data>,
) {
  // A read that began before the write would bring the old data back.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, data);
}

/** Changes part of a loaded query. Its age stays, since the rest is as old as it was. */
export function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: Key<Data>,
  change: (data: NoInfer<Data>) => NoInfer<Data>,
) {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state) return;
  if (state.data !== undefined) {
    queryClient.setQueryData<Data>(queryKey, change(state.data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
  // A read under way may predate the write, and `setQueryData` clears the invalidated flag.
  if (state.fetchStatus === "fetching" || state.isInvalidated) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function without<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function pagesWithout<Item extends { id: string }>(
  data: Pages<Item>,
  id: string,
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: without(page.items, id) })),
  };
}

/** Puts an item on the page where its date belongs. If that page is not loaded, nothing changes. */
export function pagesWith<Item extends { id: string; createdAt: number }>(
  data: Pages<Item>,
  item: Item,
): Pages<Item> {
  const { pages } = pagesWithout(data, item.id);
  const home = pages.find(({ next }) => next === null || item.createdAt >= next.createdAt);
  const withItem = (items: Item[]) => [item, ...items].sort((a, b) => b.createdAt - a.createdAt);
  return {
    ...data,
    pages: pages.map((page) => (page === home ? { ...page, items: withItem(page.items) } : page)),
  };
}
