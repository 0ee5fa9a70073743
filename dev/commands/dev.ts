import { parseArgs } from "node:util";
import qrcode from "qrcode-terminal";
import { DEV_PORTS } from "../emulators/address";
import { startEmulators, type Emulators } from "../emulators/start";
import { startMetro, type Metro } from "../expo";
import { requireFreePort } from "../prerequisites";
import { beforeExit, runCommand } from "../runCommand";
import { loadSamples } from "../samples/loadSamples";
import { LOGINS, SAMPLE_PASSWORD } from "../samples/people";
import { clearSavedData, hasSavedData, markSamplesLoaded, SAVED_DATA_FOLDER } from "../savedData";

const METRO_PORT = 8081;
// A phone cannot reach loopback.
const EMULATOR_OPTIONS = { listenOn: { host: "0.0.0.0", ports: DEV_PORTS }, watchBackend: true };

runCommand(async () => {
  const { empty } = parseArgs({ options: { empty: { type: "boolean" } } }).values;
  await requireFreePort(METRO_PORT, "Metro");
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }

  console.log("Starting the Firebase emulators and Metro…");
  const [emulators, metro] = await Promise.all([
    empty ? startEmulators(EMULATOR_OPTIONS) : startWithData(),
    startMetro({ port: METRO_PORT, emulatorPorts: DEV_PORTS }),
  ]);
  printWelcome(metro, emulators);
  metro.output?.pipe(process.stdout, { end: false });

  beforeExit(() => console.log(empty ? "Stopping…" : "Saving the data and stopping…"));
  await Promise.race([emulators.failure(), metro.failure()]);
});

async function startWithData(): Promise<Emulators> {
  const isFirstRun = !hasSavedData();
  if (isFirstRun) await clearSavedData();
  const emulators = await startEmulators({ ...EMULATOR_OPTIONS, dataFolder: SAVED_DATA_FOLDER });
  if (isFirstRun) {
    console.log("Loading the sample data…");
    await loadSamples(emulators.address);
    await markSamplesLoaded();
  }
  return emulators;
}

function printWelcome({ phoneUrl, previewUrl }: Metro, { logFile }: Emulators) {
  const emails = Object.values(LOGINS).map(({ email }) => email);

  qrcode.generate(phoneUrl, { small: true });
  console.log(`Mashta is running. Ctrl-C stops it.

  Expo Go       ${phoneUrl} (scan the code on the same Wi-Fi)
  Preview       ${previewUrl}
  Test logins   ${emails.join(", ")}
  Password      ${SAMPLE_PASSWORD}
  Backend log   ${logFile} (password reset links too)
`);
}
