import { campIdOf, targetOf, type Post } from "@mashta/domain";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as moderationApi from "../api/moderationApi";
import { keys } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { usePhoneCache, useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";
import { rereadCamp } from "./useCamps";
import { useUid } from "./useSession";

export type { ModerationQueue } from "../api/moderationApi";

export function useModerationQueue(queue: moderationApi.ModerationQueue) {
  const { firebase } = useServices();
  const posts = pagedQuery([...keys.moderation, "queue", queue], (after) =>
    moderationApi.fetchModerationQueue(firebase, queue, after),
  );
  return useInfiniteQuery({ ...posts, staleTime: 0, meta: MEMORY_ONLY });
}

export function useOpenReports(post: Post) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...keys.moderation, "reports", post.id],
    queryFn: () => moderationApi.fetchOpenReports(firebase, post.id),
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
  async function showDecision(post: Post) {
    const campId = campIdOf(post);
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

    report: (post: Post, reason: string) =>
      moderationApi.reportTarget(firebase, targetOf(post), reason),

    hide: async (post: Post, reason: string) => {
      await moderationApi.hideTarget(firebase, targetOf(post), reason);
      await showDecision(post);
    },

    unhide: async (post: Post) => {
      await moderationApi.unhideTarget(firebase, targetOf(post));
      await showDecision(post);
    },

    dismiss: async (post: Post) => {
      await moderationApi.dismissReports(firebase, targetOf(post));
      await showDecision(post);
    },
  };
}
