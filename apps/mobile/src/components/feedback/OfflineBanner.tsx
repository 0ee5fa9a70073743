import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOnline } from "../../hooks/useConnection";
import { timeAgo } from "@mashta/texts";
import { colors, spacing } from "../../theme";
import { Chip } from "../controls/Chip";
import { Icon } from "../controls/Icon";
import { Row, Wrap } from "../layout/containers";
import { useIsReadSlow, useReadProblem, type ReadStatus } from "../../hooks/useReadStatus";
import { Caption, Text } from "../controls/Text";

/** Shows while the phone is offline, or the query's read is slow or has failed. */
export function OfflineBanner({ query }: { query: ReadStatus }) {
  const isOnline = useIsOnline();
  const problem = useReadProblem(query);
  const isSlow = useIsReadSlow(query);

  if (!isOnline || problem === "offline") return <Banner state="banner" query={query} />;
  if (problem) return <Banner state="failed" query={query} />;
  return isSlow ? <Banner state="weak" query={query} /> : null;
}

const ICONS = {
  banner: "cloud-offline-outline",
  failed: "alert-circle-outline",
  weak: "cellular-outline",
} as const;

function Banner({ state, query }: { state: keyof typeof ICONS; query: ReadStatus }) {
  const { t } = useTranslation();
  const updatedAt = query.dataUpdatedAt;
  const [now, setNow] = useState(Date.now);
  useAnnouncement(t(`offline.${state}`));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Row style={styles.banner}>
      <Icon name={ICONS[state]} size={18} color="warning" />
      <Wrap style={styles.words}>
        <Text variant="chip" color="warning">
          {t(`offline.${state}`)}
        </Text>
        {updatedAt > 0 && (
          <Caption color="warning">{t("offline.age", { ago: timeAgo(t, updatedAt, now) })}</Caption>
        )}
      </Wrap>
      {state === "failed" && updatedAt > 0 && (
        <Chip label={t("common.retry")} onPress={() => void query.refetch()} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
