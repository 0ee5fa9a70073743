import { Image } from "expo-image";
import sharp from "sharp";
import { phone } from "./phone";

// A file's address holds its bytes, so the photo folder in memory can read it with `fetch`.
const uriOf = (file: Buffer) => `data:image/jpeg;base64,${file.toString("base64")}`;
const fileAt = (uri: string) => Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");

/** Like a phone's decoder, this turns a photo upright and accepts a file with no end marker. */
const decode = (file: Buffer) =>
  sharp(file, { limitInputPixels: false, failOn: "none" }).autoOrient();

async function assetOf(file: Buffer) {
  const header = await decode(file)
    .metadata()
    .catch(() => null);
  const size = header?.autoOrient ?? { width: 0, height: 0 };
  return { uri: uriOf(file), fileSize: file.length, mimeType: `image/${header?.format}`, ...size };
}

/** Like some Android galleries, it ignores `selectionLimit`. */
async function pick() {
  if (phone.picks.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: await Promise.all(phone.picks.map(assetOf)) };
}

export const imagePickerModule = {
  launchImageLibraryAsync: pick,
  launchCameraAsync: pick,
  getCameraPermissionsAsync: async () => ({ granted: phone.allows.camera }),
  requestCameraPermissionsAsync: async () => ({ granted: phone.allows.camera }),
  getPendingResultAsync: jest.fn(async () => null),
};

// jest-expo mocks the rest of expo-image, but its `loadAsync` returns nothing.
Image.loadAsync = async (uri: string, { maxWidth, maxHeight }) => {
  const scaled = await decode(fileAt(uri))
    .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
    .toBuffer();
  return { uri: uriOf(scaled), release() {} };
};

function manipulate(source: string | { uri: string }) {
  const image = decode(fileAt(typeof source === "string" ? source : source.uri));
  const context = {
    crop({ originX, originY, width, height }) {
      image.extract({ left: originX, top: originY, width, height });
      return context;
    },
    resize({ width, height }) {
      image.resize({ width, height, fit: "fill" });
      return context;
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };

  /** As on Android, a JPEG gets black where the image is transparent. */
  async function saveAsync({ format }) {
    if (format === "jpeg") image.flatten({ background: "black" });
    const { data, info } = await image.toFormat(format).toBuffer({ resolveWithObject: true });
    return { uri: uriOf(data), width: info.width, height: info.height };
  }
  return context;
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
};
