import { t } from "i18next";
import { SAMPLE_MAIL_DOMAIN } from "../../samples/people";
import type { Phone } from "../phone";
import { shootScreen, signIn } from "../steps";

/** A sign-in with no account behind it, as when registering is cut short. */
export const UNFINISHED_EMAIL = `unfinished@${SAMPLE_MAIL_DOMAIN}`;

export async function walkAsNewcomer(phone: Phone) {
  await phone.see(t("welcome.guest"));
  await phone.shoot("welcome");

  await phone.tap(t("auth.register"));
  await phone.tap(t("roles.manager"), "radio");
  await phone.shoot("register");
  await phone.tap(t("auth.createAccount"));
  await phone.shoot("register-errors");

  await phone.tap(t("auth.toSignIn"));
  await phone.shoot("sign-in");
  await shootScreen(phone, t("auth.forgot"), "forgot-password");
  await phone.tap(t("common.back"));

  await signIn(phone, { email: UNFINISHED_EMAIL });
  await phone.see(t("auth.finishTitle"));
  await phone.shoot("finish-account");
}
