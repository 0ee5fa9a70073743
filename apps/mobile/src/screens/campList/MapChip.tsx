import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";

export function MapChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon="map-outline"
      label={t("map.title")}
      onPress={() => navigation.navigate("CampMap")}
    />
  );
}
