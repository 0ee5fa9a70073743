import type { CampPhoto, ProblemCode } from "@mashta/domain";
import type { QueuedPhoto } from "./uploadQueue";

/** A photo as its owner sees it, whether it is on the server, in the queue or both. */
export type PhotoTile = {
  id: string;
  /** "elsewhere" is an unfinished upload whose file is not on this phone. */
  state: "held" | "waiting" | "uploading" | "failed" | "elsewhere" | "uploaded";
  storageKey: string | null;
  problem: ProblemCode | null;
};

export function queuedTile(photo: QueuedPhoto, sendingId: string | null): PhotoTile {
  const { id, state, storageKey, problem } = photo;
  const pendingState = id === sendingId ? "uploading" : "waiting";
  return { id, storageKey, problem, state: state === "pending" ? pendingState : state };
}

/** The server's photos in their order, then those that it has not heard of yet. */
export function campTiles(stored: CampPhoto[], queued: QueuedPhoto[], sendingId: string | null) {
  const storedTile = ({ id, storageKey, uploadState }: CampPhoto): PhotoTile => {
    if (uploadState === "uploaded") return { id, storageKey, state: "uploaded", problem: null };
    const local = queued.find((photo) => photo.id === id);
    return local
      ? queuedTile(local, sendingId)
      : { id, storageKey, state: "elsewhere", problem: null };
  };
  const onlyQueued = queued.filter(({ id }) => !stored.some((photo) => photo.id === id));
  return [
    ...[...stored].sort((a, b) => a.order - b.order).map(storedTile),
    ...onlyQueued.map((photo) => queuedTile(photo, sendingId)),
  ];
}
