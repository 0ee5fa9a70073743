import { Problem, mayHaveLanded, type Review, type ReviewForm } from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "../context/appContexts";
import { matchesForm, useOwnReview, useOwnReviewActions } from "./useOwnReview";

/** The user's saved review of a camp, with their unsaved changes on top. Those are persisted. */
export function useEditedReview(campId: string) {
  const { unsavedReviews } = useStores();
  const actions = useOwnReviewActions(campId);
  const saved = useOwnReview(campId).data;
  const stored = useStore(unsavedReviews.store, ({ reviews }) =>
    reviews.find((review) => review.campId === campId),
  );

  const savedForm = { stars: saved?.stars ?? 0, comment: saved?.comment ?? "" };
  const savedRevision = saved?.revision ?? null;
  const unsaved = stored ?? { campId, revision: savedRevision, changes: {}, wasSent: false };
  const form: ReviewForm = { ...savedForm, ...unsaved.changes };

  // A newer review is either this form, whose save had no response, or another phone's work.
  const isOvertaken = unsaved.revision !== savedRevision;
  const differs = isOvertaken ? !matchesForm(saved, form) : !isEqual(form, savedForm);
  const mayStillLand = unsaved.wasSent && !isOvertaken;
  const isUnfinished = differs || mayStillLand;

  useEffect(() => {
    if (stored && !isUnfinished) unsavedReviews.remove(campId);
  }, [stored, isUnfinished, unsavedReviews, campId]);

  const discard = () => unsavedReviews.remove(campId);

  function change(changes: Partial<ReviewForm>) {
    unsavedReviews.put({ ...unsaved, changes: { ...unsaved.changes, ...changes } });
  }

  async function send() {
    // Recorded first, since the app may be killed before the response arrives.
    unsavedReviews.put({ ...unsaved, wasSent: true });
    try {
      return await actions.save(form, unsaved.revision);
    } catch (error) {
      if (!mayHaveLanded(error)) unsavedReviews.put(unsaved);
      throw error;
    }
  }

  async function save() {
    const { latest, hasSucceeded } = await send();
    if (hasSucceeded) return discard();
    // The author is now shown the newer review, so their next save may replace it.
    unsavedReviews.put({ ...unsaved, revision: latest?.revision ?? null, wasSent: false });
    throw new Problem(latest && unsaved.revision === null ? "reviewExists" : "staleRevision");
  }

  async function remove(review: Review) {
    await actions.remove(review);
    discard();
  }

  return { saved, form, isUnfinished, isOvertaken, mayStillLand, change, discard, save, remove };
}
