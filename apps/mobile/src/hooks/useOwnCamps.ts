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
import { settleWrite } from "../api/settleWrite";
import { showChangedCamp, showDeletedCamp } from "../cache/campUpdates";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices, useStores } from "../context/appContexts";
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
  const { uploadQueue, unsavedForms } = useStores();
  const uid = useUid();

  async function readAgain(campId: string) {
    const camp = await fetchCamp(firebase, campId);
    if (!camp) throw new Problem("campGone");
    return camp;
  }

  async function settle(campId: string, write: Promise<Camp>, holdsIt: (camp: Camp) => boolean) {
    try {
      const { latest, hasSucceeded } = await settleWrite(write, () => readAgain(campId), holdsIt);
      showChangedCamp(cache, latest);
      if (!hasSucceeded) throw new Problem("staleRevision");
      return latest;
    } catch (error) {
      if (problemOf(error) === "campGone") showDeletedCamp(cache, uid, campId);
      throw error;
    }
  }

  /** Removes what the phone holds of a camp that its owner has deleted. */
  function forget(campId: string) {
    showDeletedCamp(cache, uid, campId);
    uploadQueue.dropCamp(campId);
    unsavedForms.drop(campId);
  }

  return {
    forget,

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
      forget(campId);
    },
  };
}
