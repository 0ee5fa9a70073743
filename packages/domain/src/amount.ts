import { cleanLine, latinDigits } from "./text";

/** A comma or a space counts only between thousands, so "12,5" is never taken for 125. */
const AMOUNT = /^(?=\.?\d)(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d{0,2})?$/;

/** Rewrites Arabic digits, decimal marks and thousands marks as their Latin twins. */
export function latinNumerals(text: string): string {
  return latinDigits(cleanLine(text)).replace(/٫/g, ".").replace(/[٬،]/g, ",");
}

/** A number with no sign and at most two decimals. */
export function parseAmount(text: string): number | null {
  const numerals = latinNumerals(text);
  return AMOUNT.test(numerals) ? Number(numerals.replace(/[, ]/g, "")) : null;
}
