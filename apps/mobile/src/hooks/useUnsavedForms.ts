import type { Camp } from "@mashta/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useStores } from "../context/appContexts";
import { typedFormOf } from "../stores/typedCampForm";
import { isOutcomeUnknown, unsavedFields, type UnsavedForm } from "../stores/unsavedForms";
import { useOwnCamps } from "./useOwnCamps";

export function useUnsavedForm(campId: string): UnsavedForm | undefined {
  return useStore(useStores().unsavedForms.store, ({ forms }) =>
    forms.find((unsaved) => unsaved.campId === campId),
  );
}

/** The ids of the camps that have an unsaved form, last edited first. */
export function useUnsavedCampIds(): string[] {
  return useStore(
    useStores().unsavedForms.store,
    useShallow(({ forms }) => forms.map((unsaved) => unsaved.campId)),
  );
}

function isSavedIn(camp: Camp, unsaved: UnsavedForm): boolean {
  return !isOutcomeUnknown(unsaved, camp) && unsavedFields(unsaved, typedFormOf(camp)).length === 0;
}

/** Drops each form whose save got no response, once its camp shows that the save landed. */
export function useDropSavedForms() {
  const { unsavedForms } = useStores();
  const wasAnySent = useStore(unsavedForms.store, ({ forms }) =>
    forms.some((unsaved) => unsaved.sentRevision !== undefined),
  );
  const camps = useOwnCamps({ enabled: wasAnySent, staleTime: 0 }).data;

  useEffect(() => {
    for (const camp of camps ?? []) {
      const unsaved = unsavedForms.find(camp.id);
      if (unsaved && isSavedIn(camp, unsaved)) unsavedForms.drop(camp.id);
    }
  }, [camps, unsavedForms]);
}
