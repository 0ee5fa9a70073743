import { buildBackend, writeLockFile } from "../build";
import { runCommand } from "./command";

runCommand(async ([outDir = "dist"]) => {
  await buildBackend({ outDir });
  await writeLockFile(outDir);
});
