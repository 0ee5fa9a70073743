import { cityName, nearestPlace, PLACES, placesMatching, storedCity } from "./places";

test.each([
  ["al-ula", "العلا"],
  ["Al Ula", "العلا"],
  ["HA'IL", "حائل"],
  ["جده", "جدة"],
  ["مكه", "مكة المكرمة"],
  ["Medina", "المدينة المنورة"],
  ["ابوعريش", "أبو عريش"],
])("%s is stored as %s", (typed, stored) => {
  expect(storedCity(typed)).toBe(stored);
});

test.each(["", "روضة خريم", "Riy", "constructor"])(
  "the unlisted city %j is stored and shown as typed",
  (typed) => {
    expect(cityName(storedCity(typed), "en")).toBe(typed);
  },
);

test.each(["ar", "en"])("every place comes back under its own name in %s", (language) => {
  const names = PLACES.map((place) => place[language]);

  expect(names.map((name) => cityName(storedCity(name), language))).toEqual(names);
});

test("a pin in the desert suggests the nearest town", () => {
  expect(nearestPlace({ lat: 26.75, lng: 38.05 }).en).toBe("AlUla");
});

test.each(["حوطه", "HOTAT"])("%s finds the places with it in their name", (query) => {
  expect(placesMatching(query).map((place) => place.en)).toEqual([
    "Hotat Bani Tamim",
    "Hotat Sudair",
  ]);
});

test("a blank query gives every place", () => {
  expect(placesMatching(" ")).toEqual(PLACES);
});
