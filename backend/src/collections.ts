import {
  accountSchema,
  albumPhotoSchema,
  campPhotoSchema,
  campSchema,
  reportSchema,
  reviewSchema,
  targetRefSchema,
} from "@mashta/domain";
import { z } from "zod";
import { collectionOf } from "./database";
import { db } from "./firebase";

// The domain package describes the documents that the phone reads. These are the rest.

const counterSchema = z.object({ name: z.string(), value: z.int() });
export type Counter = z.infer<typeof counterSchema>;

/** All that stays of a hidden review that its author deleted, so that the next starts hidden. */
const reviewBanSchema = z.object({
  campId: z.string(),
  authorId: z.string(),
  hiddenReason: z.string().nullable(),
});

const decisionSchema = z.object({
  ...targetRefSchema.shape,
  id: z.string(),
  campId: z.string(),
  /** The camp's owner or the review's author. */
  targetOwnerId: z.string(),
  action: z.enum(["hide", "unhide", "dismiss", "removeReply"]),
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
  /** True once the photo is on show, from when its upload can no longer be given up. */
  finished: z.boolean(),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** It repeats `campId` so that serving a picture need not read its reservation. */
const pictureSchema = z.object({ campId: z.string().nullable(), bytes: z.instanceof(Buffer) });

export const users = collectionOf("users", accountSchema);
export const camps = collectionOf("camps", campSchema);
export const counters = collectionOf("counters", counterSchema);
export const reviews = collectionOf("reviews", reviewSchema);
export const reviewBans = collectionOf("reviewBans", reviewBanSchema);
export const reports = collectionOf("reports", reportSchema);
export const decisions = collectionOf("decisions", decisionSchema);
export const albumPhotos = collectionOf("albumPhotos", albumPhotoSchema);
export const media = collectionOf("media", reservationSchema);

/** Not parsed: the server reads a page only to find out whether it is broken. */
export const directory = db.collection("directory");

export function photosOf(campId: string) {
  return collectionOf(`camps/${campId}/photos`, campPhotoSchema);
}

export function sizesOf(storageKey: string) {
  return collectionOf(`media/${storageKey}/sizes`, pictureSchema);
}
