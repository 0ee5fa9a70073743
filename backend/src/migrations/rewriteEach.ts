import { isDeepStrictEqual } from "node:util";
import type { DocumentData } from "firebase-admin/firestore";
import type { z } from "zod";
import { everyDocument, readOne, transact } from "../database";
import { db } from "../firebase";

/**
 * Rewrites a collection's outdated documents, and returns how many there were. The schema's
 * defaults fill in new fields. Each is read again in a transaction, so the app can stay in use.
 */
export async function rewriteEach<Stored extends DocumentData & { id: string }>(
  path: string,
  { schema, upgrade }: { schema: z.ZodType<Stored>; upgrade: (document: Stored) => Stored },
): Promise<number> {
  let rewritten = 0;
  for await (const found of everyDocument(db.collection(path))) {
    const parsed = schema.parse(found);
    if (isDeepStrictEqual(upgrade(parsed), found)) continue;

    const document = db.collection(path).doc(parsed.id);
    await transact(async (tx) => {
      const current = await readOne(tx, document);
      if (current) tx.set(document, upgrade(schema.parse(current)));
    });
    rewritten++;
  }
  return rewritten;
}
