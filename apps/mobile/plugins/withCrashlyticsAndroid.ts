import {
  CodeGenerator,
  withAppBuildGradle,
  withPlugins,
  withProjectBuildGradle,
  type ConfigPlugin,
} from "expo/config-plugins";

const CLASSPATH = "    classpath 'com.google.firebase:firebase-crashlytics-gradle:3.0.8'";

const PLUGIN_AND_LIBRARIES = `
apply plugin: 'com.google.firebase.crashlytics'

dependencies {
    implementation platform('com.google.firebase:firebase-bom:35.2.0')
    implementation 'com.google.firebase:firebase-crashlytics'
    implementation 'com.google.firebase:firebase-crashlytics-ndk'
}
`;

const withClasspath: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "crashlytics",
      comment: "//",
      src: mod.modResults.contents,
      newSrc: CLASSPATH,
      anchor: /dependencies \{/,
      offset: 1,
    }).contents;
    return mod;
  });

/** These go last in the file, since Crashlytics must be applied after Google services. */
const withPluginAndLibraries: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(PLUGIN_AND_LIBRARIES)) {
      mod.modResults.contents += PLUGIN_AND_LIBRARIES;
    }
    return mod;
  });

const withCrashlyticsAndroid: ConfigPlugin = (config) =>
  withPlugins(config, [withClasspath, withPluginAndLibraries]);

export default withCrashlyticsAndroid;
