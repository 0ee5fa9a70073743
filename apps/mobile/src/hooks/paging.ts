import { infiniteQueryOptions, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { Cursor, Page } from "../api/documents";

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap((page) => page.items);

/** A query that loads a page at a time, and gives the loaded items as one list. */
export function pagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (after: Cursor | null) => Promise<Page<Item>>,
) {
  return infiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allItems,
  });
}
