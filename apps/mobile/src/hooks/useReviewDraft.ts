import { Problem, type Review, type ReviewForm } from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { useEffect } from "react";
import { useStore } from "zustand";
import { usePhoneCache } from "../context/appContexts";
import { matchesForm, useOwnReview, useOwnReviewActions } from "./useOwnReview";

/** The user's saved review of a camp, with their unsaved changes on top. Those are persisted. */
export function useReviewDraft(campId: string) {
  const { unsavedReviews } = usePhoneCache();
  const actions = useOwnReviewActions(campId);
  const saved = useOwnReview(campId).data;
  const unsaved = useStore(unsavedReviews.store, ({ reviews }) =>
    reviews.find((review) => review.campId === campId),
  );

  const savedForm = { stars: saved?.stars ?? 0, comment: saved?.comment ?? "" };
  const savedRevision = saved?.revision ?? null;
  const draft = unsaved ?? { campId, revision: savedRevision, changes: {} };
  const form: ReviewForm = { ...savedForm, ...draft.changes };

  // A newer review is either this draft, whose save had no response, or another phone's work.
  const isOvertaken = draft.revision !== savedRevision;
  const hasChanges = isOvertaken ? !matchesForm(saved, form) : !isEqual(form, savedForm);

  useEffect(() => {
    if (unsaved && !hasChanges) unsavedReviews.remove(campId);
  }, [unsaved, hasChanges, unsavedReviews, campId]);

  const discard = () => unsavedReviews.remove(campId);

  function change(changes: Partial<ReviewForm>) {
    unsavedReviews.put({ ...draft, changes: { ...draft.changes, ...changes } });
  }

  async function save(sent: ReviewForm) {
    const { latest, isSaved } = await actions.save(sent, draft.revision);
    if (isSaved) return discard();
    // The author is now shown the newer review, so their next save may replace it.
    unsavedReviews.put({ ...draft, revision: latest?.revision ?? null });
    throw new Problem(latest && draft.revision === null ? "reviewExists" : "staleRevision");
  }

  async function remove(review: Review) {
    await actions.remove(review);
    discard();
  }

  return { saved, form, hasChanges, isOvertaken, change, discard, save, remove };
}
