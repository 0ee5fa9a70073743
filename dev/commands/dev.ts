import { parseArgs } from "node:util";
import qrcode from "qrcode-terminal";
import { DEV_PORTS, EVERY_INTERFACE, LOOPBACK } from "../emulators/address";
import { startEmulators, type EmulatorOptions, type Emulators } from "../emulators/start";
import { startMetro, type Metro } from "../expo";
import { requireFreePort } from "../prerequisites";
import { beforeExit, runCommand } from "../runCommand";
import { loadSamples } from "../samples/loadSamples";
import { LOGINS, SAMPLE_PASSWORD } from "../samples/people";
import {
  clearSavedData,
  hasSavedData,
  markSamplesLoaded,
  migrateSavedData,
  SAVED_DATA_FOLDER,
} from "../savedData";

const METRO_PORT = 8081;
const FLAG = { type: "boolean", default: false } as const;

runCommand(async () => {
  const { empty, lan, go } = parseArgs({ options: { empty: FLAG, lan: FLAG, go: FLAG } }).values;
  await requireFreePort(METRO_PORT, "Metro");
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }

  console.log("Starting the Firebase emulators…");
  const host = lan ? EVERY_INTERFACE : LOOPBACK;
  const options = { listenOn: { host, ports: DEV_PORTS }, watchBackend: true };
  const emulators = await (empty ? startEmulators(options) : startWithData(options));
  beforeExit(() => console.log(empty ? "Stopping…" : "Saving the data and stopping…"));

  // Metro starts last, because it takes over the terminal.
  const metro = await startMetro({ port: METRO_PORT, emulatorPorts: DEV_PORTS, lan, go });
  printWelcome(metro, emulators, lan);
  await Promise.race([emulators.failure(), metro.stopped()]);
});

async function startWithData(options: EmulatorOptions): Promise<Emulators> {
  const isFirstRun = !hasSavedData();
  if (isFirstRun) await clearSavedData();
  const emulators = await startEmulators({ ...options, dataFolder: SAVED_DATA_FOLDER });
  if (isFirstRun) {
    console.log("Loading the sample data…");
    await loadSamples(emulators.address);
    await markSamplesLoaded();
  } else {
    await migrateSavedData();
  }
  return emulators;
}

function printWelcome({ phoneUrl, previewUrl }: Metro, { logFile }: Emulators, lan: boolean) {
  const emails = Object.values(LOGINS).map(({ email }) => email);
  const reach = lan ? "open to your network with no password" : "for this computer only";

  // In a terminal, Expo prints the QR code itself.
  if (lan && !process.stdout.isTTY) qrcode.generate(phoneUrl, { small: true });
  console.log(`
Mashta is running, ${reach}. Ctrl-C stops it.

  Simulator       install it once with \`npm run ios\` or \`npm run android\`
  Phone on Wi-Fi  ${lan ? phoneUrl : "start again with `npm run dev -- --lan`"}
  Preview         ${previewUrl}
  Test logins     ${emails.join(", ")}
  Password        ${SAMPLE_PASSWORD}
  Backend log     ${logFile} (password reset links too)
`);
}
