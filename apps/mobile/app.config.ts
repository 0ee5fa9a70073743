import type { ExpoConfig } from "expo/config";
import { z } from "zod";
import arabic from "./locales/ar.json";
import english from "./locales/en.json";

export const APPLICATION_ID = "com.mashta.app";
/** The stores refuse a number that they have seen, so raise it for every upload. */
const BUILD_NUMBER = 2;
export const MAPS_KEY = z.string().optional().parse(process.env.ANDROID_GOOGLE_MAPS_API_KEY);
const LOGO_BACKGROUND = "#FFFFFF";

type Build = {
  applicationId: string;
  mapsKey: string | undefined;
  /** The path from the build's Expo project to this folder. */
  appFolder: string;
  extraPlugins: string[];
};

/** The native config that the release and the development build share. */
export function configFor({ applicationId, mapsKey, appFolder, extraPlugins }: Build): ExpoConfig {
  const asset = (name: string) => `${appFolder}/assets/${name}`;

  return {
    name: "Mashta",
    slug: "mashta",
    scheme: "mashta",
    version: "1.1.0",
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: asset("icon.png"),
    locales: { ar: arabic, en: english },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: asset("adaptive-icon.png"),
        monochromeImage: asset("adaptive-icon-monochrome.png"),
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
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    plugins: [
      // iOS 27 stops an app at launch if it was built with Xcode 27 and has no scene manifest.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        { image: asset("splash.png"), imageWidth: 160, backgroundColor: LOGO_BACKGROUND },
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
      ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
      `${appFolder}/plugins/withCameraOnOldAndroid`,
      `${appFolder}/plugins/withLargerAsyncStorage`,
      ...extraPlugins,
    ],
  };
}

export default configFor({
  applicationId: APPLICATION_ID,
  mapsKey: MAPS_KEY,
  appFolder: ".",
  extraPlugins: [
    "./plugins/withReleaseSettings",
    "./plugins/withoutDevClient",
    "./plugins/withCrashlyticsAndroid",
    "./plugins/withCrashlyticsIos",
  ],
});
