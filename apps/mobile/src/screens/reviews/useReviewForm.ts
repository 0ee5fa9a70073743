import { problemOf, problemOfMessage, reviewFormSchema, type ReviewForm } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../context/ToastContext";
import { matchesForm } from "../../hooks/useOwnReview";
import { useEditedReview } from "../../hooks/useEditedReview";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";

function problemIn(form: ReviewForm, field: keyof ReviewForm) {
  const issue = reviewFormSchema.shape[field].safeParse(form[field]).error?.issues[0];
  return issue && problemOfMessage(issue.message);
}

/** Checks and saves the review, and guards the screen against being left too early. */
export function useReviewForm(campId: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const edited = useEditedReview(campId);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const mutation = useMutation({
    mutationFn: edited.save,
    onMutate: () => ({ form: edited.form, revision: edited.saved?.revision ?? 0 }),
  });
  const failure = mutation.error && problemOf(mutation.error);
  const failedSave = mutation.isError ? mutation.context : undefined;
  // A review that merely matches proves nothing while an earlier save can still replace it.
  const hasArrived =
    failedSave !== undefined &&
    (edited.saved?.revision ?? 0) > failedSave.revision &&
    matchesForm(edited.saved, failedSave.form);

  const leave = useLeaveGuard({
    hasChanges: edited.isUnfinished,
    isSaving: mutation.isPending,
    hint: t(edited.mayStillLand ? "leaving.unknownHint" : "reviews.keepHint"),
    canKeep: true,
    onDiscard: edited.discard,
  });

  function submit() {
    setIsSubmitted(true);
    if (!reviewFormSchema.safeParse(edited.form).success) return;
    mutation.mutate(undefined, {
      onSuccess() {
        toast(t("reviews.saved"));
        leave();
      },
    });
  }

  return {
    edited,
    submit,
    leave,
    problems: {
      stars: isSubmitted ? problemIn(edited.form, "stars") : undefined,
      comment: problemIn(edited.form, "comment"),
    },
    saving: {
      isPending: mutation.isPending,
      error: hasArrived ? null : mutation.error,
      hasArrivedLate: hasArrived && !edited.isUnfinished,
      hasConflict: edited.isOvertaken || failure === "reviewExists" || failure === "staleRevision",
    },
  };
}
