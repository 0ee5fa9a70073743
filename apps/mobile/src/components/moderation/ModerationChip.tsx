import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useModerationCount } from "../../hooks/useModeration";
import { Chip } from "../controls/Chip";

/** Opens Moderation, and shows how many decisions are waiting there. */
export function ModerationChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      look="tinted"
      icon="shield-outline"
      label={t("moderation.title")}
      badge={useModerationCount()}
      onPress={() => navigation.navigate("Moderation")}
    />
  );
}
