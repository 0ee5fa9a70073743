import { differingFields, type CampField } from "@mashta/domain";
import isEqual from "lodash/isEqual";
import { useEffect, useEffectEvent } from "react";
import { useStores } from "../../context/appContexts";
import { useUnsavedForm } from "../../hooks/useUnsavedForms";
import { usePhotosAwaitingCamp } from "../../hooks/useUploads";
import type { TypedForm } from "../../stores/typedCampForm";
import { isOutcomeUnknown, unsavedFields, type UnsavedForm } from "../../stores/unsavedForms";
import type { EditedCamp } from "./useEditedCamp";

export type UnsavedWork = ReturnType<typeof useUnsavedWork>;

/**
 * What the owner has done in the editor and the server has not confirmed. It is persisted.
 *
 * The form shows `base` with `changes` on top. The first change stores `base` as `original`, so
 * whatever differs between those two later was saved meanwhile. A save sets `sentRevision`, and a
 * refusal takes it back. A confirmed save or Discard drops all three.
 */
export function useUnsavedWork({ campId, camp, isNew, isDeleted, base }: EditedCamp) {
  const { unsavedForms } = useStores();
  const unsavedPhotos = usePhotosAwaitingCamp(campId);
  const untouched: UnsavedForm = { campId, isNew, changes: {}, original: base };
  const stored = useUnsavedForm(campId);
  const unsaved = stored ?? untouched;
  // Writes start from the store, since several fields can change between two renders.
  const latest = () => unsavedForms.find(campId) ?? untouched;

  const fields = unsavedFields(unsaved, base);
  const mayStillLand = isOutcomeUnknown(unsaved, camp);
  const hasUnsavedPhotos = (isNew || isDeleted) && unsavedPhotos.count > 0;
  const exists = fields.length > 0 || mayStillLand || hasUnsavedPhotos;

  // A form is stored for as long as there is something to lose, even if that is only photos.
  const persist = useEffectEvent(() => unsavedForms.put(latest()));
  useEffect(() => {
    if (exists && !stored) persist();
    if (!exists && stored && stored === unsavedForms.find(campId)) unsavedForms.drop(campId);
  }, [exists, stored, campId, unsavedForms]);

  function change<Field extends keyof TypedForm>(field: Field, value: TypedForm[Field]) {
    const { [field]: earlier, ...others } = latest().changes;
    // A reverted field still counts as changed while an unconfirmed save could overwrite it.
    const isTouched = !isEqual(value, base[field]) || (mayStillLand && earlier !== undefined);
    unsavedForms.put({ ...latest(), changes: isTouched ? { ...others, [field]: value } : others });
  }

  const savedMeanwhile = differingFields({ ...base, ...unsaved.original }, base);
  const isOwnChange = (field: CampField) => field in unsaved.changes && !fields.includes(field);

  return {
    exists,
    mayStillLand,
    changes: unsaved.changes,
    sentRevision: unsaved.sentRevision,
    /** The fields that a save would change. */
    fields,
    /** The fields that got another value on the server after the owner began to edit. */
    changedMeanwhile: savedMeanwhile.filter((field) => !isOwnChange(field)),
    change,
    setSentRevision: (sentRevision: number | undefined) =>
      unsavedForms.put({ ...latest(), sentRevision }),
    drop: () => unsavedForms.drop(campId),
  };
}
