import { isDeepStrictEqual } from "node:util";
import type { DocumentData, Transaction } from "firebase-admin/firestore";
import type { z } from "zod";
import { everyDocument, readOne, transact } from "../database";
import { db } from "../firebase";

type Rewrite<Stored> = {
  /** Its defaults fill in the new fields. */
  schema: z.ZodType<Stored>;
  upgrade: (document: Stored) => Stored;
  /** Further writes, made together with each rewritten document. */
  alsoWrite?: (tx: Transaction, upgraded: Stored) => Promise<void>;
};

/**
 * Rewrites a collection's outdated documents, and returns how many there were. Each is read again
 * in a transaction, so it is safe while people use the app.
 */
export async function rewriteEach<Stored extends DocumentData & { id: string }>(
  path: string,
  { schema, upgrade, alsoWrite }: Rewrite<Stored>,
): Promise<number> {
  let rewritten = 0;
  for await (const found of everyDocument(db.collection(path))) {
    const parsed = schema.parse(found);
    if (isDeepStrictEqual(upgrade(parsed), found)) continue;

    const document = db.collection(path).doc(parsed.id);
    await transact(async (tx) => {
      const current = await readOne(tx, document);
      if (!current) return;
      const upgraded = upgrade(schema.parse(current));
      await alsoWrite?.(tx, upgraded);
      tx.set(document, upgraded);
    });
    rewritten++;
  }
  return rewritten;
}
