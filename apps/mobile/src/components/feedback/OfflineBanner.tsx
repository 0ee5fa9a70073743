import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { lastReadFailed } from "../../cache/queryClient";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOnline } from "../../hooks/useConnection";
import { timeAgo } from "@mashta/texts";
import { colors, spacing } from "../../theme";
import { Icon } from "../controls/Icon";
import { Wrap } from "../layout/containers";
import type { QueryStatus } from "./NotLoaded";
import { Caption, Text } from "../controls/Text";

/** Shows while the phone is offline or the query's last read failed. */
export function OfflineBanner({ query }: { query: QueryStatus }) {
  const isOnline = useIsOnline();
  return lastReadFailed(query) || !isOnline ? <Banner updatedAt={query.dataUpdatedAt} /> : null;
}

function Banner({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useAnnouncement(t("offline.banner"));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Wrap style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="chip" color="warning">
        {t("offline.banner")}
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
