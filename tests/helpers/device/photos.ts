import sharp from "sharp";
import { phone } from "./phone";

// A file's address holds its bytes, so the photo folder in memory can read it with `fetch`.
const uriOf = (file: Buffer) => `data:image/jpeg;base64,${file.toString("base64")}`;
const fileAt = (uri: string) => Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");

async function assetOf(file: Buffer) {
  const header = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  const size = header?.autoOrient ?? { width: 0, height: 0 };
  return { uri: uriOf(file), fileSize: file.length, ...size };
}

/** Like some Android galleries, it takes no notice of `selectionLimit`. */
async function pick() {
  if (phone.picks.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: await Promise.all(phone.picks.map(assetOf)) };
}

export const imagePickerModule = {
  launchImageLibraryAsync: pick,
  launchCameraAsync: pick,
  requestCameraPermissionsAsync: async () => ({ granted: phone.allows.camera }),
  getPendingResultAsync: jest.fn(async () => null),
};

function manipulate(uri: string) {
  const image = sharp(fileAt(uri)).autoOrient();
  const context = {
    crop({ originX, originY, width, height }) {
      image.extract({ left: originX, top: originY, width, height });
      return context;
    },
    resize({ width, height }) {
      image.resize({ width, height, fit: "fill" });
      return context;
    },
    async renderAsync() {
      const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
      const size = { width: info.width, height: info.height };
      return { ...size, saveAsync: async () => ({ ...size, uri: uriOf(data) }), release() {} };
    },
    release() {},
  };
  return context;
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg" },
};
