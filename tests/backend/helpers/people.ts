import { randomUUID } from "node:crypto";
import { CALLS, type CallInput, type CallName, type CallResult } from "@mashta/domain";
import { createUserWithEmailAndPassword } from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import * as backend from "../../../backend/src";
import { setSupervisor } from "../../../backend/src/accounts/setSupervisor";
import { connectClient, PASSWORD } from "../../helpers/emulators";

type Calls = { [Name in CallName]: (data: CallInput<Name>) => Promise<CallResult<Name>> };
export type Guest = ReturnType<typeof guest>;
export type Person = Awaited<ReturnType<typeof signedUp>>;

function callsThrough(send: (name: string, data: unknown) => Promise<unknown>) {
  const calls = Object.keys(CALLS).map((name) => [name, (data) => send(name, data)]);
  return Object.fromEntries(calls) as Calls;
}

/** A phone of its own. Its calls go over HTTP to the Functions emulator. */
export function guest() {
  const { auth, db, functions } = connectClient();
  const calls = callsThrough(
    async (name, data) => (await httpsCallable(functions, name)(data)).data,
  );
  return { ...calls, auth, db, idToken: undefined as string | undefined };
}

/**
 * The same functions on the same database, run in the test's process. The emulator starts a process
 * for each simultaneous call, which is too slow for crowds and for setting up.
 */
export function directCalls(uid: string, { signedInAt = Date.now(), instance = backend } = {}) {
  const auth = { uid, token: { auth_time: signedInAt / 1000 } };
  return callsThrough((name, data) => withLockRetry(() => instance[name].run({ auth, data })));
}

/**
 * When a read loses a deadlock, Firestore says that the "transaction has expired", and the Admin SDK
 * runs it again. The emulator uses other words, which the SDK does not know, so it is run again here.
 */
async function withLockRetry(call: () => Promise<unknown>) {
  try {
    return await call();
  } catch (error) {
    if (!error.message.includes("Transaction is invalid or closed")) throw error;
    return withLockRetry(call);
  }
}

/** Somebody who has a sign-in and no account yet. */
export async function signedUp() {
  const phone = guest();
  const email = `${randomUUID()}@example.test`;
  const { user } = await createUserWithEmailAndPassword(phone.auth, email, PASSWORD);
  const idToken = await user.getIdToken();
  return { ...phone, uid: user.uid, email, idToken, direct: directCalls(user.uid) };
}

async function registered(role: "camper" | "manager") {
  const person = await signedUp();
  await person.direct.createAccount({ displayName: `A ${role}`, role });
  return person;
}

export function camper() {
  return registered("camper");
}

export function manager() {
  return registered("manager");
}

export async function supervisor() {
  const person = await camper();
  await setSupervisor(person.email, true);
  return person;
}

export function atOnce<Result>(count: number, task: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}

/** The problem that a call is refused with, or "accepted". A failure with no problem is thrown. */
export async function outcomeOf(call: Promise<unknown>) {
  try {
    await call;
    return "accepted";
  } catch (error) {
    if (!error.details?.problem) throw error;
    return error.details.problem;
  }
}
