import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { usePagePadding } from "../../components/layout/Screen";
import { cardSurface, colors, corners, sizes, spacing } from "../../theme";

/** Floats over the list, within reach of a thumb. */
export function MapButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paddingBottom } = usePagePadding();
  return (
    <Touchable
      aria-label={t("map.title")}
      onPress={() => navigation.navigate("CampMap")}
      style={[styles.button, { bottom: paddingBottom }]}
    >
      <Icon name="map-outline" size={18} color="inverse" />
      <Text variant="label" color="inverse" style={styles.label}>
        {t("map.title")}
      </Text>
    </Touchable>
  );
}

/** Goes at the end of the list, so that the last cards scroll clear of the button. */
export function MapButtonSpace() {
  return <View style={styles.space} />;
}

const styles = StyleSheet.create({
  button: {
    ...cardSurface,
    position: "absolute",
    alignSelf: "center",
    height: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderRadius: corners.round,
    backgroundColor: colors.primary,
  },
  // Android 15 cuts the last word off text that has no slack.
  label: { paddingHorizontal: 2 },
  space: { height: sizes.touch },
});
