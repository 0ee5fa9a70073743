import { ar } from "./photos";

test("the photo library has its everyday Arabic name", () => {
  expect(ar.photos.library).toBe("الصور");
});
