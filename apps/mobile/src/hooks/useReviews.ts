import type { KnownCamp, Review } from "@mashta/domain";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchReviews, REVIEWS_ON_CAMP_PAGE } from "../api/reviewsApi";
import { newestReviewsQuery } from "../cache/campDetails";
import { keys } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { useServices } from "../context/appContexts";
import { pagedQuery } from "./paging";
import { useAccount } from "./useAccount";
import { useOwnReview } from "./useOwnReview";
import { useUid } from "./useSession";

/** The few reviews on a camp's page. */
export function useNewestReviews(camp: KnownCamp) {
  const { firebase } = useServices();
  const hasReviews = camp.ratingCount > 0;
  const query = useQuery({
    ...newestReviewsQuery(firebase, camp.id),
    enabled: hasReviews,
  });
  const { ownHidden, visible, hasBlocked } = useAsSeenByReader(camp, hasReviews ? query.data : []);

  return {
    query,
    shown: [...ownHidden, ...visible.slice(0, REVIEWS_ON_CAMP_PAGE)],
    hasBlocked,
    hasMore: camp.ratingCount > REVIEWS_ON_CAMP_PAGE,
  };
}

/** All of a camp's reviews, a page at a time. */
export function useAllReviews(camp: KnownCamp) {
  const { firebase } = useServices();
  const pages = pagedQuery(keys.reviews(camp.id), (after) =>
    fetchReviews(firebase, camp.id, after),
  );
  const query = useInfiniteQuery({ ...pages, gcTime: 0, meta: MEMORY_ONLY });
  const { ownHidden, visible, hasBlocked } = useAsSeenByReader(camp, query.data);

  return { query, shown: query.data && [...ownHidden, ...visible], hasBlocked };
}

function useAsSeenByReader(camp: KnownCamp, listed: Review[] = []) {
  const uid = useUid();
  const own = useOwnReview(camp.id).data;
  const blockedUsers = useAccount().data?.blockedUsers ?? {};
  // A block would hide criticism from the owner alone.
  const isBlocked = (review: Review) =>
    uid !== camp.ownerId && Object.hasOwn(blockedUsers, review.authorId);

  // The reader's review comes from its own query, so a save shows even if the list fails to reload.
  const others = own === undefined ? listed : listed.filter((review) => review.authorId !== uid);
  const reviews = others.concat(own ?? []).sort((a, b) => b.createdAt - a.createdAt);

  return {
    ownHidden: reviews.filter((review) => review.status === "hidden"),
    visible: reviews.filter((review) => review.status === "visible" && !isBlocked(review)),
    hasBlocked: reviews.some(isBlocked),
  };
}
