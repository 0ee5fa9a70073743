import { t } from "i18next";
import { MANAGERS_CAMPS } from "../../samples/camps";
import { LOGINS } from "../../samples/people";
import { pictureOf, SCENE_CAPTIONS } from "../../samples/pictures";
import type { Phone } from "../phone";
import { shootSheet, signIn } from "../steps";

export async function walkPhotos(phone: Phone) {
  await signIn(phone, LOGINS.manager);
  await phone.tap(t("myCamps.title"));
  await addPhotosToANewCamp(phone);
  await manageSavedPhotos(phone);
  await phone.tap(t("common.back"));
  await phone.tap(t("profile.title"));
  await phone.tap(t("profile.signOut"));

  await signIn(phone, LOGINS.supervisor);
  await viewACampsPhotos(phone);
  await curateTheAlbum(phone);
}

async function pickFromLibrary(phone: Phone, count: number) {
  const files = Object.keys(SCENE_CAPTIONS)
    .slice(0, count)
    .map(async (scene) => {
      const buffer = Buffer.from(await (await pictureOf(scene)).arrayBuffer());
      return { name: `${scene}.jpg`, mimeType: "image/jpeg", buffer };
    });
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(t("photos.library")),
  ]);
  await chooser.setFiles(await Promise.all(files));
  await phone.see(t("photos.cropHint"));
}

const photoLabel = (number: number, total: number) =>
  new RegExp(t("photos.numbered", { number, total }));

async function addPhotosToANewCamp(phone: Phone) {
  await phone.tap(t("myCamps.add"));
  await pickFromLibrary(phone, 12);
  await phone.shoot("crop");
  await phone.tap(t("photos.removeThis"));
  await phone.tap(t("photos.add", { count: 11 }));
  await phone.scrollTo(t("photos.cover"));
  await phone.shoot("photos-held");
  await shootSheet(phone, photoLabel(5, 11), "photo-options");

  await phone.tap(t("common.back"));
  await phone.tap(t("leaving.discard"));
}

async function manageSavedPhotos(phone: Phone) {
  await phone.tapText(MANAGERS_CAMPS.unconfirmed);
  await phone.scrollTo(t("photos.cover"));
  await phone.shoot("editor-photos");
  await phone.tap(photoLabel(2, 2));
  await shootSheet(phone, t("photos.delete"), "delete-photo");
  await phone.tap(t("common.back"));
}

async function viewACampsPhotos(phone: Phone) {
  await phone.fillIn(t("list.search"), MANAGERS_CAMPS.popular);
  await phone.see(t("list.count", { count: 1 }));
  await phone.tapText(MANAGERS_CAMPS.popular);
  await phone.tap(photoLabel(1, 5));
  await phone.shoot("camp-photo");
  await phone.tap(t("common.close"));
  await phone.shoot("carousel");
  await shootSheet(phone, t("photos.all"), "all-photos");
  await phone.tap(t("common.back"));
}

async function curateTheAlbum(phone: Phone) {
  const photo = new RegExp(SCENE_CAPTIONS["red-sands"]);
  await phone.tap(t("album.title"));
  await phone.shoot("album");
  await shootSheet(phone, photo, "album-photo");

  await phone.tap(t("album.admin"));
  await phone.tap(photo);
  await phone.shoot("album-photo-options");
  await shootSheet(phone, t("album.editCaption"), "edit-caption");

  await pickFromLibrary(phone, 2);
  await phone.shoot("crop-and-caption");
  // Offline, so that the photos never reach the sample album.
  await phone.page.context().setOffline(true);
  await phone.tap(t("photos.add", { count: 2 }));
  await phone.see(t("photos.states.waiting"));
  await phone.shoot("album-admin");
}
