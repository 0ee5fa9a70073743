import { t } from "i18next";
import { LOGINS } from "../../samples/people";
import { SCENE_CAPTIONS } from "../../samples/pictures";
import type { Phone } from "../phone";
import { pickFromLibrary, shootScreen, shootSheet, signIn } from "../steps";

export async function walkAsSupervisor(phone: Phone) {
  await signIn(phone, LOGINS.supervisor);
  await phone.tap(t("profile.title"));
  await phone.shoot("profile");
  await moderate(phone);
  await keepTheAlbum(phone);
  await shootSheet(phone, t("profile.signOut"), "sign-out-with-queue");
}

async function moderate(phone: Phone) {
  await phone.tap(t("moderation.title"));
  await phone.shoot("reported-reviews");
  await shootSheet(phone, t("moderation.hide"), "hide");
  await phone.tap(t("moderation.camp"), "radio");
  await phone.shoot("reported-camps");
  await phone.tap(t("moderation.hidden"), "tab");
  await phone.shoot("hidden-camps");
  await shootScreen(phone, t("moderation.openCamp"), "hidden-camp");
  await phone.tap(t("moderation.review"), "radio");
  await phone.shoot("nothing-hidden");
  await phone.tap(t("common.back"));
}

async function keepTheAlbum(phone: Phone) {
  await phone.tap(t("album.admin"));
  await phone.shoot("album-admin");
  await phone.tap(new RegExp(SCENE_CAPTIONS["red-sands"]));
  await phone.shoot("album-photo-options");
  await shootSheet(phone, t("album.editCaption"), "edit-caption");

  await pickFromLibrary(phone, "spring-pasture");
  await phone.shoot("crop-and-caption");
  await phone.page.context().setOffline(true);
  await phone.tap(t("photos.add", { count: 1 }));
  await phone.see(t("photos.states.waiting"));
  await phone.shoot("photo-waiting");
  await phone.tap(t("common.back"));
}
