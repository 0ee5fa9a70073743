import { onlyCityAndDay } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useFinder } from "../../context/FinderContext";
import { useMatchesIn } from "../../hooks/useFoundCards";

/** What to offer when no camp matches. The cause may be a city that was chosen weeks ago. */
export function useWiderSearch(clearLabel: string) {
  const { t } = useTranslation();
  const { filters, change, changeFilters } = useFinder();
  const matchesElsewhere = useMatchesIn(null).length > 0;

  if (matchesElsewhere) {
    return {
      hint: t("list.matchesElsewhere"),
      action: { label: t("list.showAllCities"), onPress: () => changeFilters({ city: null }) },
    };
  }
  const clear = () => change({ search: "", filters: onlyCityAndDay(filters) });
  return { hint: t("list.noMatchHint"), action: { label: clearLabel, onPress: clear } };
}
