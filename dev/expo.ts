import { execa } from "execa";
import type { Readable } from "node:stream";
import pWaitFor from "p-wait-for";
import { z } from "zod";
import type { EmulatorPorts } from "./emulators/address";
import { fromRoot } from "./paths";
import { beforeExit, CommandError } from "./runCommand";

const WITHOUT_INTERNET = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Or Expo downloads its desktop debugger and announces itself on the local network.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs Expo's CLI in one of the workspaces, at most until the end of the command. */
export function runExpo(workspace: string, args: string[], env: NodeJS.Dict<string>) {
  const expo = execa("expo", args, {
    cwd: fromRoot(workspace),
    // The workspaces share the root's tsconfig.json. Expo would write one into each.
    env: { ...process.env, ...WITHOUT_INTERNET, EXPO_NO_TYPESCRIPT_SETUP: "1", ...env },
    preferLocal: true,
    stdin: "ignore",
    all: true,
    reject: false,
  });
  beforeExit(async () => {
    expo.kill();
    await expo;
  });
  return expo;
}

type MetroOptions = {
  port: number;
  emulatorPorts: EmulatorPorts;
  /** A private Metro listens on loopback only, and takes no notice of edits. */
  isPrivate?: boolean;
};

export type Metro = {
  phoneUrl: string;
  previewUrl: string;
  output?: Readable;
  /** Rejects, with its output, once Metro is no longer running. */
  failure(): Promise<never>;
};

/** Serves the phone's dev entry and the browser preview. */
export async function startMetro({
  port,
  emulatorPorts,
  isPrivate = false,
}: MetroOptions): Promise<Metro> {
  const host = isPrivate ? "localhost" : "lan";
  const expo = runExpo("dev", ["start", "--go", "--port", String(port), "--host", host], {
    // This is Expo's switch for watching files.
    CI: String(isPrivate),
    EXPO_PUBLIC_EMULATOR_PORTS: JSON.stringify(emulatorPorts),
  });
  async function failure(): Promise<never> {
    throw new CommandError(`${(await expo).all}\nMetro stopped.`);
  }

  const origin = `http://localhost:${port}`;
  const answers = () =>
    fetch(`${origin}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  await Promise.race([pWaitFor(answers, { interval: 200 }), failure()]);

  const link = await fetch(`${origin}/_expo/open?platform=android&runtime=expo`);
  const phoneUrl = z.object({ url: z.string() }).parse(await link.json()).url;
  return { phoneUrl, previewUrl: `${origin}/preview.html`, output: expo.all, failure };
}
