import { FUNCTIONS_REGION } from "@mashta/domain";
import { z } from "zod";
import firebaseJson from "../../firebase.json";

/** Firebase's tools never look for a real project whose id starts with "demo-". */
export const PROJECT_ID = "demo-mashta";

export const LOOPBACK = "127.0.0.1";
export const EVERY_INTERFACE = "0.0.0.0";
const LOOPBACK_FROM_ANDROID_EMULATOR = "10.0.2.2";

export const emulatorPortsSchema = z.object({
  auth: z.int(),
  firestore: z.int(),
  functions: z.int(),
});
export type EmulatorPorts = z.infer<typeof emulatorPortsSchema>;
export type EmulatorAddress = { host: string; ports: EmulatorPorts };

export const DEV_PORTS: EmulatorPorts = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};

/** The emulators run on the computer that Metro runs on. This is a device's address for it. */
export function computerHost(metroHost: string, platform: string): string {
  const isLoopback = [LOOPBACK, "localhost"].includes(metroHost);
  // Expo forwards only Metro's port to Android's emulator, where loopback is the emulator itself.
  return isLoopback && platform === "android" ? LOOPBACK_FROM_ANDROID_EMULATOR : metroHost;
}

export function functionUrl({ host, ports }: EmulatorAddress, name: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

/** The variables that lead the Admin SDK and the tests to the emulators. */
export function environmentFor({ host, ports }: EmulatorAddress) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${host}:${ports.functions}`,
    METADATA_SERVER_DETECTION: "none",
  };
}
