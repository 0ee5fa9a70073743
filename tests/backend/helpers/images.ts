import { createHash } from "node:crypto";
import { crc32 } from "node:zlib";
import sharp from "sharp";

export function canvas(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "tan" } });
}

export function plainPhoto(width = 64, height = 48) {
  // Optimising would hold the whole picture in memory.
  return canvas(width, height).jpeg({ optimiseCoding: false }).toBuffer();
}

/** The picture that compresses worst. It is the same on every run. */
export function noise(edge: number) {
  const pixels = createHash("shake128", { outputLength: edge * edge * 3 }).digest();
  return sharp(pixels, { raw: { width: edge, height: edge, channels: 3 } });
}

/** As a phone saves a portrait: on its side, with a position. Upright, its top half is black. */
export function sidewaysPhotoWithGps() {
  const blackHalf = { width: 100, height: 100, channels: 3, background: "black" } as const;
  return canvas(200, 100)
    .composite([{ input: { create: blackHalf }, gravity: "west" }])
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "24/1 42/1 0/1" } })
    .jpeg()
    .toBuffer();
}

/** Black on the left, and transparent on the right. */
export function halfTransparentPng() {
  return sharp({ create: { width: 32, height: 32, channels: 4, background: "black" } })
    .extend({ right: 32, background: "transparent" })
    .png()
    .toBuffer();
}

/** A tiny PNG whose header claims this size. Anything that tried to decode it would fail. */
export async function withSizeInHeader(width: number, height: number) {
  const file = await canvas(1, 1).png().toBuffer();
  const header = file.subarray(12, 29);
  header.writeUInt32BE(width, 4);
  header.writeUInt32BE(height, 8);
  file.writeUInt32BE(crc32(header), 29);
  return file;
}
