import { useState } from "react";
import { useStores } from "../../context/appContexts";
import { newCampId, useOwnCamps } from "../../hooks/useOwnCamps";
import { useUid } from "../../hooks/useSession";
import type { Routes } from "../../navigation/routes";
import { BLANK_TYPED_FORM, typedFormOf } from "../../stores/typedCampForm";

export type EditedCamp = ReturnType<typeof useEditedCamp>;

/** Which camp the editor is for, and what the phone knows to be saved of it. */
export function useEditedCamp(params: Routes["CampEditor"]) {
  const { unsavedForms } = useStores();
  const uid = useUid() ?? "";
  const ownCamps = useOwnCamps().data;

  const [opening] = useState(() => {
    const campId = params.campId ?? newCampId(uid);
    const unsaved = unsavedForms.find(campId);
    const copied = ownCamps?.find(({ id }) => id === params.copyOf);
    return {
      campId,
      time: Date.now(),
      isNew: !params.campId || unsaved?.isNew === true,
      values: copied
        ? { ...typedFormOf(copied), name: "" }
        : { ...BLANK_TYPED_FORM, ...unsaved?.original },
    };
  });

  // The editor holds on to the camp that it last saw. The list loses it when the sign-in ends.
  const listed = ownCamps?.find(({ id }) => id === opening.campId);
  const [camp, setCamp] = useState(listed);
  if (listed && listed !== camp) setCamp(listed);

  // A first save can land without a response. From then on, the camp is not new.
  const isNew = opening.isNew && !camp;
  const isMissing = !isNew && !listed;
  // A persisted list may be older than the camp, so only a new read shows that it was deleted.
  const { dataUpdatedAt } = useOwnCamps({ enabled: isMissing, staleTime: 0 });

  return {
    campId: opening.campId,
    camp,
    isNew,
    isDeleted: isMissing && dataUpdatedAt >= opening.time,
    /** 0 overwrites nothing: the server refuses it for a camp that exists or was deleted. */
    revision: camp?.revision ?? 0,
    /** The form without the owner's changes. It follows each new revision. */
    base: camp ? typedFormOf(camp) : opening.values,
  };
}
