import { createHash } from "node:crypto";
import sharp from "sharp";

export function canvas(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "tan" } });
}

export function plainPhoto(width = 64, height = 48) {
  return canvas(width, height).jpeg().toBuffer();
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
