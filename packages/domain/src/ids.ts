import { z } from "zod";

/** Safe as one segment of a document path or a URL. Firestore reserves ids that start with "__". */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A camp's id starts with its owner's, so nobody else can take over a deleted camp's links. */
export function campIdFor(ownerId: string, randomPart: string): string {
  return `${ownerId}-${randomPart}`;
}

/** The random part has no "_", so a camp's id can never be that of a review. */
export function isCampIdOf(ownerId: string, campId: string): boolean {
  const prefix = campIdFor(ownerId, "");
  return campId.startsWith(prefix) && /^[A-Za-z0-9-]{1,40}$/.test(campId.slice(prefix.length));
}

export function reviewIdFor(campId: string, authorId: string): string {
  return `${campId}_${authorId}`;
}
