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
  /** The camp owner's reply. */
  reply: z.string().nullable(),
  /** Raised each time that the reply is saved or deleted. */
  replyRevision: z.int().default(0),
  status: z.enum(["visible", "hidden"]),
  hiddenReason: z.string().nullable(),
  reported: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** Raised by each of the author's saves. A save names the revision that it was made from. */
  revision: z.int().default(1),
});
export type Review = z.infer<typeof reviewSchema>;

/** `deletedReviews/{campId}_{authorId}`. The author's next review is made from its revision. */
export const deletedReviewSchema = z.object({
  campId: z.string(),
  authorId: z.string(),
  revision: z.int(),
});

export const reviewFormSchema = z.strictObject({
  stars: z.int("starsRequired").min(1, "starsRequired").max(5, "starsRequired"),
  comment: paragraphsField({ max: LIMITS.commentMax, problem: "commentTooLong" }),
});
export type ReviewForm = z.input<typeof reviewFormSchema>;

export const replyField = paragraphsField({ min: 1, max: LIMITS.replyMax, problem: "replyLength" });
