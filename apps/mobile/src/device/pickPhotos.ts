import { isCutShort, Problem, problemOf, whyImageIsTooBig, type ProblemCode } from "@mashta/domain";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { PhotoFolder } from "../services/photoFolder";

export type PhotoOrigin = "camera" | "library";
export type PickedFile = ImagePicker.ImagePickerAsset;
/** A file known to be a whole photo, with its size when upright. */
export type PickedPhoto = { uri: string; width: number; height: number };

const CHECKED_FILE = "being-checked";

/** The system's own photo picker needs no permission; only the camera does. */
export async function pickFiles(origin: PhotoOrigin, most: number): Promise<PickedFile[]> {
  if (origin === "library") {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: most,
    }).catch(failAs("notAnImage"));
    return assets ?? [];
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem("cameraDenied");
  // Android 9 and older ask for storage too at this point, and reject when it is refused.
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" }).catch(
    failAs("cameraDenied"),
  );
  return assets ?? [];
}

/** Android may kill the app while the camera is open. This gives what was taken meanwhile. */
export async function filesPickedBeforeRestart(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []) : [];
}

function failAs(problem: ProblemCode) {
  return (cause: unknown) => Promise.reject(new Problem(problem, { cause }));
}

async function bytesOf(folder: PhotoFolder, uri: string): Promise<Uint8Array> {
  await folder.add(CHECKED_FILE, uri);
  try {
    const buffer = await folder.open(CHECKED_FILE)?.arrayBuffer();
    return new Uint8Array(buffer ?? []);
  } finally {
    folder.remove(CHECKED_FILE);
  }
}

async function checkFile(folder: PhotoFolder, file: PickedFile): Promise<PickedPhoto> {
  const tooBig = whyImageIsTooBig({ ...file, bytes: file.fileSize ?? 0 });
  if (tooBig) throw new Problem(tooBig);
  // Phones decode half a file without complaint, and fill the rest with grey.
  if (isCutShort(await bytesOf(folder, file.uri))) throw new Problem("imageCutShort");

  const context = ImageManipulator.manipulate(file.uri);
  const image = await context.renderAsync().catch(failAs("notAnImage"));
  const photo = { uri: file.uri, width: image.width, height: image.height };
  // Twenty decoded photos would not fit in memory together.
  image.release();
  context.release();
  return photo;
}

/** Sorts picked files into the photos that can be used and the reasons why others cannot. */
export async function checkFiles(folder: PhotoFolder, files: PickedFile[]) {
  const photos: PickedPhoto[] = [];
  const problems = new Set<ProblemCode>();
  for (const file of files) {
    try {
      photos.push(await checkFile(folder, file));
    } catch (error) {
      problems.add(problemOf(error));
    }
  }
  return { photos, problems: [...problems] };
}
