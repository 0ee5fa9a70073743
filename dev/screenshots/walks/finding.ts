import { cityName, facilityName, languageSchema } from "@mashta/domain";
import i18next, { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import type { Phone } from "../phone";
import { shootSheet } from "../steps";

/** A chip's name is its subject, followed by the current choice. */
const chip = (subject: string) => new RegExp(`^${subject}: `);

export async function walkFinding(phone: Phone) {
  await phone.tap(t("welcome.guest"));
  await phone.see(MANAGERS_CAMPS.popular);
  await phone.shoot("camp-list");
  await planThursdayNearRiyadh(phone);
  await search(phone);
  await browseTheMap(phone);
}

async function planThursdayNearRiyadh(phone: Phone) {
  const language = languageSchema.parse(i18next.language);
  await phone.tap(chip(t("filters.city")));
  await phone.shoot("cities");
  await phone.tap(cityName("الرياض", language), "radio");

  await phone.tap(chip(t("filters.day")));
  await phone.shoot("day");
  await phone.tap(t("camp.weekend"), "radio");

  await phone.tap(t("filters.title"));
  await phone.tap(facilityName("twoSections", language), "checkbox");
  await phone.shoot("filters");
  await phone.tap(t("common.close"));

  await phone.tap(chip(t("sort.title")));
  await phone.shoot("sort");
  await phone.tap(t("sort.priceLow"), "radio");
  await phone.shoot("thursday");
}

async function search(phone: Phone) {
  await phone.fillIn(t("list.search"), "العلا");
  await phone.see(t("list.noMatch"));
  await phone.shoot("no-match");
  await phone.tap(t("list.clearSearch"));
  await phone.see(MANAGERS_CAMPS.popular);
}

async function browseTheMap(phone: Phone) {
  await phone.tap(t("map.title"));
  await phone.shoot("map");
  await phone.tap(t("common.back"));

  await phone.fillIn(t("list.search"), "امل");
  await phone.see(t("list.count", { count: 1 }));
  await phone.tap(t("map.title"));
  await shootSheet(phone, MANAGERS_CAMPS.popular, "map-card");

  await phone.tap(t("filters.title"));
  await phone.fillIn(t("filters.maxPrice"), "1");
  await phone.tap(t("common.close"));
  await phone.shoot("map-no-match");
}
