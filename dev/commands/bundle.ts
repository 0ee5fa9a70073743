import { readFile } from "node:fs/promises";
import { fromRoot } from "../paths";
import { devTracesIn } from "../release/devTraces";
import { exportRelease, MAKES_BYTECODE } from "../release/exportRelease";
import { CommandError, runCommand } from "../runCommand";

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

runCommand(async () => {
  for (const platform of ["android", "ios"] as const) {
    const folder = `apps/mobile/dist/${platform}`;
    console.log(`Exporting ${folder}…`);
    const { bundleFile, sourceFiles, bundleBytes, assetBytes } = await exportRelease(
      platform,
      fromRoot(folder),
    );

    const traces = devTracesIn(await readFile(bundleFile), sourceFiles);
    if (traces.length > 0) {
      throw new CommandError(`The ${platform} bundle must not hold: ${traces.join(", ")}`);
    }
    const kind = MAKES_BYTECODE ? "Hermes bytecode" : "JavaScript";
    console.log(
      `  ${megabytes(bundleBytes)} of ${kind}, ${megabytes(bundleBytes + assetBytes)} with assets`,
    );
  }
});
