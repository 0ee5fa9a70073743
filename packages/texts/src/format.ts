import type { Requirement, Spot } from "@mashta/domain";
import type { TFunction } from "i18next";

// Both languages show Latin digits.
const plainNumbers = new Intl.NumberFormat("en-US");
const withHalalas = new Intl.NumberFormat("en-US", { minimumFractionDigits: 2 });

export const LTR_START = "\u2066";
export const LTR_END = "\u2069";

/** Keeps groups of digits in their order inside Arabic text. */
export function leftToRight(text: string): string {
  return LTR_START + text + LTR_END;
}

/** Keeps somebody's words in their own direction, inside a sentence in either language. */
export function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}

export function formatNumber(value: number): string {
  return plainNumbers.format(value);
}

export function formatPrice(t: TFunction, riyals: number): string {
  const numbers = Number.isInteger(riyals) ? plainNumbers : withHalalas;
  return t("camp.price", { amount: numbers.format(riyals) });
}

export function formatKilometres(t: TFunction, km: number): string {
  return t("camp.distance", { km: Number(km.toFixed(km < 10 ? 1 : 0)) });
}

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Spot): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatMissing(t: TFunction, missing: Requirement[]): string {
  const names = missing.map((requirement) => t(`missing.${requirement}`));
  const allButLast = names.slice(0, -1).join(t("common.listComma"));
  return [allButLast, ...names.slice(-1)].filter(Boolean).join(t("common.listAnd"));
}

/** Short facts on one line. Those that are missing are left out. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
