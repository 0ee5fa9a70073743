import { campIdOf, cleanLine, isReview, type Camp, type Target } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionChip } from "../../components/controls/ActionChip";
import { CampCover } from "../../components/camps/CampCover";
import { CampTitle } from "../../components/camps/CampTitle";
import { Chip } from "../../components/controls/Chip";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { Fill, Panel, Row } from "../../components/layout/containers";
import { MenuRow } from "../../components/controls/Menu";
import { HideSheet } from "../../components/moderation/ReasonSheets";
import { ReviewBody } from "../../components/reviews/ReviewBody";
import { Skeleton } from "../../components/feedback/Skeleton";
import { Caption, Text } from "../../components/controls/Text";
import { UnhideChip } from "../../components/moderation/UnhideChip";
import { useSheet } from "../../context/SheetContext";
import { useCard } from "../../hooks/useDirectory";
import { useModerationActions, useOpenReports } from "../../hooks/useModeration";
import { colors, corners, spacing } from "../../theme";

/** A reported or hidden camp or review, with what a supervisor can decide about it. */
export function ModerationCard({ target }: { target: Target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campId = campIdOf(target);
  const card = useCard(campId);

  return (
    <Panel gap={spacing.sm}>
      {isReview(target) ? <ReviewBody review={target} /> : <CampBody camp={target} />}
      <MenuRow
        icon="bonfire-outline"
        label={isReview(target) && card ? card.name : t("moderation.openCamp")}
        onPress={() => navigation.navigate("CampDetail", { campId })}
      />
      {target.status === "hidden" ? (
        <UnhideChip target={target} />
      ) : (
        <OpenReports target={target} />
      )}
    </Panel>
  );
}

function CampBody({ camp }: { camp: Camp }) {
  return (
    <>
      <Row gap={spacing.gap}>
        <CampCover
          coverKey={camp.photoKeys[0]}
          isPrivate={camp.status !== "published"}
          style={styles.cover}
        />
        <Fill>
          <CampTitle camp={camp} />
        </Fill>
      </Row>
      {camp.description ? <Text numberOfLines={3}>{cleanLine(camp.description)}</Text> : null}
      <HiddenNotice target={camp} />
    </>
  );
}

function OpenReports({ target }: { target: Target }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { dismiss } = useModerationActions();
  const { data: reports, isLoading, error, refetch } = useOpenReports(target);

  return (
    <>
      {isLoading && <Skeleton rows={1} height={64} />}
      {reports ? (
        <View style={styles.reports}>
          <Text variant="chip" color="warning">
            {t("moderation.reports", { count: reports.count })}
          </Text>
          {reports.newest.map((report) => (
            <Caption key={report.id} color="warning">
              {report.reason}
            </Caption>
          ))}
        </View>
      ) : (
        <FailureNotice error={error} onRetry={refetch} />
      )}
      <ActionChip
        icon="checkmark"
        label={t("moderation.dismiss")}
        action={() => dismiss(target)}
        doneMessage={t("moderation.dismissedDone")}
      >
        <Chip
          icon="eye-off-outline"
          label={t("moderation.hide")}
          onPress={() => sheet.open(<HideSheet target={target} />)}
        />
      </ActionChip>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: 72, height: 72, borderRadius: corners.input },
  reports: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.warningTint,
  },
});
