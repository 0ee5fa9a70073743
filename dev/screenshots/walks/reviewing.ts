import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import type { Phone } from "../phone";
import { shootScreen, shootSheet, signIn } from "../steps";

export async function walkReviewing(phone: Phone) {
  await signIn(phone, LOGINS.camper);
  await phone.fillIn(t("list.search"), MANAGERS_CAMPS.popular);
  await phone.see(t("list.count", { count: 1 }));
  await phone.tapText(MANAGERS_CAMPS.popular);
  await readReviews(phone);
  await writeAndDeleteReview(phone);
  await reportAndBlock(phone);
  await phone.tap(t("common.back"));
  await unblock(phone);
}

async function readReviews(phone: Phone) {
  await phone.see(t("reply.title"));
  await phone.see(new RegExp(t("camp.updated", { ago: ".*" })));
  await phone.scrollTo(t("reviews.all"));
  await phone.shoot("newest-reviews");
  await shootScreen(phone, t("reviews.all"), "all-reviews");
}

async function writeAndDeleteReview(phone: Phone) {
  await phone.tap(t("reviews.write"));
  await phone.tap(t("reviews.stars", { count: 4 }), "radio");
  await phone.shoot("write-review");
  await phone.fillIn(t("reviews.comment"), "".padEnd(900, `${t("reviews.commentHint")} `));
  await phone.scrollTo(/\/ 1,000/);
  await phone.shoot("long-review");

  await phone.tap(t("common.back"));
  await phone.shoot("leave-review");
  await phone.tap(t("leaving.keep"));
  await phone.scrollTo(t("reviews.unfinished"));
  await phone.shoot("unfinished-review");
  await phone.tap(t("reviews.resume"));
  await phone.tap(t("reviews.post"));
  await phone.waitOutToast(t("reviews.saved"));

  await phone.tap(t("reviews.write"));
  await phone.tap(t("reviews.delete"));
  await phone.shoot("delete-review");
  await phone.tap(t("common.delete"));
  await phone.waitOutToast(t("reviews.deleted"));
}

async function reportAndBlock(phone: Phone) {
  const anyReviewsOptions = new RegExp(t("reviews.options", { name: ".*" }));
  await shootSheet(phone, t("report.camp"), "report-camp");
  await phone.tap(anyReviewsOptions);
  await phone.shoot("review-options");
  await phone.tap(t("blocked.block"));
  await phone.tap(t("blocked.confirm"));
  await phone.waitOutToast(t("blocked.done"));
}

async function unblock(phone: Phone) {
  await phone.tap(t("profile.title"));
  await phone.tap(t("blocked.title"));
  await phone.shoot("blocked");
  await phone.tap(t("blocked.unblock"));
  await phone.see(t("blocked.empty"));
}
