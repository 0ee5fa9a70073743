import {
  Problem,
  problemOf,
  type Credentials,
  type Language,
  type Registration,
} from "@mashta/domain";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from "firebase/auth";
import type { FirebaseHandles } from "../services/firebase";
import { freshToken, request } from "../services/network";
import { createAccount, fetchAccount } from "./accountsApi";

export function watchSignIn({ auth }: FirebaseHandles, onChange: (uid: string | null) => void) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export function fetchIdToken({ auth }: FirebaseHandles) {
  return freshToken(auth);
}

/** Gives the user's id. */
export async function signIn({ auth }: FirebaseHandles, { email, password }: Credentials) {
  const { user } = await request("read", () => signInWithEmailAndPassword(auth, email, password));
  return user.uid;
}

export function signOut({ auth }: FirebaseHandles) {
  return auth.signOut();
}

export async function register(firebase: FirebaseHandles, registration: Registration) {
  const { email, password, displayName, role } = registration;
  const isRetry = firebase.auth.currentUser?.email === email;
  try {
    if (!isRetry)
      await request("call", () => createUserWithEmailAndPassword(firebase.auth, email, password));
  } catch (error) {
    if (problemOf(error) !== "emailInUse") throw error;
    await resumeRegistration(firebase, registration);
  }
  return createAccount(firebase, { displayName, role });
}

/** A weak signal can cut registering between its two steps. Trying again must then carry on. */
async function resumeRegistration(firebase: FirebaseHandles, credentials: Credentials) {
  const uid = await signIn(firebase, credentials).catch((error: unknown) => {
    throw problemOf(error) === "wrongCredentials" ? new Problem("emailInUse") : error;
  });
  if (await fetchAccount(firebase, uid)) {
    await signOut(firebase);
    throw new Problem("emailInUse");
  }
}

export async function sendResetLink({ auth }: FirebaseHandles, email: string, language: Language) {
  auth.languageCode = language;
  try {
    await request("read", () => sendPasswordResetEmail(auth, email));
  } catch (error) {
    // Whether an address has an account is nobody else's business.
    if (problemOf(error) !== "wrongCredentials") throw error;
  }
}

export async function confirmDeletion(firebase: FirebaseHandles, password: string) {
  try {
    await confirmPassword(firebase, password);
  } catch (error) {
    // After a deletion whose answer was lost, there is no password left to confirm.
    const uid = firebase.auth.currentUser?.uid;
    const isDeleted = uid && problemOf(error) !== "offline" && !(await fetchAccount(firebase, uid));
    if (!isDeleted) throw error;
  }
}

async function confirmPassword({ auth }: FirebaseHandles, password: string) {
  await request("read", async () => {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user?.email) throw new Problem("signInRequired");
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  });
}
