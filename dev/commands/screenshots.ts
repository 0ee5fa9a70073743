import { createUserWithEmailAndPassword, inMemoryPersistence } from "firebase/auth";
import { rm } from "node:fs/promises";
import { parseArgs } from "node:util";
import { chromium, type Browser, type ViewportSize } from "playwright-core";
import type { EmulatorAddress } from "../emulators/address";
import { connectToEmulators } from "../emulators/connect";
import { startPrivateEmulators } from "../emulators/start";
import { startMetro } from "../expo";
import { freePort } from "../freePort";
import { fromRoot } from "../paths";
import { requireProgram } from "../prerequisites";
import { beforeExit, CommandError, runCommand } from "../runCommand";
import { loadSamples } from "../samples/loadSamples";
import { SAMPLE_PASSWORD } from "../samples/people";
import { signUp } from "../samples/signUp";
import { EMPTY_WALKS, SAMPLE_WALKS, takeWalks } from "../screenshots/takeWalks";
import { UNFINISHED_EMAIL } from "../screenshots/walks/newcomer";
import { PIONEER } from "../screenshots/walks/pioneer";

const FIRST_BUNDLE_MS = 10 * 60_000;

runCommand(async () => {
  const { size } = parseArgs({ options: { size: { type: "string", default: "390x844" } } }).values;
  const viewport = parseSize(size);
  const folder = fromRoot("screenshots", size);
  const browser = await openBrowser();

  console.log("Starting the Firebase emulators…");
  const { address } = await startPrivateEmulators();
  const [previewUrl] = await Promise.all([
    buildPreview(browser, address),
    signUp(address, PIONEER),
  ]);

  await rm(folder, { recursive: true, force: true });
  const options = { previewUrl, viewport, folder };
  const errors = await takeWalks(browser, EMPTY_WALKS, options);
  console.log("Loading the sample data…");
  await loadData(address);
  errors.push(...(await takeWalks(browser, SAMPLE_WALKS, options)));
  console.log(`The screenshots are in screenshots/${size}.`);
  if (errors.length > 0) throw new CommandError([...new Set(errors)].join("\n\n"));
});

function parseSize(size: string): ViewportSize {
  const match = /^(\d{3,4})x(\d{3,4})$/.exec(size);
  if (!match) throw new CommandError("Give --size as a width and a height, like 320x568.");
  return { width: Number(match[1]), height: Number(match[2]) };
}

async function openBrowser(): Promise<Browser> {
  // Left to itself, Playwright would exit on Ctrl-C before the emulators have stopped.
  const browser = await chromium.launch({
    executablePath: requireProgram("chromium"),
    handleSIGINT: false,
  });
  beforeExit(() => browser.close());
  return browser;
}

async function buildPreview(browser: Browser, { ports }: EmulatorAddress): Promise<string> {
  const metro = await startMetro({ port: await freePort(), emulatorPorts: ports, isPrivate: true });
  const page = await browser.newPage();
  await page.goto(metro.previewUrl, { timeout: FIRST_BUNDLE_MS });
  await page.close();
  return metro.previewUrl;
}

async function loadData(address: EmulatorAddress): Promise<void> {
  await loadSamples(address);
  const { auth } = connectToEmulators(address, inMemoryPersistence);
  await createUserWithEmailAndPassword(auth, UNFINISHED_EMAIL, SAMPLE_PASSWORD);
}
