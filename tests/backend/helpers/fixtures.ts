import { auth, db } from "../../../backend/src/firebase";
import { clearEmulators } from "../../helpers/emulators";
import v1 from "../fixtures/database.v1.json";

/** Sample data as the functions of version 1.0 wrote it, by path. The file has bytes as base64. */
export const DATABASE_V1 = Object.fromEntries(
  Object.entries(v1).map(([path, document]) => [
    path,
    "bytes" in document ? { ...document, bytes: Buffer.from(document.bytes, "base64") } : document,
  ]),
);

export async function loadDatabase(documents: Record<string, object>) {
  await clearEmulators();
  const batch = db.batch();
  for (const [path, document] of Object.entries(documents)) {
    batch.set(db.doc(path), document);
    if (path.startsWith("users/"))
      await auth.createUser({ uid: document.id, email: document.email });
  }
  await batch.commit();
}
