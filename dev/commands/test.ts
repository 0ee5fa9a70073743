import { execa } from "execa";
import { startPrivateEmulators } from "../emulators/start";
import { beforeExit, CommandError, runCommand } from "../runCommand";

runCommand(async () => {
  await startPrivateEmulators();
  const jest = execa("jest", process.argv.slice(2), { stdio: "inherit", reject: false });
  beforeExit(() => jest.kill());
  if ((await jest).failed) throw new CommandError("The tests failed.");
});
