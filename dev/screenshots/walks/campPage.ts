import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import type { Phone } from "../phone";
import { shootScreen } from "../steps";

const CAMPS_NEAR_RIYADH = ["مخيم الحافة", "مخيم ظلال طويق", MANAGERS_CAMPS.popular] as const;

/** A family shortlists three camps and shares them, and a relative opens a link in a browser. */
export async function walkCampPage(phone: Phone) {
  await phone.tap(t("welcome.guest"));
  await shootScreen(phone, t("saved.title"), "saved-empty");
  await openCampWithNoSignal(phone, MANAGERS_CAMPS.unconfirmed);

  for (const name of CAMPS_NEAR_RIYADH) {
    await phone.fillIn(t("list.search"), name);
    await phone.tap(t("saved.save", { name }));
  }
  await phone.tap(t("saved.title"));
  await phone.shoot("saved");
  await readCamp(phone, MANAGERS_CAMPS.popular);

  const message = await shareShortlist(phone);
  await readWebPages(phone, linkTo(MANAGERS_CAMPS.popular, message));
}

async function openCampWithNoSignal(phone: Phone, name: string) {
  await phone.fillIn(t("list.search"), name);
  await phone.see(t("list.count", { count: 1 }));
  // A shot waits for open requests, so the cover is loaded before the signal goes.
  await phone.shoot("found");
  await phone.page.context().setOffline(true);
  await phone.see(t("offline.banner"));
  await phone.tapText(name);
  await phone.shoot("card-only");
  await phone.scrollTo(t("camp.detailsMissing"));
  await phone.shoot("card-only-end");
  await phone.tap(t("common.back"));
  await phone.page.context().setOffline(false);
}

async function readCamp(phone: Phone, name: string) {
  await phone.tapText(name);
  await phone.shoot("top");
  await phone.tap(t("camp.coordinates"));
  await phone.shoot("location");
  await phone.tap(t("camp.copyCoordinates"));
  await phone.scrollTo(t("camp.facilities"));
  await phone.shoot("toast");
  await phone.tap(t("common.back"));
}

/** Returns the message. A desktop browser has no share sheet, so the walk provides one. */
async function shareShortlist(phone: Phone): Promise<string> {
  await phone.page.evaluate("navigator.share = async ({ text }) => { window.shared = text }; null");
  await phone.tap(t("saved.shareList"));
  return phone.page.evaluate<string>("window.shared");
}

function linkTo(name: string, message: string): string {
  const link = /^http.+/m.exec(message.slice(message.indexOf(name)))?.[0];
  if (!link) throw new Error(`The shared message has no link to ${name}:\n${message}`);
  return link;
}

async function readWebPages(phone: Phone, link: string) {
  await phone.page.goto(link);
  await phone.shoot("web");
  await phone.scrollTo(t("web.openInApp"));
  await phone.shoot("web-end");
  await phone.tap(t("terms.title"), "link");
  await phone.shoot("web-terms");
  await phone.tap(t("profile.delete"), "link");
  await phone.shoot("web-account-deletion");
}
