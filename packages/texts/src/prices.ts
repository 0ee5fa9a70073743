import type { Camp, PriceDay } from "@mashta/domain";
import type { TFunction } from "i18next";
import { formatPrice } from "./format";

export type PricedCamp = Pick<Camp, "priceSar" | "weekendPriceSar" | "priceUnit">;

/** A price in words. `days` is null when it holds for the whole week. */
export type PriceLabel = { days: string | null; amount: string; unit: string };

function hasTwoPrices({ priceSar, weekendPriceSar }: PricedCamp): boolean {
  return weekendPriceSar !== null && weekendPriceSar !== priceSar;
}

/** Null for a draft that has no price for that day yet. */
export function priceLabelOn(t: TFunction, camp: PricedCamp, day: PriceDay): PriceLabel | null {
  const riyals = day === "weekend" ? (camp.weekendPriceSar ?? camp.priceSar) : camp.priceSar;
  if (riyals === null) return null;
  return {
    days: hasTwoPrices(camp) ? t(`camp.shortDays.${day}`) : null,
    amount: formatPrice(t, riyals),
    unit: t(`camp.${camp.priceUnit}`),
  };
}

/** Each price that a camp has, with the weekday one first. */
export function priceLabels(t: TFunction, camp: PricedCamp): PriceLabel[] {
  const days: PriceDay[] = hasTwoPrices(camp) ? ["weekday", "weekend"] : ["weekday"];
  return days.map((day) => priceLabelOn(t, camp, day)).filter((label) => label !== null);
}

/** "Weekdays: SAR 350 / night" */
export function formatPriceLabel({ days, amount, unit }: PriceLabel): string {
  return days ? `${days}: ${amount} ${unit}` : `${amount} ${unit}`;
}
