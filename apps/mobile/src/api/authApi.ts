import { Problem, problemOf, type Credentials, type Language } from "@mashta/domain";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from "firebase/auth";
import type { FirebaseHandles } from "../services/firebase";
import { freshToken, request, signedInUser } from "../services/network";
import { attemptSignIn } from "./signInAttempt";

/** Who is signed in right now. It is null until Auth has restored the stored sign-in. */
export function currentUser({ auth }: FirebaseHandles): Pick<User, "uid" | "email"> | null {
  return auth.currentUser;
}

export function waitForStoredSignIn({ auth }: FirebaseHandles) {
  return auth.authStateReady();
}

/** Returns a function that stops the watcher. */
export function watchSignOut({ auth }: FirebaseHandles, onSignOut: () => void) {
  return onAuthStateChanged(auth, (user) => user === null && onSignOut());
}

export function fetchIdToken({ auth }: FirebaseHandles) {
  return freshToken(auth);
}

export function signIn(
  { auth }: FirebaseHandles,
  { email, password }: Credentials,
  signal?: AbortSignal,
) {
  return attemptSignIn({ auth, email, signal }, () =>
    signInWithEmailAndPassword(auth, email, password),
  );
}

export function createSignIn(
  { auth }: FirebaseHandles,
  { email, password }: Credentials,
  signal?: AbortSignal,
) {
  return attemptSignIn({ auth, email, signal }, () =>
    createUserWithEmailAndPassword(auth, email, password),
  );
}

export function signOut({ auth }: FirebaseHandles) {
  return auth.signOut();
}

/** Asks the server whether the sign-in still exists. If not, Auth signs out and this rejects. */
export function verifySignIn({ auth }: FirebaseHandles) {
  return request("read", async () => (await signedInUser(auth)).reload());
}

export function changePassword({ auth }: FirebaseHandles, password: string) {
  return request("call", async () => updatePassword(await signedInUser(auth), password));
}

export async function confirmPassword({ auth }: FirebaseHandles, password: string) {
  try {
    await request("signIn", async () => {
      const user = await signedInUser(auth);
      await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email ?? "", password),
      );
    });
  } catch (error) {
    throw problemOf(error) === "wrongCredentials" ? new Problem("wrongPassword") : error;
  }
}

export async function sendResetLink({ auth }: FirebaseHandles, email: string, language: Language) {
  auth.languageCode = language;
  try {
    await request("call", () => sendPasswordResetEmail(auth, email));
  } catch (error) {
    // Whether an address has an account is nobody else's business.
    if (problemOf(error) !== "wrongCredentials") throw error;
  }
}
