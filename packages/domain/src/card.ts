import { z } from "zod";
import { campSchema, type Camp } from "./camp";
import { isFacilityKey } from "./facilities";

const CARDS_PER_DIRECTORY_PAGE = 200;

/** What the list, its filters and the map know of a published camp. */
export const cardSchema = campSchema
  .pick({
    id: true,
    campNumber: true,
    name: true,
    nameNormalized: true,
    city: true,
    weekendPriceSar: true,
    priceUnit: true,
    capacity: true,
    facilities: true,
    ratingSum: true,
    ratingCount: true,
    createdAt: true,
  })
  .extend({
    priceSar: z.number(),
    lat: z.number(),
    lng: z.number(),
    coverKey: z.string().nullable(),
  });
export type Card = z.infer<typeof cardSchema>;

/** `directory/{n}`: cards by camp id. */
export const directoryPageSchema = z.object({ cards: z.record(z.string(), cardSchema) });

export function directoryPageOf(campNumber: number): number {
  return Math.floor((campNumber - 1) / CARDS_PER_DIRECTORY_PAGE);
}

/** Null for a camp that is not in the list. */
export function cardOf(camp: Camp): Card | null {
  if (camp.status !== "published") return null;
  return cardSchema.parse({
    ...camp,
    facilities: camp.facilities.filter(isFacilityKey),
    coverKey: camp.photoKeys[0] ?? null,
  });
}
