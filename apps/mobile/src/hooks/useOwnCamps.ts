import { campIdFor, type CallInput, type Camp } from "@mashta/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import * as campsApi from "../api/ownCampsApi";
import { showChangedCamp, showDeletedCamp } from "../cache/campUpdates";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useUid } from "./useSession";

const newestFirst = (camps: Camp[]) => [...camps].sort((a, b) => b.campNumber - a.campNumber);

export function useOwnCamps({ enabled } = { enabled: true }) {
  const { firebase } = useServices();
  const { uploadQueue } = usePhoneCache();
  const uid = useUid();

  async function fetchOwnCamps(ownerId: string) {
    const camps = await campsApi.fetchOwnCamps(firebase, ownerId);
    // A first save whose answer was lost has left its photos held.
    for (const camp of camps) uploadQueue.release(camp.id);
    return camps;
  }

  return useQuery({
    queryKey: keys.ownCamps(uid),
    queryFn: uid ? () => fetchOwnCamps(uid) : skipToken,
    select: newestFirst,
    enabled,
  });
}

/** Every card carries its camp's id, so the random part is short. It need only differ per owner. */
export function newCampId(uid: string): string {
  return campIdFor(uid, randomUUID().slice(-12));
}

export function useCampActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();

  return {
    save: async (input: CallInput<"saveCamp">) => {
      const camp = await campsApi.saveCamp(firebase, input);
      showChangedCamp(cache, camp);
      cache.uploadQueue.release(camp.id);
      return camp;
    },

    confirm: async (campId: string) => {
      showChangedCamp(cache, await campsApi.confirmCamp(firebase, campId));
    },

    delete: async (campId: string) => {
      await campsApi.deleteCamp(firebase, campId);
      showDeletedCamp(cache, campId);
    },
  };
}
