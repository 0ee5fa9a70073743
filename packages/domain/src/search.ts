import type { Camp } from "./camp";
import type { Card } from "./card";
import { LIMITS } from "./limits";
import { normalizeName } from "./normalizeName";
import { allNamesOf, PLACES } from "./places";
import { phrasesIn } from "./searchPhrases";
import { keywordsOf, spellingTest, withoutArticle } from "./searchWords";
import { cleanLine, withoutMarks } from "./text";

type CardTest = (card: Card) => boolean;

/** In characters. Only an address full of ligatures is ever cut. */
export const SEARCH_TEXT_MAX = LIMITS.cityMax + 1 + LIMITS.addressMax;

/** What people, and the app's own Share, write around a camp's number. */
const NUMBER_LABELS = new Set(["رقم", "مشتي", "no", "number", "mashta"]);

const CITY_TEXTS = new Map(
  PLACES.map((place) => [place.ar, normalizeName(allNamesOf(place).join(" "))]),
);

function stemsOf(text: string): string[] {
  return keywordsOf(text).map(withoutArticle).filter(Boolean);
}

/**
 * The words of a camp's city and address that search cannot get from its name or from PLACES.
 * The server stores them on the card, because normalizing every address is slow on a phone.
 */
export function searchTextOf(camp: Pick<Camp, "name" | "city" | "addressText">): string {
  const known = new Set(stemsOf(`${CITY_TEXTS.get(camp.city) ?? ""} ${camp.name}`));
  const stems = new Set([...stemsOf(camp.city), ...stemsOf(camp.addressText)]);
  const text = [...stems].filter((stem) => !known.has(stem)).join(" ");
  return Array.from(text).slice(0, SEARCH_TEXT_MAX).join("");
}

/** Tests for a keyword in a camp's name, city or address. */
function keywordTest(keyword: string): CardTest {
  const isIn = spellingTest(keyword);
  const cities = new Set<string>();
  for (const [city, text] of CITY_TEXTS) {
    if (isIn(text)) cities.add(city);
  }
  return (card) =>
    card.nameNormalized.includes(keyword) ||
    cities.has(card.city) ||
    isIn(card.nameNormalized) ||
    isIn(card.searchText);
}

function everyKeywordTest(keywords: string[]): CardTest {
  const phrases = phrasesIn(keywords);
  const tests = [...new Set(keywords)].map((keyword): CardTest => {
    const hasKeyword = keywordTest(keyword);
    const phrase = phrases.find(({ words }) => words.includes(keyword));
    return phrase ? (card) => hasKeyword(card) || phrase.fits(card) : hasKeyword;
  });
  return (card) => tests.every((test) => test(card));
}

/** The camp that has the last typed number, as long as it matches the other keywords. */
function campByNumber(cards: Card[], keywords: string[]): Card | undefined {
  const number = keywords.filter((word) => /^\d/.test(word)).pop();
  if (number === undefined) return undefined;
  const campNumber = Number(number);
  const matchesRest = everyKeywordTest(
    keywords.filter((word) => word !== number && !NUMBER_LABELS.has(withoutArticle(word))),
  );
  return cards.find((card) => card.campNumber === campNumber && matchesRest(card));
}

/**
 * First the camps with every typed word in their name, and the camp with the typed number. Then
 * those that match loosely by name, place or facility. Each group keeps the order of `cards`.
 */
export function searchCamps(cards: Card[], query: string): Card[] {
  const typed = cleanLine(query);
  if (typed === "") return cards;
  const normalizedQuery = normalizeName(typed);
  // Normalizing drops signs and emoji, so a query of nothing else is looked for as it is.
  if (normalizedQuery === "")
    return cards.filter((card) => card.name.includes(withoutMarks(typed)));

  const words = [...new Set(normalizedQuery.split(" "))];
  const keywords = keywordsOf(typed);
  const numbered = campByNumber(cards, keywords);
  const matchesLoosely = everyKeywordTest(keywords);

  const exact: Card[] = [];
  const loose: Card[] = [];
  for (const card of cards) {
    if (card === numbered || words.every((word) => card.nameNormalized.includes(word))) {
      exact.push(card);
    } else if (matchesLoosely(card)) {
      loose.push(card);
    }
  }
  return [...exact, ...loose];
}
