import { campSchema, idSchema, problemOf, type Camp } from "@mashta/domain";
import { doc } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { readOne } from "./documents";

/** Returns null when the camp is gone, or is no longer this reader's to see. */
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
