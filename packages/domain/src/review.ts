import { z } from "zod";
import { paragraphsField } from "./fields";
import { LIMITS } from "./limits";

/** `reviews/{campId}_{authorId}` */
export const reviewSchema = z.object({
  id: z.string(),
  campId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  stars: z.int(),
  comment: z.string(),
  /** The camp owner's answer. */
  reply: z.string().nullable(),
  status: z.enum(["visible", "hidden"]),
  hiddenReason: z.string().nullable(),
  reported: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewFormSchema = z.strictObject({
  stars: z.int("starsRequired").min(1, "starsRequired").max(5, "starsRequired"),
  comment: paragraphsField({ max: LIMITS.commentMax, problem: "commentTooLong" }),
});
export type ReviewForm = z.input<typeof reviewFormSchema>;

export const replyField = paragraphsField({ min: 1, max: LIMITS.replyMax, problem: "replyLength" });
