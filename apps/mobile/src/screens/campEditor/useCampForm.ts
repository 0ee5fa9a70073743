import { zodResolver } from "@hookform/resolvers/zod";
import {
  BLANK_CAMP_FORM,
  campFormOf,
  campFormSchema,
  type Camp,
  type CampForm,
  type ParsedCampForm,
} from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { useEffect, useMemo, useRef, useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { usePhoneCache } from "../../context/appContexts";
import { newCampId, useOwnCamps } from "../../hooks/useOwnCamps";
import { useUid } from "../../hooks/useSession";
import { useQueuedPhotos } from "../../hooks/useUploads";

export type EditorForm = UseFormReturn<CampForm, unknown, ParsedCampForm>;

const FIELDS = campFormSchema.keyof().options;

function changesBetween(saved: CampForm, typed: CampForm): Partial<CampForm> {
  const changed = FIELDS.filter((field) => !isEqual(saved[field], typed[field]));
  return Object.fromEntries(changed.map((field) => [field, typed[field]]));
}

/** The camp's id. A new camp takes up the one that was left unsaved, if there is one. */
function useEditedId(existingId: string | undefined, ownCamps: Camp[]): string {
  const { unsavedForms } = usePhoneCache();
  const uid = useUid() ?? "";
  // A first save may have arrived without its answer. That camp is not new any more.
  const isSaved = (campId: string) => ownCamps.some(({ id }) => id === campId);
  const leftUnsaved = unsavedForms.all().find(({ isNew, campId }) => isNew && !isSaved(campId));
  const [campId] = useState(() => existingId ?? leftUnsaved?.campId ?? newCampId(uid));
  return campId;
}

/** The editor's form. Its changes are kept on the phone, and come back if the app is killed. */
export function useCampForm(existingId: string | undefined) {
  const { unsavedForms, uploadQueue } = usePhoneCache();
  const isNew = existingId === undefined;
  const ownCamps = useOwnCamps().data ?? [];
  const campId = useEditedId(existingId, ownCamps);
  const camp = ownCamps.find(({ id }) => id === campId);
  const saved = useMemo(() => (camp ? campFormOf(camp) : BLANK_CAMP_FORM), [camp]);
  const [restored] = useState(() => unsavedForms.find(campId)?.changes);

  const form: EditorForm = useForm({
    resolver: zodResolver(campFormSchema),
    defaultValues: { ...saved, ...restored },
  });
  useFollowSaved(form, camp && saved);

  const typed = useWatch({ control: form.control, compute: (values: CampForm) => values });
  const changes = useMemo(() => changesBetween(saved, typed), [saved, typed]);
  const hasHeldPhotos = useQueuedPhotos(campId).some((photo) => photo.state === "held");
  const hasChanges = hasHeldPhotos || Object.keys(changes).length > 0;
  const isFinished = useRef(false);

  useEffect(() => {
    if (hasChanges && !isFinished.current) unsavedForms.keep({ campId, isNew, changes });
    else unsavedForms.drop(campId);
  }, [hasChanges, changes, campId, isNew, unsavedForms]);

  /** For when the form has been saved, or its camp deleted: nothing of it is kept. */
  function finish() {
    isFinished.current = true;
    unsavedForms.drop(campId);
  }

  function discard() {
    finish();
    uploadQueue.dropHeld(campId);
  }

  return {
    camp,
    campId,
    isNew,
    form,
    typed,
    isRestored: restored !== undefined,
    hasChanges,
    finish,
    discard,
  };
}

/** The form may open on a cached camp. A newer one fills the fields that the owner has not touched. */
function useFollowSaved({ getValues, reset }: EditorForm, saved: CampForm | undefined) {
  const previous = useRef(saved ?? BLANK_CAMP_FORM);

  useEffect(() => {
    if (!saved || isEqual(saved, previous.current)) return;
    reset({ ...saved, ...changesBetween(previous.current, getValues()) });
    previous.current = saved;
  }, [saved, getValues, reset]);
}
