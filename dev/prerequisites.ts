import getPort from "get-port";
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

export async function requireFreePort(port: number, neededBy: string): Promise<void> {
  if ((await getPort({ port })) === port) return;
  throw new CommandError(
    `Port ${port} is busy, and ${neededBy} needs it. Stop what is using it, perhaps another \`npm run dev\`.`,
  );
}
