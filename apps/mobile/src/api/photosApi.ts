import { campPhotoSchema, type CallInput } from "@mashta/domain";
import { collection } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readAll } from "./documents";

export function fetchCampPhotos({ db }: FirebaseHandles, campId: string) {
  return readAll(collection(db, "camps", campId, "photos"), campPhotoSchema);
}

export function reserveCampPhoto(firebase: FirebaseHandles, input: CallInput<"reserveCampPhoto">) {
  return call(firebase, "reserveCampPhoto", input);
}

export function settleCampPhoto(firebase: FirebaseHandles, input: CallInput<"settleCampPhoto">) {
  return call(firebase, "settleCampPhoto", input);
}

export function reorderCampPhotos(
  firebase: FirebaseHandles,
  input: CallInput<"reorderCampPhotos">,
) {
  return call(firebase, "reorderCampPhotos", input);
}

export function deleteCampPhoto(firebase: FirebaseHandles, campId: string, photoId: string) {
  return call(firebase, "deleteCampPhoto", { campId, photoId });
}
