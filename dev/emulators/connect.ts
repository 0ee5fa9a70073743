import { openFirebase, type FirebaseHandles } from "@mashta/mobile/src/services/firebase";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { PROJECT_ID, type EmulatorAddress } from "./address";

/** Clients that share a process each need an `appName` of their own. */
export function connectToEmulators(
  { host, ports }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "any-key" }, appName);
  const firebase = openFirebase(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
