import { needsConfirming, type Camp } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shownStatus } from "../../components/camps/CampStatusTag";
import { ActionChip } from "../../components/controls/ActionChip";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { Caption } from "../../components/controls/Text";
import { Divider, Row, Wrap } from "../../components/layout/containers";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { Rating } from "../../components/reviews/Rating";
import { useSheet } from "../../context/SheetContext";
import { useNewReviewCountOf } from "../../hooks/useNewReviews";
import { useCampActions } from "../../hooks/useOwnCamps";
import { spacing } from "../../theme";
import { CampOptionsSheet } from "./CampOptionsSheet";
import { useOpenReviews } from "./useOpenReviews";

/** The buttons under a card in My camps. */
export function OwnedCampFooter({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const actions = useCampActions();
  const [now] = useState(Date.now);

  if (camp.deleting) {
    return (
      <ActionChip
        icon="trash-outline"
        label={t("myCamps.finishDeleting")}
        action={() => actions.delete(camp.id, camp.revision)}
        doneMessage={t("editor.deleted")}
      />
    );
  }
  return (
    <>
      <HiddenNotice target={camp} />
      {shownStatus(camp) === "paused" && (
        <ActionChip
          icon="play-circle-outline"
          label={t("myCamps.resume")}
          action={() => actions.setPaused(camp, false)}
          doneMessage={t("myCamps.resumed")}
        />
      )}
      {needsConfirming(camp, now) && (
        <ActionChip
          icon="checkmark-done"
          label={t("myCamps.confirm")}
          action={() => actions.confirm(camp.id)}
          doneMessage={t("myCamps.confirmed")}
        />
      )}
      <Divider />
      <ReviewsAndOptions camp={camp} />
    </>
  );
}

function ReviewsAndOptions({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const openReviews = useOpenReviews(camp.id);
  const count = useNewReviewCountOf([camp]);

  return (
    <Row style={styles.lastRow}>
      <Wrap style={styles.reviews}>
        {camp.ratingCount > 0 ? <Rating totals={camp} /> : <Caption>{t("reviews.none")}</Caption>}
        {count > 0 && (
          <Chip
            label={t("myCamps.newReviewsLabel")}
            spokenLabel={t("myCamps.newReviews", { count })}
            badge={count}
            onPress={openReviews}
          />
        )}
      </Wrap>
      <IconButton
        icon="ellipsis-horizontal-circle-outline"
        color="primary"
        label={t("myCamps.optionsFor", { name: camp.name })}
        onPress={() => sheet.open(<CampOptionsSheet camp={camp} />)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets in this row bring space of their own.
  lastRow: { marginVertical: -spacing.xs },
  reviews: { flex: 1, paddingStart: spacing.xs },
});
