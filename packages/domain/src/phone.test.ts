import fc from "fast-check";
import { forAll, inArabicDigits } from "../testing/properties";
import { formatLocalPhone, parsePhone } from "./phone";

const anyMobile = fc.stringMatching(/^5\d{8}$/);

test.each([
  " 053 000 7788 ",
  "053-000\u20117788",
  "053.000.7788",
  "(053) 0007788",
  "+966 (0) 53 000 7788",
  "\u202A+966\u00A053\u00A0000\u00A07788\u202C",
  "۰۵۳000٧٧٨٨",
  "966530007788+",
  "tel:+966530007788",
  "جوال: 0530007788،",
])("%j is read as the same mobile number", (typed) => {
  expect(parsePhone(typed)).toBe("+966530007788");
});

test.each([
  ["a blank", ""],
  ["a digit too few", "053000778"],
  ["a digit too many", "05300077889"],
  ["a landline", "0126000000"],
  ["a toll-free number", "8002440000"],
  ["another country's number", "+96550007788"],
  ["a plus with no country code", "+530007788"],
  ["a letter", "053OOO7788"],
  ["two numbers", "0530007788 0530007799"],
])("%s is refused", (_, typed) => {
  expect(parsePhone(typed)).toBeNull();
});

test.each(["", "0", "966", "+966", "00966", "+9660"])(
  "any mobile number can be typed in Arabic digits after %j",
  (prefix) => {
    forAll(anyMobile, (mobile) =>
      expect(parsePhone(inArabicDigits(prefix + mobile))).toBe(`+966${mobile}`),
    );
  },
);

test("a stored number is shown as it is written inside the country", () => {
  expect(formatLocalPhone("+966530007788")).toBe("053 000 7788");
});
