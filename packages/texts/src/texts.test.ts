import i18next, { getFixedT } from "i18next";

import { ar, en } from "./resources";
import { formatMissing, formatPrice } from "./format";
import { loadTexts } from "./loadTexts";
import { timeAgo } from "./timeAgo";

beforeAll(() => loadTexts(i18next, "ar"));

test.each([
  [1, "مخيم واحد"],
  [2, "مخيمان"],
  [3, "3 مخيمات"],
  [11, "11 مخيمًا"],
  [100, "100 مخيم"],
  [2_003, "2,003 مخيمات"],
])("%i camps are counted in Arabic as %s", (count, text) => {
  expect(getFixedT("ar")("list.count", { count })).toBe(text);
});

test.each([
  [0, "SAR 0"],
  [1_200, "SAR 1,200"],
  [350.5, "SAR 350.50"],
])("a price of %d shows as %s", (riyals, text) => {
  expect(formatPrice(getFixedT("en"), riyals)).toBe(text);
});

test("what is missing is joined the Arabic way", () => {
  expect(formatMissing(getFixedT("ar"), ["price", "phone", "city"])).toBe("السعر والجوال والمدينة");
});

test.each([
  ["2027-03-10T08:59:30", "just now"],
  ["2027-03-10T09:05", "just now"],
  ["2027-03-10T08:15", "45 minutes ago"],
  ["2027-03-09T22:00", "11 hours ago"],
  ["2027-03-09T01:00", "yesterday"],
  ["2027-03-08T23:00", "2 days ago"],
  ["2027-02-20T09:00", "2 weeks ago"],
  ["2026-11-01T09:00", "4 months ago"],
  ["2025-01-01T09:00", "2 years ago"],
])("at nine on 10 March 2027, %s is %s", (then, text) => {
  expect(timeAgo(getFixedT("en"), Date.parse(then), Date.parse("2027-03-10T09:00"))).toBe(text);
});

test.each([
  ["saved.title", "المفضلة"],
  ["camp.capacityTitle", "عدد الأشخاص"],
])("%s is the everyday Saudi word %s", (key, word) => {
  expect(getFixedT("ar")(key)).toBe(word);
});

function placeholdersByKey(texts: object, prefix = "") {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== "string") return placeholdersByKey(text, `${prefix}${key}.`);
    const isSpecialPlural = /_(zero|one|two|few|many)$/.test(key);
    return isSpecialPlural ? [] : (text.match(/{{.+?}}/g) ?? []).map((name) => prefix + key + name);
  });
}

test("each Arabic text fills in the same values as its English one", () => {
  expect(placeholdersByKey(ar).sort()).toEqual(placeholdersByKey(en).sort());
});
