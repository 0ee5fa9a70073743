import {
  Problem,
  problemOf,
  type Account,
  type Credentials,
  type NewAccount,
  type Registration,
} from "@mashta/domain";
import type { FirebaseHandles } from "../services/firebase";
import * as accountsApi from "./accountsApi";
import * as authApi from "./authApi";

// Registering creates a sign-in and then an account. A weak signal can cut it anywhere, and the
// person may change the form before they try again.

export async function register(
  firebase: FirebaseHandles,
  registration: Registration,
  signal?: AbortSignal,
) {
  const { displayName, role, ...credentials } = registration;
  try {
    await authApi.createSignIn(firebase, credentials, signal);
  } catch (error) {
    if (problemOf(error) !== "emailInUse") throw error;
    const isFromEarlierTry = authApi.currentUser(firebase)?.email === credentials.email;
    if (isFromEarlierTry) await adoptPassword(firebase, credentials.password);
    else await signInIfUnfinished(firebase, credentials, signal);
  }
  return finishAccount(firebase, { displayName, role });
}

async function adoptPassword(firebase: FirebaseHandles, password: string) {
  try {
    await authApi.confirmPassword(firebase, password);
  } catch (error) {
    if (problemOf(error) !== "wrongPassword") throw error;
    await authApi.changePassword(firebase, password);
  }
}

async function signInIfUnfinished(
  firebase: FirebaseHandles,
  credentials: Credentials,
  signal?: AbortSignal,
) {
  const uid = await authApi.signIn(firebase, credentials, signal).catch((error: unknown) => {
    throw problemOf(error) === "wrongCredentials" ? new Problem("emailInUse") : error;
  });
  try {
    if (await accountsApi.fetchAccount(firebase, uid)) throw new Problem("emailInUse");
  } catch (error) {
    await authApi.signOut(firebase);
    throw error;
  }
}

/** If an earlier try made the account, it gets the new name. A manager cannot turn camper again. */
export async function finishAccount(
  firebase: FirebaseHandles,
  wanted: NewAccount,
): Promise<Account> {
  const { displayName, role } = wanted;
  const account = await accountsApi.createAccount(firebase, wanted);
  if (account.displayName !== displayName) {
    await accountsApi.changeName(firebase, account.id, displayName);
  }
  const needsUpgrade = role === "manager" && account.role === "camper";
  return needsUpgrade ? accountsApi.becomeManager(firebase) : { ...account, displayName };
}
