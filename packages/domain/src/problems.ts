import { z } from "zod";

/** Every reason for which a form or the server says no. The app translates each one. */
export const problemCodeSchema = z.enum([
  // What was typed
  "invalidInput",
  "emailInvalid",
  "passwordRequired",
  "passwordLength",
  "displayNameLength",
  "campNameLength",
  "priceInvalid",
  "priceAmbiguous",
  "priceOutOfRange",
  "capacityInvalid",
  "phoneInvalid",
  "addressTooLong",
  "cityTooLong",
  "tooManyFacilities",
  "tooManyFeatures",
  "tagLength",
  "descriptionTooLong",
  "starsRequired",
  "commentTooLong",
  "replyLength",
  "reasonLength",
  "captionTooLong",
  "mapLinkShort",
  "mapLinkNoPin",
  "mapLinkUnreadable",
  "spotAbroad",

  // Who is asking
  "signInRequired",
  "notAllowed",
  "emailInUse",
  "wrongCredentials",
  "wrongPassword",
  "accountUnfinished",
  "accountSuspended",
  "supervisorNotSuspendable",
  "ownContentDecision",
  "tooManyAttempts",
  "ownCamp",
  "ownContent",

  // What it is about
  "accountGone",
  "campGone",
  "reviewGone",
  "reviewExists",
  "photoGone",
  "staleRevision",

  // Limits
  "tooManyCamps",
  "tooManyPhotos",
  "tooManyBlocked",
  "tooManySaved",
  "dailyCamps",
  "dailyReviews",
  "dailyReports",
  "dailyPhotos",

  // Image files
  "imageTooLarge",
  "imageTooManyPixels",
  "originalTooLarge",
  "photoFileMissing",
  "photosOfDeletedCamp",
  "imageCutShort",
  "notAnImage",

  // The phone
  "cameraDenied",
  "libraryFailed",
  "locationDenied",
  "locationUnknown",
  "noAppForLink",
  "storageFailed",

  // The network
  "offline",
  "timedOut",
  "serverError",
  "unexpected",
]);
export type ProblemCode = z.infer<typeof problemCodeSchema>;

/** A refusal with a known cause. A callable function sends it as `details: { problem: code }`. */
export class Problem extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, options?: ErrorOptions) {
    super(code, options);
    this.name = "Problem";
    this.code = code;
  }
}

/** Our schemas use problem codes as their messages. Any other message is zod's own. */
export function problemOfMessage(message: string | undefined): ProblemCode {
  return problemCodeSchema.catch("invalidInput").parse(message);
}

export function problemOf(error: unknown): ProblemCode {
  return error instanceof Problem ? error.code : "unexpected";
}

/** Whether a failed write may have landed. Otherwise it was refused, or never left the phone. */
export function mayHaveLanded(error: unknown): boolean {
  return ["timedOut", "serverError", "unexpected"].includes(problemOf(error));
}

/** For a promise's `catch`: whatever went wrong becomes this problem. */
export function failAs(code: ProblemCode) {
  return (cause: unknown): never => {
    throw new Problem(code, { cause });
  };
}
