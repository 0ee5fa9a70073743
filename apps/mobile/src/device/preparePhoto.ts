import {
  failAs,
  framePixels,
  isOriginalTooLarge,
  LIMITS,
  Problem,
  problemOf,
  scaledDown,
  type CropFrame,
  type ProblemCode,
} from "@mashta/domain";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import type { PhotoFolder } from "../services/photoFolder";
import type { PickedFile, PickedPhoto } from "./pickPhotos";

/** Twice the upload size, so that a crop of half the photo is still sharp. */
const COPY_LONG_EDGE = 2 * LIMITS.photoLongEdge;
const COPY_QUALITY = 0.95;
const UPLOAD_QUALITY = 0.8;

const TYPES_WITH_TRANSPARENCY = ["image/png", "image/webp", "image/gif", "image/avif"];

/**
 * On a phone the manipulator cannot paint a background, and Android saves transparent pixels as
 * black in a JPEG. WebP keeps them transparent, and the server then puts white behind them.
 */
function formatFor({ mimeType = "" }: PickedFile): SaveFormat {
  return TYPES_WITH_TRANSPARENCY.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

async function save(context: ImageManipulatorContext, format: SaveFormat, compress: number) {
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format, compress });
  // Twenty decoded photos would not fit in memory together.
  image.release();
  context.release();
  return { uri, width, height };
}

/** Decodes the original once, scaled down. Decoded whole, 200 megapixels would take 800 MB. */
async function scaledCopyOf(file: PickedFile): Promise<PickedPhoto> {
  const limit = { maxWidth: COPY_LONG_EDGE, maxHeight: COPY_LONG_EDGE };
  const image = await Image.loadAsync(file.uri, limit);
  try {
    // Android's manipulator refuses a loaded animation, but reads the first frame of its file.
    const context = ImageManipulator.manipulate(image.isAnimated ? file.uri : image);
    const format = formatFor(file);
    return { ...(await save(context, format, COPY_QUALITY)), format };
  } finally {
    image.release();
  }
}

async function openFile(file: PickedFile): Promise<PickedPhoto> {
  if (isOriginalTooLarge(file)) throw new Problem("originalTooLarge");
  return scaledCopyOf(file).catch(failAs("notAnImage"));
}

/** Opens the first `limit` files that are usable photos, and says what was wrong with others. */
export async function openFiles(folder: PhotoFolder, files: PickedFile[], limit: number) {
  const photos: PickedPhoto[] = [];
  const problems = new Set<ProblemCode>();
  for (const file of files) {
    try {
      if (photos.length < limit) photos.push(await openFile(file));
    } catch (error) {
      problems.add(problemOf(error));
    }
    folder.removeTemporary(file.uri);
  }
  return { photos, problems: [...problems] };
}

/** Crops a photo, brings it down to the upload size, and writes it to a temporary file. */
export function cropForUpload(photo: PickedPhoto, frame: CropFrame) {
  const crop = framePixels(frame, photo);
  const context = ImageManipulator.manipulate(photo.uri)
    .crop(crop)
    .resize(scaledDown(crop, LIMITS.photoLongEdge));
  return save(context, photo.format, UPLOAD_QUALITY);
}
