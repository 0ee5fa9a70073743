import {
  accountSchema,
  albumPhotoSchema,
  campPhotoSchema,
  campSchema,
  deletedReviewSchema,
  reportSchema,
  reviewSchema,
  suspensionSchema,
  targetRefSchema,
  type Target,
} from "@mashta/domain";
import { z } from "zod";
import { collectionOf } from "./database";
import { db } from "./firebase";

// The domain package describes the documents that the phone reads. These are the rest.

const counterSchema = z.object({ name: z.string(), value: z.int() });
export type Counter = z.infer<typeof counterSchema>;

/** `deletedCamps/{campId}`: a tombstone, so that a stalled first save cannot bring a camp back. */
const deletedCampSchema = z.object({ ownerId: z.string() });

/** `clearances/{campId}`: what lets a camp be published without waiting for a supervisor. */
const clearanceSchema = z.object({
  campId: z.string(),
  /** Every number that the camp has been published or approved with. */
  phones: z.array(z.string()),
  /** The name, phone number and pin that a supervisor last approved. */
  approvedAs: campSchema.pick({ name: true, phone: true, lat: true, lng: true }).optional(),
});
export type Clearance = z.infer<typeof clearanceSchema>;

/** `heldPhones/{uid}`: the numbers that were on an account's camps when it was suspended. */
const heldPhonesSchema = z.object({ phones: z.array(z.string()) });

const decisionSchema = z.object({
  id: z.string(),
  targetKind: z.enum([...targetRefSchema.shape.targetKind.options, "account"]),
  targetId: z.string(),
  /** Null for a decision about an account. */
  campId: z.string().nullable(),
  targetOwnerId: z.string(),
  action: z.enum(["hide", "unhide", "approve", "dismiss", "removeReply", "suspend", "lift"]),
  reason: z.string().nullable(),
  supervisorId: z.string(),
  createdAt: z.number(),
});
export type Decision = z.infer<typeof decisionSchema>;

/** One user's right to upload one photo under a key. */
const reservationSchema = z.object({
  storageKey: z.string(),
  ownerId: z.string(),
  /** Null in the general album. */
  campId: z.string().nullable(),
  photoId: z.string(),
  /** Stays false when another MediaStore holds the bytes. */
  hasBytes: z.boolean(),
  /** True once the photo is in its album. The upload can then no longer be cancelled. */
  finished: z.boolean(),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** It repeats `campId` so that serving a picture need not read its reservation. */
const pictureSchema = z.object({ campId: z.string().nullable(), bytes: z.instanceof(Buffer) });

/**
 * Writes derive the status from `hiddenBy`, which the old functions do not set during an upgrade.
 * Without this, the next write would publish what they had hidden.
 */
export function withHiddenBy<Stored extends Target>(target: Stored): Stored {
  return {
    ...target,
    hiddenBy: target.status === "hidden" ? (target.hiddenBy ?? "supervisor") : null,
  };
}

export const users = collectionOf("users", accountSchema);
export const camps = collectionOf("camps", campSchema.transform(withHiddenBy));
export const deletedCamps = collectionOf("deletedCamps", deletedCampSchema);
export const clearances = collectionOf("clearances", clearanceSchema);
export const counters = collectionOf("counters", counterSchema);
export const reviews = collectionOf("reviews", reviewSchema.transform(withHiddenBy));
export const deletedReviews = collectionOf("deletedReviews", deletedReviewSchema);
export const reports = collectionOf("reports", reportSchema);
export const decisions = collectionOf("decisions", decisionSchema);
export const suspensions = collectionOf("suspensions", suspensionSchema);
export const heldPhones = collectionOf("heldPhones", heldPhonesSchema);
export const albumPhotos = collectionOf("albumPhotos", albumPhotoSchema);
export const media = collectionOf("media", reservationSchema);

// Not parsed: the server reads these two only to find out whether they are broken.
export const directory = db.collection("directory");
export const directoryIndex = db.doc("directoryIndex/pages");

export function photosOf(campId: string) {
  return collectionOf(`camps/${campId}/photos`, campPhotoSchema);
}

export function sizesOf(storageKey: string) {
  return collectionOf(`media/${storageKey}/sizes`, pictureSchema);
}
