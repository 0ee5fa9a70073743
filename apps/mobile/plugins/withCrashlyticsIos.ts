import {
  CodeGenerator,
  withAppDelegate,
  withPlugins,
  withPodfile,
  withXcodeProject,
  type ConfigPlugin,
  type ExportedConfigWithProps,
} from "expo/config-plugins";

/** Firebase's Swift pods can import the other three only as modules. */
const PODS = `  pod 'FirebaseCrashlytics', '~> 12.19'
  pod 'GoogleUtilities', :modular_headers => true
  pod 'GoogleDataTransport', :modular_headers => true
  pod 'nanopb', :modular_headers => true`;

const UPLOAD_PHASE = "Upload symbols to Crashlytics";
const SYMBOLS = "${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}";
/** Xcode runs the upload once these exist, and a sandboxed script may read nothing else. */
const UPLOAD_INPUTS = [
  SYMBOLS,
  `${SYMBOLS}/Contents/Resources/DWARF/$(PRODUCT_NAME)`,
  `${SYMBOLS}/Contents/Info.plist`,
  "$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/GoogleService-Info.plist",
  "$(TARGET_BUILD_DIR)/$(EXECUTABLE_PATH)",
];

/** What this plugin uses of the `xcode` package, which has no types of its own. */
type XcodeProject = {
  getFirstTarget(): { uuid: string };
  pbxItemByComment(comment: string, section: string): object | null;
  addBuildProperty(name: string, value: string, configuration: string): void;
  addBuildPhase(
    files: string[],
    section: string,
    name: string,
    target: string,
    options: object,
  ): void;
};

type Insertion = { tag: string; comment: string; newSrc: string; anchor: RegExp };

function insertAbove(file: { contents: string }, insertion: Insertion) {
  const merged = CodeGenerator.mergeContents({ ...insertion, src: file.contents, offset: 0 });
  file.contents = merged.contents;
}

const withPods: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    insertAbove(mod.modResults, {
      tag: "crashlytics",
      comment: "#",
      newSrc: PODS,
      anchor: /use_expo_modules!/,
    });
    return mod;
  });

/** Firebase starts before React Native, so that a crash at launch is reported too. */
const withStartAtLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    insertAbove(mod.modResults, {
      tag: "crashlytics-import",
      comment: "//",
      newSrc: "import FirebaseCore",
      anchor: /^import React$/,
    });
    insertAbove(mod.modResults, {
      tag: "crashlytics-start",
      comment: "//",
      newSrc: "    FirebaseApp.configure()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
    });
    return mod;
  });

const withSymbolUpload: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod: ExportedConfigWithProps<XcodeProject>) => {
    const project = mod.modResults;
    project.addBuildProperty("DEBUG_INFORMATION_FORMAT", '"dwarf-with-dsym"', "Release");
    if (!project.pbxItemByComment(UPLOAD_PHASE, "PBXShellScriptBuildPhase")) {
      const target = project.getFirstTarget().uuid;
      project.addBuildPhase([], "PBXShellScriptBuildPhase", UPLOAD_PHASE, target, {
        shellPath: "/bin/sh",
        shellScript: '"${PODS_ROOT}/FirebaseCrashlytics/run"',
        inputPaths: UPLOAD_INPUTS.map((input) => `"${input}"`),
      });
    }
    return mod;
  });

const withCrashlyticsIos: ConfigPlugin = (config) =>
  withPlugins(config, [withPods, withStartAtLaunch, withSymbolUpload]);

export default withCrashlyticsIos;
