import fc from "fast-check";
import { forAll } from "../testing/properties";
import { namesOf, sampleCard } from "../testing/samples";
import { distanceKm } from "./distance";
import { activeFilterCount, citiesOf, filterCamps, NO_FILTERS, priceOn } from "./filters";
import { PLACES } from "./places";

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
  [{ city: "تبوك", priceDay: "weekend" }, 0],
  [{ maxPrice: 0 }, 1],
  [{ guests: 9, minRating: 3, facilities: ["guard", "hearth"] }, 4],
])("the filters %j count as %d", (filters, count) => {
  expect(activeFilterCount({ ...NO_FILTERS, ...filters })).toBe(count);
});

describe("a city", () => {
  const thumamah = sampleCard({ city: "العيينة", lat: 25.142, lng: 46.648 });
  const khuraim = sampleCard({ city: "روضة خريم", lat: 25.39, lng: 47.28 });
  const inCity = (city, camps) => filterCamps(camps, { ...NO_FILTERS, city });

  test("takes a camp on its outskirts that names another town", () => {
    expect(inCity("الرياض", [thumamah, khuraim])).toEqual([thumamah]);
  });

  test("takes a camp that names it, however far out", () => {
    expect(inCity("الرياض", [{ ...khuraim, city: "الرياض" }])).toHaveLength(1);
  });

  test("takes any other camp exactly when it is within 80 km", () => {
    const offset = fc.integer({ min: -1000, max: 1000 }).map((thousandths) => thousandths / 1000);

    forAll(fc.tuple(fc.constantFrom(...PLACES), offset, offset), ([place, north, east]) => {
      const camp = { ...khuraim, lat: place.lat + north, lng: place.lng + east };
      expect(inCity(place.ar, [camp]).length === 1).toBe(distanceKm(place, camp) <= 80);
    });
  });

  test("that an owner typed takes only the camps that name it", () => {
    expect(inCity("روضة خريم", [thumamah, khuraim])).toEqual([khuraim]);
  });

  test("is listed earlier the more camps name it", () => {
    const inRiyadh = sampleCard({ city: "الرياض", lat: 24.3, lng: 47 });

    expect(citiesOf([thumamah, khuraim, inRiyadh, inRiyadh], null).slice(0, 3)).toEqual([
      "الرياض",
      "العيينة",
      "روضة خريم",
    ]);
  });

  test("that is large is offered for the camps around it, though none names it", () => {
    expect(citiesOf([thumamah], null)).toEqual(["العيينة", "الرياض"]);
  });

  test("that is chosen stays on offer with no camps", () => {
    expect(citiesOf([], "العلا")).toEqual(["العلا"]);
  });
});
