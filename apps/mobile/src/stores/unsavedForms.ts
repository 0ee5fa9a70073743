import { differingFields, type Camp, type CampField } from "@mashta/domain";
import { z } from "zod";
import { openPersistedStore } from "./persistedStore";
import { formToSave, typedFormSchema, type TypedForm } from "./typedCampForm";

const unsavedFormSchema = z.object({
  campId: z.string(),
  isNew: z.boolean(),
  /** The fields that the owner has touched. */
  changes: typedFormSchema.partial(),
  /** What the form held before the first change. */
  original: typedFormSchema.partial().optional(),
  /** The revision that was sent with a save whose outcome is still unknown. */
  sentRevision: z.int().optional(),
});
export type UnsavedForm = z.infer<typeof unsavedFormSchema>;

/** A save may still land for as long as the camp has the revision that it named. */
export function isOutcomeUnknown({ sentRevision }: UnsavedForm, camp: Camp | undefined): boolean {
  return sentRevision === (camp?.revision ?? 0);
}

/** The fields that saving this form would change. */
export function unsavedFields({ changes }: UnsavedForm, saved: TypedForm): CampField[] {
  return differingFields(saved, formToSave({ ...saved, ...changes }));
}

export type UnsavedForms = Awaited<ReturnType<typeof openUnsavedForms>>;

/** Camp forms that are being edited or were kept for later. They outlast the app being killed. */
export async function openUnsavedForms() {
  const store = await openPersistedStore({
    key: "mashta.unsavedForms",
    version: 1,
    schema: z.object({ forms: z.array(unsavedFormSchema) }),
    empty: { forms: [] },
  });
  const all = () => store.getState().forms;
  const allBut = (campId: string) => all().filter((unsaved) => unsaved.campId !== campId);

  return {
    store,
    all,
    find: (campId: string) => all().find((unsaved) => unsaved.campId === campId),
    put: (unsaved: UnsavedForm) => store.setState({ forms: [unsaved, ...allBut(unsaved.campId)] }),
    drop: (campId: string) => store.setState({ forms: allBut(campId) }),
    clear: () => store.setState({ forms: [] }),
  };
}
