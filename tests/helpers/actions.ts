import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { t } from "i18next";
import { PASSWORD } from "./emulators";

type Name = string | RegExp;

/** Waits until the control is there and enabled, then presses it. */
export async function tap(name: Name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  // `userEvent.press` holds each press for 130 ms, which adds minutes to the whole suite.
  await fireEventAsync.press(control);
}

/** Replaces the text of the field with that label. */
export async function fillIn(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** From Welcome, or from a guest's Profile, to the camp list. */
export async function signIn({ email, password = PASSWORD }) {
  await tap(t("auth.signIn"));
  await fillIn(t("auth.email"), email);
  await fillIn(t("auth.password"), password);
  await tap(t("auth.signIn"));
  await screen.findByLabelText(t("list.search"));
}
