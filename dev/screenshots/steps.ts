import { t } from "i18next";
import { SAMPLE_PASSWORD } from "../samples/people";
import { pictureOf, type Scene } from "../samples/pictures";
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

export async function pickFromLibrary(phone: Phone, scene: Scene) {
  const buffer = Buffer.from(await (await pictureOf(scene)).arrayBuffer());
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(t("photos.library")),
  ]);
  await chooser.setFiles({ name: `${scene}.jpg`, mimeType: "image/jpeg", buffer });
  await phone.see(t("photos.cropHint"));
}

/** The button beside anybody's review. */
export function reviewOptions(): RegExp {
  return new RegExp(t("reviews.options", { name: ".*" }));
}
