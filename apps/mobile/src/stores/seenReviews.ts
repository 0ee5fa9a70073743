import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

export type SeenReviews = Awaited<ReturnType<typeof openSeenReviews>>;

/** How many reviews each camp had when its owner last read them on this phone. */
export function openSeenReviews() {
  return openPersistedStore({
    key: "mashta.seenReviews",
    version: 1,
    schema: z.object({ countByCamp: z.record(z.string(), z.int()) }),
    empty: { countByCamp: {} },
  });
}
