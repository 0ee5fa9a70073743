import { latinNumerals, parseAmount } from "./amount";
import { LIMITS } from "./limits";
import { withoutMarks } from "./text";

const RIYAL = [
  "sar",
  "s\\.?r\\.?",
  "(?:saudi )?riy?als?",
  "ر[يی]ال(?:ات|ا)?(?: سعود[يى][اة]?)?",
  "ر\\.? ?س\\.?",
  "\uFDFC", // The word as one ligature.
  "\u20C1", // The Saudi riyal sign.
].join("|");
const RIYAL_AT_EITHER_END = new RegExp(`^(?:${RIYAL})|(?:${RIYAL})\\.?$`, "gi");

function withoutCurrency(text: string): string {
  return withoutMarks(latinNumerals(text)).replace(RIYAL_AT_EITHER_END, "").trim();
}

/** A price in riyals, typed with or without the currency's name. */
export function parsePrice(text: string): number | null {
  const riyals = parseAmount(withoutCurrency(text));
  return riyals !== null && riyals <= LIMITS.priceMax ? riyals : null;
}

/** Why `parsePrice` refused `text`. */
export function whyNotAPrice(text: string): "priceInvalid" | "priceAmbiguous" | "priceOutOfRange" {
  const unsigned = withoutCurrency(withoutCurrency(text).replace(/^[-\u2212]/, ""));
  if (parseAmount(unsigned) !== null) return "priceOutOfRange";

  const mayHaveDecimalComma = /^\d[\d.]*,[\d.,]+$/.test(unsigned);
  const mayHaveThousandsDot = /^\d{1,3}\.\d{3}$/.test(unsigned);
  return mayHaveDecimalComma || mayHaveThousandsDot ? "priceAmbiguous" : "priceInvalid";
}
