import { t } from "i18next";
import { LOGINS, SUSPENDED_OWNER, type Person } from "../../samples/people";
import type { Phone } from "../phone";
import { shootScreen, shootSheet, signIn } from "../steps";

export async function walkProfile(phone: Phone) {
  await phone.tap(t("welcome.guest"));
  await phone.tap(t("profile.title"));
  await phone.shoot("guest");
  await shootSheet(phone, t("profile.language"), "language");
  await shootScreen(phone, t("terms.title"), "terms");

  await shootProfile(phone, LOGINS.camper, "camper");
  await shootSheet(phone, t("profile.changeName"), "change-name");
  await shootSheet(phone, t("profile.becomeManager"), "become-manager");
  await shootSheet(phone, t("profile.delete"), "delete-account");

  const { manager, supervisor } = LOGINS;
  for (const [shot, person] of Object.entries({
    manager,
    supervisor,
    suspended: SUSPENDED_OWNER,
  })) {
    await phone.tap(t("profile.signOut"));
    await shootProfile(phone, person, shot);
  }
}

async function shootProfile(phone: Phone, person: Person, shot: string) {
  await signIn(phone, person);
  await phone.tap(t("profile.title"));
  await phone.shoot(shot);
}
