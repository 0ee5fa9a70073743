import type { ExpoConfig } from "expo/config";
import { z } from "zod";
import english from "./locales/en.json";

const APPLICATION_ID = "com.mashta.app";
/** The stores refuse a number that they have seen, so raise it for every upload. */
const BUILD_NUMBER = 1;
const MAPS_KEY = z.string().optional().parse(process.env.ANDROID_GOOGLE_MAPS_API_KEY);
const LOGO_BACKGROUND = "#FFFFFF";

const config: ExpoConfig = {
  name: "Mashta",
  slug: "mashta",
  scheme: "mashta",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { ar: "./locales/ar.json", en: "./locales/en.json" },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: LOGO_BACKGROUND,
    },
    // A backup would carry the stored sign-in off the phone.
    allowBackup: false,
    // Expo's template and the libraries ask for these. The system's photo picker needs none.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: LOGO_BACKGROUND },
    ],
    ["expo-localization", { supportedLocales: ["ar", "en"] }],
    [
      "expo-image-picker",
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The library links Core Motion, so App Store Connect refuses a build that
        // has no text for it: https://github.com/expo/expo/issues/49319
        motionUsagePermission: english.ios.NSMotionUsageDescription,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY }],
    "./plugins/withReleaseSettings",
    "./plugins/withCameraOnOldAndroid",
    "./plugins/withCrashlyticsAndroid",
    "./plugins/withCrashlyticsIos",
  ],
};

export default config;
