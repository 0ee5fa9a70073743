import { problemOf, type Card } from "@mashta/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { allCards, findCard, isComplete } from "../cache/directory";
import { RETRY_READ_AFTER_MS } from "../cache/queryClient";
import { usePhoneCache } from "../context/appContexts";
import type { ReadStatus } from "./useReadStatus";

/** A card for every published camp that the phone knows of. This never starts a request. */
export function useCards(): Card[] {
  const pages = useStore(usePhoneCache().directory.store, (stored) => stored.pages);
  return useMemo(() => allCards(pages), [pages]);
}

export function useCard(campId: string): Card | undefined {
  const stored = useStore(usePhoneCache().directory.store);
  return useMemo(() => findCard(stored, campId), [stored, campId]);
}

export function useIsDirectoryComplete(): boolean {
  return useStore(usePhoneCache().directory.store, isComplete);
}

type DirectoryData = { cards: Card[]; /** Pages are still to come. */ isPartial: boolean };

/** The directory in the shape of a query. It has no data until there is something to show. */
export function useDirectory(): ReadStatus & { data: DirectoryData | undefined } {
  const { directory, refresher } = usePhoneCache();
  const status = useStore(refresher.status);
  const dataUpdatedAt = useStore(directory.store, ({ index }) => index?.updatedAt ?? 0);
  const cards = useCards();
  const isPartial = !useIsDirectoryComplete();
  const data = isPartial && cards.length === 0 ? undefined : { cards, isPartial };
  return { ...status, data, dataUpdatedAt, refetch: refresher.refresh };
}

export function useRefreshDirectory(): () => Promise<void> {
  return usePhoneCache().refresher.refresh;
}

/** Refreshes the directory at the start, on reconnecting, and on each return to the app. */
export function useKeepDirectoryFresh() {
  const { refresh, status } = usePhoneCache().refresher;
  const { error, isFetching } = useStore(status);

  useEffect(() => {
    void refresh();
    const unsubscribes = [
      onlineManager.subscribe((isOnline) => isOnline && void refresh()),
      focusManager.subscribe((isFocused) => isFocused && void refresh()),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [refresh]);

  // A signal can come back without the phone ever having said that it was gone.
  useEffect(() => {
    if (isFetching || problemOf(error) !== "offline") return;
    const timer = setTimeout(() => void refresh(), RETRY_READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [error, isFetching, refresh]);
}
