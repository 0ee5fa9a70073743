import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { ReadStatus } from "../../hooks/useReadStatus";
import { ItemList, type ItemListProps } from "./ItemList";
import { NotLoaded } from "../feedback/NotLoaded";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { ShowMore, type Paging } from "./ShowMore";

type QueryListProps<Item> = ItemListProps<Item> & {
  query: ReadStatus | (ReadStatus & Paging);
  /** What a pull does, where that is more than reading the query again. */
  refresh?: () => Promise<unknown>;
  /** The height of one item's skeleton. */
  itemHeight: number;
};

/** A list from the server, with its loading, offline and failed states, refreshing and paging. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>) {
  const { query, refresh = query.refetch, itemHeight, empty, ...list } = props;
  const pullToRefresh = usePullToRefresh(refresh);
  const skeleton = { rows: 3, columns: list.columns, height: itemHeight };

  return (
    <>
      <OfflineBanner query={query} />
      <ItemList
        empty={list.items ? empty : <NotLoaded query={query} skeleton={skeleton} />}
        footer={"hasNextPage" in query ? <ShowMore paging={query} /> : undefined}
        {...pullToRefresh}
        {...list}
      />
    </>
  );
}
