import { existsSync } from "node:fs";
import path from "node:path";
import { env } from "node:process";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const ANDROID_SERVICES_FILE = "google-services.json";
const IOS_SERVICES_FILE = "GoogleService-Info.plist";
const VARIABLES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_CONTACT_EMAIL",
  "ANDROID_GOOGLE_MAPS_API_KEY",
];

function missingSettings(): string[] {
  const isAbsent = (file: string) => !existsSync(path.join(__dirname, "..", file));
  const isBlank = (variable: string) => !env[variable];
  return [
    ...[ANDROID_SERVICES_FILE, IOS_SERVICES_FILE].filter(isAbsent),
    ...VARIABLES.filter(isBlank).map((variable) => `${variable} in .env`),
  ];
}

/** Only a prebuild runs dangerous mods, so `expo export` works without the settings. */
const withPrebuildRefused: ConfigPlugin<string[]> = (config, missing) => {
  function refuse(): never {
    const list = missing.map((setting) => `  - ${setting}\n`).join("");
    throw new Error(`A release build needs these in apps/mobile:\n${list}See docs/release.md.`);
  }
  return withDangerousMod(withDangerousMod(config, ["android", refuse]), ["ios", refuse]);
};

/** Gives the native projects their Google services files, or names every setting that is missing. */
const withReleaseSettings: ConfigPlugin = (config) => {
  const missing = missingSettings();
  if (missing.length > 0) return withPrebuildRefused(config, missing);

  // Were these set in app.config.ts, Expo would stop at the first absent file and name only that.
  return {
    ...config,
    android: { ...config.android, googleServicesFile: ANDROID_SERVICES_FILE },
    ios: { ...config.ios, googleServicesFile: IOS_SERVICES_FILE },
  };
};

export default withReleaseSettings;
