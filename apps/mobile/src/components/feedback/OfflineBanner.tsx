import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOnline } from "../../hooks/useConnection";
import { timeAgo } from "@mashta/texts";
import { colors, spacing } from "../../theme";
import { Icon } from "../controls/Icon";
import { Wrap } from "../layout/containers";
import { useIsReadSlow, useReadProblem, type ReadStatus } from "../../hooks/useReadStatus";
import { Caption, Text } from "../controls/Text";

/** Shows while the phone is offline, or the query's read is slow or has failed. */
export function OfflineBanner({ query }: { query: ReadStatus }) {
  const isOnline = useIsOnline();
  const problem = useReadProblem(query);
  const isSlow = useIsReadSlow(query);
  const updatedAt = query.dataUpdatedAt;

  if (!isOnline || problem === "offline") return <Banner state="banner" updatedAt={updatedAt} />;
  if (problem) return <Banner state="failed" updatedAt={updatedAt} />;
  return isSlow ? <Banner state="weak" updatedAt={updatedAt} /> : null;
}

const ICONS = {
  banner: "cloud-offline-outline",
  failed: "alert-circle-outline",
  weak: "cellular-outline",
} as const;

function Banner({ state, updatedAt }: { state: keyof typeof ICONS; updatedAt: number }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useAnnouncement(t(`offline.${state}`));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Wrap style={styles.banner}>
      <Icon name={ICONS[state]} size={18} color="warning" />
      <Text variant="chip" color="warning">
        {t(`offline.${state}`)}
      </Text>
      {updatedAt > 0 && (
        <Caption color="warning">{t("offline.age", { ago: timeAgo(t, updatedAt, now) })}</Caption>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
