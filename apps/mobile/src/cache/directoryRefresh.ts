import { createStore } from "zustand";
import { fetchPage, fetchPageVersions } from "../api/directoryApi";
import type { FirebaseHandles } from "../services/firebase";
import { logUnexpected } from "../services/log";
import type { Directory } from "./directory";

/** Reads the index, then only the pages that differ from the phone's. */
async function fetchChanges(firebase: FirebaseHandles, directory: Directory) {
  const startedAt = Date.now();
  const versions = await fetchPageVersions(firebase);
  const newestFirst = Object.keys(versions).sort((a, b) => Number(b) - Number(a));
  const { index, pages } = directory.store.getState();
  await directory.setIndex({ pageIds: newestFirst, updatedAt: index?.updatedAt ?? 0 });

  for (const pageId of Object.keys(pages)) {
    if (!(pageId in versions)) await directory.removePage(pageId);
  }
  // One page at a time, so that a slow first load shows camps early and can resume.
  for (const pageId of newestFirst) {
    if (pages[pageId]?.version === versions[pageId]) continue;
    const page = await fetchPage(firebase, pageId);
    if (page) await directory.setPage(pageId, { ...page, isFetched: true });
    else await directory.removePage(pageId);
  }
  await directory.setIndex({ pageIds: newestFirst, updatedAt: startedAt });
}

type RefreshStatus = { isFetching: boolean; error: unknown; errorUpdatedAt: number };

export type DirectoryRefresher = ReturnType<typeof createDirectoryRefresher>;

/** Runs one refresh of the directory at a time, and calls `onSettled` after each. */
export function createDirectoryRefresher(
  firebase: FirebaseHandles,
  directory: Directory,
  onSettled: () => void,
) {
  const status = createStore<RefreshStatus>(() => ({
    isFetching: false,
    error: null,
    errorUpdatedAt: 0,
  }));
  let running = Promise.resolve();
  let isWanted = false;

  async function refreshWhileWanted() {
    status.setState({ isFetching: true });
    while (isWanted) {
      isWanted = false;
      try {
        await fetchChanges(firebase, directory);
        status.setState({ error: null, errorUpdatedAt: 0 });
      } catch (error) {
        logUnexpected(error);
        status.setState({ error, errorUpdatedAt: Date.now() });
      }
    }
    status.setState({ isFetching: false });
    onSettled();
  }

  return {
    status,

    /** A refresh that is under way may have read the index too early, so another follows it. */
    refresh(): Promise<void> {
      isWanted = true;
      if (!status.getState().isFetching) running = refreshWhileWanted();
      return running;
    },
  };
}
