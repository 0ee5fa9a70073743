import { LIMITS, Problem, type Account } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { users } from "../collections";

// Saudi Arabia keeps UTC+3 all year.
const SAUDI_OFFSET_MS = 3 * 60 * 60 * 1000;

const DAILY_LIMITS = {
  camps: { max: LIMITS.campsPerDay, problem: "dailyCamps" },
  reviews: { max: LIMITS.reviewsPerDay, problem: "dailyReviews" },
  reports: { max: LIMITS.reportsPerDay, problem: "dailyReports" },
  photos: { max: LIMITS.photosPerDay, problem: "dailyPhotos" },
} as const;

export function freshDay(now: number): Account["today"] {
  const day = new Date(now + SAUDI_OFFSET_MS).toISOString().slice(0, "YYYY-MM-DD".length);
  return { day, camps: 0, reviews: 0, reports: 0, photos: 0 };
}

export function countAgainstDailyLimit(
  tx: Transaction,
  account: Account,
  kind: keyof typeof DAILY_LIMITS,
): void {
  const fresh = freshDay(Date.now());
  const today = account.today.day === fresh.day ? account.today : fresh;
  const { max, problem } = DAILY_LIMITS[kind];
  if (today[kind] >= max) throw new Problem(problem);
  tx.update(users.doc(account.id), { today: { ...today, [kind]: today[kind] + 1 } });
}
