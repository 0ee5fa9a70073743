import { z } from "zod";
import { accountSchema, newAccountSchema } from "./account";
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
const oneCampPhoto = oneCamp.extend({ photoId: idSchema });
const oneAlbumPhoto = z.strictObject({ photoId: idSchema });
/** The revision that a save was made from. It is 0 for what has never been saved. */
const revision = z.int().min(0).optional();
const edge = z.int().min(1).max(LIMITS.photoLongEdge);
const photoIds = z.array(idSchema).max(LIMITS.photosPerCamp);
/** What `MediaStore.put` returned. Without it, the photo keeps its reserved key. */
const storageKey = storageKeySchema.optional();

const campAndPhotos = z.object({ camp: campSchema, photos: z.array(campPhotoSchema) });

/**
 * The callable functions: what each takes and what it answers. An answer is the final state, so
 * the phone shows it without reading again. Every call is safe to repeat.
 */
export const CALLS = {
  createAccount: { takes: newAccountSchema, gives: accountSchema },
  becomeManager: { takes: nothing, gives: accountSchema },
  deleteAccount: { takes: nothing, gives: z.null() },

  saveCamp: {
    takes: oneCamp.extend({ isNew: z.boolean().optional(), revision, form: campFormSchema }),
    gives: campSchema,
  },
  confirmCamp: { takes: oneCamp, gives: campSchema },
  deleteCamp: { takes: oneCamp, gives: z.null() },

  saveReview: {
    takes: oneCamp.extend({ ...reviewFormSchema.shape, revision }),
    gives: z.object({ camp: campSchema, review: reviewSchema }),
  },
  /** Answers with the camp, or with null when the caller may no longer read it. */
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
  hideTarget: { takes: targetRefSchema.extend({ reason: reasonField }), gives: z.null() },
  unhideTarget: { takes: targetRefSchema, gives: z.null() },
  dismissReports: { takes: targetRefSchema, gives: z.null() },
};

export type CallName = keyof typeof CALLS;
/** What the phone sends. */
export type CallInput<Name extends CallName> = z.input<(typeof CALLS)[Name]["takes"]>;
/** What the function works with, after parsing. */
export type CallData<Name extends CallName> = z.output<(typeof CALLS)[Name]["takes"]>;
export type CallResult<Name extends CallName> = z.output<(typeof CALLS)[Name]["gives"]>;
