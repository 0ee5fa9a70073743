import type { Camp } from "./camp";

export type RatingTotals = Pick<Camp, "ratingSum" | "ratingCount" | "starCounts">;
type Rated = Pick<Camp, "ratingSum" | "ratingCount">;

export const NO_RATING: RatingTotals = {
  ratingSum: 0,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
};

export function averageRating({ ratingSum, ratingCount }: Rated): number | null {
  return ratingCount === 0 ? null : ratingSum / ratingCount;
}

/** The average as people see it: to one decimal, with halves rounded up. */
export function shownAverage({ ratingSum, ratingCount }: Rated): number | null {
  // Multiplying first keeps a half exact. As a float, 4.35 is just under, and would round down.
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}

export function formatAverage(totals: Rated): string {
  return shownAverage(totals)?.toFixed(1) ?? "—";
}

function withReviews(totals: RatingTotals, stars: number, change: 1 | -1): RatingTotals {
  return {
    ratingSum: totals.ratingSum + change * stars,
    ratingCount: totals.ratingCount + change,
    starCounts: totals.starCounts.map((count, index) =>
      index + 1 === stars ? count + change : count,
    ),
  };
}

/** The totals after a review of `remove` stars is taken out and one of `add` stars is put in. */
export function adjustedRating(
  { ratingSum, ratingCount, starCounts }: RatingTotals,
  { remove, add }: { remove?: number; add?: number },
): RatingTotals {
  let totals = { ratingSum, ratingCount, starCounts };
  if (remove !== undefined) totals = withReviews(totals, remove, -1);
  if (add !== undefined) totals = withReviews(totals, add, 1);
  return totals;
}
