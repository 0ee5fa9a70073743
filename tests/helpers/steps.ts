import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { tap } from "./actions";
import { openApp, storeSignIn } from "./app";
import type { Person } from "./world";

type HandedIn = Parameters<typeof openApp>[0];

export async function openAsGuest() {
  const app = await openApp();
  await tap("Continue as guest");
  return app;
}

export async function openAs(person: Person, handedIn?: HandedIn) {
  await storeSignIn(person.auth.currentUser);
  return openApp(handedIn);
}

/** From the list to Welcome, for a person with no unsaved work. */
export async function signOut() {
  await tap("Profile");
  await tap("Sign out");
  await see("Continue as guest");
}

/** From the list or the saved camps, to a camp whose details have loaded. */
export async function openCamp(name = "Sidra Camp") {
  await tap(new RegExp(`^${name}`));
  await see(/Updated by the owner/);
}

export async function openCampAs(person: Person) {
  const app = await openAs(person);
  await openCamp();
  return app;
}

export async function openEditor(name = "Sidra Camp") {
  await tap("My camps");
  await tap(new RegExp(`^${name}`));
}

export async function openEditorAs(owner: Person, handedIn?: HandedIn) {
  const app = await openAs(owner, handedIn);
  await openEditor();
  return app;
}

export async function startNewCamp() {
  await tap("My camps");
  await tap("Add camp");
}

/** The editor's button is named for what it will do. */
export function saveCampForm() {
  return tap(/^(Publish|Save draft|Save)$/);
}

export async function deletePhoto(label: string) {
  await tap(label);
  await tap("Delete photo");
  await tap("Delete");
}

export async function tapMapCentre() {
  const map = await screen.findByLabelText("Map: tap the camp's spot");
  fireEvent.press(map, { nativeEvent: { locationX: 195, locationY: 300 } });
}

/** As a person reads it: the marks that set the direction are invisible. */
const AS_READ = {
  normalizer: (text: string) => text.replace(/[\u2066-\u2069]/g, "").replaceAll("\u00A0", " "),
};

/** Waits until the text is on the screen in front, and fails if it never is. */
export async function see(text: string | RegExp) {
  await screen.findAllByText(text, AS_READ);
}

/** Waits until the text is not on the screen in front, and fails if it stays. */
export function seeNo(text: string | RegExp) {
  return waitFor(() => expect(shownTexts(text)).toEqual([]));
}

/** Waits until the texts that match are exactly these, in this order. */
export function seeInOrder(pattern: RegExp, texts: string[]) {
  return waitFor(() => expect(shownTexts(pattern)).toEqual(texts));
}

function shownTexts(text: string | RegExp) {
  return screen.queryAllByText(text, AS_READ).map((element) => String(element.props.children));
}

export async function valueOf(label: string) {
  return (await screen.findByLabelText(label)).props.value;
}
