const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const JPEG_SCAN_MARKER = 0xda;
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasAt(bytes: Uint8Array, at: number, sequence: number[]): boolean {
  return sequence.every((byte, offset) => bytes[at + offset] === byte);
}

/** Looks from the end, where the mark is unless the camera added data of its own after it. */
function hasFrom(bytes: Uint8Array, from: number, [first = 0, ...rest]: number[]): boolean {
  let at = bytes.lastIndexOf(first);
  while (at >= from && !hasAt(bytes, at + 1, rest)) at = bytes.lastIndexOf(first, at - 1);
  return at >= from;
}

/** Skips a JPEG's header segments, since the thumbnail in them has an end mark of its own. */
function jpegPictureStart(bytes: Uint8Array): number {
  let at = JPEG_START.length;
  while (bytes[at] === 0xff && bytes[at + 1] !== JPEG_SCAN_MARKER) {
    const isPadding = bytes[at + 1] === 0xff;
    const segmentLength = (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
    at += isPadding ? 1 : 2 + segmentLength;
  }
  return at;
}

/** Whether a JPEG or PNG stops before its end mark. Other formats are left to the decoder. */
export function isCutShort(bytes: Uint8Array): boolean {
  if (hasAt(bytes, 0, JPEG_START)) return !hasFrom(bytes, jpegPictureStart(bytes), JPEG_END);
  if (hasAt(bytes, 0, PNG_START)) return !hasFrom(bytes, PNG_START.length, PNG_END);
  return false;
}
