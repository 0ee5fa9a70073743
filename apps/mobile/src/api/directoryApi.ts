import { directoryIndexSchema, directoryPageSchema } from "@mashta/domain";
import { doc } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { readOne } from "./documents";

/** Returns each page's current version, by page id. */
export async function fetchPageVersions({ db }: FirebaseHandles): Promise<Record<string, string>> {
  const index = await readOne(doc(db, "directoryIndex", "pages"), directoryIndexSchema);
  return index?.versions ?? {};
}

/** Null if the page was removed after the index was read. */
export async function fetchPage({ db }: FirebaseHandles, pageId: string) {
  const page = await readOne(doc(db, "directory", pageId), directoryPageSchema);
  if (!page) return null;
  const cards = Object.values(page.cards).filter((card) => card !== null);
  return { version: page.version, cards };
}
