import debounce from "lodash/debounce";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { IconButton } from "../../components/controls/IconButton";
import { Row } from "../../components/layout/containers";
import { BareInput } from "../../components/forms/TextField";
import { useFinder } from "../../context/FinderContext";
import { colors, corners, spacing } from "../../theme";
import { FilterButton } from "./FilterButton";

const DEBOUNCE_MS = 300;

export function SearchBar() {
  const { t } = useTranslation();
  const { search, change } = useFinder();
  // Keystrokes stay here until typing pauses, so that they re-render only this bar.
  const [typing, setTyping] = useState<string | null>(null);
  const text = typing ?? search;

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
      <FilterButton />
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
});
