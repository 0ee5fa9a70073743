import { rebuildDirectory } from "../totals/rebuildDirectory";
import { migrateAccounts } from "./01-accounts";
import { migrateCamps } from "./02-camps";
import { migrateReviews } from "./03-reviews";
import { migrateReviewBans } from "./04-reviewBans";
import { migrateHolds } from "./05-holds";
import { migrateReplyReports } from "./06-replyReports";

/** Each returns how many documents it changed, and must change nothing when it is repeated. */
const MIGRATIONS = {
  "01-accounts": migrateAccounts,
  "02-camps": migrateCamps,
  "03-reviews": migrateReviews,
  "04-reviewBans": migrateReviewBans,
  "05-holds": migrateHolds,
  "06-replyReports": migrateReplyReports,
};

/**
 * Brings the database to the current format. Every migration runs every time, because the old
 * functions keep writing the old format until a deploy has finished.
 */
export async function migrate(): Promise<{ name: string; changed: number }[]> {
  const results = [];
  for (const [name, run] of Object.entries(MIGRATIONS))
    results.push({ name, changed: await run() });
  // So a new field on the card needs no migration of its own.
  await rebuildDirectory();
  return results;
}
