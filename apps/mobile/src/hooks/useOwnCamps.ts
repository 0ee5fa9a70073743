import {
  campFormOf,
  campIdFor,
  differingFields,
  Problem,
  problemOf,
  type CallInput,
  type Camp,
} from "@mashta/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { fetchCamp } from "../api/campsApi";
import * as ownCampsApi from "../api/ownCampsApi";
import { showChangedCamp, showDeletedCamp } from "../cache/campUpdates";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useUid } from "./useSession";

const newestFirst = (camps: Camp[]) => [...camps].sort((a, b) => b.campNumber - a.campNumber);

export function useOwnCamps(options: { enabled?: boolean; staleTime?: number } = {}) {
  const { firebase } = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: keys.ownCamps(uid),
    queryFn: uid ? () => ownCampsApi.fetchOwnCamps(firebase, uid) : skipToken,
    select: newestFirst,
    ...options,
  });
}

/** Every card carries its camp's id, so the random part is short. It need only differ per owner. */
export function newCampId(uid: string): string {
  return campIdFor(uid, randomUUID().slice(-12));
}

export function useCampActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();

  /** A write that is refused as stale has still succeeded if the camp holds what it sent. */
  async function settle(campId: string, write: Promise<Camp>, holdsIt: (camp: Camp) => boolean) {
    const camp = await write.catch(async (error: unknown) => {
      if (problemOf(error) === "campGone") return null;
      if (problemOf(error) !== "staleRevision") throw error;
      const latest = await fetchCamp(firebase, campId);
      if (!latest || holdsIt(latest)) return latest;
      showChangedCamp(cache, latest);
      throw error;
    });
    if (!camp) {
      showDeletedCamp(cache, campId);
      throw new Problem("campGone");
    }
    showChangedCamp(cache, camp);
    return camp;
  }

  return {
    save: (input: CallInput<"saveCamp">) =>
      settle(
        input.campId,
        ownCampsApi.saveCamp(firebase, input),
        (camp) => differingFields(campFormOf(camp), input.form).length === 0,
      ),

    setPaused: ({ id: campId, revision }: Camp, paused: boolean) =>
      settle(
        campId,
        ownCampsApi.setCampPaused(firebase, { campId, revision, paused }),
        (camp) => camp.paused === paused,
      ),

    confirm: async (campId: string) => {
      showChangedCamp(cache, await ownCampsApi.confirmCamp(firebase, campId));
    },

    delete: async (campId: string, revision: number) => {
      try {
        await ownCampsApi.deleteCamp(firebase, campId, revision);
      } catch (error) {
        if (problemOf(error) !== "staleRevision") throw error;
        // The revision is there to stop a stalled request. This one is still wanted.
        const latest = await fetchCamp(firebase, campId);
        if (latest) await ownCampsApi.deleteCamp(firebase, campId, latest.revision);
      }
      showDeletedCamp(cache, campId);
      cache.uploadQueue.dropCamp(campId);
      cache.unsavedForms.drop(campId);
    },
  };
}
