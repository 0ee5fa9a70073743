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
/** How many decisions about its subject there were when a supervisor made this one. */
const decisionCount = z.int().min(0);
const edge = z.int().min(1).max(LIMITS.photoLongEdge);
const photoIds = z.array(idSchema).max(LIMITS.photosPerCamp);
/** What `MediaStore.put` returned. Without it, the photo keeps its reserved key. */
const storageKey = storageKeySchema.optional();

/** A reply is not hidden but removed, with `removeReply`. */
const hideable = targetRefSchema.extend({
  targetKind: targetRefSchema.shape.targetKind.exclude(["reply"]),
});

/** What hides a target even after it was unhidden or approved, if anything does. */
const stillHiddenBy = campSchema.shape.hiddenBy;
const campAndPhotos = z.object({ camp: campSchema, photos: z.array(campPhotoSchema) });

/**
 * The callable functions: what each takes and what it returns. A response is the final state.
 * Every call is safe to repeat, though a repeated save is refused with `staleRevision`.
 */
export const CALLS = {
  createAccount: { input: newAccountSchema, output: accountSchema },
  becomeManager: { input: nothing, output: accountSchema },
  deleteAccount: { input: nothing, output: z.null() },

  saveCamp: {
    input: oneCamp.extend({ revision, form: campFormSchema }),
    output: campSchema,
  },
  setCampPaused: { input: oneCamp.extend({ revision, paused: z.boolean() }), output: campSchema },
  confirmCamp: { input: oneCamp, output: campSchema },
  deleteCamp: { input: oneCamp.extend({ revision }), output: z.null() },

  saveReview: {
    input: oneCamp.extend({ ...reviewFormSchema.shape, revision }),
    output: z.object({ camp: campSchema, review: reviewSchema }),
  },
  /** Returns the camp, or null when the caller may no longer read it. */
  deleteReview: { input: oneCamp.extend({ revision }), output: campSchema.nullable() },
  saveReply: { input: oneReview.extend({ reply: replyField, revision }), output: reviewSchema },
  deleteReply: { input: oneReview.extend({ revision }), output: reviewSchema },

  reserveCampPhoto: {
    input: oneCampPhoto.extend({ width: edge, height: edge }),
    output: campPhotoSchema,
  },
  settleCampPhoto: {
    input: oneCampPhoto.extend({ uploadState: uploadStateSchema.exclude(["pending"]), storageKey }),
    output: campAndPhotos,
  },
  /** `revision` is the camp's `photoOrderRevision`. */
  reorderCampPhotos: { input: oneCamp.extend({ photoIds, revision }), output: campAndPhotos },
  deleteCampPhoto: { input: oneCampPhoto, output: campAndPhotos },

  reserveAlbumPhoto: { input: oneAlbumPhoto, output: z.object({ storageKey: z.string() }) },
  addAlbumPhoto: {
    input: oneAlbumPhoto.extend({ caption: captionField, storageKey }),
    output: albumPhotoSchema,
  },
  deleteAlbumPhoto: { input: oneAlbumPhoto, output: z.null() },

  reportTarget: { input: targetRefSchema.extend({ reason: reasonField }), output: z.null() },
  hideTarget: { input: hideable.extend({ reason: reasonField, decisionCount }), output: z.null() },
  /** `revision` is the one that the supervisor looked at. */
  unhideTarget: { input: hideable.extend({ revision, decisionCount }), output: stillHiddenBy },
  removeReply: { input: oneReview.extend({ revision }), output: reviewSchema },
  /** `newestSeenAt` is the `createdAt` of the newest report that the supervisor has read. */
  dismissReports: {
    input: targetRefSchema.extend({ newestSeenAt: z.number() }),
    output: z.null(),
  },
  /** `revision` is the one that the supervisor looked at. */
  approveCamp: { input: oneCamp.extend({ revision }), output: stillHiddenBy },
  suspendAccount: {
    input: oneUser.extend({ reason: reasonField, decisionCount }),
    output: z.null(),
  },
  liftSuspension: { input: oneUser.extend({ decisionCount }), output: z.null() },
  /** Leaves out the accounts that have been deleted. */
  describeAccounts: {
    input: z.strictObject({ userIds: z.array(idSchema).max(50) }),
    output: z.array(accountSummarySchema),
  },
};

export type CallName = keyof typeof CALLS;
/** What the phone sends. */
export type CallInput<Name extends CallName> = z.input<(typeof CALLS)[Name]["input"]>;
/** What the function works with, after parsing. */
export type CallData<Name extends CallName> = z.output<(typeof CALLS)[Name]["input"]>;
export type CallResult<Name extends CallName> = z.output<(typeof CALLS)[Name]["output"]>;
