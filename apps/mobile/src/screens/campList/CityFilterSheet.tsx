import { citiesOf, cityName } from "@mashta/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "../../components/controls/OptionList";
import { SheetTitle } from "../../components/sheets/SheetBody";
import { useFinder } from "../../context/FinderContext";
import { useCards } from "../../hooks/useDirectory";
import { useLanguage } from "../../hooks/useLanguage";

/** The cities that have camps, the busiest first. */
export function CityFilterSheet({ onChosen }: { onChosen: () => void }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { filters, change } = useFinder();
  const cards = useCards();
  const cities = useMemo(() => citiesOf(cards), [cards]);

  const options = [
    { value: null, label: t("filters.allCities") },
    ...cities.map(({ city, count }) => ({
      value: city,
      label: cityName(city, language),
      aside: t("list.count", { count }),
    })),
  ];

  function choose(city: string | null) {
    change({ filters: { ...filters, city } });
    onChosen();
  }

  return (
    <>
      <SheetTitle title={t("editor.city")} />
      <OptionList options={options} chosen={filters.city} onChoose={choose} />
    </>
  );
}
