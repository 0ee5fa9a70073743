import { campSchema, type CallInput } from "@mashta/domain";
import { collection, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readAll } from "./documents";

export function fetchOwnCamps({ db }: FirebaseHandles, uid: string) {
  return readAll(query(collection(db, "camps"), where("ownerId", "==", uid)), campSchema);
}

export function saveCamp(firebase: FirebaseHandles, input: CallInput<"saveCamp">) {
  return call(firebase, "saveCamp", input);
}

export function confirmCamp(firebase: FirebaseHandles, campId: string) {
  return call(firebase, "confirmCamp", { campId });
}

export function deleteCamp(firebase: FirebaseHandles, campId: string) {
  return call(firebase, "deleteCamp", { campId });
}
