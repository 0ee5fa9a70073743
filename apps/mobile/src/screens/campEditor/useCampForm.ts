import { zodResolver } from "@hookform/resolvers/zod";
import {
  BLANK_CAMP_FORM,
  campFormOf,
  campFormSchema,
  type CampForm,
  type ParsedCampForm,
} from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { useEffect, useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { usePhoneCache } from "../../context/appContexts";
import { newCampId, useOwnCamps } from "../../hooks/useCamps";
import { useUid } from "../../hooks/useSession";
import { useQueuedPhotos } from "../../hooks/useUploads";

export type EditorForm = UseFormReturn<CampForm, unknown, ParsedCampForm>;

/** The editor's form. It is kept on the phone as it changes, and comes back if the app is killed. */
export function useCampForm(existingId: string | undefined) {
  const { unsavedForms, uploadQueue } = usePhoneCache();
  const uid = useUid();
  const isNew = existingId === undefined;
  const camp = useOwnCamps().data?.find(({ id }) => id === existingId);

  const [{ campId, saved, unsaved }] = useState(() => {
    const kept = unsavedForms
      .all()
      .find((each) => (isNew ? each.isNew : each.campId === existingId));
    return {
      campId: existingId ?? kept?.campId ?? newCampId(uid ?? ""),
      saved: camp ? campFormOf(camp) : BLANK_CAMP_FORM,
      unsaved: kept?.form,
    };
  });

  const form: EditorForm = useForm({
    resolver: zodResolver(campFormSchema),
    defaultValues: unsaved ?? saved,
  });
  const typed = useWatch({ control: form.control, compute: (values: CampForm) => values });
  const hasHeldPhotos = useQueuedPhotos(campId).some((photo) => photo.state === "held");
  const hasChanges = hasHeldPhotos || !isEqual(typed, saved);

  useEffect(() => {
    if (hasChanges) unsavedForms.keep({ campId, isNew, form: typed });
    else unsavedForms.drop(campId);
  }, [hasChanges, typed, campId, isNew, unsavedForms]);

  function discard() {
    unsavedForms.drop(campId);
    if (hasHeldPhotos) uploadQueue.dropCamp(campId);
  }

  return {
    camp,
    campId,
    isNew,
    form,
    typed,
    isRestored: unsaved !== undefined,
    hasChanges,
    discard,
  };
}
