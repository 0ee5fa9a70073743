import { anyText, forAll } from "../testing/properties";
import { normalizeName } from "./normalizeName";
import { characterCount } from "./text";

test.each([
  ["alef forms", "أصايل إبل آفاق ٱلبر", "اصايل ابل افاق البر"],
  ["ta marbuta", "روضة", "روضه"],
  ["alef maqsura", "الخزامى", "الخزامي"],
  ["hamza seats", "حائل رؤية", "حايل رويه"],
  ["diacritics", "سُهَيْلٌ", "سهيل"],
  ["tatweel", "الـنـفـــود", "النفود"],
  ["Persian letters", "کشتی", "كشتي"],
  ["presentation forms", "\uFEE7\uFEA0\uFEAA \uFEEB\uFEFC", "نجد هلا"],
  ["a diacritic's presentation form", "\uFEE7\uFE76\uFEA0\uFEAA", "نجد"],
  ["digits", "٧٣ ۶۴", "73 64"],
  ["invisible marks", "\u200Fالس\u200Cمر\u202C", "السمر"],
  ["letter case and accents", "CAFÉ Ḩaql", "cafe haql"],
  ["apostrophes", "Ta’if Qi'ba Ra´s", "taif qiba ras"],
  ["dashes and spaces", " Red-Sand  –  Hills ", "red sand hills"],
  ["an article written apart", "Al-Baha", "albaha"],
  ["a word written as one sign", "عبد ﷲ", "عبدالله"],
  ["a phrase written as one sign", "مدينة الرسولﷺ", "مدينه الرسول"],
])("normalizing evens out %s", (_, typed, normalized) => {
  expect(normalizeName(typed)).toBe(normalized);
});

test.each([
  ["ظل", "ضل"],
  ["أمر", "عمر"],
  ["نخلة", "نخلت"],
  ["ربا", "ربى"],
])("%s and %s stay different", (one, other) => {
  expect(normalizeName(one)).not.toBe(normalizeName(other));
});

test("normalizing changes nothing the second time", () => {
  forAll(anyText.map(normalizeName), (name) => expect(normalizeName(name)).toBe(name));
});

test("no character grows to more than four", () => {
  const everyCharacter = Array.from({ length: 0x110000 }, (_, code) => String.fromCodePoint(code));
  // Only decomposing and changing case can add characters.
  const changing = everyCharacter.filter((sign) => sign.normalize("NFKD").toLowerCase() !== sign);

  expect(changing.filter((sign) => characterCount(normalizeName(`ب${sign}ب`)) > 2 + 4)).toEqual([]);
});
