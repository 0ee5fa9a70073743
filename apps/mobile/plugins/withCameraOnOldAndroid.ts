import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const ANDROID_9 = "28";

/**
 * Up to Android 9, expo-image-picker needs the storage permission to open the camera. So the
 * permission cannot be blocked, and is limited to those versions instead.
 */
const withCameraOnOldAndroid: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE") {
        Object.assign(attributes, { "android:maxSdkVersion": ANDROID_9 });
      }
    }
    return mod;
  });

export default withCameraOnOldAndroid;
