import { sampleCamp } from "@mashta/domain/testing/samples";
import i18next, { t } from "i18next";
import { loadTexts } from "./loadTexts";
import { formatPriceLabel, priceLabelOn, priceLabels } from "./prices";

beforeAll(() => loadTexts(i18next, "en"));

function pricesOf(priceSar: number | null, weekendPriceSar: number | null) {
  const labels = priceLabels(t, sampleCamp({ priceSar, weekendPriceSar }));
  return labels.map((label) => formatPriceLabel(label).replace("\u00A0", " "));
}

test("each of two prices says which days it is for", () => {
  expect(pricesOf(350, 700)).toEqual(["Weekdays: SAR 350 / night", "Thu and Fri: SAR 700 / night"]);
});

test("a single price names no days", () => {
  expect(pricesOf(350, null)).toEqual(["SAR 350 / night"]);
});

test("a weekend price that equals the ordinary one makes a single price", () => {
  expect(pricesOf(350, 350)).toEqual(["SAR 350 / night"]);
});

test("a weekend price of zero is a price", () => {
  expect(pricesOf(350, 0)).toContain("Thu and Fri: SAR 0 / night");
});

test("a draft with no price has no price label", () => {
  expect(pricesOf(null, null)).toEqual([]);
});

test("a camp with a single price has that price on the weekend too", () => {
  const label = priceLabelOn(t, sampleCamp({ priceSar: 350 }), "weekend");

  expect(label).toMatchObject({ days: null, amount: "SAR 350" });
});
