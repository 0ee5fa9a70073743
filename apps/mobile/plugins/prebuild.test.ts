import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseEnv, promisify } from "node:util";

const APP = path.join(__dirname, "..");
const PACKAGES = path.join(APP, "../../node_modules");
const SERVICES_FILES = {
  "google-services.json": '{ "project_info": { "project_id": "demo-release" } }',
  "GoogleService-Info.plist":
    "<plist><dict><key>PROJECT_ID</key><string>demo-release</string></dict></plist>",
};
const VARIABLES = Object.keys(parseEnv(fs.readFileSync(path.join(APP, ".env.example"), "utf8")));
const ALL_SETTINGS = {
  ...SERVICES_FILES,
  ".env": VARIABLES.map((name) => `${name}=sample-${name}`).join("\n"),
};

let scratch;

beforeAll(() => {
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), "mashta-prebuild-"));
  fs.symlinkSync(PACKAGES, path.join(scratch, "node_modules"));
});

afterAll(() => fs.rmSync(scratch, { recursive: true }));

function copyOfApp(settings) {
  const folder = fs.mkdtempSync(path.join(scratch, "app-"));
  for (const name of ["package.json", "app.config.ts", "assets", "locales", "plugins"]) {
    fs.cpSync(path.join(APP, name), path.join(folder, name), { recursive: true });
  }
  for (const [name, text] of Object.entries(settings)) {
    fs.writeFileSync(path.join(folder, name), text);
  }
  return folder;
}

function expo(folder, ...args) {
  return promisify(execFile)(path.join(PACKAGES, ".bin/expo"), args, {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      HOME: scratch,
      TMPDIR: scratch,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

const prebuild = (folder, ...args) => expo(folder, "prebuild", "--no-install", ...args);
const captures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]).sort();

async function namedAsMissing(settings, ...args) {
  const failure = await prebuild(copyOfApp(settings), ...args).catch((error) => error);
  expect(failure.code).toBe(1);
  return [...new Set(captures(failure.stderr, /^ {2}- (\S+)/gm))];
}

describe("with settings missing", () => {
  test("a prebuild stops and names both services files and every variable", async () => {
    expect(await namedAsMissing({})).toEqual([...Object.keys(SERVICES_FILES), ...VARIABLES].sort());
  });

  test("a prebuild names only what is missing", async () => {
    const env = ALL_SETTINGS[".env"].replace("sample-EXPO_PUBLIC_CONTACT_EMAIL", "");

    const named = await namedAsMissing({ ...SERVICES_FILES, ".env": env }, "--platform", "ios");

    expect(named).toEqual(["EXPO_PUBLIC_CONTACT_EMAIL"]);
  });

  test("the config still loads, as an export needs", async () => {
    const { stdout } = await expo(copyOfApp({}), "config", "--json");

    expect(JSON.parse(stdout).name).toBe("Mashta");
  });
});

describe("after a prebuild", () => {
  let folder;
  const read = (file) => fs.readFileSync(path.join(folder, file), "utf8");

  beforeAll(async () => {
    folder = copyOfApp(ALL_SETTINGS);
    await prebuild(folder);
  });

  test("package.json is as it was", () => {
    expect(read("package.json")).toBe(fs.readFileSync(path.join(APP, "package.json"), "utf8"));
  });

  describe("the Android project", () => {
    const manifest = () => read("android/app/src/main/AndroidManifest.xml");
    const resource = (file) => read(`android/app/src/main/res/${file}`);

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
      expect(captures(read("android/app/build.gradle"), /com\.google\.firebase:([\w-]+)/g)).toEqual(
        ["firebase-bom", "firebase-crashlytics", "firebase-crashlytics-ndk"],
      );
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
      ["has the Maps key", 'geo.API_KEY" android:value="sample-ANDROID_GOOGLE_MAPS_API_KEY"'],
    ])("%s", (_, entry) => {
      expect(manifest()).toContain(entry);
    });

    test.each([
      ["values", "Mashta"],
      ["values-b+ar", "مشتى"],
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
    const PURPOSES = ["Camera", "LocationWhenInUse", "Motion", "PhotoLibrary"];
    const infoPlist = () => read("ios/Mashta/Info.plist");
    const xcodeProject = () => read("ios/Mashta.xcodeproj/project.pbxproj");
    const texts = (language) => read(`ios/Mashta/Supporting/${language}.lproj/InfoPlist.strings`);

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
      expect(xcodeProject()).toContain(
        'shellScript = "\\"${PODS_ROOT}/FirebaseCrashlytics/run\\"";',
      );
    });

    test("declares no use of the microphone or of location in the background", () => {
      expect(captures(infoPlist(), /NS(\w+)UsageDescription/g)).toEqual(PURPOSES);
    });

    test("opens mashta:// links", () => {
      expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>mashta</);
    });

    test("stays light when the phone is dark", () => {
      expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
    });

    describe.each([
      ["en", "Mashta"],
      ["ar", "مشتى"],
    ])("in %s", (language, name) => {
      test(`names the app ${name}`, () => {
        expect(texts(language)).toContain(`CFBundleDisplayName = "${name}";`);
      });

      test("explains every permission", () => {
        const explanation = new RegExp(`NS(\\w+)UsageDescription = ".*${name}`, "g");

        expect(captures(texts(language), explanation)).toEqual(PURPOSES);
      });
    });
  });
});
