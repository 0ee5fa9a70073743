import { NO_FILTERS, type Filters, type SortOrder, type Spot } from "@mashta/domain";
import { useMemo, useReducer, type PropsWithChildren } from "react";
import { createRequiredContext } from "./requiredContext";

/** What the person is looking for. The list and the map share it, until the app closes. */
type Wanted = { search: string; filters: Filters; sort: SortOrder; origin: Spot | null };
type Finder = Wanted & { change: (changes: Partial<Wanted>) => void };

const EVERYTHING: Wanted = { search: "", filters: NO_FILTERS, sort: "newest", origin: null };

const [FinderContext, useFinder] = createRequiredContext<Finder>("Finder");
export { useFinder };

const withChanges = (wanted: Wanted, changes: Partial<Wanted>) => ({ ...wanted, ...changes });

export function FinderProvider({ children }: PropsWithChildren) {
  const [wanted, change] = useReducer(withChanges, EVERYTHING);
  const finder = useMemo(() => ({ ...wanted, change }), [wanted]);
  return <FinderContext value={finder}>{children}</FinderContext>;
}
