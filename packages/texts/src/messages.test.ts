import { LIMITS, searchCamps, type Language } from "@mashta/domain";
import { sampleCard } from "@mashta/domain/testing/samples";
import i18next, { getFixedT } from "i18next";
import { loadTexts } from "./loadTexts";
import { campMessage, shortlistMessage } from "./messages";

const PAGES_URL = "https://functions.example.test/pages";
const WHATSAPP_MESSAGE_LIMIT = 65_536;

beforeAll(() => loadTexts(i18next, "ar"));

function senderIn(language: Language) {
  return { t: getFixedT(language), language, pagesUrl: PAGES_URL };
}

test("an Arabic message has both prices, the capacity, the phone and a link to the Arabic page", () => {
  const camp = sampleCard({ campNumber: 12, priceSar: 350, weekendPriceSar: 700, capacity: 40 });

  expect(campMessage(senderIn("ar"), camp).split("\n")).toEqual([
    "مخيم السدرة (رقم 12)",
    "الرياض · حتى 40 شخصًا",
    "وسط الأسبوع: 350 ر.س /\u00A0ليلة",
    "الخميس والجمعة: 700 ر.س /\u00A0ليلة",
    "الجوال: 0500000001",
    `${PAGES_URL}/ar/camp/12`,
  ]);
});

test("a message leaves out a capacity that the owner did not give", () => {
  const message = campMessage(senderIn("en"), sampleCard({ capacity: null }));

  expect(message.split("\n")[1]).toBe("Riyadh");
});

test.each([
  ["ar", "مخيم الوادي"],
  ["ar", "مخيم الوادي 2"],
  ["en", "مخيم الوادي 2"],
  ["en", "Sand & Stars #2?"],
] as const)("the first line of a message in %s finds %s in search", (language, name) => {
  const camp = sampleCard({ id: "shared", name, campNumber: 12 });
  const namesake = sampleCard({ id: "namesake", name, campNumber: 2 });

  const [firstLine] = campMessage(senderIn(language), camp).split("\n");

  expect(searchCamps([namesake, camp], firstLine)).toEqual([camp]);
});

test("the longest possible shortlist fits one WhatsApp message", () => {
  const longest = sampleCard({
    name: "🔥".repeat(LIMITS.campNameMax),
    city: "🔥".repeat(LIMITS.cityMax),
    weekendPriceSar: LIMITS.priceMax,
    capacity: LIMITS.capacityMax,
  });

  const message = shortlistMessage(senderIn("ar"), Array(LIMITS.savedCamps).fill(longest));

  expect(message.length).toBeLessThan(WHATSAPP_MESSAGE_LIMIT);
});
