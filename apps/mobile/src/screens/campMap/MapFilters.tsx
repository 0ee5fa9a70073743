import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { Column, Wrap } from "../../components/layout/containers";
import { useFinder } from "../../context/FinderContext";
import { spacing } from "../../theme";
import { CityChip } from "../campList/CityChip";
import { DayChip } from "../campList/DayChip";

/** The list's chips, floating over the map, with any notice under them. */
export function MapFilters({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { search, change } = useFinder();
  return (
    <Column gap={spacing.xs} style={styles.overlay}>
      <Wrap style={styles.chips}>
        <CityChip />
        <DayChip />
        {search.trim() !== "" && (
          <Chip
            look="tinted"
            icon="search-outline"
            endIcon="close"
            label={search}
            spokenLabel={`${t("list.clearSearch")}: ${search}`}
            numberOfLines={1}
            onPress={() => change({ search: "" })}
          />
        )}
      </Wrap>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: spacing.xs,
    start: spacing.gutter,
    end: spacing.gutter,
    pointerEvents: "box-none",
  },
  chips: { pointerEvents: "box-none" },
});
