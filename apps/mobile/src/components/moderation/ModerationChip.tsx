import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useModerationCount } from "../../hooks/useModeration";
import { spacing } from "../../theme";
import { Badge } from "../controls/Badge";
import { Pill } from "../controls/Chip";
import { Touchable } from "../controls/Touchable";

/** Opens Moderation, and shows how many decisions are waiting there. */
export function ModerationChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useModerationCount();
  return (
    <Touchable
      aria-label={t("moderation.title")}
      aria-valuetext={count > 0 ? String(count) : undefined}
      onPress={() => navigation.navigate("Moderation")}
    >
      <Pill look="tinted" icon="shield-outline" label={t("moderation.title")} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -spacing.xs, end: -spacing.xs },
});
