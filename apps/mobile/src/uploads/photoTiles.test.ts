import fc from "fast-check";
import { forAll } from "../../../../packages/domain/testing/properties";
import { campTiles, coverOf, movedTiles } from "./photoTiles";

const tile = (id, state = "uploaded", storageKey = null) => ({
  id,
  state,
  storageKey,
  problem: null,
});

test.each([
  ["the first uploaded photo", ["failed", "waiting", "uploaded"], 2],
  ["the first that will upload, while none has", ["unfinished", "awaitingCamp", "awaitingCamp"], 1],
  ["none, when all have failed", ["failed"], undefined],
])("the cover is %s", (_, states, coverId) => {
  expect(coverOf(states.map((state, id) => tile(id, state)))?.id).toBe(coverId);
});

test("a queued photo that the camp already lists has one tile", () => {
  const queued = [tile("a", "waiting", "keyA")];

  expect(campTiles({ photoKeys: ["keyA"], stored: [], queued })).toEqual(queued);
});

test("a photo that another phone added has a tile before its record loads", () => {
  const stored = [{ id: "a", storageKey: "keyA", order: 0, uploadState: "uploaded" }];

  expect(campTiles({ photoKeys: ["keyA", "keyB"], stored, queued: [] })).toMatchObject([
    { storageKey: "keyA", state: "uploaded" },
    { storageKey: "keyB", state: "notLoaded" },
  ]);
});

test("any photo can move to any position, and the others keep their order", () => {
  const tiles = Array.from({ length: 20 }, (_, index) => tile(`photo${index}`));

  forAll(fc.tuple(fc.constantFrom(...tiles), fc.nat(19)), ([photo, index]) => {
    const others = tiles.filter((other) => other !== photo);

    expect(movedTiles(tiles, photo.id, index)).toEqual(others.toSpliced(index, 0, photo));
  });
});
