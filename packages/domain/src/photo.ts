import { z } from "zod";
import { lineField } from "./fields";
import { LIMITS } from "./limits";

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
  /** When the upload finished. Until it has, when the photo was reserved. */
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

const MEGABYTE = 1024 * 1024;

/** For the file that is uploaded. The original that it is made from can be far larger. */
export const PHOTO_MAX_BYTES = LIMITS.photoMegabytes * MEGABYTE;

type PixelSize = { width: number; height: number };

export function isOriginalTooLarge(file: PixelSize & { fileSize?: number }): boolean {
  const megapixels = (file.width * file.height) / 1_000_000;
  const megabytes = (file.fileSize ?? 0) / MEGABYTE;
  return megapixels > LIMITS.originalMegapixels || megabytes > LIMITS.originalMegabytes;
}

/** The same shape with no edge over `longEdge`. A small photo is not enlarged. */
export function scaledDown({ width, height }: PixelSize, longEdge: number): PixelSize {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A key as `MediaStore.put` returns it, perhaps with a folder or an extension of the store's. */
export const storageKeySchema = z.string().regex(/^\w[\w./-]{0,63}$/);
