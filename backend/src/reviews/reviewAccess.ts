import { Problem, type Account, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { mayReadCamp } from "../camps/campAccess";
import { camps, reviews } from "../collections";
import { readOne } from "../database";

/** The same rule as that for reading `reviews` in firestore.rules. */
function mayReadReview(reader: Account, review: Review, camp: Camp): boolean {
  return (
    review.authorId === reader.id ||
    (review.status === "visible" && mayReadCamp(reader, camp)) ||
    reader.role === "supervisor"
  );
}

export async function readReview(
  tx: Transaction,
  caller: Account,
  reviewId: string,
): Promise<{ review: Review; camp: Camp }> {
  const review = await readOne(tx, reviews.doc(reviewId));
  const camp = review && (await readOne(tx, camps.doc(review.campId)));
  if (!camp || camp.deleting || !mayReadReview(caller, review, camp)) {
    throw new Problem("reviewGone");
  }
  return { review, camp };
}
