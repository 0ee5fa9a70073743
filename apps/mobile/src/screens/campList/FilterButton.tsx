import { activeFilterCount } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { colors, corners, sizes, spacing } from "../../theme";
import { FilterSheet } from "./FilterSheet";

export function FilterButton() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const chosen = activeFilterCount(useFinder().filters);
  return (
    <Touchable
      aria-label={t("filters.title")}
      aria-valuetext={chosen > 0 ? t("filters.chosen", { chosen }) : undefined}
      onPress={() => sheet.open(<FilterSheet />)}
      style={styles.button}
    >
      <Icon name="options-outline" color="inverse" />
      {chosen > 0 && (
        <Text variant="chip" color="inverse">
          {chosen}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    borderRadius: corners.input,
    backgroundColor: colors.primary,
  },
});
