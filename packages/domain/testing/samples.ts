import { cardSchema, NO_RATING, normalizeName, searchTextOf, type Camp, type Card } from "../src";

export function sampleCamp(changes: Partial<Camp> = {}): Camp {
  const name = changes.name ?? "مخيم السدرة";
  return {
    id: "owner-1",
    campNumber: 1,
    ownerId: "owner",
    name,
    nameNormalized: normalizeName(name),
    priceSar: 600,
    weekendPriceSar: null,
    priceUnit: "night",
    capacity: null,
    phone: "+966500000001",
    addressText: "",
    city: "الرياض",
    lat: 25,
    lng: 46.6,
    facilities: [],
    features: [],
    description: "",
    photoKeys: [],
    deletedPhotoIds: [],
    status: "published",
    hiddenBy: null,
    hiddenReason: null,
    paused: false,
    reported: false,
    deleting: false,
    ...NO_RATING,
    createdAt: 0,
    updatedAt: 0,
    revision: 1,
    changeCount: 0,
    photoOrderRevision: 0,
    listedAt: 0,
    ...changes,
  };
}

export function sampleCard(changes: Partial<Camp> = {}): Card {
  const camp = sampleCamp(changes);
  return cardSchema.parse({ ...camp, coverKey: null, searchText: searchTextOf(camp) });
}

export function namesOf(cards: Card[]): string[] {
  return cards.map((card) => card.name);
}
