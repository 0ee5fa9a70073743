import { anyText, forAll } from "../testing/properties";
import { characterCount, cleanLine, cleanParagraphs, latinDigits } from "./text";

test.each(["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])("%s becomes Latin digits", (digits) => {
  expect(latinDigits(`رقم ${digits}`)).toBe("رقم 0123456789");
});

test.each([
  ["spaces at its ends", "  سمر ", "سمر"],
  ["runs of any white space", "a \u00A0\tb\r\nc\u0085d", "a b c d"],
  ["control characters", "a\0b\u001Bc\u007F", "abc"],
  ["direction marks", "\u202Eسمر\u202C \u2066x\u2069\u061C", "سمر x"],
  ["zero-width marks", "a\u200Bb\u200Cc\u200Dd\uFEFFe\u00ADf", "abcdef"],
  ["halves of an emoji", "\uDD25a\uD83D", "a"],
  ["what dictation leaves behind", "\uFFFCسمر", "سمر"],
  ["a joiner that joins nothing", "🔥\u200D", "🔥"],
])("a line loses %s", (_, typed, cleaned) => {
  expect(cleanLine(typed)).toBe(cleaned);
});

test.each([
  "👨\u200D👩\u200D👧",
  "👩🏽\u200D🍳",
  "❤\uFE0F\u200D🔥",
  "🏕\uFE0F",
  "5\uFE0F\u20E3",
  "🇸🇦",
  "🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}",
])("the emoji %s stays whole", (emoji) => {
  expect(cleanLine(`\u200F${emoji} `)).toBe(emoji);
});

test.each(["\u200B \u200F", "\u3164", "\u2800", "\uFE0F\u200D", "\n\u2060\n"])(
  "text with nothing visible is blank (%#)",
  (text) => {
    expect([cleanLine(text), cleanParagraphs(text)]).toEqual(["", ""]);
  },
);

test("paragraphs keep every kind of line break", () => {
  expect(cleanParagraphs(" a \r\n b\rc\u2028d\n")).toBe("a\nb\nc\nd");
});

test("paragraphs keep at most one blank line in a row", () => {
  expect(cleanParagraphs("a\n \n\u200F\n\nb\n\nc")).toBe("a\n\nb\n\nc");
});

test("an emoji counts as one character", () => {
  expect(characterCount("نار🔥")).toBe(4);
});

test.each([cleanLine, cleanParagraphs])("%p changes nothing the second time", (clean) => {
  forAll(anyText, (text) => expect(clean(clean(text))).toBe(clean(text)));
});

test("cleaned text survives being stored as UTF-8", () => {
  forAll(anyText.map(cleanParagraphs), (text) => expect(Buffer.from(text).toString()).toBe(text));
});
