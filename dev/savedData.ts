import { existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { fromRoot } from "./paths";

const HOME = ".emulator-data";
const SAMPLES_LOADED = fromRoot(HOME, "samples-loaded");

/** Where `npm run dev` keeps the emulators' data between runs. */
export const SAVED_DATA_FOLDER = fromRoot(HOME, "export");

/** A run that stopped while loading the samples saved only part of them, which does not count. */
export function hasSavedData(): boolean {
  return existsSync(SAMPLES_LOADED) && existsSync(SAVED_DATA_FOLDER);
}

export async function clearSavedData(): Promise<void> {
  await rm(fromRoot(HOME), { recursive: true, force: true });
  await mkdir(fromRoot(HOME));
}

export function markSamplesLoaded(): Promise<void> {
  return writeFile(SAMPLES_LOADED, "");
}

/** An older checkout may have saved the data. Call it once the emulators are running. */
export async function migrateSavedData(): Promise<void> {
  // Imported late, because the Admin SDK looks for the emulators as it is loaded.
  const { migrate } = await import("@mashta/backend/src/migrations/migrate");
  await migrate();
}
