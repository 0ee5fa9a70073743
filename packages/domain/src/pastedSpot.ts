import { parseMapLink, whyNotAMapLink } from "./mapLink";
import type { ProblemCode } from "./problems";
import type { Spot } from "./spot";

/** A box around the kingdom. */
function mayBeInSaudiArabia({ lat, lng }: Spot): boolean {
  return lat >= 16 && lat <= 33 && lng >= 34 && lng <= 56;
}

/** A camp's spot from pasted text, which nobody may be able to check against a map. */
export function pastedCampSpot(text: string): { spot?: Spot; problem?: ProblemCode } {
  const pair = parseMapLink(text);
  if (!pair) return { problem: whyNotAMapLink(text) };
  // Right-to-left text shows a pair in reverse, and only one order can lie within the box.
  const spot = [pair, { lat: pair.lng, lng: pair.lat }].find(mayBeInSaudiArabia);
  return spot ? { spot } : { problem: "spotAbroad" };
}
