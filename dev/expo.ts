import { execa } from "execa";
import pWaitFor from "p-wait-for";
import { z } from "zod";
import type { EmulatorPorts } from "./emulators/address";
import { fromRoot } from "./paths";
import { beforeExit, CommandError } from "./runCommand";

const EVERY_RUN = {
  EXPO_NO_TELEMETRY: "1",
  // The workspaces share the root's tsconfig.json. Expo would write one into each.
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Keeps Expo from calling its servers, and from announcing itself on the local network. */
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_BONJOUR: "0" };

/** Turns off Expo's keys, and its download of the desktop debugger that one of them opens. */
const HEADLESS = { EXPO_UNSTABLE_HEADLESS: "1" };

function spawnExpo(
  workspace: string,
  args: string[],
  env: NodeJS.Dict<string>,
  stdio: "pipe" | "inherit",
) {
  const expo = execa("expo", args, {
    cwd: fromRoot(workspace),
    env: { ...process.env, ...EVERY_RUN, ...env },
    preferLocal: true,
    stdio,
    all: true,
    reject: false,
  });
  beforeExit(async () => {
    expo.kill();
    await expo;
  });
  return expo;
}

/** Runs Expo's CLI offline in a workspace and collects its output. It stops with the command. */
export function runExpo(workspace: string, args: string[], env: NodeJS.Dict<string>) {
  return spawnExpo(workspace, args, { ...OFFLINE, ...HEADLESS, ...env }, "pipe");
}

type MetroOptions = {
  port: number;
  emulatorPorts: EmulatorPorts;
  /** A private Metro prints nothing and ignores edits. Any other takes over the terminal. */
  isPrivate?: boolean;
  /** Listens on every interface, and lets Expo use the internet. */
  lan?: boolean;
  /** Starts with Expo Go selected, instead of the development build. */
  go?: boolean;
};

export type Metro = {
  previewUrl: string;
  /** The link that opens the app on a phone. */
  phoneUrl: string;
  /** Resolves when the person quits Metro with Ctrl-C, and rejects if it fails. */
  stopped(): Promise<void>;
};

/** Serves the phone's dev entry and the browser preview. */
export async function startMetro(options: MetroOptions): Promise<Metro> {
  const expo = spawnMetro(options);
  async function stopped() {
    const { failed, all = "" } = await expo;
    if (failed) throw new CommandError(`${all}\nMetro stopped.`);
  }

  const origin = `http://localhost:${options.port}`;
  const responds = () =>
    fetch(`${origin}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  await Promise.race([pWaitFor(responds, { interval: 200 }), stopped()]);

  const runtime = options.go ? "expo" : "custom";
  const link = await fetch(`${origin}/_expo/open?platform=android&runtime=${runtime}`);
  const phoneUrl = z.object({ url: z.string() }).parse(await link.json()).url;
  return { previewUrl: `${origin}/preview.html`, phoneUrl, stopped };
}

function spawnMetro({ port, emulatorPorts, isPrivate = false, lan, go }: MetroOptions) {
  const args = [
    "start",
    `--port=${port}`,
    lan ? "--lan" : "--localhost",
    go ? "--go" : "--dev-client",
  ];
  const env = {
    // This is Expo's switch for not watching files.
    CI: String(isPrivate),
    EXPO_PUBLIC_EMULATOR_PORTS: JSON.stringify(emulatorPorts),
  };
  if (isPrivate) return runExpo("dev", args, env);

  // A QR code of a loopback address is of no use to a phone.
  if (!lan) Object.assign(env, OFFLINE, { EXPO_NO_QR_CODE: "1" });
  if (!process.stdout.isTTY) Object.assign(env, HEADLESS);
  return spawnExpo("dev", args, env, "inherit");
}
