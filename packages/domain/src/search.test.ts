import fc from "fast-check";
import { anyText, forAll } from "../testing/properties";
import { namesOf, sampleCard } from "../testing/samples";
import { FACILITY_KEYS, facilityName } from "./facilities";
import { placeOf, PLACES } from "./places";
import { SEARCH_TEXT_MAX, searchCamps, searchTextOf } from "./search";
import { characterCount } from "./text";

const cards = [
  sampleCard({ campNumber: 120, name: "مخيم الأصالة" }),
  sampleCard({ campNumber: 12, name: "مخيم روضة الخزامى" }),
  sampleCard({ campNumber: 3, name: "Al-Nafud 66" }),
  sampleCard({ campNumber: 66, name: "Red Dunes" }),
];
const found = (query) => namesOf(searchCamps(cards, query));

test("part of a word finds a camp, however it is spelled", () => {
  expect(found("اصاله")).toEqual(["مخيم الأصالة"]);
});

test.each([
  ["عبدالرحمن", "مخيم عبد الرحمن"],
  ["أبو تركي", "مخيم ابوتركي"],
  ["AlWaha", "Al-Waha Camp"],
  ["vip", "مخيم V.I.P"],
  ["الهاديء", "المخيم الهادئ"],
  ["#مخيم_السمر", "مخيم السمر"],
  ['"السمر". ⛺', "مخيم السمر"],
])("%s finds %s", (query, name) => {
  expect(searchCamps([sampleCard({ name })], query)).toHaveLength(1);
});

test("words match in any order", () => {
  expect(found("الخزامي مخيم")).toEqual(["مخيم روضة الخزامى"]);
});

test("every word must match", () => {
  expect(found("red nafud")).toEqual([]);
});

test.each(["12", "١٢", "#12", "12#", "رقم 12", "مخيم رقم ١٢", "No. 12", "camp 12", "رقم12"])(
  "%s finds camp number 12 alone",
  (query) => {
    expect(found(query)).toEqual(["مخيم روضة الخزامى"]);
  },
);

test("a number finds names and the camp number, in the list's order", () => {
  expect(found("66")).toEqual(["Al-Nafud 66", "Red Dunes"]);
});

test.each([
  "Al-Nafud 66 (No. 3)",
  "\u2068Al-Nafud 66\u2069 (رقم 3)",
  "Al-Nafud 66, No. 3 on Mashta",
  "Al-Nafud 66، رقم ٣ في مشتى",
  "nafud 3",
])("the name and number %j find that camp", (query) => {
  expect(found(query)).toEqual(["Al-Nafud 66"]);
});

test("a number beside another camp's name does not find the camp with that number", () => {
  expect(found("nafud 66")).toEqual(["Al-Nafud 66"]);
});

test("a query is plain text, not a pattern", () => {
  expect(found(".*")).toEqual([]);
});

test("a blank query gives the very same list", () => {
  expect(searchCamps(cards, " \u200F")).toBe(cards);
});

test("any camp is found by its own name", () => {
  forAll(anyText, (name) => expect(searchCamps([sampleCard({ name })], name)).toHaveLength(1));
});

