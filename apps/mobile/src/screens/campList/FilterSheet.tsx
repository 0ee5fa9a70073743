import { capacityField, onlyCityAndDay, priceField } from "@mashta/domain";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { FacilityChoices } from "../../components/camps/FacilityChoices";
import { FieldPair } from "../../components/forms/FieldPair";
import { Row } from "../../components/layout/containers";
import { RadioChips } from "../../components/controls/RadioChips";
import { SheetBody } from "../../components/sheets/SheetBody";
import { Text } from "../../components/controls/Text";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { useIsDirectoryComplete } from "../../hooks/useDirectory";
import { useMatchingCards } from "../../hooks/useFoundCards";
import { spacing } from "../../theme";
import { NumberFilter } from "./NumberFilter";

const MIN_RATINGS = [null, 3, 4, 4.5];

/** Every change applies at once, so the button tells how many camps are left. */
export function FilterSheet() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { filters, changeFilters } = useFinder();
  const count = useMatchingCards().length;
  const hasEveryCamp = useIsDirectoryComplete();
  const showLabel = hasEveryCamp ? t("filters.show", { count }) : t("filters.showCamps");

  function clear() {
    changeFilters(onlyCityAndDay(filters));
    // A fresh sheet also empties the two typed fields.
    sheet.open(<FilterSheet />);
  }

  const footer = (
    <Row>
      <Button grows label={showLabel} onPress={sheet.close} />
      <Button look="outlined" label={t("filters.clear")} onPress={clear} style={styles.clear} />
    </Row>
  );
  return (
    <SheetBody title={t("filters.title")} footer={footer}>
      <FieldPair>
        <NumberFilter
          label={t("filters.maxPrice")}
          rule={priceField}
          value={filters.maxPrice}
          onChange={(maxPrice) => changeFilters({ maxPrice })}
        />
        <NumberFilter
          label={t("filters.guests")}
          rule={capacityField}
          value={filters.guests}
          onChange={(guests) => changeFilters({ guests })}
        />
      </FieldPair>
      <Group label={t("filters.rating")}>
        <RadioChips
          values={MIN_RATINGS}
          chosen={filters.minRating}
          labelOf={(stars) => (stars ? t("filters.atLeast", { stars }) : t("filters.anyRating"))}
          onChoose={(minRating) => changeFilters({ minRating })}
        />
      </Group>
      <Group label={t("camp.facilities")}>
        <FacilityChoices<never>
          chosen={filters.facilities}
          onChange={(facilities) => changeFilters({ facilities })}
        />
      </Group>
    </SheetBody>
  );
}

function Group({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { paddingHorizontal: spacing.lg },
});
