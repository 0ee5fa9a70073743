import { Problem, type ProblemCode } from "@mashta/domain";
import {
  documentId,
  getCount,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  type DocumentReference,
  type FieldPath,
  type Query,
  type Transaction,
} from "firebase/firestore/lite";
import type { z } from "zod";
import type { FirebaseHandles } from "../services/firebase";
import { freshToken, request } from "../services/network";

const ITEMS_PER_PAGE = 20;

/** The last item of a page. The next page starts after it. */
export type Cursor = { id: string; createdAt: number };
export type Page<Item> = { items: Item[]; next: Cursor | null };

export function readOne<Item>(reference: DocumentReference, schema: z.ZodType<Item>) {
  return request("read", async () => {
    const snapshot = await getDoc(reference);
    return snapshot.exists() ? schema.parse(snapshot.data()) : null;
  });
}

export function readAll<Item>(documents: Query, schema: z.ZodType<Item>) {
  return request("read", async () => {
    const { docs } = await getDocs(documents);
    return docs.map((snapshot) => schema.parse(snapshot.data()));
  });
}

export function readCount(documents: Query) {
  return request("read", async () => (await getCount(documents)).data().count);
}

/** Newest first. */
export async function readPage<Item extends Cursor>(
  documents: Query,
  schema: z.ZodType<Item>,
  after: Cursor | null,
  size = ITEMS_PER_PAGE,
): Promise<Page<Item>> {
  const ordered = query(documents, orderBy("createdAt", "desc"), orderBy(documentId(), "desc"));
  const rest = after ? query(ordered, startAfter(after.createdAt, after.id)) : ordered;
  const items = await readAll(query(rest, limit(size)), schema);
  const last = items[size - 1];
  return { items, next: last ? { id: last.id, createdAt: last.createdAt } : null };
}

/** The write holds only if the document is as it was just read, so a late one undoes nothing. */
export async function writeField(
  { auth, db }: FirebaseHandles,
  reference: DocumentReference,
  field: string | FieldPath,
  value: unknown,
  whenGone: ProblemCode = "accountGone",
) {
  await freshToken(auth);
  async function write(transaction: Transaction) {
    const snapshot = await request("beforeWrite", () => transaction.get(reference));
    if (!snapshot.exists()) throw new Problem(whenGone);
    // Firestore ignores a write that changes nothing, so a stalled earlier one would still land.
    transaction.update(reference, field, value, "editCount", increment(1));
  }
  await request("call", () => runTransaction(db, write, { maxAttempts: 1 }));
}
