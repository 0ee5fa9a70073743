import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { fromRoot } from "../../dev/paths";

export const RELEASE = "apps/mobile";
export const DEVELOPMENT = "dev";

const PREBUILD_INPUTS = [
  "apps/mobile/app.config.ts",
  "apps/mobile/assets",
  "apps/mobile/locales",
  "apps/mobile/package.json",
  "apps/mobile/plugins",
  "dev/app.config.ts",
  "dev/package.json",
];

let scratch: string;

beforeAll(() => {
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), "mashta-prebuild-"));
  fs.symlinkSync(fromRoot("node_modules"), path.join(scratch, "node_modules"));
});

afterAll(() => fs.rmSync(scratch, { recursive: true }));

/** A copy of one Expo project, with these settings files in place of the developer's own. */
export function copyOfProject(workspace: string, settings: Record<string, string> = {}) {
  const root = fs.mkdtempSync(path.join(scratch, "copy-"));
  const folder = path.join(root, workspace);
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(fromRoot(input), path.join(root, input), { recursive: true });
  }
  for (const [name, text] of Object.entries(settings)) {
    fs.writeFileSync(path.join(folder, name), text);
  }

  async function run(program: string, ...args: string[]) {
    const env = {
      PATH: process.env.PATH,
      HOME: root,
      TMPDIR: root,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    };
    const file = fromRoot("node_modules/.bin", program);
    return (await promisify(execFile)(file, args, { cwd: folder, env })).stdout;
  }

  /** Gradle and CocoaPods run the same two commands to find what to link. */
  async function linkedPackages(platform: string): Promise<string[]> {
    const autolinking = async (command: string) =>
      JSON.parse(await run("expo-modules-autolinking", command, "--platform", platform, "--json"));
    const { modules } = await autolinking("resolve");
    const { dependencies } = await autolinking("react-native-config");
    return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
  }

  return {
    config: async () => JSON.parse(await run("expo", "config", "--json")),
    prebuild: (...args: string[]) => run("expo", "prebuild", "--no-install", ...args),
    read: (file: string) => fs.readFileSync(path.join(folder, file), "utf8"),
    linkedPackages,
  };
}
