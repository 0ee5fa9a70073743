import { failAs, LIMITS, Problem, type PhotoSize } from "@mashta/domain";
import sharp from "sharp";

const SMALL_EDGE = 480;
const FALLBACK_EDGE = 1080;
const WEBP_QUALITY = 75;
/** A Firestore document holds 1 MiB with its other fields. At 1080 px, even pure noise fits. */
const DOCUMENT_MAX_BYTES = 1_040_000;

/** The first bytes of JPEG, PNG and WebP, in hex. Nothing else, such as SVG, reaches a decoder. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** The file starts as a photo does, and cannot be read to its end. */
const refuseAsCutShort = failAs("imageCutShort");

// Every upload is a new file, so the cache would only hold on to memory.
sharp.cache(false);

/** Both sizes of an uploaded file as WebP: upright, on white, and without its metadata. */
export async function encodePhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!PHOTO_SIGNATURE.test(file.toString("hex", 0, 12))) throw new Problem("notAnImage");

  // This reads the header alone, so a huge picture is refused before it is decoded.
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsCutShort);
  if (Math.max(header.width, header.height) > LIMITS.photoLongEdge) {
    throw new Problem("imageTooManyPixels");
  }

  const [small, large] = await Promise.all([
    toWebp(file, SMALL_EDGE),
    toWebp(file, LIMITS.photoLongEdge),
  ]);
  const fits = large.length <= DOCUMENT_MAX_BYTES;
  return { small, large: fits ? large : await toWebp(file, FALLBACK_EDGE) };
}

function toWebp(file: Buffer, longEdge: number): Promise<Buffer> {
  return sharp(file)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer()
    .catch(refuseAsCutShort);
}
