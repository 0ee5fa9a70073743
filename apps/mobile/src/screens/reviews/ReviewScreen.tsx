import { zodResolver } from "@hookform/resolvers/zod";
import { Problem, reviewFormSchema, type Review, type ReviewForm } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { FormField } from "../../components/forms/FormField";
import { FormScroll } from "../../components/forms/FormScroll";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { Panel } from "../../components/layout/containers";
import { Screen } from "../../components/layout/Screen";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { useSheet } from "../../context/SheetContext";
import { useToast } from "../../context/ToastContext";
import { useOwnReview, useReviewActions } from "../../hooks/useReviews";
import type { ScreenProps } from "../../navigation/routes";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";
import { StarChoice } from "./StarChoice";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  const { campId, campName } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const sheet = useSheet();
  const actions = useReviewActions();
  const { data: existing, refetch } = useOwnReview(campId);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewFormSchema),
    // On a slow signal the existing review may arrive late. It then fills what is still untouched.
    values: { stars: existing?.stars ?? 0, comment: existing?.comment ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const stars = useController({ control, name: "stars" });
  const leave = useLeaveGuard({ hasChanges: Object.keys(formState.dirtyFields).length > 0 });

  const saving = useMutation({
    async mutationFn(form: ReviewForm) {
      // Saving replaces an earlier review, so the author must have had the chance to see it.
      const unseen = existing === undefined && (await refetch({ throwOnError: true })).data;
      if (unseen) throw new Problem("reviewExists");
      await actions.save(campId, existing?.revision ?? 0, form);
    },
    onSuccess() {
      toast(t("reviews.saved"));
      leave();
    },
  });

  const confirmDeleting = (review: Review) =>
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("reviews.deleteQuestion")}
        hint={t("reviews.deleteHint")}
        confirmLabel={t("common.delete")}
        action={() => actions.delete(review)}
        doneMessage={t("reviews.deleted")}
        onDone={leave}
      />,
    );

  return (
    <Screen
      title={t(existing ? "reviews.edit" : "reviews.write")}
      footer={
        <SubmitButton
          label={t("common.save")}
          attempt={saving}
          onPress={handleSubmit((form) => saving.mutate(form))}
        />
      }
    >
      <FormScroll isLocked={saving.isPending}>
        {existing && <HiddenNotice target={existing} />}
        <StarChoice
          campName={campName}
          value={stars.field.value}
          isMissing={stars.fieldState.invalid}
          onChange={stars.field.onChange}
        />
        <Panel>
          <FormField
            multiline
            control={control}
            name="comment"
            label={t("reviews.comment")}
            placeholder={t("reviews.commentHint")}
          />
        </Panel>
        {existing && (
          <Button
            look="plainDanger"
            icon="trash-outline"
            label={t("reviews.delete")}
            onPress={() => confirmDeleting(existing)}
          />
        )}
      </FormScroll>
    </Screen>
  );
}