describe("a looser match", () => {
  const camps = [
    sampleCard({ name: "مخيم نسيم", city: "حائل", addressText: "النفود، على طريق جبة، كيلو 40" }),
    sampleCard({ name: "ليالي الخزامى", city: "العلا", addressText: "بين الجبل والوادي" }),
    sampleCard({ name: "Rawda Camp", city: "مكة المكرمة", addressText: "Al Husainiyah road" }),
    sampleCard({
      name: "ظلال الغضا",
      city: "خميس مشيط",
      addressText: "المتنزه",
      facilities: ["twoSections", "families"],
    }),
    sampleCard({ name: "مخيم علي", city: "روضة خريم", addressText: "شعيب الأرطا، خلف المدرسة" }),
  ];

  test.each([
    ["the city", "حايل", "مخيم نسيم"],
    ["the city in English", "HA'IL", "مخيم نسيم"],
    ["the city's everyday name", "mecca", "Rawda Camp"],
    ["a city that the owner typed", "خريم", "مخيم علي"],
    ["a city within 80 km", "مخيمات أبها", "ظلال الغضا"],
    ["a city within 80 km, after ب", "مخيم بأبها", "ظلال الغضا"],
    ["the region", "مخيمات عسير", "ظلال الغضا"],
    ["a facility", "مخيم قسمين", "ظلال الغضا"],
    ["a facility's everyday name", "مخيمات للعوائل", "ظلال الغضا"],
    ["the address", "النفود", "مخيم نسيم"],
    ["the start of a word in the address", "النف", "مخيم نسيم"],
    ["a word after an attached و", "الوادي", "ليالي الخزامى"],
    ["a number in the address", "كيلو ٤٠", "مخيم نسيم"],
    ["the name and the city together", "ليالي alula", "ليالي الخزامى"],
  ])("reads %s: %s finds %s", (_, query, name) => {
    expect(namesOf(searchCamps(camps, query))).toEqual([name]);
  });

  test.each([
    ["an added ال", "النسيم", "مخيم نسيم"],
    ["a missing ال", "نفود", "مخيم نسيم"],
    ["بال", "بالنفود", "مخيم نسيم"],
    ["an attached ب", "مخيمات بحائل", "مخيم نسيم"],
    ["an added Al", "Al-Rawda", "Rawda Camp"],
    ["a missing Al", "husainiyah", "Rawda Camp"],
    ["Arabic fillers", "مخيمات للإيجار في مكة", "Rawda Camp"],
    ["everyday fillers", "ابي افضل كشتة في بر حائل", "مخيم نسيم"],
    ["ض for ظ", "ضلال", "ظلال الغضا"],
    ["ظ for ض", "الغظا", "ظلال الغضا"],
    ["منتزه for متنزه", "منتزه", "ظلال الغضا"],
    ["English fillers", "camps near Hail", "مخيم نسيم"],
    ["على", "مخيم على الجبل", "ليالي الخزامى"],
    ["a final ا for ى", "الخزاما", "ليالي الخزامى"],
    ["a final ى for ا", "الأرطى", "مخيم علي"],
  ])("ignores %s: %s finds %s", (_, query, name) => {
    expect(namesOf(searchCamps(camps, query))).toEqual([name]);
  });

  test.each([
    ["a name in another camp's city", "نسيم العلا"],
    ["a place that is only the middle of a word", "الرس"],
    ["part of a number", "كيلو 4"],
  ])("does not take %s: %s", (_, query) => {
    expect(searchCamps(camps, query)).toEqual([]);
  });

  test.each([
    ["علي", "مخيم علي"],
    ["العلا", "ليالي الخزامى"],
  ])("keeps Ali, AlUla and على apart: %s finds only %s", (query, name) => {
    expect(namesOf(searchCamps(camps, query))).toEqual([name]);
  });

  test("does not take Riyadh for the whole of its region", () => {
    const farSouth = sampleCard({ city: "وادي الدواسر", lat: 20.5, lng: 44.8 });

    expect(searchCamps([farSouth], "الرياض")).toEqual([]);
  });

  test("takes every camp while only fillers have been typed", () => {
    expect(searchCamps(camps, "مخيمات في")).toEqual(camps);
  });

  test("comes after the matches by name, each group in the list's order", () => {
    const names = ["Dunes", "Tabuk Nights", "Stars", "Tabuk Hills"];
    const inTabuk = names.map((name) => sampleCard({ name, city: "تبوك" }));

    expect(namesOf(searchCamps(inTabuk, "tabuk"))).toEqual([
      "Tabuk Nights",
      "Tabuk Hills",
      "Dunes",
      "Stars",
    ]);
  });

  test.each(["ar", "en"])("finds a camp in any listed city by its name in %s", (language) => {
    const isMissed = (place) =>
      searchCamps([sampleCard({ city: place.ar })], place[language]).length === 0;

    expect(PLACES.filter(isMissed)).toEqual([]);
  });

  test.each(["حفر الباطن", "Hafar Al Batin"])("finds a camp in a town near %s", (query) => {
    expect(searchCamps([sampleCard({ city: "القيصومة" })], query)).toHaveLength(1);
  });

  test.each(["regionAr", "regionEn"])("finds a camp in any listed city by its %s", (region) => {
    const isMissed = (place) =>
      searchCamps([sampleCard({ city: place.ar })], place[region]).length === 0;
    const inRegionsWithOwnName = PLACES.filter((place) => !placeOf(place.regionAr));

    expect(inRegionsWithOwnName.filter(isMissed)).toEqual([]);
  });

  test.each(["ar", "en"])("finds a camp by any built-in facility's name in %s", (language) => {
    const isMissed = (key) =>
      searchCamps([sampleCard({ facilities: [key] })], facilityName(key, language)).length === 0;

    expect(FACILITY_KEYS.filter(isMissed)).toEqual([]);
  });

  test("does not take east of Dammam for the whole Eastern Province", () => {
    const inTheWest = sampleCard({ city: "الدمام", addressText: "غرب الدمام" });

    expect(searchCamps([inTheWest], "شرق الدمام")).toEqual([]);
  });

  test("finds any camp by its name and its whole address", () => {
    const word = fc.string({ unit: fc.constantFrom("ال", "ب", "ل", "al", "ى", "ع", "x", "7") });
    const words = fc.array(word).map((list) => list.join(" "));

    forAll(fc.tuple(words, fc.oneof(words, anyText)), ([name, addressText]) => {
      const card = sampleCard({ name: `${name} Sidra`, addressText });
      expect(searchCamps([card], `Sidra ${addressText}`)).toHaveLength(1);
    });
  });
});

describe("a card's search text", () => {
  test("holds only what the name and the listed city do not", () => {
    const addressText = "مخيم السدرة في الرياض، طريق الثمامة، آخر الطريق";

    expect(searchTextOf({ name: "مخيم السدرة", city: "الرياض", addressText })).toBe(
      "طريق ثمامه اخر",
    );
  });

  test("stays within its limit when normalizing lengthens the address", () => {
    const text = searchTextOf({ name: "Sidra", city: "", addressText: "ﷴ".repeat(200) });

    expect(characterCount(text)).toBe(SEARCH_TEXT_MAX);
  });
});
