import { execa } from "execa";
import { existsSync, openSync, readFileSync } from "node:fs";
import path from "node:path";
import pWaitFor from "p-wait-for";
import { freePort } from "../freePort";
import { requireProgram } from "../prerequisites";
import { beforeExit, CommandError } from "../runCommand";
import { environmentFor, functionUrl, LOOPBACK, PROJECT_ID, type EmulatorAddress } from "./address";
import { prepareRunFolder } from "./runFolder";

export type EmulatorOptions = {
  listenOn: EmulatorAddress;
  watchBackend?: boolean;
  /** The data is loaded from this folder if it exists, and saved to it on the way out. */
  dataFolder?: string;
};

export type Emulators = {
  address: EmulatorAddress;
  logFile: string;
  /** Rejects, with their log, once the emulators are no longer running. */
  failure(): Promise<never>;
};

/** Empty emulators on free loopback ports, for one run of the tests, screenshots or benchmark. */
export async function startPrivateEmulators(): Promise<Emulators> {
  const ports = {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
  };
  return startEmulators({ listenOn: { host: LOOPBACK, ports } });
}

/**
 * Starts Auth, Firestore and Functions until the end of the `runCommand` that calls it, and points
 * this process's environment at them.
 */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { listenOn, watchBackend = false, dataFolder } = options;
  requireProgram("java");
  const firebase = requireProgram("firebase");
  const { folder, env } = await prepareRunFolder(listenOn, watchBackend);
  const logFile = path.join(folder, "emulators.log");
  const log = openSync(logFile, "a");

  const flags = ["--project", PROJECT_ID, "--only", "auth,firestore,functions"];
  if (dataFolder) flags.push("--import", dataFolder, "--export-on-exit", dataFolder);
  // The emulators last as long as `cat`, which lasts until its input from us closes. So they save
  // and stop even if we are killed. They are detached, as a second Ctrl-C would cut that short.
  const cli = execa(firebase, ["emulators:exec", "touch ready && cat", ...flags], {
    cwd: folder,
    env: { ...process.env, ...env },
    stdio: ["pipe", log, log],
    detached: true,
    reject: false,
  });
  beforeExit(async () => {
    cli.stdin?.end();
    await cli;
  });

  const failedWith = (what: string) =>
    new CommandError(`${readFileSync(logFile, "utf8")}\n${what}`);
  const failure = async () => {
    await cli;
    throw failedWith("The Firebase emulators stopped.");
  };
  await Promise.race([pWaitFor(() => existsSync(path.join(folder, "ready"))), failure()]);

  const address = { host: LOOPBACK, ports: listenOn.ports };
  // The CLI carries on without functions when their code throws as it loads.
  const probe = await fetch(functionUrl(address, "createAccount"), { method: "OPTIONS" });
  if (probe.status === 404) throw failedWith("The backend did not load.");

  Object.assign(process.env, environmentFor(address));
  return { address, logFile, failure };
}
