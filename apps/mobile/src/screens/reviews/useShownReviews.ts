import { useAccount } from "../../hooks/useAccount";
import { useOwnReview, useReviews } from "../../hooks/useReviews";

/** A camp's reviews as this reader sees them: none by blocked people, and their own if hidden. */
export function useShownReviews(campId: string, ratingCount: number) {
  const hasReviews = ratingCount > 0;
  const query = useReviews(campId, { enabled: hasReviews });
  const own = useOwnReview(campId);
  const blockedUsers = useAccount().data?.blockedUsers ?? {};

  const ownHidden = own.data?.status === "hidden" ? own.data : undefined;
  const visible = (hasReviews ? (query.data ?? []) : []).filter(
    (review) => review.id !== ownHidden?.id && !Object.hasOwn(blockedUsers, review.authorId),
  );

  return {
    query,
    shown: ownHidden ? [ownHidden, ...visible] : visible,
    refresh: () =>
      Promise.all([query, own].filter((each) => each.isEnabled).map((each) => each.refetch())),
  };
}
