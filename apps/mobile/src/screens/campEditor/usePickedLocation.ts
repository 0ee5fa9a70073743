import { suggestedCity } from "@mashta/domain";
import { useEffect, useMemo, useRef } from "react";
import { useWatch } from "react-hook-form";
import type { PickedLocation } from "../../navigation/routes";
import type { EditorForm } from "./useCampForm";

const NO_SUGGESTIONS = { city: "", addressText: "" };

function suggestionsFor({ spot, address }: PickedLocation) {
  return { city: suggestedCity(spot)?.ar ?? "", addressText: address ?? "" };
}

/**
 * Puts the picker's pin in the form. Its city and address fill the fields that are empty or hold
 * the last pin's. Returns those that are left for the owner to accept, or "" for none.
 */
export function usePickedLocation(form: EditorForm, picked: PickedLocation | undefined) {
  const { control, getValues, setValue } = form;
  const [city, addressText] = useWatch({ control, name: ["city", "addressText"] });
  const suggested = useMemo(() => (picked ? suggestionsFor(picked) : NO_SUGGESTIONS), [picked]);
  const lastSuggested = useRef(NO_SUGGESTIONS);

  useEffect(() => {
    if (!picked) return;
    setValue("location", picked.spot);
    for (const field of ["city", "addressText"] as const) {
      const current = getValues(field).trim();
      const isOwnersOwn = current !== "" && current !== lastSuggested.current[field];
      if (!isOwnersOwn) setValue(field, suggested[field]);
    }
    lastSuggested.current = suggested;
  }, [picked, suggested, getValues, setValue]);

  return {
    city: suggested.city === city ? "" : suggested.city,
    addressText: suggested.addressText === addressText ? "" : suggested.addressText,
  };
}
