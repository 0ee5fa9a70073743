import { reviewSchema, type Review } from "@mashta/domain";
import { withHiddenBy } from "../collections";
import { cleanName } from "./01-accounts";
import { rewriteEach } from "./rewriteEach";

/** Adds revisions and `hiddenBy`, and removes invisible marks from the authors' names. */
export function migrateReviews() {
  return rewriteEach("reviews", { schema: reviewSchema, upgrade });
}

function upgrade(review: Review): Review {
  return { ...withHiddenBy(review), authorName: cleanName(review.authorName) };
}
