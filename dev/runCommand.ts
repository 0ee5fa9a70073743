import { mkdtemp, rm } from "node:fs/promises";
import { constants, tmpdir } from "node:os";
import path from "node:path";

/** A failure that its message explains in full, so it is printed without a stack. */
export class CommandError extends Error {}

const cleanUps: (() => unknown)[] = [];

/** Runs `cleanUp` however the command ends. The last one registered runs first. */
export function beforeExit(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

export async function makeTempFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), "mashta-"));
  beforeExit(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a script's `main` until it ends or is interrupted, then stops all that it started. */
export function runCommand(main: () => Promise<void>): void {
  const success = main().then(() => 0);
  void Promise.race([success, interruption()]).catch(reportFailure).then(cleanUpAndExit);
}

function interruption(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
      // Not `once`: Ctrl-C arrives twice, from the terminal and from npm.
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

function reportFailure(error: unknown): number {
  console.error(error instanceof CommandError ? error.message : error);
  return 1;
}

async function cleanUpAndExit(exitCode: number): Promise<never> {
  for (let cleanUp = cleanUps.pop(); cleanUp; cleanUp = cleanUps.pop()) {
    await Promise.resolve().then(cleanUp).catch(reportFailure);
  }
  process.exit(exitCode);
}
