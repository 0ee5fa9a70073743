import fc from "fast-check";
import { forAll } from "../testing/properties";
import { sampleCamp } from "../testing/samples";
import { adjustedRating, averageRating, formatAverage, NO_RATING } from "./rating";

const totalsOf = (reviews) =>
  reviews.reduce((totals, add) => adjustedRating(totals, { add }), NO_RATING);

test("a camp with no reviews has no average", () => {
  expect(averageRating(NO_RATING)).toBeNull();
});

test.each([
  [0, 0, "—"],
  [4, 1, "4.0"],
  [13, 3, "4.3"],
  [87, 20, "4.4"],
  [23, 20, "1.2"],
  [99, 20, "5.0"],
])("%d stars from %d reviews show as %s", (ratingSum, ratingCount, shown) => {
  expect(formatAverage({ ratingSum, ratingCount })).toBe(shown);
});

test("each new review counts in the sum and in its bar", () => {
  expect(totalsOf([5, 1, 5])).toEqual({
    ratingSum: 11,
    ratingCount: 3,
    starCounts: [1, 0, 0, 0, 2],
  });
});

test("editing a review moves its stars and keeps the count", () => {
  expect(adjustedRating(totalsOf([4]), { remove: 4, add: 2 })).toEqual(totalsOf([2]));
});

test("adjusting a whole camp gives its totals alone", () => {
  expect(adjustedRating(sampleCamp(), {})).toEqual(NO_RATING);
});

test("removing a review leaves the totals of the others", () => {
  const anyReviews = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 });

  forAll(anyReviews, ([remove, ...others]) =>
    expect(adjustedRating(totalsOf([remove, ...others]), { remove })).toEqual(totalsOf(others)),
  );
});
