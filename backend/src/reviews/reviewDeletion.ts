import { reviewIdFor, type CallData, type Camp, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { mayReadCamp } from "../camps/campAccess";
import { camps, deletedReviews, reports, reviews } from "../collections";
import { deleteAll, readOne, removeEach, transact } from "../database";
import { requireRevision } from "../revisions";
import { storeReview } from "./reviewStore";

export function deleteReview(uid: string, { campId, revision }: CallData<"deleteReview">) {
  return transact(async (tx) => {
    const author = await readCaller(tx, uid);
    const camp = await readOne(tx, camps.doc(campId));
    const review = await readOne(tx, reviews.doc(reviewIdFor(campId, uid)));
    if (review) requireRevision(review.revision, revision);

    const campAfter = review ? replaceWithTombstone(tx, camp, review) : camp;
    return campAfter && mayReadCamp(author, campAfter) ? campAfter : null;
  });
}

/** Deletes a closed account's reviews, with their tombstones and the reports about them. */
export async function sweepReviewsBy(authorId: string): Promise<void> {
  await removeEach(reviews.where("authorId", "==", authorId), ({ id, campId }) =>
    transact(async (tx) => {
      const camp = await readOne(tx, camps.doc(campId));
      const review = await readOne(tx, reviews.doc(id));
      if (review) replaceWithTombstone(tx, camp, review);
    }),
  );
  await removeEach(deletedReviews.where("authorId", "==", authorId), async ({ campId }) => {
    const reviewId = reviewIdFor(campId, authorId);
    await deleteAll(reports.where("targetId", "==", reviewId));
    await deletedReviews.doc(reviewId).delete();
  });
}

/** Returns the camp with its new rating. The reports stay, in case the review is written again. */
function replaceWithTombstone(tx: Transaction, camp: Camp | undefined, review: Review) {
  const { id, campId, authorId } = review;
  // The sweep of a camp that is being deleted may already be past its tombstones.
  if (!camp?.deleting) {
    const hiddenReason = review.hiddenBy === "supervisor" ? review.hiddenReason : null;
    const revisions = { revision: review.revision + 1, replyRevision: review.replyRevision + 1 };
    tx.set(deletedReviews.doc(id), { campId, authorId, hiddenReason, ...revisions });
  }
  if (camp) return storeReview(tx, camp, { before: review });

  // A camp that was deleted in the console must not keep its reviewers from leaving.
  tx.delete(reviews.doc(id));
  return undefined;
}
