import type { Camp } from "./camp";
import type { TargetRef } from "./moderation";
import type { Review } from "./review";

/** What can be reported and hidden. */
export type Target = Camp | Review;

export function isReview(target: Target): target is Review {
  return "authorId" in target;
}

export function campIdOf(target: Target): string {
  return isReview(target) ? target.campId : target.id;
}

export function targetRefOf(target: Target): TargetRef & { targetKind: "camp" | "review" } {
  return { targetKind: isReview(target) ? "review" : "camp", targetId: target.id };
}

export function replyRefOf(review: Review): TargetRef {
  return { targetKind: "reply", targetId: review.id };
}

export function reportIdFor({ targetKind, targetId }: TargetRef, reporterId: string): string {
  return targetKind === "reply" ? `${targetId}_reply_${reporterId}` : `${targetId}_${reporterId}`;
}
