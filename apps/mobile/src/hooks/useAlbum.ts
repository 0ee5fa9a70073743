import type { AlbumPhoto } from "@mashta/domain";
import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import * as albumApi from "../api/albumApi";
import { pagesWith, patchQuery } from "../cache/patchQuery";
import { keys } from "../cache/queryKeys";
import { useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";

export function useAlbum() {
  const { firebase } = useServices();
  return useInfiniteQuery(pagedQuery(keys.album, (after) => albumApi.fetchAlbum(firebase, after)));
}

export function useChangeCaption() {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return async (photo: AlbumPhoto, caption: string) => {
    await albumApi.changeCaption(firebase, photo.id, caption);
    patchQuery(queryClient, keys.album, (pages) => pagesWith(pages, { ...photo, caption }));
  };
}
