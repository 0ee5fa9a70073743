import { problemOf } from "@mashta/domain";

/**
 * Waits for a write that names a revision, and returns the document as it is afterwards. A Retry is
 * refused as stale if the first attempt landed after all, so a refused write has still succeeded
 * when the document holds what it sent.
 */
export async function settleWrite<Document>(
  write: Promise<Document>,
  readAgain: () => Promise<Document>,
  holdsWhatWasSent: (latest: Document) => boolean,
) {
  try {
    return { latest: await write, hasSucceeded: true };
  } catch (error) {
    if (problemOf(error) !== "staleRevision") throw error;
    const latest = await readAgain();
    return { latest, hasSucceeded: holdsWhatWasSent(latest) };
  }
}
