import { LIMITS, type Review } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Heading } from "../../components/controls/Text";
import { Notice } from "../../components/feedback/Notice";
import { FormScroll } from "../../components/forms/FormScroll";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { TextField } from "../../components/forms/TextField";
import { Panel } from "../../components/layout/containers";
import { Screen } from "../../components/layout/Screen";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { ReviewBody } from "../../components/reviews/ReviewBody";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useSheet } from "../../context/SheetContext";
import type { ScreenProps } from "../../navigation/routes";
import { StarChoice } from "./StarChoice";
import { useReviewForm } from "./useReviewForm";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  const { campId, campName } = route.params;
  const { t } = useTranslation();
  const sheet = useSheet();
  const { edited, problems, saving, submit, leave } = useReviewForm(campId);
  const { saved, form } = edited;

  const confirmDeleting = (review: Review) =>
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("reviews.deleteQuestion")}
        hint={t("reviews.deleteHint")}
        confirmLabel={t("common.delete")}
        action={() => edited.remove(review)}
        doneMessage={t("reviews.deleted")}
        onDone={leave}
      />,
    );

  const footer = (
    <>
      {saving.hasArrivedLate && <Notice tone="primary" message={t("reviews.saved")} />}
      <SubmitButton label={t("reviews.post")} attempt={saving} onPress={submit} />
    </>
  );

  return (
    <Screen title={t(saved ? "reviews.edit" : "reviews.write")} footer={footer}>
      <FormScroll isLocked={saving.isPending}>
        {saved &&
          (saving.hasConflict ? <EarlierReview review={saved} /> : <HiddenNotice target={saved} />)}
        <StarChoice
          campName={campName}
          value={form.stars}
          problem={problems.stars}
          onChange={(stars) => edited.change({ stars })}
        />
        <Panel>
          <TextField
            multiline
            label={t("reviews.comment")}
            placeholder={t("reviews.commentHint")}
            limit={LIMITS.commentMax}
            value={form.comment}
            problem={problems.comment}
            onChangeText={(comment) => edited.change({ comment })}
          />
        </Panel>
        {saved && (
          <Button
            look="plainDanger"
            icon="trash-outline"
            label={t("reviews.delete")}
            onPress={() => confirmDeleting(saved)}
          />
        )}
      </FormScroll>
    </Screen>
  );
}

/** A saved review that the author had not seen when they began to write. */
function EarlierReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Heading color="warning">{t("reviews.earlier")}</Heading>
      <ReviewBody review={review} />
    </Panel>
  );
}
