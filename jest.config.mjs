const shared = { modulePathIgnorePatterns: ["<rootDir>/(backend/)?dist/"] };

const node = {
  ...shared,
  displayName: "node",
  testMatch: [
    "<rootDir>/{packages,backend,bench,dev,apps/mobile/plugins,tests/backend}/**/*.test.ts",
  ],
  transform: {
    "\\.ts$": [
      "babel-jest",
      {
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
};

const app = {
  ...shared,
  displayName: "app",
  preset: "jest-expo",
  testMatch: [
    "<rootDir>/apps/mobile/src/**/*.test.{ts,tsx}",
    "<rootDir>/{dev,tests/acceptance,tests/journeys}/**/*.test.tsx",
  ],
};

export default {
  projects: [node, app],
  // Test files share one set of emulators, and each clears the database.
  maxWorkers: 1,
  testTimeout: 60_000,
};
