import { Problem, reviewIdFor, type Account, type CallData, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { readCamp } from "../camps/campAccess";
import { camps, deletedReviews, reviews } from "../collections";
import { readOne, transactInTurn } from "../database";
import { hasOpenReport } from "../moderation/reporting";
import { requireRevision } from "../revisions";
import { storeReview } from "./reviewStore";

type ReviewSave = CallData<"saveReview">;

export function saveReview(uid: string, save: ReviewSave) {
  return transactInTurn(camps.doc(save.campId), async (tx) => {
    const author = await readCaller(tx, uid);
    const camp = await readCamp(tx, author, save.campId);
    if (camp.ownerId === uid) throw new Problem("ownCamp");
    if (camp.status !== "published") throw new Problem("campGone");

    const before = await readOne(tx, reviews.doc(reviewIdFor(camp.id, uid)));
    const review = before ? editedReview(before, author, save) : await newReview(tx, author, save);
    return { camp: storeReview(tx, camp, { before, after: review }), review };
  });
}

function editedReview(review: Review, author: Account, save: ReviewSave): Review {
  const { revision, stars, comment } = save;
  requireRevision(review.revision, revision);

  const isChanged = stars !== review.stars || comment !== review.comment;
  return {
    ...review,
    authorName: author.displayName,
    stars,
    comment,
    updatedAt: isChanged ? Date.now() : review.updatedAt,
    revision: revision + 1,
  };
}

/** Inherits the revisions, open reports and hidden state of the author's deleted review, if any. */
async function newReview(tx: Transaction, author: Account, save: ReviewSave): Promise<Review> {
  const { campId, revision, stars, comment } = save;
  const id = reviewIdFor(campId, author.id);
  const deleted = await readOne(tx, deletedReviews.doc(id));
  requireRevision(deleted?.revision ?? 0, revision);
  const reported = !!deleted && (await hasOpenReport(tx, { targetKind: "review", targetId: id }));

  countAgainstDailyLimit(tx, author, "reviews");
  if (deleted) tx.delete(deletedReviews.doc(id));
  const hiddenReason = deleted?.hiddenReason ?? null;
  const now = Date.now();
  return {
    id,
    campId,
    authorId: author.id,
    authorName: author.displayName,
    stars,
    comment,
    reply: null,
    replyRevision: deleted?.replyRevision ?? 0,
    repliedAt: null,
    replyReported: false,
    status: hiddenReason ? "hidden" : "visible",
    hiddenBy: hiddenReason ? "supervisor" : null,
    hiddenReason,
    reported,
    createdAt: now,
    updatedAt: now,
    revision: revision + 1,
  };
}
