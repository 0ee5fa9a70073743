import type { Card } from "./card";
import { isFacilityKey, storedFacility } from "./facilities";
import { placesMeantBy } from "./places";

/** Adjacent words of a query that are the whole name of a facility, a city or a region. */
type Phrase = { words: string[]; fits: (card: Card) => boolean };

const LENGTHS_IN_WORDS = [4, 3, 2, 1];

/** The longest phrases come first. */
export function phrasesIn(keywords: string[]): Phrase[] {
  const runs = LENGTHS_IN_WORDS.flatMap((length) =>
    keywords
      .map((_, start) => keywords.slice(start, start + length))
      .filter((words) => words.length === length),
  );
  return runs.flatMap((words) => {
    const name = words.join(" ");
    // An attached ب means "in" or "with".
    const fits = meaningOf(name) ?? (name.startsWith("ب") && meaningOf(name.slice(1)));
    return fits ? { words, fits } : [];
  });
}

function meaningOf(name: string): Phrase["fits"] | undefined {
  const facility = storedFacility(name);
  if (isFacilityKey(facility)) return (card) => card.facilities.includes(facility);

  const towns = new Set(placesMeantBy(name).map((place) => place.ar));
  return towns.size > 0 ? (card) => towns.has(card.city) : undefined;
}
