import { problemCodeSchema, type ProblemCode } from "@mashta/domain";
import { z } from "zod";

const PROBLEM_BY_FIREBASE_CODE: Record<string, ProblemCode> = {
  "permission-denied": "notAllowed",
  "failed-precondition": "staleRevision",
  "deadline-exceeded": "serverError",
  internal: "serverError",
  "resource-exhausted": "serverError",
  unavailable: "serverError",
  unknown: "serverError",

  "functions/unauthenticated": "signInRequired",
  "functions/deadline-exceeded": "serverError",
  "functions/internal": "serverError",
  "functions/resource-exhausted": "serverError",
  "functions/unavailable": "serverError",
  "functions/unknown": "serverError",

  "auth/user-token-expired": "signInRequired",
  "auth/user-disabled": "notAllowed",
  "auth/email-already-in-use": "emailInUse",
  // Only a registration that is tried again, much later and with another password, gets this.
  "auth/requires-recent-login": "emailInUse",
  // Thrown when the app blocks a sign-in that was abandoned or timed out.
  "auth/login-blocked": "signInRequired",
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
  message: z.string(),
  details: refusalSchema.optional().catch(undefined),
});

function gotNoResponse({ code, message }: z.infer<typeof firebaseErrorSchema>): boolean {
  // Functions calls both a crash and a lost connection "internal". Only the HTTP status at the end
  // of the message tells them apart: it is 0 with no response, and 200 with half of one.
  if (code === "functions/internal") return !/\[[45]\d\d\]$/.test(message);
  // Firestore calls both a lost connection and its own HTTP 500 "unknown".
  if (code === "unknown") return !/internal/i.test(message);
  return code === "auth/network-request-failed";
}

/** The problem that an error from Firestore, Functions or Auth stands for. */
export function problemBehind(error: unknown, noResponse: ProblemCode): ProblemCode {
  const known = firebaseErrorSchema.safeParse(error).data;
  if (!known) return "unexpected";
  if (gotNoResponse(known)) return noResponse;
  return known.details?.problem ?? PROBLEM_BY_FIREBASE_CODE[known.code] ?? "unexpected";
}
