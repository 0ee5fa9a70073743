import { cityName, PLACES, placesMatching, storedCity, suggestedCity } from "./places";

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

test.each([
  ["in Thumamah", "Riyadh", { lat: 25.142, lng: 46.648 }],
  ["in Banban", "Riyadh", { lat: 25.0, lng: 46.55 }],
  ["on Dhahban's beach", "Jeddah", { lat: 21.93, lng: 39.05 }],
  ["at the edge of a town near Riyadh", "Al Muzahimiyah", { lat: 24.45, lng: 46.25 }],
  ["far from any large city", "AlUla", { lat: 26.75, lng: 38.05 }],
])("a pin %s suggests %s", (_, city, spot) => {
  expect(suggestedCity(spot).en).toBe(city);
});

test.each([
  ["Dubai", { lat: 25.2, lng: 55.27 }],
  ["the Empty Quarter", { lat: 20, lng: 51 }],
])("a pin in %s suggests no city", (_, spot) => {
  expect(suggestedCity(spot)).toBeNull();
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

test("a region's name finds its towns when no town has that name", () => {
  expect(placesMatching("القصيم").map(({ en }) => en)).toContain("Unaizah");
});
