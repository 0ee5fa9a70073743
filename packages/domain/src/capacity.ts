import { parseAmount } from "./amount";
import { LIMITS } from "./limits";
import { cleanLine, withoutMarks } from "./text";

const GUESTS_WORD = /(?:شخصا?|[أا]شخاص|ضيفا?|ضيوف|guests?|people|persons?)$/i;

/** A whole number of guests. */
export function parseCapacity(text: string): number | null {
  const guests = parseAmount(cleanLine(withoutMarks(text)).replace(GUESTS_WORD, ""));
  if (guests === null || !Number.isInteger(guests)) return null;
  return guests >= 1 && guests <= LIMITS.capacityMax ? guests : null;
}
