// Expo then leaves Node's `fetch` in place. Its own is native code, and only a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Without this, Testing Library rushes the fake clock past the app's deadlines whenever it waits.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true";

const shared = {
  modulePathIgnorePatterns: ["<rootDir>/(backend/)?dist/"],
  setupFiles: [
    "<rootDir>/tests/helpers/workerEmulators.ts",
    "<rootDir>/tests/helpers/freshConnections.ts",
  ],
  // Looking up a global is slow inside Jest's sandbox, and React does it for every element.
  sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
};

const node = {
  ...shared,
  displayName: "node",
  testMatch: ["<rootDir>/{packages,backend,bench,dev,tests/backend,tests/phone}/**/*.test.ts"],
  transform: {
    "\\.[jt]s$": [
      "babel-jest",
      {
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  transformIgnorePatterns: ["/node_modules/(?!p-timeout)"],
};

/** Name prefixes of the packages that ship only Flow, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "p-timeout",
  "supercluster",
  "kdbush",
];

const onPhone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  resolver: "<rootDir>/tests/helpers/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/tests/helpers/device/mockDevice.ts"],
  // The clock runs by itself, and a test can also move it forward.
  fakeTimers: {
    enableGlobally: true,
    advanceTimers: 5,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        // Reanimated is mocked, and compiling worklets would take a quarter of a cold start.
        presets: [["babel-preset-expo", { reanimated: false }]],
        caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
  ],
});

const app = {
  ...onPhone("ios"),
  displayName: "app",
  testMatch: [
    "<rootDir>/apps/mobile/src/**/*.test.{ts,tsx}",
    "<rootDir>/{dev,tests}/**/*.test.tsx",
    "!**/*.android.test.tsx",
  ],
};

const android = {
  ...onPhone("android"),
  displayName: "android",
  testMatch: [
    "<rootDir>/tests/acceptance/*.test.tsx",
    "<rootDir>/tests/phone/{maps,*.android}.test.tsx",
  ],
};

export default {
  projects: [node, app, android],
  testTimeout: 180_000,
  testSequencer: "<rootDir>/tests/helpers/sequencer.js",
};
