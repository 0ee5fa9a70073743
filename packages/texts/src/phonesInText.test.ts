import { anyText, forAll, inArabicDigits } from "@mashta/domain/testing/properties";
import fc from "fast-check";
import { leftToRight } from "./format";
import { withPhonesInOrder } from "./phonesInText";

const asOnePiece = (phone: string) => leftToRight(phone.replaceAll(" ", "\u00A0"));

test.each([
  "055 123 4567",
  "055-123-4567",
  "055 - 123 - 4567",
  "٠٥٥ ١٢٣ ٤٥٦٧",
  "+966551234567",
  "+966 55 123 4567",
  "+966 (55) 123 4567",
  "+966 055 123 4567",
  "+٩٦٦ ٥٥ ١٢٣ ٤٥٦٧",
  "00966 55 123 4567",
  "011 234 5678",
  "9200 12345",
])("%s reads from left to right, on one line, inside Arabic text", (phone) => {
  expect(withPhonesInOrder(`للحجز ${phone} واتساب`)).toBe(`للحجز ${asOnePiece(phone)} واتساب`);
});

test("a mobile number is found wherever its spaces are, in either kind of digits", () => {
  const spacedDigit = fc.stringMatching(/^ ?\d$/);
  const rest = fc.string({ unit: spacedDigit, minLength: 8, maxLength: 8 });
  forAll(fc.tuple(rest, fc.boolean()), ([lastDigits, isArabic]) => {
    const phone = isArabic ? inArabicDigits(`05${lastDigits}`) : `05${lastDigits}`;
    expect(withPhonesInOrder(`جوال ${phone}.`)).toBe(`جوال ${asOnePiece(phone)}.`);
  });
});

test("two numbers in a row stay two numbers", () => {
  expect(withPhonesInOrder("055 123 4567 - 056 765 4321")).toBe(
    `${asOnePiece("055 123 4567")} - ${asOnePiece("056 765 4321")}`,
  );
});

test("a count after a phone number stays with its own word", () => {
  expect(withPhonesInOrder("055 123 4567 24 ساعة")).toBe(`${asOnePiece("055 123 4567")} 24 ساعة`);
});

test.each(["السعر 1000 - 1500 ريال", "الأسعار 300 400 500 600", "من 01-12-2026 إلى 15-03-2027"])(
  "%s holds no phone number, and is unchanged",
  (text) => {
    expect(withPhonesInOrder(text)).toBe(text);
  },
);

test("no visible character of any text changes", () => {
  const visible = (text: string) => text.replace(/[\u2066\u2069]/g, "").replaceAll("\u00A0", " ");
  forAll(anyText, (text) => {
    const withPhone = `${text} 055 123 4567 ${text}`;
    expect(visible(withPhonesInOrder(withPhone))).toBe(visible(withPhone));
  });
});
