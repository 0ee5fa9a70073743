import { failAs, LIMITS, Problem } from "@mashta/domain";
import type { SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export type PickedFile = ImagePicker.ImagePickerAsset;
/** An upright, scaled-down copy of a picked file. */
export type PickedPhoto = { uri: string; width: number; height: number; format: SaveFormat };

// No `quality` is set here, because the picker would then decode each photo at its full size.

/** The system's own photo picker needs no permission. */
async function pickFromLibrary() {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Above what a camp takes, because Android silently drops whatever is over the limit.
    selectionLimit: 2 * LIMITS.photosPerCamp,
  }).catch(failAs("libraryFailed"));
  return assets;
}

async function takeWithCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem("cameraDenied");
  // Android 9 and older also ask for the storage permission here, and reject when it is denied.
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" }).catch(
    failAs("cameraDenied"),
  );
  return assets;
}

/** Android may kill the app while the camera is open. This returns what was taken meanwhile. */
async function pickedBeforeRestart() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? result.assets : null;
}

const PICKERS = {
  library: pickFromLibrary,
  camera: takeWithCamera,
  beforeRestart: pickedBeforeRestart,
};
export type PhotoOrigin = keyof typeof PICKERS;

/** Returns no files if the person cancels. */
export async function pickFiles(origin: PhotoOrigin): Promise<PickedFile[]> {
  return (await PICKERS[origin]()) ?? [];
}

export async function isCameraAllowed(): Promise<boolean> {
  return (await ImagePicker.getCameraPermissionsAsync()).granted;
}
