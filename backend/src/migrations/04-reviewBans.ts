import { deletedReviewSchema, reviewIdFor } from "@mashta/domain";
import { camps, deletedReviews, reviews } from "../collections";
import { collectionOf, everyDocument, readOne, transact } from "../database";
import { db } from "../firebase";
import { changeReview } from "../reviews/reviewStore";

const reviewBans = collectionOf(
  "reviewBans",
  deletedReviewSchema.omit({ revision: true, replyRevision: true }),
);

/** A ban, which was what a hidden review left when it was deleted, becomes a tombstone. */
export async function migrateReviewBans() {
  let changed = 0;
  for await (const ban of everyDocument(reviewBans)) {
    const id = reviewIdFor(ban.campId, ban.authorId);
    const batch = db.batch();
    batch.set(deletedReviews.doc(id), { ...ban, revision: 1, replyRevision: 0 });
    batch.delete(reviewBans.doc(id));
    await batch.commit();
    changed++;
  }
  for await (const { campId, authorId, hiddenReason } of everyDocument(deletedReviews)) {
    if (hiddenReason && (await hideIfWrittenAgain(campId, authorId))) changed++;
  }
  return changed;
}

/** The old functions do not read tombstones, so they publish a review whose ban has been moved. */
function hideIfWrittenAgain(campId: string, authorId: string): Promise<boolean> {
  const id = reviewIdFor(campId, authorId);
  return transact(async (tx) => {
    const tombstone = await readOne(tx, deletedReviews.doc(id));
    const review = await readOne(tx, reviews.doc(id));
    const camp = await readOne(tx, camps.doc(campId));
    if (!tombstone || !review || !camp) return false;

    const { hiddenReason } = tombstone;
    changeReview(tx, { camp, review }, { hiddenBy: "supervisor", hiddenReason });
    tx.delete(deletedReviews.doc(id));
    return true;
  });
}
