import { directoryIndexSchema, directoryPageSchema, type Card } from "@mashta/domain";
import { doc } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { readOne } from "./documents";

export type DirectoryPage = { version: string; cards: Card[] };

/** Returns each page's current version, by page id. */
export async function fetchPageVersions({ db }: FirebaseHandles): Promise<Record<string, string>> {
  const index = await readOne(doc(db, "directoryIndex", "pages"), directoryIndexSchema);
  return index?.versions ?? {};
}

export async function fetchPage({ db }: FirebaseHandles, pageId: string): Promise<DirectoryPage> {
  const page = await readOne(doc(db, "directory", pageId), directoryPageSchema);
  const cards = Object.values(page?.cards ?? {}).filter((card) => card !== null);
  return { version: page?.version ?? "", cards };
}
