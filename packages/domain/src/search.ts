import type { Camp } from "./camp";
import type { Card } from "./card";
import { normalizeName } from "./normalizeName";
import { cleanLine, withoutMarks } from "./text";

/** What people write around a camp's number. */
const NUMBER_LABELS = /camp|number|no|المخيم|مخيم|رقم/g;

function campNumberIn(normalizedQuery: string): number | null {
  const rest = normalizedQuery.replace(NUMBER_LABELS, " ").trim();
  return /^\d+$/.test(rest) ? Number(rest) : null;
}

/** What search reads besides the name. The server stores it, as normalizing is slow on a phone. */
export function searchTextOf(camp: Pick<Camp, "name" | "city" | "addressText">): string {
  return normalizeName(`${camp.name} ${camp.city} ${camp.addressText}`);
}

/** The camps with every typed word in their name, and the camp with the typed number. */
export function searchCamps(cards: Card[], query: string): Card[] {
  const typed = cleanLine(query);
  if (typed === "") return cards;
  const normalizedQuery = normalizeName(typed);
  // Normalizing drops signs and emoji, so a query of nothing else is looked for as it is.
  if (normalizedQuery === "")
    return cards.filter((card) => card.name.includes(withoutMarks(typed)));

  const words = [...new Set(normalizedQuery.split(" "))];
  const campNumber = campNumberIn(normalizedQuery);
  return cards.filter(
    (card) =>
      card.campNumber === campNumber || words.every((word) => card.nameNormalized.includes(word)),
  );
}
