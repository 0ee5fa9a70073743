import type { Camp } from "./camp";
import type { Target } from "./moderation";
import type { Review } from "./review";

/** What can be reported and hidden. */
export type Post = Camp | Review;

export function isReview(post: Post): post is Review {
  return "authorId" in post;
}

export function campIdOf(post: Post): string {
  return isReview(post) ? post.campId : post.id;
}

export function targetOf(post: Post): Target {
  return { targetKind: isReview(post) ? "review" : "camp", targetId: post.id };
}
