import { sampleCamp } from "../testing/samples";
import { cardOf, directoryPageOf } from "./card";

test.each(["draft", "hidden"])("a %s camp has no card", (status) => {
  expect(cardOf(sampleCamp({ status }))).toBeNull();
});

test("a card's cover is the camp's first photo", () => {
  expect(cardOf(sampleCamp({ photoKeys: ["first", "second"] })).coverKey).toBe("first");
});

test("a card carries only the built-in facilities", () => {
  expect(cardOf(sampleCamp({ facilities: ["مسبح", "guard", "toString"] })).facilities).toEqual([
    "guard",
  ]);
});

test.each([
  [1, 0],
  [200, 0],
  [201, 1],
])("camp number %d is on directory page %d", (campNumber, page) => {
  expect(directoryPageOf(campNumber)).toBe(page);
});
