import { CALLS } from "@mashta/domain";
import { execa } from "execa";
import { functionUrl, type EmulatorAddress } from "../emulators/address";
import { startPrivateEmulators } from "../emulators/start";
import { beforeExit, CommandError, runCommand } from "../runCommand";

runCommand(async () => {
  const { address } = await startPrivateEmulators();
  const jest = execa("jest", process.argv.slice(2), { stdio: "inherit", reject: false });
  beforeExit(() => jest.kill());
  void startEveryFunction(address);
  if ((await jest).failed) throw new CommandError("The tests failed.");
});

/** Each takes a second or two to start. Beside Jest, that is done on a core that would be idle. */
async function startEveryFunction(address: EmulatorAddress) {
  for (const name of Object.keys(CALLS)) {
    await Promise.allSettled([fetch(functionUrl(address, name), { method: "OPTIONS" })]);
  }
}
