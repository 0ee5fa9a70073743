import fc from "fast-check";
import { forAll } from "../testing/properties";
import { namesOf, sampleCard } from "../testing/samples";
import { SORT_ORDERS, sortCamps } from "./sort";

const CONTEXT = { origin: { lat: 24, lng: 46.6 }, priceDay: "weekday" };
const CAMPS = [
  { name: "a", createdAt: 2, priceSar: 900, lat: 26, ratingSum: 5, ratingCount: 1 },
  { name: "B", createdAt: 1, priceSar: 80, weekendPriceSar: 950, lat: 25 },
  { name: "c", createdAt: 3, priceSar: 400, lat: 27, ratingSum: 2, ratingCount: 2 },
];

function sorted(camps, order, context = {}) {
  return namesOf(sortCamps(camps.map(sampleCard), order, { ...CONTEXT, ...context })).join(" ");
}

test.each([
  ["newest", "c a B"],
  ["priceLow", "B c a"],
  ["priceHigh", "a c B"],
  ["rating", "a c B"],
  ["name", "a B c"],
  ["nearest", "B a c"],
])("the order %s gives %s", (order, names) => {
  expect(sorted(CAMPS, order)).toBe(names);
});

test("a price sort uses the price of the chosen day", () => {
  expect(sorted(CAMPS, "priceLow", { priceDay: "weekend" })).toBe("c a B");
});

test("nearest is newest until the phone's location is known", () => {
  expect(sorted(CAMPS, "nearest", { origin: null })).toBe("c a B");
});

test("Arabic names follow the alphabet, whatever hamza they start with", () => {
  const camps = ["وادي", "أمل", "بدر", "إبل"].map((name) => ({ name }));

  expect(sorted(camps, "name")).toBe("إبل أمل بدر وادي");
});

test("numbers in names are in order, in either kind of digits", () => {
  const camps = ["واحة ١٠", "واحة 9", "واحة 100", "واحة ٢"].map((name) => ({ name }));

  expect(sorted(camps, "name")).toBe("واحة ٢ واحة 9 واحة ١٠ واحة 100");
});

test("of two camps that both show 4.8, the one with more reviews comes first", () => {
  const camps = [
    { name: "4.80", ratingSum: 24, ratingCount: 5 },
    { name: "4.77", ratingSum: 105, ratingCount: 22 },
  ];

  expect(sorted(camps, "rating")).toBe("4.77 4.80");
});

test("equal ratings go to the most reviewed, then to the newest", () => {
  const camps = [
    { name: "old", ratingSum: 4, ratingCount: 1, createdAt: 2 },
    { name: "new", ratingSum: 4, ratingCount: 1, createdAt: 3 },
    { name: "busy", ratingSum: 12, ratingCount: 3, createdAt: 1 },
  ];

  expect(sorted(camps, "rating")).toBe("busy new old");
});

test.each(SORT_ORDERS)("a tie by %s goes to the newest", (order) => {
  const camps = [
    { name: "old", createdAt: 1 },
    { name: "OLD", createdAt: 2 },
  ];

  expect(sorted(camps, order)).toBe("OLD old");
});

test("sorting leaves the given list as it was", () => {
  const cards = CAMPS.map(sampleCard);

  sortCamps(cards, "newest", CONTEXT);

  expect(namesOf(cards)).toEqual(["a", "B", "c"]);
});

test.each(SORT_ORDERS)("the order %s does not depend on how the cards arrived", (order) => {
  const cards = [...CAMPS, ...CAMPS].map((camp, campNumber) => sampleCard({ ...camp, campNumber }));

  forAll(fc.shuffledSubarray(cards, { minLength: cards.length }), (shuffled) =>
    expect(sortCamps(shuffled, order, CONTEXT)).toEqual(sortCamps(cards, order, CONTEXT)),
  );
});

test("the order by name takes no notice of decoration", () => {
  const cards = ["Zahra", "✨ Amal", "«Badr»"].map((name) => sampleCard({ name }));

  const sorted = sortCamps(cards, "name", { origin: null, priceDay: "weekday" });

  expect(namesOf(sorted)).toEqual(["✨ Amal", "«Badr»", "Zahra"]);
});
