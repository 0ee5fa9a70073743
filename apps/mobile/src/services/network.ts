import { DEADLINE_MS, Problem, problemCodeSchema, type ProblemCode } from "@mashta/domain";
import { onlineManager } from "@tanstack/react-query";
import type { Auth } from "firebase/auth";
import pTimeout from "p-timeout";
import { z } from "zod";

const PROBLEM_BY_FIREBASE_CODE: Record<string, ProblemCode> = {
  // How Firestore, Functions and Auth each report a request that reached no server.
  unknown: "offline",
  unavailable: "offline",
  "functions/internal": "offline",
  "functions/unavailable": "offline",
  "auth/network-request-failed": "offline",

  "functions/deadline-exceeded": "timedOut",
  "permission-denied": "notAllowed",
  "functions/unauthenticated": "signInRequired",
  "auth/user-token-expired": "signInRequired",
  "auth/user-disabled": "notAllowed",
  "auth/email-already-in-use": "emailInUse",
  "auth/invalid-email": "emailInvalid",
  "auth/weak-password": "passwordLength",
  "auth/password-does-not-meet-requirements": "passwordLength",
  "auth/invalid-credential": "wrongCredentials",
  "auth/wrong-password": "wrongCredentials",
  "auth/user-not-found": "wrongCredentials",
  "auth/too-many-requests": "tooManyAttempts",
};

export const refusalSchema = z.object({ problem: problemCodeSchema });

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: refusalSchema.optional().catch(undefined),
});

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const known = firebaseErrorSchema.safeParse(error).data;
  const code = known && (known.details?.problem ?? PROBLEM_BY_FIREBASE_CODE[known.code]);
  return new Problem(code ?? "unexpected", { cause: error });
}

/** Every request goes through here: it has a deadline, and fails only with a `Problem`. */
export async function request<Result>(
  kind: keyof typeof DEADLINE_MS,
  send: () => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new Problem("offline");
  try {
    // A write that gets no answer may still have arrived, so it is not simply "offline".
    const noAnswer = new Problem(kind === "read" ? "offline" : "timedOut");
    return await pTimeout(send(), { milliseconds: DEADLINE_MS[kind], message: noAnswer });
  } catch (error) {
    throw asProblem(error);
  }
}

/**
 * A write asks for this first. Firebase would otherwise hold the write until it has a token, and
 * send it long after the person was told that it had failed.
 */
export function freshToken(auth: Auth): Promise<string> {
  return request("read", async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Problem("signInRequired");
    return auth.currentUser.getIdToken();
  });
}
