import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescript } from "typescript-eslint";

const APP = "apps/mobile/src";
const TESTS = ["tests/**", "**/*.test.{ts,tsx}"];

const inApp = (folders) => folders.map((folder) => `${APP}/${folder}`);

/** The app's folders, from the top down. */
const LAYERS = [
  ["screens", "components", "navigation"],
  ["hooks"],
  ["context"],
  ["uploads"],
  ["cache"],
  ["stores"],
  ["api", "device"],
  ["services"],
];

/** Code in `target` may not import from `from`. */
const IMPORT_DIRECTIONS = [
  {
    target: ["apps", "backend", "packages"],
    from: ["dev", "tests", "bench"],
    message: "Nothing that ships imports dev/, tests/ or bench/.",
  },
  { target: "packages", from: ["apps", "backend"], message: "The domain stands alone." },
  { target: "backend", from: "apps", message: "Share it through the domain." },
  { target: "apps", from: "backend", message: "Share it through the domain." },
  {
    target: inApp(["screens", "components", "navigation"]),
    from: inApp(["api", "cache"]),
    message: "Go through a hook.",
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: inApp(LAYERS.slice(0, index + 1).flat()),
    message: "A layer imports only from the layers below it.",
  })),
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "{apps/mobile,dev}/{android,ios}", "coverage"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    // Follows "@mashta/…" to its workspace, so the import directions hold for those names too.
    settings: { "import/resolver": { node: { preserveSymlinks: false } } },
    // The type check covers these, and they spend most of a run parsing node_modules.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.strict, typescript.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Callbacks in props and hook results are typed as methods, and none of them uses `this`.
      "@typescript-eslint/unbound-method": "off",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS },
      ],
    },
  },
  { files: TESTS, rules: { "expo/no-dynamic-env-var": "off" } },
  {
    files: ["apps/mobile/App.tsx", `${APP}/**`, "packages/**"].map((files) => [
      files,
      "**/*.ts?(x)",
    ]),
    ignores: [`${APP}/api/**`, `${APP}/services/**`, ...TESTS],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?firebase", message: "Only api/ and services/ use Firebase." }] },
      ],
    },
  },
);
