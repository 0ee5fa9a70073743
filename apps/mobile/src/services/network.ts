import { DEADLINE_MS, Problem, problemCodeSchema, type ProblemCode } from "@mashta/domain";
import { onlineManager } from "@tanstack/react-query";
import type { Auth } from "firebase/auth";
import pTimeout from "p-timeout";
import { z } from "zod";

/** How Firestore, Functions and Auth each report a request that got no answer. */
const NO_ANSWER_CODES = [
  "unknown",
  "unavailable",
  "functions/internal",
  "functions/unavailable",
  "functions/deadline-exceeded",
  "auth/network-request-failed",
];

const PROBLEM_BY_FIREBASE_CODE: Record<string, ProblemCode> = {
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

function problemBehind(error: unknown, noAnswer: ProblemCode): ProblemCode {
  const known = firebaseErrorSchema.safeParse(error).data;
  if (!known) return "unexpected";
  if (NO_ANSWER_CODES.includes(known.code)) return noAnswer;
  return known.details?.problem ?? PROBLEM_BY_FIREBASE_CODE[known.code] ?? "unexpected";
}

/** Every request goes through here: it has a deadline, and fails only with a `Problem`. */
export async function request<Result>(
  kind: keyof typeof DEADLINE_MS,
  send: () => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new Problem("offline");
  // A write that gets no answer may still have arrived, so it is not simply "offline".
  const noAnswer = kind === "read" ? "offline" : "timedOut";
  try {
    return await pTimeout(send(), {
      milliseconds: DEADLINE_MS[kind],
      message: new Problem(noAnswer),
    });
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem(problemBehind(cause, noAnswer), { cause });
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
