import type { CampPhoto, ProblemCode } from "@mashta/domain";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";

type TileState =
  | "awaitingCamp"
  | "waiting"
  | "uploading"
  | "failed"
  | "uploaded"
  /** An unfinished upload whose file is not on this phone. */
  | "unfinished"
  /** Uploaded, but known only by its key. It cannot be changed until its record has loaded. */
  | "notLoaded";

/** A photo as its owner sees it, whether it is on the server, in the queue or both. */
export type PhotoTile = {
  id: string;
  state: TileState;
  storageKey: string | null;
  problem: ProblemCode | null;
};

export const isNotLoaded = (tile: PhotoTile) => tile.state === "notLoaded";

export const isUploaded = (tile: PhotoTile) => tile.state === "uploaded" || isNotLoaded(tile);

/** Campers will not see a photo that has failed or is unfinished. */
export const canBeCover = ({ state }: PhotoTile) => state !== "failed" && state !== "unfinished";

/** The photo that campers see first, or the one that they will see once it uploads. */
export function coverOf(tiles: PhotoTile[]): PhotoTile | undefined {
  return tiles.find(isUploaded) ?? tiles.find(canBeCover);
}

type CampPhotoSources = {
  /** The camp's own list of its uploaded photos. Offline, it may be all that the phone has. */
  photoKeys: string[];
  stored: CampPhoto[];
  queued: PhotoTile[];
};

/** The server's photos in their order, then those that it has not heard of yet. */
export function campTiles({ photoKeys, stored, queued }: CampPhotoSources): PhotoTile[] {
  function storedTile({ id, storageKey, uploadState }: CampPhoto): PhotoTile {
    if (uploadState === "uploaded") return { id, storageKey, state: "uploaded", problem: null };
    const inQueue = queued.find((tile) => tile.id === id);
    if (inQueue) return { ...inQueue, storageKey };
    return { id, storageKey, state: "unfinished", problem: null };
  }

  const onServer = sortBy(stored, "order").map(storedTile);
  const onlyQueued = differenceBy(queued, onServer, "id");
  const notLoaded = differenceBy(photoKeys.map(notLoadedTile), onServer, queued, "storageKey");
  return [...onServer, ...notLoaded, ...onlyQueued];
}

function notLoadedTile(storageKey: string): PhotoTile {
  return { id: storageKey, storageKey, state: "notLoaded", problem: null };
}

/** The tiles, with one of them moved to `index`. */
export function movedTiles(tiles: PhotoTile[], photoId: string, index: number): PhotoTile[] {
  const moved = tiles.filter((tile) => tile.id === photoId);
  const others = tiles.filter((tile) => tile.id !== photoId);
  return [...others.slice(0, index), ...moved, ...others.slice(index)];
}
