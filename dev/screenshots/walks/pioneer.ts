import { t } from "i18next";
import { SAMPLE_MAIL_DOMAIN, type Person } from "../../samples/people";
import type { Phone } from "../phone";
import { shootScreen, signIn } from "../steps";

/** The first manager to arrive, before there is any camp or photo. */
export const PIONEER: Person = {
  email: `pioneer@${SAMPLE_MAIL_DOMAIN}`,
  displayName: "Pioneer (sample)",
  role: "manager",
};

export async function walkAsPioneer(phone: Phone) {
  await signIn(phone, PIONEER);
  await phone.see(t("list.empty"));
  await phone.shoot("camp-list");
  await shootScreen(phone, t("myCamps.title"), "my-camps");
  await shootScreen(phone, t("album.title"), "album");
}
