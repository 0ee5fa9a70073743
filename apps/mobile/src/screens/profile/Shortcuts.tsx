import type { Role } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconTile, type IconName } from "../../components/controls/Icon";
import { Panel } from "../../components/layout/containers";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { useOwnCamps } from "../../hooks/useOwnCamps";
import { spacing } from "../../theme";

export function Shortcuts({ role }: { role: Role | undefined }) {
  const { t } = useTranslation();
  // A manager who is made a supervisor keeps their camps.
  const ownsCamps = Boolean(useOwnCamps({ enabled: role === "supervisor" }).data?.length);
  return (
    <Panel style={styles.shortcuts}>
      {role === "supervisor" && (
        <Shortcut icon="shield-outline" label={t("moderation.title")} screen="Moderation" />
      )}
      {(role === "manager" || ownsCamps) && (
        <Shortcut icon="storefront-outline" label={t("myCamps.title")} screen="MyCamps" />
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
  screen: "Moderation" | "MyCamps" | "SavedCamps" | "Album" | "AlbumAdmin";
};

function Shortcut({ icon, label, screen }: ShortcutProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate(screen)}
      style={styles.shortcut}
    >
      <IconTile name={icon} />
      <Text variant="chip" isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap" },
  shortcut: { flexGrow: 1, minWidth: 72, alignItems: "center", gap: spacing.xs },
});
