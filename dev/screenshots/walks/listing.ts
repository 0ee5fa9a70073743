import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import type { Phone } from "../phone";
import { shootSheet, signIn } from "../steps";

export async function walkListing(phone: Phone) {
  await signIn(phone, LOGINS.manager);
  await phone.tap(t("myCamps.title"));
  await phone.shoot("my-camps");
  await phone.tap(t("myCamps.optionsFor", { name: MANAGERS_CAMPS.popular }));
  await phone.shoot("camp-options");
  await shootSheet(phone, t("myCamps.pause"), "pause");

  await startANewCamp(phone);
  await editTheDraft(phone);
  await editAPublishedCamp(phone);
}

async function discardChanges(phone: Phone) {
  await phone.tap(t("common.back"));
  await phone.tap(t("leaving.discard"));
}

async function startANewCamp(phone: Phone) {
  await phone.tap(t("myCamps.add"));
  await phone.shoot("new-camp");
  await shootSheet(phone, t("editor.city"), "choose-city");
  await phone.fillIn(t("editor.price"), "450");
  await phone.scrollTo(t("camp.description"));
  await phone.shoot("editor-details");

  await phone.tap(t("common.back"));
  await phone.shoot("keep-for-later");
  await phone.tap(t("leaving.keep"));
  await phone.scrollTo(t("myCamps.unnamed"));
  await phone.shoot("unsaved-camp");
  await phone.tapText(t("myCamps.unnamed"));
  await discardChanges(phone);
}

async function editTheDraft(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.draft);
  await phone.fillIn(t("editor.phone"), "12345");
  await phone.tap(t("editor.saveDraft"));
  await phone.shoot("editor-error");

  await phone.tap(t("editor.setLocation"));
  await phone.fillIn(t("picker.paste"), "21.6, 39.3");
  await phone.shoot("map-picker");
  await shootSheet(phone, t("common.back"), "leave-picker");
  await phone.tap(t("picker.confirm"));
  await phone.scrollTo(t("editor.changeLocation"));
  await phone.shoot("editor-location");
  await discardChanges(phone);
}

async function editAPublishedCamp(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.unconfirmed);
  await phone.shoot("editor");
  await shootSheet(phone, t("editor.delete"), "delete-camp");

  await phone.fillIn(t("editor.phone"), "");
  await shootSheet(phone, t("editor.saveDraft"), "unpublish");
}
