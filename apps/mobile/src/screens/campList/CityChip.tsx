import { campsAround, citiesOf, cityName, LIMITS } from "@mashta/domain";
import memoize from "lodash/memoize";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "../../components/controls/OptionList";
import { Caption } from "../../components/controls/Text";
import { SheetTitle } from "../../components/sheets/SheetBody";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { useMatchesIn } from "../../hooks/useFoundCards";
import { useLanguage } from "../../hooks/useLanguage";
import { SheetChip } from "./SheetChip";

export function CityChip() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { city } = useFinder().filters;
  return (
    <SheetChip
      icon="location"
      subject={t("filters.city")}
      choice={city === null ? t("filters.allCities") : cityName(city, language)}
      isActive={city !== null}
      sheet={<CitySheet />}
    />
  );
}

/** Each count is what the list would show for that city, with the search and the other filters. */
function CitySheet() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const sheet = useSheet();
  const { filters, changeFilters } = useFinder();
  const anywhere = useMatchesIn(null);
  const cities = useMemo(() => citiesOf(anywhere, filters.city), [anywhere, filters.city]);
  const countIn = useMemo(
    () => memoize((city: string | null) => (city ? campsAround(anywhere, city) : anywhere).length),
    [anywhere],
  );

  const options = [null, ...cities].map((city) => ({
    value: city,
    label: city === null ? t("filters.allCities") : cityName(city, language),
  }));

  function choose(city: string | null) {
    changeFilters({ city });
    sheet.close();
  }

  return (
    <>
      <SheetTitle title={t("filters.city")} />
      <OptionList
        header={<Caption>{t("filters.cityHint", { km: LIMITS.cityRadiusKm })}</Caption>}
        options={options}
        asideOf={(city) => t("list.count", { count: countIn(city) })}
        chosen={filters.city}
        onChoose={choose}
      />
    </>
  );
}
