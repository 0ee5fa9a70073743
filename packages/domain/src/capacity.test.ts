import { parseCapacity } from "./capacity";

test.each([
  ["1", 1],
  [" 45\u200F", 45],
  ["٤٥", 45],
  ["٤٥ شخصًا", 45],
  ["45 guests", 45],
  ["1,000", 1000],
  ["٥٬٠٠٠", 5000],
])("%j is %d guests", (typed, guests) => {
  expect(parseCapacity(typed)).toBe(guests);
});

test.each(["", "0", "5001", "-3", "2.5", "1.000", "4,5", "20-30", "20 30", "1e2", "many"])(
  "%j is not a capacity",
  (typed) => {
    expect(parseCapacity(typed)).toBeNull();
  },
);
