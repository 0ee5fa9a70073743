import { z } from "zod";
import { lineField, rawText } from "./fields";
import { LIMITS } from "./limits";
import { cleanLine, latinDigits } from "./text";

const roleSchema = z.enum(["camper", "manager", "supervisor"]);
export type Role = z.infer<typeof roleSchema>;

/** `users/{uid}` */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  /** The names of blocked reviewers, by their ids. */
  blockedUsers: z.record(z.string(), z.string().catch("")),
  /** What counts against the daily limits on `day`, a date in Saudi time. */
  today: z.object({
    day: z.string(),
    reviews: z.int(),
    reports: z.int(),
    photos: z.int(),
    camps: z.int().default(0),
  }),
  /** Its camps that a supervisor hid, even deleted ones. If any, its new camps need approval. */
  hiddenCampIds: z.array(z.string()).default([]),
  /** The phone number that each of those camps had when it was hidden, by camp id. */
  hiddenCampPhones: z.record(z.string(), z.string()).default({}),
  /** A suspended account can only read, and delete itself. */
  suspended: z.object({ reason: z.string() }).nullable().default(null),
  /** Raised by each of the user's direct writes. */
  editCount: z.number().optional(),
  deleting: z.boolean(),
  createdAt: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

/** All that a supervisor learns about somebody else's account. */
export const accountSummarySchema = accountSchema
  .pick({ id: true, displayName: true, role: true, createdAt: true })
  .extend({ suspended: z.boolean(), hiddenCampCount: z.int() });
export type AccountSummary = z.infer<typeof accountSummarySchema>;

const emailField = rawText("emailInvalid")
  .transform((text) => latinDigits(cleanLine(text)).toLowerCase())
  .pipe(z.email("emailInvalid").max(254, "emailInvalid"));

export const displayNameFormSchema = z.strictObject({
  displayName: lineField({
    min: LIMITS.displayNameMin,
    max: LIMITS.displayNameMax,
    problem: "displayNameLength",
  }),
});

export const newAccountSchema = displayNameFormSchema.extend({
  role: roleSchema.exclude(["supervisor"]),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const registrationSchema = newAccountSchema.extend({
  email: emailField,
  password: z
    .string()
    .min(LIMITS.passwordMin, "passwordLength")
    .max(LIMITS.passwordMax, "passwordLength"),
});
export type Registration = z.infer<typeof registrationSchema>;

export const emailFormSchema = z.strictObject({ email: emailField });

export const passwordFormSchema = z.strictObject({
  password: z.string().min(1, "passwordRequired"),
});

export const credentialsSchema = emailFormSchema.extend(passwordFormSchema.shape);
export type Credentials = z.infer<typeof credentialsSchema>;
