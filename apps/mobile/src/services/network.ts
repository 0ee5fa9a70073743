import { DEADLINE_MS, Problem } from "@mashta/domain";
import { onlineManager } from "@tanstack/react-query";
import type { Auth, User } from "firebase/auth";
import pTimeout from "p-timeout";
import { problemBehind } from "./firebaseErrors";

/** Every request goes through here: it has a deadline, and fails only with a `Problem`. */
export async function request<Result>(
  kind: keyof typeof DEADLINE_MS,
  send: () => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new Problem("offline");
  // A write that gets no response may still have arrived, so it is not simply "offline".
  const noResponse = kind === "call" || kind === "upload" ? "timedOut" : "offline";
  try {
    const response = pTimeout(send(), {
      milliseconds: DEADLINE_MS[kind],
      message: new Problem(noResponse),
    });
    return await (kind === "read" ? whileOnline(response) : response);
  } catch (cause) {
    if (cause instanceof Problem) throw cause;
    throw new Problem(problemBehind(cause, noResponse), { cause });
  }
}

/** A read that hangs on a lost connection would hold up the one that follows a reconnect. */
function whileOnline<Result>(response: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) reject(new Problem("offline"));
    });
    void response.then(resolve, reject).finally(unsubscribe);
  });
}

/**
 * A write asks for this first. Firebase would otherwise hold the write until it has a token, and
 * send it long after the person was told that it had failed.
 */
export function freshToken(auth: Auth): Promise<string> {
  return request("beforeWrite", async () => (await signedInUser(auth)).getIdToken());
}

export async function signedInUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Problem("signInRequired");
  return auth.currentUser;
}
