import type { TFunction } from "i18next";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const startOfDay = (time: number) => new Date(time).setHours(0, 0, 0, 0);

/** Hermes cannot format relative times itself. */
export function timeAgo(t: TFunction, then: number, now = Date.now()): string {
  const elapsed = now - then;
  if (elapsed < MINUTE) return t("time.now");
  if (elapsed < HOUR) return t("time.minutes", { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return t("time.hours", { count: Math.floor(elapsed / HOUR) });

  const days = Math.max(1, Math.round((startOfDay(now) - startOfDay(then)) / DAY));
  if (days < 7) return t("time.days", { count: days });
  if (days < 30) return t("time.weeks", { count: Math.floor(days / 7) });
  if (days < 365) return t("time.months", { count: Math.floor(days / 30) });
  return t("time.years", { count: Math.floor(days / 365) });
}
