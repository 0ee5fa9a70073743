import { z } from "zod";
import { paragraphsField } from "./fields";
import { idSchema } from "./ids";
import { LIMITS } from "./limits";

/** The subject of a report or of a supervisor's decision. A reply has its review's id. */
export const targetRefSchema = z.strictObject({
  targetKind: z.enum(["camp", "review", "reply"]),
  targetId: idSchema,
});
export type TargetRef = z.infer<typeof targetRefSchema>;

/** `reports/{id}`. Each person has one per target. */
export const reportSchema = z.object({
  ...targetRefSchema.shape,
  id: z.string(),
  campId: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  /** The same person's other reasons since the report was opened, the last to arrive first. */
  otherReasons: z.array(z.string()).default([]),
  /** True until a supervisor hides or removes the target, or dismisses its reports. */
  open: z.boolean(),
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

/** `suspensions/{uid}`. It outlasts a deleted account for as long as it holds phone numbers. */
export const suspensionSchema = z.object({
  id: z.string(),
  /** Null once the account is deleted. */
  displayName: z.string().nullable(),
  reason: z.string(),
  /** The held numbers, except those that were only on drafts, which are private. */
  phones: z.array(z.string()),
  supervisorId: z.string(),
  /** Any state but "suspended" is an unfinished run, which the same call finishes. */
  state: z.enum(["suspending", "suspended", "lifting"]),
  createdAt: z.number(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const reasonField = paragraphsField({
  min: 1,
  max: LIMITS.reasonMax,
  problem: "reasonLength",
});
