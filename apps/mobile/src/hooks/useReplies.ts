import { problemOf, type Review } from "@mashta/domain";
import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import * as reviewsApi from "../api/reviewsApi";
import { replaceQuery } from "../cache/patchQuery";
import { keys, PRIVATE } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { useServices } from "../context/appContexts";

/** A review as it was after this phone's last write to its reply. It is never fetched. */
function repliedReviewQuery(reviewId: string) {
  return queryOptions<Review>({
    queryKey: [PRIVATE, "repliedReview", reviewId],
    queryFn: skipToken,
    meta: MEMORY_ONLY,
  });
}

/** Shows a reply that was just saved or deleted, even if the list then fails to reload. */
export function useLatestReview(listed: Review): Review {
  const replied = useQuery(repliedReviewQuery(listed.id)).data;
  return replied && replied.replyRevision > listed.replyRevision ? replied : listed;
}

export function useReplyActions(review: Review) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();

  function show(latest: Review) {
    replaceQuery(queryClient, repliedReviewQuery(review.id).queryKey, latest);
    void queryClient.invalidateQueries({ queryKey: keys.reviews(review.campId) });
    void queryClient.invalidateQueries({ queryKey: keys.moderation });
  }

  /** The revision is also stale after a write that arrived but whose response was lost. */
  async function settle(write: Promise<Review>, wantedReply: string | null) {
    try {
      show(await write);
    } catch (error) {
      if (problemOf(error) !== "staleRevision") throw error;
      const latest = await reviewsApi.fetchReview(firebase, review.id);
      if (latest) show(latest);
      if (latest?.reply !== wantedReply) throw error;
    }
  }

  return {
    save: (reply: string) => settle(reviewsApi.saveReply(firebase, review, reply), reply),
    remove: () => settle(reviewsApi.deleteReply(firebase, review), null),
  };
}
