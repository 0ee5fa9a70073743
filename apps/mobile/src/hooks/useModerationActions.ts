import type { Camp, Report, Target, TargetRef } from "@mashta/domain";
import { useQueryClient } from "@tanstack/react-query";
import * as moderationApi from "../api/moderationApi";
import type { HideableRef, QueueItem } from "../api/moderationApi";
import { pagesWithout } from "../cache/patchQuery";
import { keys, type Pages } from "../cache/queryKeys";
import { useServices } from "../context/appContexts";
import { useRefreshModeration } from "./useModeration";

export function useModerationActions() {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const refreshModeration = useRefreshModeration();

  async function decide<Result>(decision: Promise<Result>) {
    try {
      return await decision;
    } finally {
      // A decision with no response may have arrived, and a suspension may be half done.
      void refreshModeration();
      void queryClient.invalidateQueries({ queryKey: keys.allCamps });
      void queryClient.invalidateQueries({ queryKey: keys.allReviews });
    }
  }

  /** Also takes the target's card out of the open queue, without waiting for it to reload. */
  async function decideAbout<Result>(targetId: string, decision: Promise<Result>) {
    const result = await decide(decision);
    queryClient.setQueriesData<Pages<QueueItem>>(
      { queryKey: keys.allQueues },
      (pages) => pages && pagesWithout(pages, targetId),
    );
    return result;
  }

  return {
    report: (target: TargetRef, reason: string) =>
      moderationApi.reportTarget(firebase, target, reason),
    hide: (target: HideableRef, reason: string) =>
      decideAbout(target.targetId, moderationApi.hideTarget(firebase, target, reason)),
    unhide: (target: Target) =>
      decideAbout(target.id, moderationApi.unhideTarget(firebase, target)),
    dismiss: (target: TargetRef, seen: Report[]) =>
      decideAbout(target.targetId, moderationApi.dismissReports(firebase, target, seen)),
    approve: (camp: Camp) => decideAbout(camp.id, moderationApi.approveCamp(firebase, camp)),
    suspend: (userId: string, reason: string) =>
      decide(moderationApi.suspendAccount(firebase, userId, reason)),
    lift: (userId: string) => decide(moderationApi.liftSuspension(firebase, userId)),
  };
}
