import { z } from "zod";
import { accountSchema, accountSummarySchema, newAccountSchema } from "./account";
import { campSchema } from "./camp";
import { campFormSchema } from "./campForm";
import { idSchema } from "./ids";
import { LIMITS } from "./limits";
import { reasonField, targetRefSchema } from "./moderation";
import {
  albumPhotoSchema,
  campPhotoSchema,
  captionField,
  storageKeySchema,
  uploadStateSchema,
} from "./photo";
import { replyField, reviewFormSchema, reviewSchema } from "./review";

export const FUNCTIONS_REGION = "me-central1";

const nothing = z.strictObject({});
const oneCamp = z.strictObject({ campId: idSchema });
const oneReview = z.strictObject({ reviewId: idSchema });
const oneUser = z.strictObject({ userId: idSchema });
const oneCampPhoto = oneCamp.extend({ photoId: idSchema });
const oneAlbumPhoto = z.strictObject({ photoId: idSchema });
/** The revision that a save was made from. It is 0 for what has never been saved. */
const revision = z.int().min(0);
const edge = z.int().min(1).max(LIMITS.photoLongEdge);
const photoIds = z.array(idSchema).max(LIMITS.photosPerCamp);
/** What `MediaStore.put` returned. Without it, the photo keeps its reserved key. */
const storageKey = storageKeySchema.optional();

/** A reply is not hidden but removed, with `deleteReply`. */
const hideable = targetRefSchema.extend({
  targetKind: targetRefSchema.shape.targetKind.exclude(["reply"]),
});

const campAndPhotos = z.object({ camp: campSchema, photos: z.array(campPhotoSchema) });

/**
 * The callable functions: what each takes and what it returns. A response is the final state.
 * Every call is safe to repeat, though a repeated save is refused with `staleRevision`.
 */
export const CALLS = {
  createAccount: { takes: newAccountSchema, gives: accountSchema },
  becomeManager: { takes: nothing, gives: accountSchema },
  deleteAccount: { takes: nothing, gives: z.null() },

  saveCamp: {
    takes: oneCamp.extend({ revision, form: campFormSchema }),
    gives: campSchema,
  },
  setCampPaused: { takes: oneCamp.extend({ revision, paused: z.boolean() }), gives: campSchema },
  confirmCamp: { takes: oneCamp, gives: campSchema },
  deleteCamp: { takes: oneCamp.extend({ revision }), gives: z.null() },

  saveReview: {
    takes: oneCamp.extend({ ...reviewFormSchema.shape, revision }),
    gives: z.object({ camp: campSchema, review: reviewSchema }),
  },
  /** Returns the camp, or null when the caller may no longer read it. */
  deleteReview: { takes: oneCamp.extend({ revision }), gives: campSchema.nullable() },
  saveReply: { takes: oneReview.extend({ reply: replyField, revision }), gives: reviewSchema },
  deleteReply: { takes: oneReview.extend({ revision }), gives: reviewSchema },

  reserveCampPhoto: {
    takes: oneCampPhoto.extend({ width: edge, height: edge }),
    gives: campPhotoSchema,
  },
  settleCampPhoto: {
    takes: oneCampPhoto.extend({ uploadState: uploadStateSchema.exclude(["pending"]), storageKey }),
    gives: campAndPhotos,
  },
  /** `previousIds` is the order that the move was made from. */
  reorderCampPhotos: {
    takes: oneCamp.extend({ photoIds, previousIds: photoIds.default([]) }),
    gives: campAndPhotos,
  },
  deleteCampPhoto: { takes: oneCampPhoto, gives: campAndPhotos },

  reserveAlbumPhoto: { takes: oneAlbumPhoto, gives: z.object({ storageKey: z.string() }) },
  addAlbumPhoto: {
    takes: oneAlbumPhoto.extend({ caption: captionField, storageKey }),
    gives: albumPhotoSchema,
  },
  deleteAlbumPhoto: { takes: oneAlbumPhoto, gives: z.null() },

  reportTarget: { takes: targetRefSchema.extend({ reason: reasonField }), gives: z.null() },
  hideTarget: { takes: hideable.extend({ reason: reasonField }), gives: z.null() },
  unhideTarget: { takes: hideable, gives: z.null() },
  /** `newestSeenAt` is the `createdAt` of the newest report that the supervisor has read. */
  dismissReports: {
    takes: targetRefSchema.extend({ newestSeenAt: z.number() }),
    gives: z.null(),
  },
  /** `revision` is the one that the supervisor looked at. */
  approveCamp: { takes: oneCamp.extend({ revision }), gives: z.null() },
  suspendAccount: { takes: oneUser.extend({ reason: reasonField }), gives: z.null() },
  liftSuspension: { takes: oneUser, gives: z.null() },
  /** Leaves out the accounts that have been deleted. */
  describeAccounts: {
    takes: z.strictObject({ userIds: z.array(idSchema).max(50) }),
    gives: z.array(accountSummarySchema),
  },
};

export type CallName = keyof typeof CALLS;
/** What the phone sends. */
export type CallInput<Name extends CallName> = z.input<(typeof CALLS)[Name]["takes"]>;
/** What the function works with, after parsing. */
export type CallData<Name extends CallName> = z.output<(typeof CALLS)[Name]["takes"]>;
export type CallResult<Name extends CallName> = z.output<(typeof CALLS)[Name]["gives"]>;
