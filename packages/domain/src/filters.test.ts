import { namesOf, sampleCard } from "../testing/samples";
import { activeFilterCount, citiesOf, filterCamps, NO_FILTERS, priceOn } from "./filters";

const cards = [
  sampleCard({ name: "bare", city: "تبوك", priceSar: 0 }),
  sampleCard({
    name: "small",
    priceSar: 500,
    weekendPriceSar: 1000,
    capacity: 15,
    facilities: ["kitchen"],
    ratingSum: 79,
    ratingCount: 20,
  }),
  sampleCard({
    name: "large",
    priceSar: 800,
    capacity: 60,
    facilities: ["kitchen", "twoSections"],
    ratingSum: 39,
    ratingCount: 10,
  }),
];

test.each([
  ["no filter keeps every camp", {}, ["bare", "small", "large"]],
  ["a city keeps its own camps", { city: "تبوك" }, ["bare"]],
  ["the highest price is itself allowed", { maxPrice: 500 }, ["bare", "small"]],
  ["a highest price of 0 keeps free camps", { maxPrice: 0 }, ["bare"]],
  ["the weekend has its own prices", { maxPrice: 900, priceDay: "weekend" }, ["bare", "large"]],
  ["guests need a stated capacity", { guests: 15 }, ["small", "large"]],
  ["guests need room for all", { guests: 16 }, ["large"]],
  ["every facility is needed", { facilities: ["kitchen", "twoSections"] }, ["large"]],
  ["a 3.95 that shows as 4.0 counts as four stars", { minRating: 4 }, ["small"]],
  ["a camp must pass every filter", { guests: 30, maxPrice: 700 }, []],
])("%s", (_, filters, names) => {
  expect(namesOf(filterCamps(cards, { ...NO_FILTERS, ...filters }))).toEqual(names);
});

test.each([
  [null, 600],
  [0, 0],
  [750, 750],
])("a weekend price of %p makes the weekend cost %d", (weekendPriceSar, price) => {
  expect(priceOn({ priceSar: 600, weekendPriceSar }, "weekend")).toBe(price);
});

test.each([
  [{}, 0],
  [{ priceDay: "weekend" }, 1],
  [{ maxPrice: 0 }, 1],
  [{ priceDay: "weekend", maxPrice: 900 }, 2],
  [{ city: "تبوك", guests: 9, minRating: 3, facilities: ["guard", "hearth"] }, 5],
])("the filters %j count as %d", (filters, count) => {
  expect(activeFilterCount({ ...NO_FILTERS, ...filters })).toBe(count);
});

test("the city with the most camps comes first", () => {
  expect(citiesOf(cards)).toEqual([
    { city: "الرياض", count: 2 },
    { city: "تبوك", count: 1 },
  ]);
});
