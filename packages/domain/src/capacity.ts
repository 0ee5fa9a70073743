import { parseAmount } from "./amount";
import { LIMITS } from "./limits";

/** A whole number of guests. */
export function parseCapacity(text: string): number | null {
  const guests = parseAmount(text);
  if (guests === null || !Number.isInteger(guests)) return null;
  return guests >= 1 && guests <= LIMITS.capacityMax ? guests : null;
}
