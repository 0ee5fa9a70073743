import { albumPhotoSchema, type CallInput } from "@mashta/domain";
import { collection, doc } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readPage, writeField, type Cursor } from "./documents";

export function fetchAlbum({ db }: FirebaseHandles, after: Cursor | null) {
  return readPage(collection(db, "albumPhotos"), albumPhotoSchema, after);
}

export function reserveAlbumPhoto(firebase: FirebaseHandles, photoId: string) {
  return call(firebase, "reserveAlbumPhoto", { photoId });
}

export function addAlbumPhoto(firebase: FirebaseHandles, input: CallInput<"addAlbumPhoto">) {
  return call(firebase, "addAlbumPhoto", input);
}

export function changeCaption(firebase: FirebaseHandles, photoId: string, caption: string) {
  const photo = doc(firebase.db, "albumPhotos", photoId);
  return writeField(firebase, photo, "caption", caption, "photoGone");
}

export function deleteAlbumPhoto(firebase: FirebaseHandles, photoId: string) {
  return call(firebase, "deleteAlbumPhoto", { photoId });
}
