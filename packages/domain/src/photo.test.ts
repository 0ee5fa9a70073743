import fc from "fast-check";
import { forAll } from "../testing/properties";
import { isOriginalTooLarge, scaledDown } from "./photo";

const MEGABYTE = 1024 * 1024;

test("an original of exactly 250 megapixels and 100 MB is accepted", () => {
  const original = { width: 20_000, height: 12_500, fileSize: 100 * MEGABYTE };

  expect(isOriginalTooLarge(original)).toBe(false);
});

test("an original of over 250 megapixels is too large", () => {
  expect(isOriginalTooLarge({ width: 20_000, height: 12_501 })).toBe(true);
});

test("an original of over 100 MB is too large", () => {
  expect(isOriginalTooLarge({ width: 64, height: 48, fileSize: 100 * MEGABYTE + 1 })).toBe(true);
});

describe("scaling down", () => {
  const edge = fc.integer({ min: 1, max: 30_000 });
  const anySize = fc.record({ width: edge, height: edge });

  test("brings the long edge to the limit, and never enlarges it", () => {
    forAll(anySize, (size) => {
      const { width, height } = scaledDown(size, 1600);

      expect(Math.max(width, height)).toBe(Math.min(1600, Math.max(size.width, size.height)));
    });
  });

  test("leaves the thinnest photo one pixel high", () => {
    expect(scaledDown({ width: 30_000, height: 1 }, 1600)).toEqual({ width: 1600, height: 1 });
  });
});
