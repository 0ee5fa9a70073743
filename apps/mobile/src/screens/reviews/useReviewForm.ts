import { problemOf, problemOfMessage, reviewFormSchema, type ReviewForm } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../context/ToastContext";
import { matchesForm } from "../../hooks/useOwnReview";
import { useReviewDraft } from "../../hooks/useReviewDraft";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";

function problemIn(form: ReviewForm, field: keyof ReviewForm) {
  const issue = reviewFormSchema.shape[field].safeParse(form[field]).error?.issues[0];
  return issue && problemOfMessage(issue.message);
}

/** Checks and saves the review, and guards the screen against being left too early. */
export function useReviewForm(campId: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const draft = useReviewDraft(campId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  /** A save that got no response. It can still arrive while the review stays at its revision. */
  const [stalledSave, setStalledSave] = useState<{ revision: number | undefined }>();
  const mayStillArrive =
    stalledSave !== undefined && stalledSave.revision === draft.saved?.revision;

  const mutation = useMutation({
    mutationFn: draft.save,
    onError(error) {
      if (problemOf(error) === "timedOut") setStalledSave({ revision: draft.saved?.revision });
    },
  });
  const failure = mutation.error && problemOf(mutation.error);
  const hasArrived = mutation.isError && matchesForm(draft.saved, mutation.variables);

  const leave = useLeaveGuard({
    hasChanges: draft.hasChanges,
    isSaving: mutation.isPending,
    hint: t(mayStillArrive ? "leaving.unknownHint" : "reviews.keepHint"),
    canKeep: true,
    onDiscard: draft.discard,
  });

  function submit() {
    setIsSubmitted(true);
    if (!reviewFormSchema.safeParse(draft.form).success) return;
    mutation.mutate(draft.form, {
      onSuccess() {
        toast(t("reviews.saved"));
        leave();
      },
    });
  }

  return {
    draft,
    submit,
    leave,
    problems: {
      stars: isSubmitted ? problemIn(draft.form, "stars") : undefined,
      comment: problemIn(draft.form, "comment"),
    },
    saving: {
      isPending: mutation.isPending,
      error: hasArrived ? null : mutation.error,
      hasArrivedLate: hasArrived && !draft.hasChanges,
      hasConflict: draft.isOvertaken || failure === "reviewExists" || failure === "staleRevision",
    },
  };
}
