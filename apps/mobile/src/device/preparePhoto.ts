import { framePixels, LIMITS, type CropFrame } from "@mashta/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { PickedPhoto } from "./pickPhotos";

/** Crops a photo, brings it down to the upload size, and writes it as a JPEG. */
export async function preparePhoto(photo: PickedPhoto, frame: CropFrame): Promise<PickedPhoto> {
  const crop = framePixels(frame, photo);
  // Resizing would also enlarge a small photo, so the scale stops at 1.
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(crop.width, crop.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));

  const context = ImageManipulator.manipulate(photo.uri)
    .crop(crop)
    .resize({ width: scaled(crop.width), height: scaled(crop.height) });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return { uri, width, height };
}
