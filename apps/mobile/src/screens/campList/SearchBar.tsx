import { activeFilterCount } from "@mashta/domain";
import debounce from "lodash/debounce";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { IconButton } from "../../components/controls/IconButton";
import { Row } from "../../components/layout/containers";
import { Text } from "../../components/controls/Text";
import { BareInput } from "../../components/forms/TextField";
import { Touchable } from "../../components/controls/Touchable";
import { useFinder } from "../../context/FinderContext";
import { colors, corners, sizes, spacing } from "../../theme";

const DEBOUNCE_MS = 300;

export function SearchBar({ onOpenFilters }: { onOpenFilters: () => void }) {
  const { t } = useTranslation();
  const { search, filters, change } = useFinder();
  // Keystrokes stay here until typing pauses, so that they redraw nothing but this bar.
  const [typing, setTyping] = useState<string | null>(null);
  const text = typing ?? search;
  const filterCount = activeFilterCount(filters);

  const searchSoon = useMemo(
    () =>
      debounce((typed: string) => {
        change({ search: typed });
        setTyping(null);
      }, DEBOUNCE_MS),
    [change],
  );
  useEffect(() => () => searchSoon.cancel(), [searchSoon]);

  function type(typed: string) {
    setTyping(typed);
    searchSoon(typed);
  }

  return (
    <Row style={styles.bar}>
      <Icon name="search-outline" color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={t("list.search")}
        placeholder={t("list.searchHint")}
        returnKeyType="search"
        autoCorrect={false}
        value={text}
        onChangeText={type}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t("list.clearSearch")}
          onPress={() => type("")}
        />
      )}
      <Touchable aria-label={t("filters.title")} onPress={onOpenFilters} style={styles.filters}>
        <Icon name="options-outline" color="inverse" />
        {filterCount > 0 && (
          <Text variant="chip" color="inverse">
            {filterCount}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingStart: spacing.gap,
    paddingEnd: 3,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  filters: {
    height: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    borderRadius: corners.input,
    backgroundColor: colors.primary,
  },
});
