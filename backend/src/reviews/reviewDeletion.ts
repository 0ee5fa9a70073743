import { reviewIdFor, type CallData, type Camp, type Review } from "@mashta/domain";
import { readCaller } from "../accounts/caller";
import { mayReadCamp } from "../camps/campAccess";
import { camps, reports, reviewBans, reviews } from "../collections";
import { DOCUMENTS_PER_COMMIT, readAll, readOne, transact } from "../database";
import { storeReview } from "./reviewStore";

export async function deleteReview(uid: string, { campId }: CallData<"deleteReview">) {
  // This check can stand apart: if the account closes just after it, the review goes anyway.
  const author = await transact((tx) => readCaller(tx, uid));
  const camp = await removeReview({ campId, authorId: uid });
  return camp && mayReadCamp(author, camp) ? camp : null;
}

/** Deletes a review with its reports, and answers with its camp as it is afterwards. */
export async function removeReview({
  campId,
  authorId,
}: Pick<Review, "campId" | "authorId">): Promise<Camp | undefined> {
  const reviewId = reviewIdFor(campId, authorId);

  const outcome = await transact(async (tx) => {
    const camp = await readOne(tx, camps.doc(campId));
    const review = await readOne(tx, reviews.doc(reviewId));
    if (!review) return camp;
    if (!camp) {
      // A camp that was deleted in the console must not keep its reviewers from leaving.
      tx.delete(reviews.doc(reviewId));
      return undefined;
    }

    const itsReports = reports.where("targetId", "==", reviewId);
    const page = await readAll(tx, itsReports.limit(DOCUMENTS_PER_COMMIT));
    for (const report of page) tx.delete(reports.doc(report.id));
    if (page.length === DOCUMENTS_PER_COMMIT) return "moreReports";

    if (review.status === "hidden" && !camp.deleting) {
      tx.set(reviewBans.doc(reviewId), { campId, authorId, hiddenReason: review.hiddenReason });
    }
    return storeReview(tx, camp, { before: review });
  });
  return outcome === "moreReports" ? removeReview({ campId, authorId }) : outcome;
}
