import { z } from "zod";
import type { Spot } from "./spot";

export const priceUnitSchema = z.enum(["night", "day"]);
export type PriceUnit = z.infer<typeof priceUnitSchema>;

/** `camps/{id}`. Blank text is "", a blank number is null, and times are epoch milliseconds. */
export const campSchema = z.object({
  id: z.string(),
  campNumber: z.int(),
  ownerId: z.string(),
  name: z.string(),
  nameNormalized: z.string(),
  priceSar: z.number().nullable(),
  /** For Thursday and Friday. Null means the ordinary price. */
  weekendPriceSar: z.number().nullable(),
  priceUnit: priceUnitSchema,
  capacity: z.int().nullable(),
  phone: z.string(),
  addressText: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  facilities: z.array(z.string()),
  features: z.array(z.string()),
  description: z.string(),
  /** The storage keys of the uploaded photos, in album order. The first is the cover. */
  photoKeys: z.array(z.string()),
  status: z.enum(["draft", "published", "hidden"]),
  hiddenReason: z.string().nullable(),
  reported: z.boolean(),
  deleting: z.boolean(),
  ratingSum: z.int(),
  ratingCount: z.int(),
  /** How many visible reviews gave one, two, three, four and five stars. */
  starCounts: z.array(z.int()).length(5),
  createdAt: z.number(),
  /** When the owner last saved or confirmed the details. */
  updatedAt: z.number(),
});
export type Camp = z.infer<typeof campSchema>;

export function spotOf({ lat, lng }: Pick<Camp, "lat" | "lng">): Spot | null {
  return lat === null || lng === null ? null : { lat, lng };
}

const CONFIRM_AFTER_MS = 90 * 24 * 60 * 60 * 1000;

export function needsConfirming(camp: Pick<Camp, "status" | "updatedAt">, now: number): boolean {
  return camp.status === "published" && now - camp.updatedAt >= CONFIRM_AFTER_MS;
}
