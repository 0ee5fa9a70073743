import { useState } from "react";
import { usePhoneCache } from "../../context/appContexts";
import { newCampId, useOwnCamps } from "../../hooks/useOwnCamps";
import { useUid } from "../../hooks/useSession";
import type { Routes } from "../../navigation/routes";
import { BLANK_TYPED_FORM, typedFormOf, type TypedForm } from "../../stores/typedCampForm";

export type EditedCamp = ReturnType<typeof useEditedCamp>;

/** Which camp the editor is for, and what the phone knows to be saved of it. */
export function useEditedCamp(params: Routes["CampEditor"]) {
  const { unsavedForms } = usePhoneCache();
  const uid = useUid() ?? "";
  const ownCamps = useOwnCamps().data;
  const [campId] = useState(() => params.campId ?? newCampId(uid));
  const camp = ownCamps?.find(({ id }) => id === campId);

  const [isNew, setIsNew] = useState(
    () => !params.campId || unsavedForms.find(campId)?.isNew === true,
  );
  // A first save can land without a response. From then on, the camp is never new again.
  if (isNew && camp) setIsNew(false);

  const [openedWith] = useState((): TypedForm => {
    if (camp) return typedFormOf(camp);
    const copied = ownCamps?.find(({ id }) => id === params.copyOf);
    if (copied) return { ...typedFormOf(copied), name: "" };
    return { ...BLANK_TYPED_FORM, ...unsavedForms.find(campId)?.original };
  });

  return {
    campId,
    camp,
    isNew,
    isDeleted: !isNew && ownCamps !== undefined && !camp,
    revision: camp?.revision ?? 0,
    /** The form without the owner's changes. */
    base: camp ? typedFormOf(camp) : openedWith,
  };
}
