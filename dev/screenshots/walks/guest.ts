import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import { SCENE_CAPTIONS } from "../../samples/pictures";
import type { Phone } from "../phone";
import { shootScreen, shootSheet } from "../steps";

export async function walkAsGuest(phone: Phone) {
  await phone.tap(t("welcome.guest"));
  await browseTheList(phone);
  await browseTheMap(phone);
  await readACamp(phone);
  await browseTheAlbum(phone);
  await openProfile(phone);

  await phone.page.context().setOffline(true);
  await phone.see(t("offline.banner"));
  await phone.shoot("offline");
}

async function browseTheList(phone: Phone) {
  await phone.see(MANAGERS_CAMPS.popular);
  await phone.shoot("camp-list");
  await shootSheet(phone, new RegExp(t("sort.title")), "sort");
  await shootSheet(phone, t("filters.allCities"), "cities");
  await shootSheet(phone, t("filters.title"), "filters");
  await shootScreen(phone, t("saved.title"), "saved-empty");

  await phone.fillIn(t("list.search"), "zzz");
  await phone.see(t("list.noMatch"));
  await phone.shoot("no-match");
  await phone.tap(t("list.clear"));
}

async function browseTheMap(phone: Phone) {
  await shootScreen(phone, t("map.title"), "map");

  await phone.fillIn(t("list.search"), "امل");
  await phone.see(t("list.count", { count: 1 }));
  await phone.shoot("search");
  await phone.tap(t("map.title"));
  await shootSheet(phone, MANAGERS_CAMPS.popular, "map-card");
  await phone.tap(t("common.back"));
  await phone.tap(t("list.clearSearch"));
}

async function readACamp(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.popular);
  await phone.tap(t("saved.save", { name: MANAGERS_CAMPS.popular }));
  await phone.shoot("camp-detail");
  await shootSheet(phone, t("photos.numbered", { number: 1, total: 5 }), "camp-photo");
  await phone.scrollTo(t("camp.features"));
  await phone.shoot("camp-about");
  await phone.scrollTo(t("reviews.signInFirst"));
  await phone.shoot("camp-reviews");
  await shootSheet(phone, t("report.camp"), "report-needs-sign-in");
  await phone.tap(t("common.back"));
  await shootScreen(phone, t("saved.title"), "saved");
}

async function browseTheAlbum(phone: Phone) {
  await phone.tap(t("album.title"));
  await phone.shoot("album");
  await shootSheet(phone, new RegExp(SCENE_CAPTIONS["red-sands"]), "album-photo");
  await phone.tap(t("common.back"));
}

async function openProfile(phone: Phone) {
  await phone.tap(t("profile.title"));
  await phone.shoot("profile");
  await shootSheet(phone, t("profile.language"), "language");
  await shootScreen(phone, t("terms.title"), "terms");
  await phone.tap(t("common.back"));
}
