import type { Card } from "./card";
import { distanceKm } from "./distance";

const SAME_PIN_KM = 0.1;
/** A band of latitude is 111 m wide, so two pins within 100 m are at most one band apart. */
const BANDS_PER_DEGREE = 1_000;

export const LIKENESSES = ["phone", "name", "pin"] as const;
export type Likeness = (typeof LIKENESSES)[number];

/** `lookalikes` are other owners' camps with the same phone, name or pin, the oldest first. */
export type NewCamp = Card & { lookalikes: Record<Likeness, Card[]> };

const phoneOf = (card: Card) => card.phone;
const nameOf = (card: Card) => card.nameNormalized;
const bandOf = (card: Card) => Math.floor(card.lat * BANDS_PER_DEGREE);
const bandsAround = (card: Card) => [bandOf(card) - 1, bandOf(card), bandOf(card) + 1];

export function hasLookalikes({ lookalikes }: NewCamp): boolean {
  return LIKENESSES.some((likeness) => lookalikes[likeness].length > 0);
}

/** The `count` newest camps, each compared with the whole list. */
export function newestCamps(cards: Card[], count: number): NewCamp[] {
  const camps = newest(cards, count);
  const withPhone = lookUpBy(cards, phoneOf, camps.map(phoneOf));
  const withName = lookUpBy(cards, nameOf, camps.map(nameOf));
  const inBand = lookUpBy(cards, bandOf, camps.flatMap(bandsAround));

  function near(camp: Card) {
    const candidates = bandsAround(camp).flatMap(inBand);
    return candidates.filter((card) => distanceKm(camp, card) <= SAME_PIN_KM);
  }

  return camps.map((camp) => {
    const ofOtherOwners = (matches: Card[]) =>
      matches
        .filter((card) => card.ownerId !== camp.ownerId)
        .sort((a, b) => a.campNumber - b.campNumber);
    const lookalikes = {
      phone: ofOtherOwners(withPhone(camp.phone)),
      // A name of emoji alone normalizes to nothing, and is no evidence of copying.
      name: camp.nameNormalized === "" ? [] : ofOtherOwners(withName(camp.nameNormalized)),
      pin: ofOtherOwners(near(camp)),
    };
    return { ...camp, lookalikes };
  });
}

/** Sorting the numbers alone is many times quicker on a phone than sorting all the cards. */
function newest(cards: Card[], count: number): Card[] {
  const numbers = new Int32Array(cards.map((card) => card.campNumber)).sort();
  const lowest = numbers[numbers.length - count] ?? 0;
  return cards
    .filter((card) => card.campNumber >= lowest)
    .sort((a, b) => b.campNumber - a.campNumber);
}

/** Goes through the cards once. Returns a function that gives those with one of the wanted keys. */
function lookUpBy<Key>(cards: Card[], keyOf: (card: Card) => Key, wantedKeys: Key[]) {
  const groups = new Map<Key, Card[]>(wantedKeys.map((key) => [key, []]));
  for (const card of cards) groups.get(keyOf(card))?.push(card);
  return (key: Key) => groups.get(key) ?? [];
}
