import difference from "lodash/difference";
import fs from "node:fs";
import { parseEnv } from "node:util";
import { fromRoot } from "../../dev/paths";
import { copyOfProject, DEVELOPMENT, RELEASE } from "./nativeProjects";

const SERVICES_FILES = {
  "google-services.json": '{ "project_info": { "project_id": "demo-release" } }',
  "GoogleService-Info.plist":
    "<plist><dict><key>PROJECT_ID</key><string>demo-release</string></dict></plist>",
};
const VARIABLES = Object.keys(parseEnv(fs.readFileSync(fromRoot(RELEASE, ".env.example"), "utf8")));
const ALL_SETTINGS = {
  ...SERVICES_FILES,
  ".env": VARIABLES.map((name) => `${name}=sample-${name}`).join("\n"),
};
const IOS_PERMISSIONS = ["Camera", "LocationWhenInUse", "Motion", "PhotoLibrary"];

const captures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]).sort();

const projects = {};

beforeAll(async () => {
  projects[RELEASE] = copyOfProject(RELEASE, ALL_SETTINGS);
  projects[DEVELOPMENT] = copyOfProject(DEVELOPMENT);
  await Promise.all([projects[RELEASE].prebuild(), projects[DEVELOPMENT].prebuild()]);
}, 180_000);

describe.each([
  { workspace: RELEASE, id: "com.mashta.app", target: "Mashta", en: "Mashta", ar: "مشتى" },
  {
    workspace: DEVELOPMENT,
    id: "com.mashta.app.dev",
    target: "MashtaDev",
    en: "Mashta Dev",
    ar: "Mashta Dev",
  },
])("after a prebuild of $workspace", ({ workspace, id, target, ...names }) => {
  const read = (file) => projects[workspace].read(file);

  test("package.json is as it was", () => {
    expect(read("package.json")).toBe(fs.readFileSync(fromRoot(workspace, "package.json"), "utf8"));
  });

  describe("the Android project", () => {
    const manifest = () => read("android/app/src/main/AndroidManifest.xml");
    const resource = (file) => read(`android/app/src/main/res/${file}`);

    test(`has the application id ${id}`, () => {
      expect(read("android/app/build.gradle")).toContain(`applicationId '${id}'`);
    });

    test("lets AsyncStorage hold 100 MB", () => {
      expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
    });

    test("itself asks only for the network, location and the old camera's storage", () => {
      expect(captures(manifest(), /android\.permission\.(\w+)"(?![^>]*"remove")/g)).toEqual([
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
        "WRITE_EXTERNAL_STORAGE",
      ]);
    });

    test("asks for storage only up to Android 9", () => {
      expect(manifest()).toContain(
        'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace',
      );
    });

    test("removes the permissions that libraries add and the app does not use", () => {
      expect(captures(manifest(), /android\.permission\.(\w+)"[^>]*"remove"/g)).toEqual([
        "ACCESS_WIFI_STATE",
        "READ_EXTERNAL_STORAGE",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
        "VIBRATE",
      ]);
    });

    test.each([
      ["keeps the sign-in out of backups", 'android:allowBackup="false"'],
      ["opens mashta:// links", '<data android:scheme="mashta"/>'],
      ["stays upright", 'android:screenOrientation="portrait"'],
    ])("%s", (_, entry) => {
      expect(manifest()).toContain(entry);
    });

    test.each([
      ["values", names.en],
      ["values-b+ar", names.ar],
    ])("names the app in %s as %s", (values, name) => {
      expect(captures(resource(`${values}/strings.xml`), /"app_name">"?([^"<]+)/g)).toEqual([name]);
    });

    test("stays light when the phone is dark", () => {
      expect(resource("values/strings.xml")).toMatch(/user_interface_style"[^>]*>light</);
    });

    test("has an icon that takes the phone's theme", () => {
      expect(resource("mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
    });
  });

  describe("the iOS project", () => {
    const infoPlist = () => read(`ios/${target}/Info.plist`);
    const texts = (language) =>
      read(`ios/${target}/Supporting/${language}.lproj/InfoPlist.strings`);

    test(`has the bundle id ${id}`, () => {
      expect(read(`ios/${target}.xcodeproj/project.pbxproj`)).toContain(
        `PRODUCT_BUNDLE_IDENTIFIER = "${id}";`,
      );
    });

    test("has the scene manifest that iOS 27 requires", () => {
      expect(infoPlist()).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    });

    test("leaves it to the scene delegate to start React Native", () => {
      const appDelegate = read(`ios/${target}/AppDelegate.swift`);

      expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
      expect(appDelegate).not.toContain("startReactNative");
    });

    test("opens mashta:// links", () => {
      expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>mashta</);
    });

    test("stays light when the phone is dark", () => {
      expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
    });

    test.each(Object.entries(names))("names the app in %s as %s", (language, name) => {
      expect(texts(language)).toContain(`CFBundleDisplayName = "${name}";`);
    });

    test.each([
      ["en", "Mashta"],
      ["ar", "مشتى"],
    ])("explains every permission in %s", (language, name) => {
      const explanation = new RegExp(`NS(\\w+)UsageDescription = ".*${name}`, "g");

      expect(captures(texts(language), explanation)).toEqual(IOS_PERMISSIONS);
    });
  });
});

