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
  /** The photos deleted last, so that a stalled request cannot bring one back. */
  deletedPhotoIds: z.array(z.string()).default([]),
  /** Raised by each move of a photo. A move names the revision that it was made from. */
  photoOrderRevision: z.int().default(0),
  status: z.enum(["draft", "published", "hidden"]),
  /** Why a hidden camp is hidden. A "hold" waits for a supervisor's approval. */
  hiddenBy: z.enum(["supervisor", "suspension", "hold"]).nullable().default(null),
  hiddenReason: z.string().nullable(),
  /** A paused camp stays a draft until its owner resumes it. */
  paused: z.boolean().default(false),
  reported: z.boolean(),
  deleting: z.boolean(),
  ratingSum: z.int(),
  ratingCount: z.int(),
  /** How many visible reviews gave one, two, three, four and five stars. */
  starCounts: z.array(z.int()).length(5),
  createdAt: z.number(),
  /** When it was first published with its present name, phone and pin. Null until then. */
  listedAt: z.number().nullable().default(null),
  /** When the owner last saved or confirmed the details. */
  updatedAt: z.number(),
  /** Raised by each of the owner's saves. A save names the revision that it was made from. */
  revision: z.int().default(1),
  /** Raised by every write, so the phone can tell whether a card or the details are newer. */
  changeCount: z.int().default(0),
});
export type Camp = z.infer<typeof campSchema>;

export function spotOf({ lat, lng }: Pick<Camp, "lat" | "lng">): Spot | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Changing any of these can turn a camp into a copy of another. */
export function identityOf({ name, phone, lat, lng }: Camp) {
  return { name, phone, lat, lng };
}

const CONFIRM_AFTER_MS = 90 * 24 * 60 * 60 * 1000;

export function needsConfirming(camp: Pick<Camp, "status" | "updatedAt">, now: number): boolean {
  return camp.status === "published" && now - camp.updatedAt >= CONFIRM_AFTER_MS;
}
