import {
  failAs,
  isCutShort,
  LIMITS,
  Problem,
  problemOf,
  whyImageIsTooBig,
  type ProblemCode,
} from "@mashta/domain";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { PhotoFolder } from "../services/photoFolder";

export type PhotoOrigin = "camera" | "library";
export type PickedFile = ImagePicker.ImagePickerAsset;
/** A file known to be a whole photo, with its size when upright. */
export type PickedPhoto = { uri: string; width: number; height: number };

/** The system's own photo picker needs no permission; only the camera does. */
export async function pickFiles(origin: PhotoOrigin): Promise<PickedFile[]> {
  if (origin === "library") {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Above what an album takes, because Android drops whatever is over it without a word.
      selectionLimit: 2 * LIMITS.photosPerCamp,
    }).catch(failAs("libraryFailed"));
    return assets ?? [];
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem("cameraDenied");
  // Android 9 and older ask for storage too at this point, and reject when it is refused.
  const { assets } = await ImagePicker.launchCameraAsync({
    mediaTypes: "images",
    quality: 0.8,
  }).catch(failAs("cameraDenied"));
  return assets ?? [];
}

/** Android may kill the app while the camera is open. This gives what was taken meanwhile. */
export async function filesPickedBeforeRestart(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []) : [];
}

async function checkFile(folder: PhotoFolder, file: PickedFile): Promise<PickedPhoto> {
  const tooBig = whyImageIsTooBig({ ...file, bytes: file.fileSize ?? 0 });
  if (tooBig) throw new Problem(tooBig);
  // Phones decode half a file without complaint, and fill the rest with grey.
  if (isCutShort(await folder.readTemporary(file.uri))) throw new Problem("imageCutShort");

  const context = ImageManipulator.manipulate(file.uri);
  const image = await context.renderAsync().catch(failAs("notAnImage"));
  const photo = { uri: file.uri, width: image.width, height: image.height };
  // Twenty decoded photos would not fit in memory together.
  image.release();
  context.release();
  return photo;
}

/** Takes the first `most` files that are usable photos, and says what was wrong with others. */
export async function checkFiles(folder: PhotoFolder, files: PickedFile[], most: number) {
  const photos: PickedPhoto[] = [];
  const problems = new Set<ProblemCode>();
  for (const file of files) {
    try {
      if (photos.length < most) photos.push(await checkFile(folder, file));
    } catch (error) {
      problems.add(problemOf(error));
    }
    if (photos.at(-1)?.uri !== file.uri) folder.removeTemporary(file.uri);
  }
  return { photos, problems: [...problems] };
}
