import { campIdOf, targetRefOf, type Target } from "@mashta/domain";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as moderationApi from "../api/moderationApi";
import { keys } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { usePhoneCache, useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";
import { useIsSupervisor } from "./useAccount";
import { rereadCamp } from "./useCamp";
import { useUid } from "./useSession";

export type { ModerationQueue } from "../api/moderationApi";

export function useModerationQueue(queue: moderationApi.ModerationQueue) {
  const { firebase } = useServices();
  const targets = pagedQuery([...keys.moderation, "queue", queue], (after) =>
    moderationApi.fetchModerationQueue(firebase, queue, after),
  );
  return useInfiniteQuery({ ...targets, staleTime: 0, meta: MEMORY_ONLY });
}

/** How many decisions are waiting. It is 0, at no cost, for anyone but a supervisor. */
export function useModerationCount(): number {
  const { firebase } = useServices();
  const { data = 0 } = useQuery({
    queryKey: [...keys.moderation, "queue", "count"],
    queryFn: () => moderationApi.countReported(firebase),
    enabled: useIsSupervisor(),
    meta: MEMORY_ONLY,
  });
  return data;
}

export function useOpenReports(target: Target) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...keys.moderation, "reports", target.id],
    queryFn: () => moderationApi.fetchOpenReports(firebase, target.id),
    staleTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useModerationActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  const uid = useUid();
  const { queryClient } = cache;

  /** The decision stands even if one of these reads fails; that query then retries by itself. */
  async function showDecision(target: Target) {
    const campId = campIdOf(target);
    const changed = [
      [...keys.moderation, "queue"],
      keys.reviews(campId),
      keys.ownReview(uid, campId),
    ];
    await Promise.allSettled([
      rereadCamp(firebase, cache, campId),
      ...changed.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    ]);
  }

  return {
    refresh: () => queryClient.invalidateQueries({ queryKey: keys.moderation }),

    report: (target: Target, reason: string) =>
      moderationApi.reportTarget(firebase, targetRefOf(target), reason),

    hide: async (target: Target, reason: string) => {
      await moderationApi.hideTarget(firebase, targetRefOf(target), reason);
      await showDecision(target);
    },

    unhide: async (target: Target) => {
      await moderationApi.unhideTarget(firebase, targetRefOf(target));
      await showDecision(target);
    },

    dismiss: async (target: Target) => {
      await moderationApi.dismissReports(firebase, targetRefOf(target));
      await showDecision(target);
    },
  };
}
