import {
  campSchema,
  directoryPageSchema,
  idSchema,
  problemOf,
  type CallInput,
  type Camp,
  type Card,
} from "@mashta/domain";
import { collection, doc, query, where } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readAll, readOne } from "./documents";

export async function fetchCards({ db }: FirebaseHandles): Promise<Card[]> {
  const pages = await readAll(collection(db, "directory"), directoryPageSchema);
  return pages.flatMap((page) => Object.values(page.cards));
}

/** Null when the camp is gone, or is no longer this reader's to see. */
export async function fetchCamp({ db }: FirebaseHandles, campId: string): Promise<Camp | null> {
  // The id may come from a link.
  if (!idSchema.safeParse(campId).success) return null;
  try {
    return await readOne(doc(db, "camps", campId), campSchema);
  } catch (error) {
    // The rules refuse a missing camp in the same way as a hidden one.
    if (problemOf(error) === "notAllowed") return null;
    throw error;
  }
}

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
