import type { Role } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/controls/Badge";
import { IconTile, type IconName } from "../../components/controls/Icon";
import { Panel } from "../../components/layout/containers";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { useModerationCount } from "../../hooks/useModeration";
import { useNewReviewCount } from "../../hooks/useNewReviews";
import { useOwnCamps } from "../../hooks/useOwnCamps";
import { spacing } from "../../theme";

export function Shortcuts({ role }: { role: Role | undefined }) {
  const { t } = useTranslation();
  // A manager who is made a supervisor keeps their camps.
  const ownsCamps = Boolean(useOwnCamps({ enabled: role === "supervisor" }).data?.length);
  const waitingDecisions = useModerationCount();
  const newReviews = useNewReviewCount();
  return (
    <Panel style={styles.shortcuts}>
      {role === "supervisor" && (
        <Shortcut
          icon="shield-outline"
          label={t("moderation.title")}
          screen="Moderation"
          count={waitingDecisions}
        />
      )}
      {(role === "manager" || ownsCamps) && (
        <Shortcut
          icon="storefront-outline"
          label={t("myCamps.title")}
          screen="MyCamps"
          count={newReviews}
        />
      )}
      <Shortcut icon="heart-outline" label={t("saved.title")} screen="SavedCamps" />
      {role === "supervisor" ? (
        <Shortcut icon="images-outline" label={t("album.admin")} screen="AlbumAdmin" />
      ) : (
        <Shortcut icon="images-outline" label={t("album.title")} screen="Album" />
      )}
    </Panel>
  );
}

type ShortcutProps = {
  icon: IconName;
  label: string;
  count?: number;
  screen: "Moderation" | "MyCamps" | "SavedCamps" | "Album" | "AlbumAdmin";
};

function Shortcut({ icon, label, count = 0, screen }: ShortcutProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count > 0 ? String(count) : undefined}
      onPress={() => navigation.navigate(screen)}
      style={styles.shortcut}
    >
      <View>
        <IconTile name={icon} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text variant="chip" isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap" },
  badge: { position: "absolute", top: -6, end: -8 },
  shortcut: { flexGrow: 1, minWidth: 72, alignItems: "center", gap: spacing.xs },
});
