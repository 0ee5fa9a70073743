import {
  BLANK_CAMP_FORM,
  campFormOf,
  cleanLine,
  priceUnitSchema,
  spotSchema,
  type Camp,
  type CampForm,
} from "@mashta/domain";
import { z } from "zod";

/** The editor's fields as typed, right or wrong. */
export const typedFormSchema = z.object({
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
  // These two are typed, but not yet added to their lists.
  nextFacility: z.string(),
  nextFeature: z.string(),
}) satisfies z.ZodType<CampForm>;
export type TypedForm = z.infer<typeof typedFormSchema>;

export const BLANK_TYPED_FORM: TypedForm = {
  ...BLANK_CAMP_FORM,
  nextFacility: "",
  nextFeature: "",
};

export function typedFormOf(camp: Camp): TypedForm {
  return { ...BLANK_TYPED_FORM, ...campFormOf(camp) };
}

/** A line break or a comma, but not the comma in "1,500". */
const TAG_SEPARATOR = /\n|[,،](?![\d٠-٩]{3})/;

/** Owners often type or paste several tags at once. */
export function withTypedTags(tags: string[], typed: string): string[] {
  return [...tags, ...typed.split(TAG_SEPARATOR).filter((tag) => cleanLine(tag) !== "")];
}

/** What a save sends. A tag that was typed but not added goes too. */
export function formToSave({ nextFacility, nextFeature, ...form }: TypedForm): CampForm {
  return {
    ...form,
    facilities: withTypedTags(form.facilities, nextFacility),
    features: withTypedTags(form.features, nextFeature),
  };
}
