import which from "which";
import { CommandError } from "./runCommand";

const WHEN_MISSING = {
  java: "Java is missing. Install Java 17 or newer: the Firestore emulator runs on it.",
  firebase: "The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14",
  chromium: "Chromium is missing. Install it so that `chromium` is on PATH.",
};

/** The full path of a program that the README asks for. */
export function requireProgram(name: keyof typeof WHEN_MISSING): string {
  const found = which.sync(name, { nothrow: true });
  if (!found) throw new CommandError(WHEN_MISSING[name]);
  return found;
}
