import { cleanParagraphs, isCampIdOf, Problem, type Review, type ReviewForm } from "@mashta/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import * as reviewsApi from "../api/reviewsApi";
import { settleWrite } from "../api/settleWrite";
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

  function readAgain() {
    void refreshCamp();
    return reviewsApi.fetchOwnReview(firebase, campId, authorId());
  }

  async function settle(
    write: Promise<Review | null>,
    holdsIt: (latest: Review | null) => boolean,
  ) {
    const outcome = await settleWrite(write, readAgain, holdsIt);
    replaceQuery(cache.queryClient, keys.ownReview(uid, campId), outcome.latest);
    void cache.queryClient.invalidateQueries({ queryKey: keys.reviews(campId) });
    return outcome;
  }

  /** `seenRevision` is null for a new review. It does not succeed if another write came first. */
  async function save(form: ReviewForm, seenRevision: number | null) {
    const revision =
      seenRevision ?? (await reviewsApi.fetchFirstRevision(firebase, campId, authorId()));
    const write = reviewsApi
      .saveReview(firebase, campId, revision, form)
      .then(({ camp, review }) => {
        showChangedCamp(cache, camp);
        return review;
      });
    return settle(write, (latest) => matchesForm(latest, form));
  }

  async function remove(review: Review) {
    const write = reviewsApi.deleteReview(firebase, review).then((camp) => {
      if (camp) showChangedCamp(cache, camp);
      else void refreshCamp();
      return null;
    });
    const { hasSucceeded } = await settle(write, (latest) => latest === null);
    if (!hasSucceeded) throw new Problem("staleRevision");
  }

  return { save, remove };
}
