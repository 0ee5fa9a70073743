import { execa } from "execa";
import { startPrivateEmulators } from "../emulators/start";
import { beforeExit, runCommand } from "../runCommand";

runCommand(async () => {
  await startPrivateEmulators();
  const jest = execa("jest", process.argv.slice(2), { stdio: "inherit", reject: false });
  beforeExit(() => jest.kill());
  return (await jest).failed ? 1 : 0;
});
