import AsyncLock from "async-lock";
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Query,
  Transaction,
} from "firebase-admin/firestore";
import type { z } from "zod";
import { db } from "./firebase";

/** Keeps a commit far below Firestore's 10 MiB, in which deleted documents count too. */
export const DOCUMENTS_PER_COMMIT = 300;

const DOCUMENTS_PER_READ = 2_000;

/** A collection whose documents are parsed as they are read. */
export function collectionOf<Stored extends DocumentData>(
  path: string,
  schema: z.ZodType<Stored>,
): CollectionReference<Stored> {
  return db.collection(path).withConverter<Stored>({
    toFirestore: (document: DocumentData) => document,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  });
}

export function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  // With the default of 5 attempts, most of 50 simultaneous writes to one document fail.
  return db.runTransaction(work, { maxAttempts: 20 });
}

const turns = new AsyncLock();

/**
 * For a document that a crowd may want at once. Transactions that collide each wait a second or
 * more to try again, so those of one instance take turns. Instances still rely on the transaction.
 */
export function transactInTurn<Result>(
  contested: DocumentReference,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return turns.acquire(contested.path, () => transact(work));
}

export async function readOne<Stored>(
  tx: Transaction,
  document: DocumentReference<Stored>,
): Promise<Stored | undefined> {
  return (await tx.get(document)).data();
}

export async function readAll<Stored>(tx: Transaction, query: Query<Stored>): Promise<Stored[]> {
  return (await tx.get(query)).docs.map((snapshot) => snapshot.data());
}

/** Reads whatever matches, a page at a time. */
export async function* everyDocument<Stored>(query: Query<Stored>): AsyncGenerator<Stored> {
  const firstPage = query.limit(DOCUMENTS_PER_READ);
  let page = await firstPage.get();
  while (!page.empty) {
    for (const snapshot of page.docs) yield snapshot.data();
    page = await firstPage.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes whatever matches, however much that is. */
export async function deleteAll(query: Query): Promise<void> {
  const nextPage = () => query.select().limit(DOCUMENTS_PER_COMMIT).get();

  for (let page = await nextPage(); !page.empty; page = await nextPage()) {
    const batch = db.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

/** Like `deleteAll`, for documents that take more than a delete. `remove` must delete it. */
export async function removeEach<Stored>(
  query: Query<Stored>,
  remove: (document: Stored) => Promise<unknown>,
): Promise<void> {
  const nextPage = () => query.limit(DOCUMENTS_PER_COMMIT).get();

  for (let page = await nextPage(); !page.empty; page = await nextPage()) {
    for (const snapshot of page.docs) await remove(snapshot.data());
  }
}
