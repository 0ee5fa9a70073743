import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

const unsavedReviewSchema = z.object({ campId: z.string(), stars: z.int(), comment: z.string() });

export type UnsavedReviews = Awaited<ReturnType<typeof openUnsavedReviews>>;

/** Reviews that were being written, so that they come back after the screen or the app closes. */
export async function openUnsavedReviews() {
  const store = await openPersistedStore({
    key: "mashta.unsavedReviews",
    version: 1,
    schema: z.object({ reviews: z.array(unsavedReviewSchema) }),
    empty: { reviews: [] },
  });
  return { all: () => store.getState().reviews, clear: () => store.setState({ reviews: [] }) };
}
