// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import "tsx/cjs";
import { APPLICATION_ID, configFor, MAPS_KEY } from "@mashta/mobile/app.config";
import merge from "lodash/merge";

const NAME = "Mashta Dev";
const launcherName = { android: { app_name: NAME }, ios: { CFBundleDisplayName: NAME } };

const config = configFor({
  applicationId: `${APPLICATION_ID}.dev`,
  // Android's map crashes with no key. With a wrong one it is only blank.
  mapsKey: MAPS_KEY || "no-maps-key",
  appFolder: "../apps/mobile",
  extraPlugins: ["expo-dev-client"],
});

export default merge({}, config, {
  name: NAME,
  slug: "mashta-dev",
  locales: { ar: launcherName, en: launcherName },
});
