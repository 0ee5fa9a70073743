import { NO_FILTERS, type Filters, type SortOrder, type Spot } from "@mashta/domain";
import { useEffect, useMemo, useReducer, type PropsWithChildren } from "react";
import { useStores } from "./appContexts";
import { createRequiredContext } from "./requiredContext";

type Wanted = { search: string; filters: Filters; sort: SortOrder; origin: Spot | null };
type Finder = Wanted & {
  change: (changes: Partial<Wanted>) => void;
  changeFilters: (changes: Partial<Filters>) => void;
};

const EVERYTHING: Wanted = { search: "", filters: NO_FILTERS, sort: "newest", origin: null };

const [FinderContext, useFinder] = createRequiredContext<Finder>("Finder");
export { useFinder };

const withChanges = (wanted: Wanted, changes: Partial<Wanted>) => ({ ...wanted, ...changes });

/** What the person is looking for, shared by the list and the map. Only the city is persisted. */
export function FinderProvider({ children }: PropsWithChildren) {
  const { preferences, session } = useStores();
  const [wanted, change] = useReducer(withChanges, {
    ...EVERYTHING,
    filters: { ...NO_FILTERS, city: preferences.getState().city },
  });

  const { city } = wanted.filters;
  useEffect(() => {
    preferences.setState({ city });
  }, [preferences, city]);

  // The next person sees nothing of the last one's. A guest who signs in is still the same person.
  useEffect(
    () =>
      session.subscribe((now, before) => {
        if (before.uid !== null && now.uid !== before.uid) change(EVERYTHING);
      }),
    [session],
  );

  const finder = useMemo<Finder>(
    () => ({
      ...wanted,
      change,
      changeFilters: (changes) => change({ filters: { ...wanted.filters, ...changes } }),
    }),
    [wanted],
  );
  return <FinderContext value={finder}>{children}</FinderContext>;
}
