import { t } from "i18next";
import { REPORTED_CAMP } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import type { Phone } from "../phone";
import { shootSheet, signIn } from "../steps";

export async function walkModerating(phone: Phone) {
  await signIn(phone, LOGINS.supervisor);
  await phone.tap(t("moderation.title"));
  await phone.see(REPORTED_CAMP);
  await phone.shoot("reported-camps");
  await shootSheet(phone, t("moderation.hide"), "hide");
  await shootSheet(phone, t("suspension.suspend"), "suspend");

  await phone.tapText(REPORTED_CAMP);
  await shootSheet(phone, t("moderation.thisCamp"), "moderate-camp");
  await phone.tap(t("common.back"));

  await shootQueue(phone, t("moderation.queues.reportedReviews"), "reported-reviews");
  await shootQueue(phone, t("moderation.queues.reportedReplies"), "reported-replies");

  for (const tab of ["waiting", "new", "hidden", "suspended"] as const) {
    await phone.tap(t(`moderation.tabs.${tab}`), "tab");
    await phone.shoot(tab);
  }
}

async function shootQueue(phone: Phone, name: string, shot: string) {
  await phone.tap(new RegExp(`^${name}`), "radio");
  await phone.shoot(shot);
}
