import { z } from "zod";
import { campSchema, type Camp } from "./camp";
import { isFacilityKey } from "./facilities";
import { searchTextOf } from "./search";

export const CARDS_PER_DIRECTORY_PAGE = 200;

/** What the list, its filters and the map know of a published camp. */
export const cardSchema = campSchema
  .pick({
    id: true,
    campNumber: true,
    ownerId: true,
    name: true,
    nameNormalized: true,
    phone: true,
    addressText: true,
    city: true,
    weekendPriceSar: true,
    priceUnit: true,
    capacity: true,
    facilities: true,
    ratingSum: true,
    ratingCount: true,
    createdAt: true,
    changeCount: true,
  })
  .extend({
    priceSar: z.number(),
    lat: z.number(),
    lng: z.number(),
    listedAt: z.number(),
    coverKey: z.string().nullable(),
    searchText: z.string(),
  });
export type Card = z.infer<typeof cardSchema>;

/** `directory/{n}`: cards by camp id. An unreadable card becomes null, and spares the rest. */
export const directoryPageSchema = z.object({
  version: z.string().default(""),
  cards: z.record(z.string(), cardSchema.nullable().catch(null)),
});

/** `directoryIndex/pages`: each page's version, a random text that every write to it replaces. */
export const directoryIndexSchema = z.object({ versions: z.record(z.string(), z.string()) });

export function directoryPageOf(campNumber: number): number {
  return Math.floor((campNumber - 1) / CARDS_PER_DIRECTORY_PAGE);
}

/** Null for a camp that is not in the list. */
export function cardOf(camp: Camp): Card | null {
  if (camp.status !== "published") return null;
  return cardSchema.parse({
    ...camp,
    facilities: camp.facilities.filter(isFacilityKey),
    listedAt: camp.listedAt ?? camp.createdAt,
    coverKey: camp.photoKeys[0] ?? null,
    searchText: searchTextOf(camp),
  });
}
