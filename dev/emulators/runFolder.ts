import { buildBackend } from "@mashta/backend/build";
import { mkdir, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import firebaseJson from "../../firebase.json";
import { freePort } from "../freePort";
import { fromRoot } from "../paths";
import { beforeExit, makeTempFolder } from "../runCommand";
import { functionUrl, LOOPBACK, type EmulatorAddress } from "./address";

/**
 * Gives one run of the Firebase CLI a folder, a config and a backend build of its own, so that
 * any number of runs can go at once. Returns the folder and the CLI's environment.
 */
export async function prepareRunFolder(listenOn: EmulatorAddress, watchBackend: boolean) {
  const folder = await makeTempFolder();
  const config = await configFor(listenOn);
  await writeJson(path.join(folder, "firebase.json"), config);
  // The CLI has no switch for its message of the day: it fetches one unless it has a fresh one.
  await writeJson(path.join(folder, "configstore/firebase-tools.json"), {
    motd: { fetched: Date.now() },
  });

  await symlink(fromRoot("node_modules"), path.join(folder, "node_modules"));
  const outDir = path.join(folder, config.functions.source);
  beforeExit(await buildBackend({ outDir, watch: watchBackend }));
  await writeFile(path.join(outDir, ".env.local"), backendSettings(listenOn));

  const env = {
    TMPDIR: folder,
    // This also keeps the developer's own Firebase login away from the emulated functions.
    XDG_CONFIG_HOME: folder,
    NO_UPDATE_NOTIFIER: "1",
    // Java's optimising compiler costs a short run more time than it saves.
    JAVA_TOOL_OPTIONS: "-XX:TieredStopAtLevel=1",
    METADATA_SERVER_DETECTION: "none",
    // Otherwise the CLI tells whatever listens on port 40001 of each start and stop.
    VSCODE_WEBHOOK_PORT: String(config.emulators.hub.port),
    // Discovers the functions through a file. The default uses a port that another run may need.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
    FUNCTIONS_DISCOVERY_TIMEOUT: "60",
    // The emulator starts a Node process for each simultaneous call. Queueing is far quicker.
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? "2",
  };
  return { folder, env };
}

/** The emulator would prompt for any parameter of the backend that is missing here. */
function backendSettings({ ports }: EmulatorAddress): string {
  const pagesUrl = functionUrl({ host: LOOPBACK, ports }, "pages");
  return ["CONTACT_EMAIL=contact@mashta.test", `PAGES_URL=${pagesUrl}`].join("\n");
}

async function configFor({ host, ports }: EmulatorAddress) {
  const anyFreePort = async () => ({ host: LOOPBACK, port: await freePort() });
  return {
    firestore: { rules: fromRoot(firebaseJson.firestore.rules) },
    functions: firebaseJson.functions,
    emulators: {
      ...firebaseJson.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await freePort() },
      functions: { host, port: ports.functions },
      // The CLI starts these four unasked, and runs that start together would race for their ports.
      logging: await anyFreePort(),
      hub: await anyFreePort(),
      eventarc: await anyFreePort(),
      tasks: await anyFreePort(),
    },
  };
}

async function writeJson(file: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value));
}
