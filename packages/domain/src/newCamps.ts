import type { Card } from "./card";
import { distanceKm } from "./distance";

const SAME_PIN_KM = 0.1;
/** A band of latitude is 111 m wide, so two pins within 100 m are at most one band apart. */
const BANDS_PER_DEGREE = 1_000;

export const LIKENESSES = ["phone", "name", "pin"] as const;
export type Likeness = (typeof LIKENESSES)[number];

/** Other owners' camps with the same phone, name or pin, in the order that they were listed. */
export type Lookalikes = Record<Likeness, Card[]>;
export type NewCamp = Card & { lookalikes: Lookalikes };

type Comparable = Pick<Card, "ownerId" | "phone" | "nameNormalized" | "lat" | "lng">;

const phoneOf = (camp: Comparable) => camp.phone;
const nameOf = (camp: Comparable) => camp.nameNormalized;
const bandOf = (camp: Comparable) => Math.floor(camp.lat * BANDS_PER_DEGREE);
const bandsAround = (camp: Comparable) => [bandOf(camp) - 1, bandOf(camp), bandOf(camp) + 1];

export function hasLookalikes({ lookalikes }: { lookalikes: Lookalikes }): boolean {
  return LIKENESSES.some((likeness) => lookalikes[likeness].length > 0);
}

/** The `count` camps listed last. An old camp with a new name, phone or pin is among them. */
export function newestCamps(cards: Card[], count: number): NewCamp[] {
  return withLookalikes(listedLast(cards, count), cards);
}

/** Compares each of these camps with the whole list. */
export function withLookalikes<Item extends Comparable>(camps: Item[], cards: Card[]) {
  const withPhone = lookUpBy(cards, phoneOf, camps.map(phoneOf));
  const withName = lookUpBy(cards, nameOf, camps.map(nameOf));
  const inBand = lookUpBy(cards, bandOf, camps.flatMap(bandsAround));

  function near(camp: Comparable) {
    const candidates = bandsAround(camp).flatMap(inBand);
    return candidates.filter((card) => distanceKm(camp, card) <= SAME_PIN_KM);
  }

  return camps.map((camp) => {
    const ofOtherOwners = (matches: Card[]) =>
      matches
        .filter((card) => card.ownerId !== camp.ownerId)
        .sort((a, b) => a.listedAt - b.listedAt);
    const lookalikes = {
      phone: ofOtherOwners(withPhone(camp.phone)),
      // A name of emoji alone normalizes to nothing, and is no evidence of copying.
      name: camp.nameNormalized === "" ? [] : ofOtherOwners(withName(camp.nameNormalized)),
      pin: ofOtherOwners(near(camp)),
    };
    return { ...camp, lookalikes };
  });
}

/** Sorting the times alone is many times quicker on a phone than sorting all the cards. */
function listedLast(cards: Card[], count: number): Card[] {
  const times = new Float64Array(cards.map((card) => card.listedAt)).sort();
  const earliest = times[times.length - count] ?? 0;
  return cards
    .filter((card) => card.listedAt >= earliest)
    .sort((a, b) => b.listedAt - a.listedAt)
    .slice(0, count);
}

/** Goes through the cards once. Returns a function that gives those with one of the wanted keys. */
function lookUpBy<Key>(cards: Card[], keyOf: (card: Card) => Key, wantedKeys: Key[]) {
  const groups = new Map<Key, Card[]>(wantedKeys.map((key) => [key, []]));
  for (const card of cards) groups.get(keyOf(card))?.push(card);
  return (key: Key) => groups.get(key) ?? [];
}
