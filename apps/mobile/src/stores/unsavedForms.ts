import { priceUnitSchema, spotSchema, type CampForm } from "@mashta/domain";
import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

/** The form as typed, right or wrong. */
const typedFormSchema = z.object({
  name: z.string(),
  priceSar: z.string(),
  weekendPriceSar: z.string(),
  priceUnit: priceUnitSchema,
  phone: z.string(),
  city: z.string(),
  location: spotSchema.nullable(),
  addressText: z.string(),
  capacity: z.string(),
  facilities: z.array(z.string()),
  features: z.array(z.string()),
  description: z.string(),
}) satisfies z.ZodType<CampForm>;

const unsavedFormSchema = z.object({
  campId: z.string(),
  isNew: z.boolean(),
  /** Only the fields that differ from the saved camp. */
  changes: typedFormSchema.partial(),
});
type UnsavedForm = z.infer<typeof unsavedFormSchema>;

export type UnsavedForms = Awaited<ReturnType<typeof openUnsavedForms>>;

/** Camp forms that were being edited, so that they come back after the app is killed. */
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
    all,
    find: (campId: string) => all().find((unsaved) => unsaved.campId === campId),
    keep: (unsaved: UnsavedForm) => store.setState({ forms: [...allBut(unsaved.campId), unsaved] }),
    drop: (campId: string) => store.setState({ forms: allBut(campId) }),
    clear: () => store.setState({ forms: [] }),
  };
}