describe("the release's Android project", () => {
  const read = (file) => projects[RELEASE].read(file);
  const manifest = () => read("android/app/src/main/AndroidManifest.xml");

  test("has the Google services file", () => {
    expect(read("android/app/google-services.json")).toContain("demo-release");
  });

  test("has the Crashlytics plugin on the build's class path", () => {
    expect(read("android/build.gradle")).toMatch(
      /dependencies \{[^}]*firebase-crashlytics-gradle:/,
    );
  });

  test("applies Crashlytics after Google services", () => {
    expect(read("android/app/build.gradle")).toMatch(
      /^apply plugin: 'com.google.gms.google-services'$.*^apply plugin: 'com.google.firebase.crashlytics'$/ms,
    );
  });

  test("links the reporters of Java and C++ crashes", () => {
    expect(captures(read("android/app/build.gradle"), /com\.google\.firebase:([\w-]+)/g)).toEqual([
      "firebase-bom",
      "firebase-crashlytics",
      "firebase-crashlytics-ndk",
    ]);
  });

  test("has the Maps key", () => {
    expect(manifest()).toContain('geo.API_KEY" android:value="sample-ANDROID_GOOGLE_MAPS_API_KEY"');
  });

  test("has no link scheme for the dev client", () => {
    expect(manifest()).not.toContain("exp+");
  });
});

describe("the release's iOS project", () => {
  const read = (file) => projects[RELEASE].read(file);
  const infoPlist = () => read("ios/Mashta/Info.plist");
  const xcodeProject = () => read("ios/Mashta.xcodeproj/project.pbxproj");

  test("has the Google services file", () => {
    expect(read("ios/Mashta/GoogleService-Info.plist")).toContain("demo-release");
  });

  test("has the Crashlytics pod in the app's target", () => {
    expect(read("ios/Podfile")).toMatch(/target 'Mashta' do.*pod 'FirebaseCrashlytics'/s);
  });

  test("builds the pods that Firebase imports as modules", () => {
    expect(captures(read("ios/Podfile"), /pod '(\w+)', :modular_headers => true/g)).toEqual([
      "GoogleDataTransport",
      "GoogleUtilities",
      "nanopb",
    ]);
  });

  test("starts Firebase before React Native", () => {
    expect(read("ios/Mashta/AppDelegate.swift")).toMatch(
      /import FirebaseCore.*didFinishLaunching.*FirebaseApp\.configure\(\).*ReactNativeDelegate\(\)/s,
    );
  });

  test("makes symbols for a release build", () => {
    expect(xcodeProject()).toContain('DEBUG_INFORMATION_FORMAT = "dwarf-with-dsym";');
  });

  test("uploads the symbols", () => {
    expect(xcodeProject()).toContain('shellScript = "\\"${PODS_ROOT}/FirebaseCrashlytics/run\\"";');
  });

  test("declares no use of the microphone or of location in the background", () => {
    expect(captures(infoPlist(), /NS(\w+)UsageDescription/g)).toEqual(IOS_PERMISSIONS);
  });

  test("has no setting or build phase of the dev client", () => {
    expect(infoPlist() + xcodeProject()).not.toMatch(/exp\+|_expo\._tcp|Dev Launcher/);
  });
});

describe("the release with settings missing", () => {
  async function namedAsMissing(settings, ...args) {
    const failure = await copyOfProject(RELEASE, settings)
      .prebuild(...args)
      .catch((error) => error);
    expect(failure.code).toBe(1);
    return [...new Set(captures(failure.stderr, /^ {2}- (\S+)/gm))];
  }

  test("a prebuild stops and names both services files and every variable", async () => {
    expect(await namedAsMissing({})).toEqual([...Object.keys(SERVICES_FILES), ...VARIABLES].sort());
  });

  test("a prebuild names only what is missing", async () => {
    const env = ALL_SETTINGS[".env"].replace("sample-EXPO_PUBLIC_CONTACT_EMAIL", "");

    const named = await namedAsMissing({ ...SERVICES_FILES, ".env": env }, "--platform", "ios");

    expect(named).toEqual(["EXPO_PUBLIC_CONTACT_EMAIL"]);
  });

  test("the config still loads, as an export needs", async () => {
    expect(await copyOfProject(RELEASE).config()).toMatchObject({ name: "Mashta" });
  });
});

describe("the development build", () => {
  const read = (file) => projects[DEVELOPMENT].read(file);

  test("has a placeholder Maps key, since Android's map crashes with none", () => {
    expect(read("android/app/src/main/AndroidManifest.xml")).toContain(
      'geo.API_KEY" android:value="no-maps-key"',
    );
  });

  test.each(["android/app/src/main/AndroidManifest.xml", "ios/MashtaDev/Info.plist"])(
    "has the dev client's link scheme in %s",
    (file) => {
      expect(read(file)).toContain("exp+mashta-dev");
    },
  );

  test.each(["android/app/build.gradle", "ios/Podfile"])("has no native Firebase in %s", (file) => {
    expect(read(file)).not.toMatch(/firebase|google-services/i);
  });

  test("may reach the emulators over plain HTTP on Android", () => {
    expect(read("android/app/src/debug/AndroidManifest.xml")).toContain(
      'usesCleartextTraffic="true"',
    );
  });

  test("may reach the emulators over plain HTTP on iOS", () => {
    expect(read("ios/MashtaDev/Info.plist")).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  });
});

describe.each(["android", "ios"])("autolinking for %s", (platform) => {
  let inRelease, inDevelopment;

  beforeAll(async () => {
    inRelease = await projects[RELEASE].linkedPackages(platform);
    inDevelopment = await projects[DEVELOPMENT].linkedPackages(platform);
  });

  test("leaves the dev client out of the release", () => {
    expect(inRelease.filter((name) => name.startsWith("expo-dev-"))).toEqual([]);
  });

  test("links the dev client into the development build", () => {
    expect(inDevelopment).toContain("expo-dev-launcher");
  });

  test("gives the development build every native module of the release", () => {
    expect(inRelease).toEqual(expect.arrayContaining(["expo-image", "react-native-maps"]));
    expect(difference(inRelease, inDevelopment)).toEqual([]);
  });
});
