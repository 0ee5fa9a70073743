import fc from "fast-check";
import { forAll } from "../testing/properties";
import { parsePrice, whyNotAPrice } from "./price";

test.each([
  ["0", 0],
  [" 725 ", 725],
  ["725.", 725],
  [".75", 0.75],
  ["2,400.5", 2400.5],
  ["2 400", 2400],
  ["٢،٤٠٠", 2400],
  ["۷۲۵٫۲۵", 725.25],
  ["725ريال", 725],
  ["725 ريالاً", 725],
  ["725 ريال سعودي", 725],
  ["725 ر.س", 725],
  ["725 ريـال.", 725],
  ["725 \uFDFC", 725],
  ["\u20C1 725", 725],
  ["SR725", 725],
  ["725 s.r.", 725],
  ["725 Riyals", 725],
  ["100,000", 100_000],
])("%j is %d riyals", (typed, riyals) => {
  expect(parsePrice(typed)).toBe(riyals);
});

describe.each([
  [
    "priceInvalid",
    ["", ".", "SAR", "400-700", "2e2", "0x10", "€80", "80 ريال قطري", "7 SR 5", "7.2.5"],
  ],
  ["priceAmbiguous", ["72,5", "7,25", "0,725", "2.400", "٢٫٤٠٠ ريال", "2.400,50", "24,00,00"]],
  ["priceOutOfRange", ["-40", "-SAR 40", "100000.5", "٢٥٠٬٠٠٠", "1,000,000"]],
])("%s", (problem, texts) => {
  test.each(texts)("is why %j is refused", (typed) => {
    expect([parsePrice(typed), whyNotAPrice(typed)]).toEqual([null, problem]);
  });
});

test.each(["en-SA", "ar-SA-u-nu-arab", "ar-SA-u-nu-latn"])(
  "any price formatted for %s is read back",
  (locale) => {
    const { format } = new Intl.NumberFormat(locale, { style: "currency", currency: "SAR" });
    const anyPrice = fc.nat(10_000_000).map((halalas) => halalas / 100);

    forAll(anyPrice, (price) => expect(parsePrice(format(price))).toBe(price));
  },
);
