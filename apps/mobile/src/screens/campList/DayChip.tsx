import type { PriceDay } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { Menu, OptionRow } from "../../components/controls/Menu";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { SheetChip } from "./SheetChip";

const PRICE_DAYS: PriceDay[] = ["weekday", "weekend"];

export function DayChip() {
  const { t } = useTranslation();
  const { priceDay } = useFinder().filters;
  return (
    <SheetChip
      icon="calendar-clear-outline"
      subject={t("filters.day")}
      choice={t(`camp.shortDays.${priceDay}`)}
      isActive={priceDay === "weekend"}
      sheet={<DaySheet />}
    />
  );
}

function DaySheet() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { filters, changeFilters } = useFinder();

  function choose(priceDay: PriceDay) {
    changeFilters({ priceDay });
    sheet.close();
  }

  return (
    <SheetBody title={t("filters.dayQuestion")} hint={t("filters.dayHint")}>
      <Menu>
        {PRICE_DAYS.map((day) => (
          <OptionRow
            key={day}
            label={t(`camp.${day}`)}
            isChosen={day === filters.priceDay}
            onPress={() => choose(day)}
          />
        ))}
      </Menu>
    </SheetBody>
  );
}
