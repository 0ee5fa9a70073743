import { campIdOf, cleanLine, isReview, type Camp, type Post } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionChip } from "../../components/ActionChip";
import { CampCover } from "../../components/CampCover";
import { CampTitle } from "../../components/CampTitle";
import { Chip } from "../../components/Chip";
import { FailureNotice } from "../../components/FailureNotice";
import { HiddenNotice } from "../../components/HiddenNotice";
import { Fill, Panel, Row } from "../../components/layout";
import { MenuRow } from "../../components/Menu";
import { HideSheet } from "../../components/ReasonSheets";
import { ReviewBody } from "../../components/ReviewBody";
import { Skeleton } from "../../components/Skeleton";
import { Caption, Text } from "../../components/Text";
import { UnhideChip } from "../../components/UnhideChip";
import { useSheet } from "../../context/SheetContext";
import { useCard } from "../../hooks/useDirectory";
import { useModerationActions, useOpenReports } from "../../hooks/useModeration";
import { colors, corners, spacing } from "../../theme";

/** A reported or hidden camp or review, with what a supervisor can decide about it. */
export function QueuedPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campId = campIdOf(post);
  const card = useCard(campId);

  return (
    <Panel gap={spacing.sm}>
      {isReview(post) ? <ReviewBody review={post} /> : <CampBody camp={post} />}
      <MenuRow
        icon="bonfire-outline"
        label={isReview(post) && card ? card.name : t("moderation.openCamp")}
        onPress={() => navigation.navigate("CampDetail", { campId })}
      />
      {post.status === "hidden" ? <UnhideChip post={post} /> : <OpenReports post={post} />}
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
      <HiddenNotice post={camp} />
    </>
  );
}

function OpenReports({ post }: { post: Post }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { dismiss } = useModerationActions();
  const { data: reports, isLoading, error, refetch } = useOpenReports(post);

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
        action={() => dismiss(post)}
        doneMessage={t("moderation.dismissedDone")}
      >
        <Chip
          icon="eye-off-outline"
          label={t("moderation.hide")}
          onPress={() => sheet.open(<HideSheet post={post} />)}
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
