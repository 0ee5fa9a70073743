import { isCampIdOf, Problem, type Review } from "@mashta/domain";
import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import * as moderationApi from "../api/moderationApi";
import * as reviewsApi from "../api/reviewsApi";
import { settleWrite } from "../api/settleWrite";
import { replaceQuery } from "../cache/patchQuery";
import { keys, PRIVATE } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { useServices } from "../context/appContexts";
import { useUid } from "./useSession";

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
  const uid = useUid();

  function show(latest: Review) {
    replaceQuery(queryClient, repliedReviewQuery(review.id).queryKey, latest);
    void queryClient.invalidateQueries({ queryKey: keys.reviews(review.campId) });
    void queryClient.invalidateQueries({ queryKey: keys.moderation });
  }

  async function settle(write: Promise<Review | null>, reply: string | null) {
    const { latest, hasSucceeded } = await settleWrite(
      write,
      () => reviewsApi.fetchReview(firebase, review.id),
      (stored) => stored?.reply === reply,
    );
    if (latest) show(latest);
    if (!hasSucceeded) throw new Problem("staleRevision");
  }

  const isCampOwner = uid !== null && isCampIdOf(uid, review.campId);
  const deleteReply = isCampOwner ? reviewsApi.deleteReply : moderationApi.removeReply;
  return {
    save: (reply: string) => settle(reviewsApi.saveReply(firebase, review, reply), reply),
    remove: () => settle(deleteReply(firebase, review), null),
  };
}
