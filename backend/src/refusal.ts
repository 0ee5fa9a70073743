import type { Problem, ProblemCode } from "@mashta/domain";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const ERROR_CODES: Partial<Record<ProblemCode, FunctionsErrorCode>> = {
  signInRequired: "unauthenticated",
  notAllowed: "permission-denied",
  accountUnfinished: "failed-precondition",
  accountSuspended: "permission-denied",
  supervisorNotSuspendable: "permission-denied",
  ownContentDecision: "permission-denied",
  ownCamp: "permission-denied",
  ownContent: "permission-denied",
  accountGone: "not-found",
  campGone: "not-found",
  reviewGone: "not-found",
  photoGone: "not-found",
  staleRevision: "aborted",
  tooManyCamps: "resource-exhausted",
  tooManyPhotos: "resource-exhausted",
  dailyCamps: "resource-exhausted",
  dailyReviews: "resource-exhausted",
  dailyReports: "resource-exhausted",
  dailyPhotos: "resource-exhausted",
};

export function refusalOf({ code }: Problem): HttpsError {
  return new HttpsError(ERROR_CODES[code] ?? "invalid-argument", code, { problem: code });
}
