import { adjustedRating, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { changeCamp } from "../camps/campStore";
import { reviews } from "../collections";

/**
 * Adds (no `before`), changes or deletes (no `after`) a review, and moves its camp's rating with
 * it. Returns the camp.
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

/** For a reply, a report or a decision. The status follows from `hiddenBy`. */
export function changeReview(
  tx: Transaction,
  { camp, review }: { camp: Camp; review: Review },
  changes: Partial<Omit<Review, "id" | "status">>,
): Review {
  const fields = { ...review, ...changes };
  const after: Review = { ...fields, status: fields.hiddenBy ? "hidden" : "visible" };
  storeReview(tx, camp, { before: review, after });
  return after;
}

function countedStars(review: Review | undefined): number | undefined {
  return review?.status === "visible" ? review.stars : undefined;
}
