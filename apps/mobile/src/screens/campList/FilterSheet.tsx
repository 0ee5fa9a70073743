import { capacityField, NO_FILTERS, priceField, type Filters } from "@mashta/domain";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { CityField } from "../../components/camps/CityField";
import { FacilityChoices } from "../../components/camps/FacilityChoices";
import { FieldPair } from "../../components/forms/FieldPair";
import { Row } from "../../components/layout/containers";
import { RadioChips } from "../../components/controls/RadioChips";
import { SheetBody } from "../../components/sheets/SheetBody";
import { Text } from "../../components/controls/Text";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { useFoundCards } from "../../hooks/useFoundCards";
import { spacing } from "../../theme";
import { CityFilterSheet } from "./CityFilterSheet";
import { NumberFilter } from "./NumberFilter";

const PRICE_DAYS = ["weekday", "weekend"] as const;
const MIN_RATINGS = [null, 3, 4, 4.5];

/** Every change applies at once, so the button always tells how many camps are left. */
export function FilterSheet() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { filters, change } = useFinder();
  const count = useFoundCards().length;
  const set = (changes: Partial<Filters>) => change({ filters: { ...filters, ...changes } });
  const reopen = () => sheet.open(<FilterSheet />);

  function clear() {
    set(NO_FILTERS);
    // A fresh sheet also empties the two typed fields.
    reopen();
  }

  const footer = (
    <Row>
      <Button grows label={t("filters.show", { count })} onPress={sheet.close} />
      <Button look="outlined" label={t("filters.clear")} onPress={clear} style={styles.clear} />
    </Row>
  );
  return (
    <SheetBody title={t("filters.title")} footer={footer}>
      <CityField
        city={filters.city}
        placeholder={t("filters.allCities")}
        onPress={() => sheet.open(<CityFilterSheet onChosen={reopen} />)}
      />
      <Group label={t("filters.priceDay")}>
        <RadioChips
          values={PRICE_DAYS}
          chosen={filters.priceDay}
          labelOf={(priceDay) => t(`camp.${priceDay}`)}
          onChoose={(priceDay) => set({ priceDay })}
        />
      </Group>
      <FieldPair>
        <NumberFilter
          label={t("filters.maxPrice")}
          rule={priceField}
          value={filters.maxPrice}
          onChange={(maxPrice) => set({ maxPrice })}
        />
        <NumberFilter
          label={t("filters.guests")}
          rule={capacityField}
          value={filters.guests}
          onChange={(guests) => set({ guests })}
        />
      </FieldPair>
      <Group label={t("filters.rating")}>
        <RadioChips
          values={MIN_RATINGS}
          chosen={filters.minRating}
          labelOf={(stars) => (stars ? t("filters.atLeast", { stars }) : t("filters.anyRating"))}
          onChoose={(minRating) => set({ minRating })}
        />
      </Group>
      <Group label={t("camp.facilities")}>
        <FacilityChoices<never>
          chosen={filters.facilities}
          onChange={(facilities) => set({ facilities })}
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
