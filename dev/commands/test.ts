import { execa } from "execa";
import { environmentFor } from "../emulators/address";
import { startPrivateEmulators } from "../emulators/start";
import { beforeExit, CommandError, runCommand } from "../runCommand";

runCommand(async () => {
  // Tests clear the database, so each of Jest's two workers needs emulators of its own.
  const emulators = await Promise.all([startPrivateEmulators(), startPrivateEmulators()]);
  const jest = execa("jest", [`--maxWorkers=${emulators.length}`, ...process.argv.slice(2)], {
    env: {
      ...process.env,
      EMULATORS_BY_WORKER: JSON.stringify(emulators.map(({ address }) => environmentFor(address))),
    },
    stdio: "inherit",
    reject: false,
  });
  beforeExit(() => jest.kill());
  if ((await jest).failed) throw new CommandError("The tests failed.");
});
