import { CARDS_PER_DIRECTORY_PAGE } from "@mashta/domain";
import { writePage } from "../camps/directoryStore";
import { camps } from "../collections";
import { readAll, transact } from "../database";
import { readAllCamps, readPageIds } from "./checkTotals";

/** Writes every page again from its camps, under a new version, so every phone downloads it. */
export async function rebuildDirectory(): Promise<void> {
  for (const pageId of await readPageIds(await readAllCamps())) {
    const numbersBefore = Number(pageId) * CARDS_PER_DIRECTORY_PAGE;
    const onPage = camps
      .where("campNumber", ">", numbersBefore)
      .where("campNumber", "<=", numbersBefore + CARDS_PER_DIRECTORY_PAGE);
    await transact(async (tx) => writePage(tx, pageId, await readAll(tx, onPage)));
  }
}
