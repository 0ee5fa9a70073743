import { zodResolver } from "@hookform/resolvers/zod";
import { campFormSchema, type ParsedCampForm } from "@mashta/domain";
import { useEffect, useEffectEvent } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { formToSave, typedFormSchema, type TypedForm } from "../../stores/typedCampForm";
import type { EditedCamp } from "./useEditedCamp";
import type { UnsavedWork } from "./useUnsavedWork";

export type EditorForm = UseFormReturn<TypedForm, unknown, ParsedCampForm>;

const resolver = zodResolver(typedFormSchema.transform(formToSave).pipe(campFormSchema));
const FIELDS = typedFormSchema.keyof().options;

/** The editor's fields: the latest saved values, with the owner's changes on top. */
export function useCampForm({ base, revision }: EditedCamp, work: UnsavedWork): EditorForm {
  const values = { ...base, ...work.changes };
  const form: EditorForm = useForm({ resolver, defaultValues: values });
  const { reset, subscribe } = form;

  const showNewRevision = useEffectEvent(() => reset(values));
  useEffect(() => showNewRevision(), [revision]);

  const recordChange = useEffectEvent((event: { name?: string; values: TypedForm }) => {
    const field = FIELDS.find((each) => each === event.name);
    if (field) work.change(field, event.values[field]);
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (event) => recordChange(event) }),
    [subscribe],
  );

  return form;
}
