import { campIdOf, isCampIdOf, isReview, type Target } from "@mashta/domain";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import keyBy from "lodash/keyBy";
import sumBy from "lodash/sumBy";
import * as moderationApi from "../api/moderationApi";
import type { HideableRef, Queue, QueueItem, TargetQueue } from "../api/moderationApi";
import { keys } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";
import { useIsSupervisor } from "./useAccount";
import { useRefreshDirectory } from "./useDirectory";
import { useUid } from "./useSession";

export type { HideableRef, Queue, QueueItem, TargetQueue };
export { ALL_QUEUES, HIDDEN_QUEUES, REPORTED_QUEUES } from "../api/moderationApi";

const UNDECIDED_QUEUES: Queue[] = [...moderationApi.REPORTED_QUEUES, "waitingCamps"];

/** A list is dropped when it leaves the screen, so that nobody decides on an old one. */
const NEVER_REUSED = { gcTime: 0, meta: MEMORY_ONLY };

/** Returns a function that gives a queue's size, or 0 while that is unknown. */
export function useQueueSizes(queues: readonly Queue[]) {
  const { firebase } = useServices();
  const sizes = useQueries({
    queries: queues.map((queue) => ({
      queryKey: [...keys.moderation, "size", queue],
      queryFn: () => moderationApi.countQueue(firebase, queue),
      staleTime: 0,
      meta: MEMORY_ONLY,
    })),
  });
  return (queue: Queue) => sizes[queues.indexOf(queue)]?.data ?? 0;
}

/** How many decisions are waiting. It is 0, at no cost, for anyone but a supervisor. */
export function useModerationCount(): number {
  const queues = useIsSupervisor() ? UNDECIDED_QUEUES : [];
  return sumBy(queues, useQueueSizes(queues));
}

export function useQueue(queue: TargetQueue) {
  const { firebase } = useServices();
  const items = pagedQuery([...keys.allQueues, queue], (after) =>
    moderationApi.fetchQueue(firebase, queue, after),
  );
  return useInfiniteQuery({ ...items, ...NEVER_REUSED });
}

export function useSuspensions() {
  const { firebase } = useServices();
  const suspensions = pagedQuery([...keys.moderation, "suspensions"], (after) =>
    moderationApi.fetchSuspensions(firebase, after),
  );
  return useInfiniteQuery({ ...suspensions, ...NEVER_REUSED });
}

/** It does not know the numbers that were only on a suspended account's drafts. */
export function useIsPhoneHeld(phone: string) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...keys.moderation, "heldPhone", phone],
    queryFn: () => moderationApi.countSuspensionsWithPhone(firebase, phone),
    select: (count) => count > 0,
    ...NEVER_REUSED,
  });
}

/** What a supervisor may know of these accounts, by id. Deleted accounts are left out. */
export function useAccountSummaries(userIds: string[]) {
  const { firebase } = useServices();
  const uniqueIds = [...new Set(userIds)].sort();
  const { data } = useQuery({
    queryKey: [...keys.moderation, "accounts", uniqueIds],
    queryFn: () => moderationApi.describeAccounts(firebase, uniqueIds),
    placeholderData: keepPreviousData,
    // A card shows without its name, so there is no error with a Retry button.
    retry: 3,
    ...NEVER_REUSED,
  });
  return keyBy(data, "id");
}

/** False for a supervisor's own camps and reviews, and for the reviews of their camps. */
export function useMayDecide(target: Target): boolean {
  const uid = useUid();
  const isSupervisor = useIsSupervisor();
  if (uid === null || !isSupervisor) return false;
  const isAuthor = isReview(target) && target.authorId === uid;
  return !isAuthor && !isCampIdOf(uid, campIdOf(target));
}

/** Returns a function that reads Moderation's lists and the camp list again. */
export function useRefreshModeration() {
  const queryClient = useQueryClient();
  const refreshDirectory = useRefreshDirectory();
  return () =>
    Promise.all([queryClient.invalidateQueries({ queryKey: keys.moderation }), refreshDirectory()]);
}
