import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Gallery } from "react-native-zoom-toolkit";
import { createHttpMediaStore } from "../../apps/mobile/src/services/httpMediaStore";
import { functionUrl } from "../../dev/emulators/address";
import { tap } from "./actions";
import { phone } from "./device/phone";
import { storage } from "./device/storage";
import { emulatorAddress } from "./emulators";
import { overwrite, photoOf, storedIn } from "./world";

/** The store that ships, signed in as this person. */
export function realMediaStore({ auth }) {
  return createHttpMediaStore({ baseUrl: functionUrl(emulatorAddress(), "media"), auth });
}

/** From the library to the crop screen. */
export async function pickPhotos(...files: Buffer[]) {
  phone.picks = files;
  await tap("Library");
}

export async function addPhotos(...files: Buffer[]) {
  await pickPhotos(...files);
  await tap(/^Add (photo|\d+ photos)$/);
}

export const seeTile = (label: string) => screen.findByLabelText(label);

export const queuedPhotos = () => JSON.parse(storage.get("mashta.uploadQueue")).state.photos;

/** A camp's photos on the server, in their order. */
export async function storedPhotos(camp) {
  return (await storedIn(`camps/${camp.id}/photos`)).sort((a, b) => a.order - b.order);
}

/** Gives a camp this many uploaded photos. All but the last are written directly, for speed. */
export async function fillWithPhotos(owner, camp, count: number) {
  const photo = { campId: camp.id, width: 64, height: 48, uploadedAt: 0, uploadState: "uploaded" };
  for (let order = 0; order < count - 1; order++) {
    const id = `photo${order}`;
    await overwrite(`camps/${camp.id}/photos/${id}`, {
      ...photo,
      id,
      order,
      storageKey: `key${order}`,
    });
  }
  await photoOf(owner, camp);
  return storedPhotos(camp);
}

/** The images on the screen whose address names this key. */
export function imagesOf(storageKey: string) {
  return screen
    .UNSAFE_queryAllByType(Image)
    .filter(({ props }) => props.source?.uri?.includes(storageKey));
}

/** The gallery's gestures run on the UI thread, which Jest lacks, so this reports their result. */
export function swipeToPhoto(number: number) {
  return act(async () => screen.UNSAFE_getByType(Gallery).props.onIndexChange(number - 1));
}
