import type { Problem, ProblemCode } from "@mashta/domain";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const ERROR_CODES: Partial<Record<ProblemCode, FunctionsErrorCode>> = {
  signInRequired: "unauthenticated",
  notAllowed: "permission-denied",
  ownCamp: "permission-denied",
  ownContent: "permission-denied",
  campGone: "not-found",
  reviewGone: "not-found",
  photoGone: "not-found",
  tooManyCamps: "resource-exhausted",
  tooManyPhotos: "resource-exhausted",
  dailyReviews: "resource-exhausted",
  dailyReports: "resource-exhausted",
  dailyPhotos: "resource-exhausted",
};

export function refusalOf({ code }: Problem): HttpsError {
  return new HttpsError(ERROR_CODES[code] ?? "invalid-argument", code, { problem: code });
}
