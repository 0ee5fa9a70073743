import { Problem, mayHaveLanded, type Review, type ReviewForm } from "@mashta/domain";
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
  const draft = unsaved ?? { campId, revision: savedRevision, changes: {}, wasSent: false };
  const form: ReviewForm = { ...savedForm, ...draft.changes };

  // A newer review is either this draft, whose save had no response, or another phone's work.
  const isOvertaken = draft.revision !== savedRevision;
  const differs = isOvertaken ? !matchesForm(saved, form) : !isEqual(form, savedForm);
  const mayStillLand = draft.wasSent && !isOvertaken;
  const isUnfinished = differs || mayStillLand;

  useEffect(() => {
    if (unsaved && !isUnfinished) unsavedReviews.remove(campId);
  }, [unsaved, isUnfinished, unsavedReviews, campId]);

  const discard = () => unsavedReviews.remove(campId);

  function change(changes: Partial<ReviewForm>) {
    unsavedReviews.put({ ...draft, changes: { ...draft.changes, ...changes } });
  }

  async function send() {
    // Recorded first, since the app may be killed before the response arrives.
    unsavedReviews.put({ ...draft, wasSent: true });
    try {
      return await actions.save(form, draft.revision);
    } catch (error) {
      if (!mayHaveLanded(error)) unsavedReviews.put(draft);
      throw error;
    }
  }

  async function save() {
    const { latest, hasSucceeded } = await send();
    if (hasSucceeded) return discard();
    // The author is now shown the newer review, so their next save may replace it.
    unsavedReviews.put({ ...draft, revision: latest?.revision ?? null, wasSent: false });
    throw new Problem(latest && draft.revision === null ? "reviewExists" : "staleRevision");
  }

  async function remove(review: Review) {
    await actions.remove(review);
    discard();
  }

  return { saved, form, isUnfinished, isOvertaken, mayStillLand, change, discard, save, remove };
}
