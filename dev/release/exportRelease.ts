import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { runExpo } from "../expo";
import { CommandError } from "../runCommand";
import { exportEnvironment } from "./settings";

export type PhonePlatform = "android" | "ios";
export type ReleaseExport = {
  bundleFile: string;
  /** The files that went into the bundle, as "/apps/mobile/App.tsx". */
  sourceFiles: string[];
  bundleBytes: number;
  assetBytes: number;
};

/** Hermes ships no compiler for Linux on Arm. */
export const MAKES_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.unknown()) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const filesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});

/** Exports the release entry into `outDir`. Call it within `runCommand`. */
export async function exportRelease(
  platform: PhonePlatform,
  outDir: string,
): Promise<ReleaseExport> {
  const args = ["export", "--platform", platform, "--output-dir", outDir, "--source-maps"];
  if (!MAKES_BYTECODE) args.push("--no-bytecode");
  const expo = await runExpo("apps/mobile", args, exportEnvironment());
  if (expo.failed) throw new CommandError(`${expo.all}\nThe ${platform} export failed.`);

  const readJson = async (file: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(outDir, file), "utf8"));
  const sizeOf = async (file: string) => (await stat(path.join(outDir, file))).size;

  const { fileMetadata } = metadataSchema.parse(await readJson("metadata.json"));
  const files = filesSchema.parse(fileMetadata[platform]);
  const assetSizes = await Promise.all(files.assets.map((asset) => sizeOf(asset.path)));
  return {
    bundleFile: path.join(outDir, files.bundle),
    sourceFiles: sourceMapSchema.parse(await readJson(`${files.bundle}.map`)).sources,
    bundleBytes: await sizeOf(files.bundle),
    assetBytes: assetSizes.reduce((sum, size) => sum + size, 0),
  };
}
