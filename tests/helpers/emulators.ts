import { inMemoryPersistence } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { LOOPBACK, PROJECT_ID, type EmulatorAddress } from "../../dev/emulators/address";
import { connectToEmulators } from "../../dev/emulators/connect";

/** Every sign-in that a test makes has this password. */
export const PASSWORD = "a long password";

function portIn(variable: string) {
  const hostAndPort = process.env[variable];
  if (!hostAndPort) throw new Error("This test needs the emulators. Run it with `npm test`.");
  return Number(hostAndPort.split(":")[1]);
}

/** Where `npm test` started this run's emulators. */
export function emulatorAddress(): EmulatorAddress {
  return {
    host: LOOPBACK,
    ports: {
      auth: portIn("FIREBASE_AUTH_EMULATOR_HOST"),
      firestore: portIn("FIRESTORE_EMULATOR_HOST"),
      functions: portIn("FUNCTIONS_EMULATOR_HOST"),
    },
  };
}

/** Deletes every document and every sign-in. */
export async function clearEmulators() {
  const { host, ports } = emulatorAddress();
  async function clear(port: number, what: string) {
    const url = `http://${host}:${port}/emulator/v1/projects/${PROJECT_ID}/${what}`;
    // Firestore refuses while a transaction of the last test is still open.
    const isCleared = async () => (await fetch(url, { method: "DELETE" })).ok;
    while (!(await isCleared())) await sleep(200);
  }
  await Promise.all([
    clear(ports.firestore, "databases/(default)/documents"),
    clear(ports.auth, "accounts"),
  ]);
}

/** A client of its own, signed out, as on one more phone. */
export function connectClient() {
  return connectToEmulators(emulatorAddress(), inMemoryPersistence, randomUUID());
}
