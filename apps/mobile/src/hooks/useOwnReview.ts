import {
  cleanParagraphs,
  isCampIdOf,
  Problem,
  problemOf,
  type Review,
  type ReviewForm,
} from "@mashta/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import * as reviewsApi from "../api/reviewsApi";
import { showChangedCamp } from "../cache/campUpdates";
import { replaceQuery } from "../cache/patchQuery";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useRefreshCamp } from "./useCamp";
import { useUid } from "./useSession";

/** Its data is null when the signed-in user has not reviewed the camp. */
export function useOwnReview(campId: string) {
  const { firebase } = useServices();
  const uid = useUid();
  const canReview = uid !== null && !isCampIdOf(uid, campId);
  return useQuery({
    queryKey: keys.ownReview(uid, campId),
    queryFn: canReview ? () => reviewsApi.fetchOwnReview(firebase, campId, uid) : skipToken,
  });
}

/** True if saving the form would change nothing in the review. */
export function matchesForm(review: Review | null | undefined, form: ReviewForm): boolean {
  return review?.stars === form.stars && review.comment === cleanParagraphs(form.comment);
}

export function useOwnReviewActions(campId: string) {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  const uid = useUid();
  const refreshCamp = useRefreshCamp(campId);

  function authorId(): string {
    if (uid === null) throw new Problem("signInRequired");
    return uid;
  }

  function show(review: Review | null) {
    replaceQuery(cache.queryClient, keys.ownReview(uid, campId), review);
    void cache.queryClient.invalidateQueries({ queryKey: keys.reviews(campId) });
  }

  /** The revision is also stale after a write that arrived but whose response was lost. */
  async function refetchIfStale(error: unknown): Promise<Review | null> {
    if (problemOf(error) !== "staleRevision") throw error;
    const latest = await reviewsApi.fetchOwnReview(firebase, campId, authorId());
    void refreshCamp();
    show(latest);
    return latest;
  }

  /** `seenRevision` is null for a new review. `isSaved` is false if another write came first. */
  async function save(form: ReviewForm, seenRevision: number | null) {
    const revision =
      seenRevision ?? (await reviewsApi.fetchFirstRevision(firebase, campId, authorId()));
    try {
      const { camp, review } = await reviewsApi.saveReview(firebase, campId, revision, form);
      show(review);
      showChangedCamp(cache, camp);
      return { latest: review, isSaved: true };
    } catch (error) {
      const latest = await refetchIfStale(error);
      return { latest, isSaved: matchesForm(latest, form) };
    }
  }

  async function remove(review: Review) {
    try {
      const camp = await reviewsApi.deleteReview(firebase, review);
      show(null);
      if (camp) showChangedCamp(cache, camp);
      else void refreshCamp();
    } catch (error) {
      const latest = await refetchIfStale(error);
      if (latest !== null) throw error;
    }
  }

  return { save, remove };
}
