export const NO_PICTURE = "data:,";

/** Works in a browser, which has no Buffer, and in Node, which has no FileReader. */
export async function dataUrlOf(picture: Blob): Promise<string> {
  const bytes = new Uint8Array(await picture.arrayBuffer());
  const characters = Array.from(bytes, (byte) => String.fromCharCode(byte));
  return `data:${picture.type || "image/jpeg"};base64,${btoa(characters.join(""))}`;
}
