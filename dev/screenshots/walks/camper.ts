import { t } from "i18next";
import { REPORTED_CAMP } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import type { Phone } from "../phone";
import { reviewOptions, shootSheet, signIn } from "../steps";

export async function walkAsCamper(phone: Phone) {
  await signIn(phone, LOGINS.camper);
  await phone.fillIn(t("list.search"), REPORTED_CAMP);
  await phone.see(t("list.count", { count: 1 }));
  await phone.tapText(REPORTED_CAMP);
  await reportAndBlock(phone);
  await phone.tap(t("common.back"));
  await openProfile(phone);
  await phone.tapText(REPORTED_CAMP);
  await writeAndDeleteAReview(phone);
}

async function reportAndBlock(phone: Phone) {
  await shootSheet(phone, t("report.camp"), "report-camp");
  await phone.tap(reviewOptions());
  await phone.shoot("review-options");
  await shootSheet(phone, t("report.review"), "report-review");

  await phone.tap(reviewOptions());
  await phone.tap(t("blocked.block"));
  await phone.shoot("block");
  await phone.tap(t("blocked.confirm"));
  await phone.waitOutToast(t("blocked.done"));
}

async function openProfile(phone: Phone) {
  await phone.tap(t("profile.title"));
  await phone.shoot("profile");
  await shootSheet(phone, t("profile.changeName"), "change-name");
  await shootSheet(phone, t("profile.becomeManager"), "become-manager");
  await shootSheet(phone, t("profile.delete"), "delete-account");

  await phone.tap(t("blocked.title"));
  await phone.shoot("blocked");
  await phone.tap(t("blocked.unblock"));
  await phone.waitOutToast(t("blocked.unblocked"));
  await phone.shoot("blocked-empty");
  await phone.tap(t("common.back"));
  await phone.tap(t("common.back"));
}

async function writeAndDeleteAReview(phone: Phone) {
  await phone.tap(t("reviews.write"));
  await phone.tap(t("reviews.stars", { count: 4 }), "radio");
  await phone.shoot("write-review");
  await phone.tap(t("common.save"));
  await phone.waitOutToast(t("reviews.saved"));

  await phone.tap(t("reviews.write"));
  await phone.shoot("edit-review");
  await phone.tap(t("reviews.delete"));
  await phone.shoot("delete-review");
  await phone.tap(t("common.delete"));
  await phone.see(t("reviews.deleted"));
}
