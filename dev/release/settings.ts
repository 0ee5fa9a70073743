import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";
import { fromRoot } from "../paths";

const ENV_FILE = fromRoot("apps/mobile/.env");

const PLACEHOLDERS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "placeholder",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "placeholder",
  EXPO_PUBLIC_FIREBASE_APP_ID: "placeholder",
  EXPO_PUBLIC_CONTACT_EMAIL: "placeholder@example.com",
};

/** The environment for an export, with a placeholder for each setting that is not given. */
export function exportEnvironment(): NodeJS.Dict<string> {
  const fromFile = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, "utf8")) : {};
  const env: NodeJS.Dict<string> = { ...PLACEHOLDERS, ...fromFile, ...process.env };

  // Metro caches compiled files under TMPDIR with the settings written in, and does not notice
  // when they change. So each set of settings gets a cache of its own.
  const settings = JSON.stringify(Object.keys(PLACEHOLDERS).map((name) => env[name]));
  const digest = createHash("sha256").update(settings).digest("hex").slice(0, 12);
  const cacheFolder = path.join(tmpdir(), `mashta-export-${digest}`);
  mkdirSync(cacheFolder, { recursive: true });
  return { ...env, TMPDIR: cacheFolder };
}
