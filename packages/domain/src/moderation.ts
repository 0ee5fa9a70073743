import { z } from "zod";
import { paragraphsField } from "./fields";
import { idSchema } from "./ids";
import { LIMITS } from "./limits";

/** A camp or a review, as the subject of a report or of a supervisor's decision. */
export const targetRefSchema = z.strictObject({
  targetKind: z.enum(["camp", "review"]),
  targetId: idSchema,
});
export type TargetRef = z.infer<typeof targetRefSchema>;

/** `reports/{targetId}_{reporterId}` */
export const reportSchema = z.object({
  ...targetRefSchema.shape,
  id: z.string(),
  campId: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  /** True until a supervisor hides the target or dismisses its reports. */
  open: z.boolean(),
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export const reasonField = paragraphsField({
  min: 1,
  max: LIMITS.reasonMax,
  problem: "reasonLength",
});
