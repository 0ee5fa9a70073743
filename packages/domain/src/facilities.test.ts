import { FACILITY_KEYS, facilityName, storedFacility } from "./facilities";

test.each([
  ["قسمين", "twoSections"],
  ["قسمان", "twoSections"],
  [" قِسمـين. ", "twoSections"],
  ["٢ قسم", "twoSections"],
  ["عوايل", "families"],
  ["للعائلات", "families"],
  ["reachable by SALOON car", "saloonCar"],
])("a typed %j is stored as the built-in %s", (typed, key) => {
  expect(storedFacility(typed)).toBe(key);
});

test.each(["ar", "en"])("every facility's name in %s is stored as its key", (language) => {
  const names = FACILITY_KEYS.map((key) => facilityName(key, language));

  expect(names.map(storedFacility)).toEqual(FACILITY_KEYS);
});

test("a key stays a key", () => {
  expect(FACILITY_KEYS.map(storedFacility)).toEqual(FACILITY_KEYS);
});

test.each(["مسبح", "ثلاثة أقسام", "constructor"])("%s is stored and shown as typed", (typed) => {
  expect(facilityName(storedFacility(typed), "en")).toBe(typed);
});
