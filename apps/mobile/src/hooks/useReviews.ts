import type { Review, ReviewForm } from "@mashta/domain";
import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as reviewsApi from "../api/reviewsApi";
import { showChangedCamp } from "../cache/campUpdates";
import { pagesWith, pagesWithout, patchQuery, replaceQuery } from "../cache/patchQuery";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";
import { useUid } from "./useSession";

export function useReviews(campId: string, { enabled }: { enabled: boolean }) {
  const { firebase } = useServices();
  const reviews = pagedQuery(keys.reviews(campId), (after) =>
    reviewsApi.fetchReviews(firebase, campId, after),
  );
  return useInfiniteQuery({ ...reviews, enabled });
}

/** Its data is null when the signed-in user has not reviewed the camp. */
export function useOwnReview(campId: string) {
  const { firebase } = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: keys.ownReview(uid, campId),
    queryFn: uid ? () => reviewsApi.fetchOwnReview(firebase, campId, uid) : skipToken,
  });
}

export function useReviewActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  const { queryClient } = cache;

  function showInList(review: Review) {
    patchQuery(queryClient, keys.reviews(review.campId), (pages) =>
      review.status === "visible" ? pagesWith(pages, review) : pagesWithout(pages, review.id),
    );
  }

  return {
    save: async (campId: string, revision: number, form: ReviewForm) => {
      const { camp, review } = await reviewsApi.saveReview(firebase, campId, revision, form);
      replaceQuery(queryClient, keys.ownReview(review.authorId, campId), review);
      showInList(review);
      showChangedCamp(cache, camp);
    },

    delete: async (review: Review) => {
      const { id, campId, authorId } = review;
      const camp = await reviewsApi.deleteReview(firebase, review);
      replaceQuery(queryClient, keys.ownReview(authorId, campId), null);
      patchQuery(queryClient, keys.reviews(campId), (pages) => pagesWithout(pages, id));
      if (camp) showChangedCamp(cache, camp);
      else void queryClient.invalidateQueries({ queryKey: keys.camp(campId) });
    },

    saveReply: async (review: Review, reply: string) =>
      showInList(await reviewsApi.saveReply(firebase, review, reply)),

    deleteReply: async (review: Review) =>
      showInList(await reviewsApi.deleteReply(firebase, review)),
  };
}
