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
  repliedAt: z.number().nullable().default(null),
  replyReported: z.boolean().default(false),
  status: z.enum(["visible", "hidden"]),
  hiddenBy: z.enum(["supervisor", "suspension"]).nullable().default(null),
  hiddenReason: z.string().nullable(),
  reported: z.boolean(),
  createdAt: z.number(),
  /** When the stars or the comment last changed. */
  updatedAt: z.number(),
  /** Raised by each of the author's saves. A save names the revision that it was made from. */
  revision: z.int().default(1),
});
export type Review = z.infer<typeof reviewSchema>;

export function isEdited(review: Review): boolean {
  return review.updatedAt > review.createdAt;
}

export function isEditedSinceReply({ updatedAt, repliedAt }: Review): boolean {
  return repliedAt !== null && updatedAt > repliedAt;
}

/** `deletedReviews/{campId}_{authorId}`: the tombstone that the author's next review starts from. */
export const deletedReviewSchema = reviewSchema.pick({
  campId: true,
  authorId: true,
  revision: true,
  replyRevision: true,
  hiddenReason: true,
});

export const reviewFormSchema = z.strictObject({
  stars: z.int("starsRequired").min(1, "starsRequired").max(5, "starsRequired"),
  comment: paragraphsField({ max: LIMITS.commentMax, problem: "commentTooLong" }),
});
export type ReviewForm = z.input<typeof reviewFormSchema>;

export const replyField = paragraphsField({ min: 1, max: LIMITS.replyMax, problem: "replyLength" });
