import { FUNCTIONS_REGION } from "@mashta/domain";
import type { FirebaseApp } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore/lite";
import { getFunctions, type Functions } from "firebase/functions";

export type FirebaseHandles = { auth: Auth; db: Firestore; functions: Functions };

export function openFirebase(app: FirebaseApp, persistence: Persistence): FirebaseHandles {
  return {
    auth: initializeAuth(app, { persistence }),
    // The lite client fails when offline. The full one returns nothing, or never settles.
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
