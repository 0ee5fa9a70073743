import fc from "fast-check";
import { forAll } from "../testing/properties";
import { framePixels, movedFrame, resizedFrame, WHOLE_PHOTO } from "./cropFrame";

const MIDDLE = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test("a corner moves its two edges and no others", () => {
  const frame = resizedFrame(WHOLE_PHOTO, { side: "left", end: "bottom" }, { x: 0.5, y: -0.25 });

  expect(frame).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.75 });
});

test("a frame that is moved stops at the photo's edge, and keeps its size", () => {
  expect(movedFrame(MIDDLE, { x: 2, y: -2 })).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test("a frame becomes the pixels that it covers", () => {
  expect(framePixels(MIDDLE, { width: 400, height: 200 })).toEqual({
    originX: 100,
    originY: 50,
    width: 200,
    height: 100,
  });
});

test("after any drags the crop lies within the photo and is not empty", () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const edge = fc.integer({ min: 1, max: 8_000 });
  const drag = fc.record({
    corner: fc.option(
      fc.record({ side: fc.constantFrom("left", "right"), end: fc.constantFrom("top", "bottom") }),
    ),
    shift: fc.record({ x: distance, y: distance }),
  });

  forAll(fc.tuple(fc.array(drag), fc.record({ width: edge, height: edge })), ([drags, photo]) => {
    let frame = WHOLE_PHOTO;
    for (const { corner, shift } of drags) {
      frame = corner ? resizedFrame(frame, corner, shift) : movedFrame(frame, shift);
    }

    const { originX, originY, width, height } = framePixels(frame, photo);

    expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
    expect(originX + width).toBeLessThanOrEqual(photo.width);
    expect(originY + height).toBeLessThanOrEqual(photo.height);
  });
});
