import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

const unsavedReviewSchema = z.object({
  campId: z.string(),
  /** The revision of the review that the author had seen. Null if they had seen none. */
  revision: z.int().nullable(),
  /** Only the fields that the author touched. */
  changes: z.object({ stars: z.int(), comment: z.string() }).partial(),
  /** True once a save made from that revision has had no known outcome. */
  wasSent: z.boolean(),
});
type UnsavedReview = z.infer<typeof unsavedReviewSchema>;

export type UnsavedReviews = Awaited<ReturnType<typeof openUnsavedReviews>>;

/** Reviews that were being written, so that they come back after the screen or the app closes. */
export async function openUnsavedReviews() {
  const store = await openPersistedStore({
    key: "mashta.unsavedReviews",
    version: 1,
    schema: z.object({ reviews: z.array(unsavedReviewSchema) }),
    empty: { reviews: [] },
  });
  const all = () => store.getState().reviews;
  const allBut = (campId: string) => all().filter((review) => review.campId !== campId);

  return {
    store,
    all,
    put: (review: UnsavedReview) => store.setState({ reviews: [...allBut(review.campId), review] }),
    remove: (campId: string) => store.setState({ reviews: allBut(campId) }),
    clear: () => store.setState({ reviews: [] }),
  };
}
