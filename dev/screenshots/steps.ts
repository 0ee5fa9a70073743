import { t } from "i18next";
import { SAMPLE_PASSWORD } from "../samples/people";
import type { Phone } from "./phone";

export async function signIn(phone: Phone, { email }: { email: string }) {
  await phone.tap(t("auth.signIn"));
  await phone.fillIn(t("auth.email"), email);
  await phone.fillIn(t("auth.password"), SAMPLE_PASSWORD);
  await phone.tap(t("auth.signIn"));
}

/** Opens a screen, takes its picture and goes back. */
export async function shootScreen(phone: Phone, button: string, shot: string) {
  await phone.tap(button);
  await phone.shoot(shot);
  await phone.tap(t("common.back"));
}

/** Opens a sheet, takes its picture and closes it. */
export async function shootSheet(phone: Phone, button: string | RegExp, shot: string) {
  await phone.tap(button);
  await phone.shoot(shot);
  await phone.tap(t("common.close"));
}
