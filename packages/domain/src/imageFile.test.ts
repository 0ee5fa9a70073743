import fc from "fast-check";
import { noise } from "../../../tests/backend/helpers/images";
import { forAll } from "../testing/properties";
import { isCutShort } from "./imageFile";

describe.each([
  ["a JPEG", () => noise(64).jpeg()],
  ["a progressive JPEG", () => noise(64).jpeg({ progressive: true })],
  ["a PNG", () => noise(64).png()],
])("%s", (_, encode) => {
  test("is whole as it was written", async () => {
    expect(isCutShort(await encode().toBuffer())).toBe(false);
  });

  test("is whole with a camera's own data after it", async () => {
    expect(isCutShort(Buffer.concat([await encode().toBuffer(), Buffer.alloc(500, 0xff)]))).toBe(
      false,
    );
  });

  test("is cut short wherever it is cut", async () => {
    const file = await encode().toBuffer();

    forAll(fc.integer({ min: 4, max: file.length - 1 }), (length) => {
      expect(isCutShort(file.subarray(0, length))).toBe(true);
    });
  });
});

test("the end of a JPEG's thumbnail is not taken for the end of its picture", async () => {
  const file = await noise(64).jpeg().toBuffer();
  const thumbnailSegment = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);

  const half = Buffer.concat([file.subarray(0, 2), thumbnailSegment, file.subarray(2, 1_500)]);

  expect(isCutShort(half)).toBe(true);
});
