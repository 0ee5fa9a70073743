import type { PhotoSize } from "@mashta/domain";
import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { fetchIdToken } from "../api/authApi";
import { keys } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { useServices } from "../context/appContexts";
import { useUid } from "./useSession";

/** Where to load a stored photo from. Null while a private one waits for the reader's token. */
export function usePhotoSource(
  storageKey: string,
  size: PhotoSize,
  isPrivate: boolean,
): ImageSource | null {
  const { firebase, mediaStore } = useServices();
  const uid = useUid();
  const { data: token } = useQuery({
    queryKey: keys.idToken(isPrivate ? uid : null),
    queryFn: () => fetchIdToken(firebase),
    enabled: isPrivate,
    staleTime: 0,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });

  const uri = mediaStore.urlFor(storageKey, size);
  if (!isPrivate) return { uri };
  return token ? { uri, headers: { Authorization: `Bearer ${token}` } } : null;
}
