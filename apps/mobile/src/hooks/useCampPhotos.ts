import { Problem } from "@mashta/domain";
import { useQuery } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import { useEffect } from "react";
import * as photosApi from "../api/photosApi";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices, useStores, useUploader } from "../context/appContexts";
import { campTiles, movedTiles, type PhotoTile } from "../uploads/photoTiles";
import { showChangedPhotos } from "../uploads/photoUpdates";
import { useOwnCamps } from "./useOwnCamps";
import { useQueuedTiles } from "./useUploads";

const idsOf = (tiles: PhotoTile[]) => tiles.map((tile) => tile.id);

/** A photo that failed before it was reserved, such as a 21st, is unknown to the server. */
const takesPosition = (tile: PhotoTile) => tile.state !== "failed" || tile.storageKey !== null;

/** A camp's photos as its owner manages them. Until its first save, all are on the phone. */
export function useCampPhotos(campId: string) {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  const { uploadQueue } = useStores();
  const uploader = useUploader();
  const camp = useOwnCamps().data?.find(({ id }) => id === campId);
  const queued = useQueuedTiles(campId);
  const query = useQuery({
    queryKey: keys.campPhotos(campId),
    queryFn: () => photosApi.fetchCampPhotos(firebase, campId),
    enabled: camp !== undefined,
  });
  const tiles = campTiles({ photoKeys: camp?.photoKeys ?? [], stored: query.data ?? [], queued });

  // After a change on another phone, either the camp or its photos can be the older of the two.
  const uploadedKeys = tiles
    .filter(({ state }) => state === "uploaded")
    .map((tile) => tile.storageKey);
  const isOutOfDate = camp && query.data && !isEqual(uploadedKeys, camp.photoKeys);
  useEffect(() => {
    if (!isOutOfDate) return;
    void cache.queryClient.invalidateQueries({ queryKey: keys.campPhotos(campId) });
    void cache.queryClient.invalidateQueries({ queryKey: keys.allOwnCamps });
  }, [isOutOfDate, cache, campId]);

  async function move(photoId: string, index: number) {
    const moved = movedTiles(tiles, photoId, index);
    if (!camp) return uploadQueue.reorder(idsOf(moved));
    if (isOutOfDate) throw new Problem("staleRevision");

    // The server can order only the photos that it knows of.
    await uploader.reserveAll(campId);
    const response = await photosApi.reorderCampPhotos(firebase, {
      campId,
      photoIds: idsOf(moved.filter(takesPosition)),
      revision: camp.photoOrderRevision,
    });
    showChangedPhotos(cache, response);
  }

  return { camp, query, tiles, move };
}
