import { adjustedRating, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { changeCamp } from "../camps/campStore";
import { reviews } from "../collections";

/**
 * Adds (no `before`), changes or deletes (no `after`) a review, and moves its camp's rating with
 * it. Answers with the camp.
 */
export function storeReview(
  tx: Transaction,
  camp: Camp,
  { before, after }: { before?: Review; after?: Review },
): Camp {
  if (after) tx.set(reviews.doc(after.id), after);
  else if (before) tx.delete(reviews.doc(before.id));

  const stars = { remove: countedStars(before), add: countedStars(after) };
  return changeCamp(tx, camp, adjustedRating(camp, stars));
}

function countedStars(review: Review | undefined): number | undefined {
  return review?.status === "visible" ? review.stars : undefined;
}
