import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import type { Phone } from "../phone";
import { pickFromLibrary, reviewOptions, shootSheet, signIn } from "../steps";

export async function walkAsManager(phone: Phone) {
  await signIn(phone, LOGINS.manager);
  await phone.tap(t("profile.title"));
  await phone.shoot("profile");
  await phone.tap(t("myCamps.title"));
  await phone.shoot("my-camps");

  await startANewCamp(phone);
  await editTheDraft(phone);
  await editAPublishedCamp(phone);
}

async function startANewCamp(phone: Phone) {
  await phone.tap(t("myCamps.add"));
  await phone.shoot("new-camp");
  await shootSheet(phone, t("editor.city"), "choose-city");

  await pickFromLibrary(phone, "rock-valley");
  await phone.shoot("crop");
  await phone.tap(t("photos.add", { count: 1 }));
  await phone.scrollTo(t("photos.states.held"));
  await phone.shoot("photo-held");

  await phone.tap(t("common.back"));
  await phone.shoot("discard");
  await phone.tap(t("leaving.discard"));
}

async function editTheDraft(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.draft);
  await phone.fillIn(t("editor.phone"), "12345");
  await phone.tap(t("common.save"));
  await phone.shoot("editor-error");

  await phone.tap(t("editor.setLocation"));
  await phone.page.getByLabel(t("picker.map")).click({ position: { x: 180, y: 120 } });
  await phone.shoot("map-picker");
  await phone.tap(t("picker.confirm"));
  await phone.scrollTo(t("editor.changeLocation"));
  await phone.shoot("editor-location");

  await phone.tap(t("common.back"));
  await phone.tap(t("leaving.discard"));
}

async function editAPublishedCamp(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.unconfirmed);
  await phone.shoot("editor");
  await phone.scrollTo(t("editor.otherFacility"));
  await phone.shoot("editor-details");
  await phone.scrollTo(t("photos.hint"));
  await phone.shoot("editor-photos");
  await phone.tap(new RegExp(t("photos.numbered", { number: 2, total: 2 })));
  await phone.shoot("photo-options");
  await shootSheet(phone, t("photos.delete"), "delete-photo");
  await shootSheet(phone, t("editor.delete"), "delete-camp");

  await phone.fillIn(t("editor.phone"), "");
  await shootSheet(phone, t("common.save"), "unpublish");

  await phone.tap(t("editor.view"));
  await phone.tap(reviewOptions());
  await shootSheet(phone, t("reply.edit"), "reply");
  await phone.tap(reviewOptions());
  await shootSheet(phone, t("reply.delete"), "delete-reply");
}
