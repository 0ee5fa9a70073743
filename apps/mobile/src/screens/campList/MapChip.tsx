import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../components/Chip";

export function MapChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    // The view keeps this chip whole while the ones beside it shrink.
    <View>
      <Chip
        icon="map-outline"
        label={t("map.title")}
        onPress={() => navigation.navigate("CampMap")}
      />
    </View>
  );
}
