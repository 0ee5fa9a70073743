import type { Camp, Review } from "@mashta/domain";
import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { fetchReviewsAfter } from "../api/ownCampsApi";
import { PRIVATE } from "../cache/queryKeys";
import { useStores, useServices } from "../context/appContexts";
import { useAccount } from "./useAccount";
import { useOwnCamps } from "./useOwnCamps";
import { useUid } from "./useSession";

const NEW_REVIEWS_KEY = [PRIVATE, "newReviews"];

/** Counts the reviews of these camps that their owner has neither seen nor replied to. */
export function useNewReviewCountOf(camps: Camp[]): number {
  const { firebase } = useServices();
  const { byAccount } = useStore(useStores().seenReviews.store);

  function newReviewsQuery(camp: Camp) {
    const seenUntil = byAccount[camp.ownerId]?.[camp.id] ?? 0;
    return {
      queryKey: [...NEW_REVIEWS_KEY, camp.id],
      async queryFn() {
        const reviews = await fetchReviewsAfter(firebase, camp.id, seenUntil);
        return reviews.filter(({ reply }) => reply === null).map(({ createdAt }) => createdAt);
      },
      // The owner may have seen some of them since they were fetched.
      select: (times: number[]) => times.filter((createdAt) => createdAt > seenUntil).length,
    };
  }

  const reviewed = camps.filter((camp) => camp.ratingCount > 0);
  const counts = useQueries({ queries: reviewed.map(newReviewsQuery) });
  return counts.reduce((total, { data = 0 }) => total + data, 0);
}

/** Counts the new reviews of all the signed-in owner's camps. */
export function useNewReviewCount(): number {
  const role = useAccount().data?.role;
  const ownCamps = useOwnCamps({ enabled: role === "manager" || role === "supervisor" });
  return useNewReviewCountOf(ownCamps.data ?? []);
}

export function useRefreshNewReviews() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: NEW_REVIEWS_KEY });
}

/** For a screen that shows these reviews. It does nothing unless the reader owns the camp. */
export function useMarkReviewsSeen(
  { id: campId, ownerId }: Pick<Camp, "id" | "ownerId">,
  reviews: Review[] = [],
) {
  const { seenReviews } = useStores();
  const isOwner = useUid() === ownerId;
  const newest = Math.max(0, ...reviews.map((review) => review.createdAt));

  useEffect(() => {
    if (isOwner) seenReviews.markSeenUntil(ownerId, campId, newest);
  }, [seenReviews, isOwner, ownerId, campId, newest]);
}
