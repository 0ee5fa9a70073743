import { z } from "zod";
import { lineField } from "./fields";
import { LIMITS } from "./limits";
import type { ProblemCode } from "./problems";

export const uploadStateSchema = z.enum(["pending", "uploaded", "failed"]);

/** The store keeps each photo twice: small for cards and grids, large for the full width. */
export const photoSizeSchema = z.enum(["small", "large"]);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** `camps/{campId}/photos/{id}` */
export const campPhotoSchema = z.object({
  id: z.string(),
  campId: z.string(),
  storageKey: z.string(),
  width: z.int(),
  height: z.int(),
  order: z.int(),
  /** When the photo was reserved, and from the moment that it is uploaded, when that was. */
  uploadedAt: z.number(),
  uploadState: uploadStateSchema,
});
export type CampPhoto = z.infer<typeof campPhotoSchema>;

/** `albumPhotos/{id}`. It exists only once its picture is uploaded. */
export const albumPhotoSchema = z.object({
  id: z.string(),
  storageKey: z.string(),
  caption: z.string(),
  addedBy: z.string(),
  createdAt: z.number(),
});
export type AlbumPhoto = z.infer<typeof albumPhotoSchema>;

export const captionField = lineField({ max: LIMITS.captionMax, problem: "captionTooLong" });

export const PHOTO_MAX_BYTES = LIMITS.photoMegabytes * 1024 * 1024;
const PHOTO_MAX_PIXELS = LIMITS.photoMegapixels * 1_000_000;

export function whyImageIsTooBig(image: {
  bytes: number;
  width: number;
  height: number;
}): ProblemCode | null {
  if (image.bytes >= PHOTO_MAX_BYTES) return "imageTooLarge";
  if (image.width * image.height > PHOTO_MAX_PIXELS) return "imageTooManyPixels";
  return null;
}

/** A key as `MediaStore.put` returns it, perhaps with a folder or an extension of the store's. */
export const storageKeySchema = z.string().regex(/^\w[\w./-]{0,63}$/);
