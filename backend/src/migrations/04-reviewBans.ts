import { deletedReviewSchema, reviewIdFor } from "@mashta/domain";
import { deletedReviews } from "../collections";
import { collectionOf, everyDocument } from "../database";
import { db } from "../firebase";

const reviewBans = collectionOf(
  "reviewBans",
  deletedReviewSchema.omit({ revision: true, replyRevision: true }),
);

/** A ban, which was what a hidden review left when it was deleted, becomes a tombstone. */
export async function migrateReviewBans() {
  let moved = 0;
  for await (const ban of everyDocument(reviewBans)) {
    const id = reviewIdFor(ban.campId, ban.authorId);
    const batch = db.batch();
    batch.set(deletedReviews.doc(id), { ...ban, revision: 1, replyRevision: 0 });
    batch.delete(reviewBans.doc(id));
    await batch.commit();
    moved++;
  }
  return moved;
}
