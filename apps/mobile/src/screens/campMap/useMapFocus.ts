import type { Card } from "@mashta/domain";
import { useState } from "react";
import { useFinder } from "../../context/FinderContext";
import { areaAround } from "./clusters";

/**
 * The area that the map moves to. It frames the camps when the first ones appear, and for another
 * city or search. Other filters and refreshes leave the map where the person has put it.
 */
export function useMapFocus(found: Card[]) {
  const { search, filters } = useFinder();
  const [focus, setFocus] = useState(() => areaAround(found));
  const subject = found.length > 0 ? `${filters.city} ${search}` : null;
  const [framedSubject, setFramedSubject] = useState(subject);

  if (subject !== framedSubject) {
    setFramedSubject(subject);
    if (subject !== null) setFocus(areaAround(found));
  }
  return [focus, setFocus] as const;
}
