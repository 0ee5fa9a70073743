import { campIdFor, idSchema, isCampIdOf, reviewIdFor } from "./ids";

test.each(["", "a/b", "..", "a?b", "a\n", "__name__"])("%j is not an id", (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test("a camp's id belongs to the owner that it was made for", () => {
  expect(isCampIdOf("owner", campIdFor("owner", "7f3a"))).toBe(true);
});

test("a camp's id does not belong to a user whose id merely starts the same", () => {
  expect(isCampIdOf("own", campIdFor("owner", "7f3a"))).toBe(false);
});

test("a review's id cannot be taken for a camp", () => {
  expect(isCampIdOf("owner", reviewIdFor(campIdFor("owner", "7f3a"), "camper"))).toBe(false);
});
