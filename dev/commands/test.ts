import { execa } from "execa";
import { availableParallelism, totalmem } from "node:os";
import { environmentFor } from "../emulators/address";
import { startPrivateEmulators } from "../emulators/start";
import { beforeExit, CommandError, runCommand } from "../runCommand";

const MAX_WORKERS = 4;
/** Most of it goes to the Functions emulator, which runs a process per function. */
const BYTES_PER_WORKER = 4 * 2 ** 30;

runCommand(async () => {
  const workers = Math.min(
    availableParallelism(),
    Math.max(1, Math.round(totalmem() / BYTES_PER_WORKER)),
    MAX_WORKERS,
  );
  // Tests clear the database, so each of Jest's workers needs emulators of its own.
  const emulators = await Promise.all(Array.from({ length: workers }, startPrivateEmulators));
  const jest = execa("jest", [`--maxWorkers=${workers}`, ...process.argv.slice(2)], {
    env: {
      // Rendering makes many short-lived objects, and Node's default space for them is small.
      NODE_OPTIONS: "--max-semi-space-size=64",
      ...process.env,
      EMULATORS_BY_WORKER: JSON.stringify(emulators.map(({ address }) => environmentFor(address))),
    },
    stdio: "inherit",
    reject: false,
  });
  beforeExit(() => jest.kill());
  if ((await jest).failed) throw new CommandError("The tests failed.");
});
