import { z } from "zod";
import { priceUnitSchema, spotOf, type Camp } from "./camp";
import { parseCapacity } from "./capacity";
import { storedFacility } from "./facilities";
import { lineField, optionalParsedField, paragraphsField } from "./fields";
import { LIMITS } from "./limits";
import { formatLocalPhone, parsePhone } from "./phone";
import { storedCity } from "./places";
import { parsePrice, whyNotAPrice } from "./price";
import type { ProblemCode } from "./problems";
import { missingToPublish, type Requirement } from "./publishing";
import { spotSchema } from "./spot";

export const priceField = optionalParsedField(parsePrice, whyNotAPrice);
export const capacityField = optionalParsedField(parseCapacity, () => "capacityInvalid");
const tagField = lineField({ min: 1, max: LIMITS.tagMax, problem: "tagLength" });

function tagList(tag: z.ZodType<string, string>, max: number, problem: ProblemCode) {
  return z
    .array(z.string())
    .max(max, problem)
    .pipe(z.array(tag))
    .transform((tags) => [...new Set(tags)]);
}

/** Takes the editor's fields as typed. The phone sends them as they are; the server parses again. */
export const campFormSchema = z.strictObject({
  name: lineField({ min: LIMITS.campNameMin, max: LIMITS.campNameMax, problem: "campNameLength" }),
  priceSar: priceField,
  weekendPriceSar: priceField,
  priceUnit: priceUnitSchema,
  phone: optionalParsedField(parsePhone, () => "phoneInvalid").transform((phone) => phone ?? ""),
  city: lineField({ max: LIMITS.cityMax, problem: "cityTooLong" }).transform(storedCity),
  location: spotSchema.nullable(),
  addressText: lineField({ max: LIMITS.addressMax, problem: "addressTooLong" }),
  capacity: capacityField,
  facilities: tagList(
    tagField.transform(storedFacility),
    LIMITS.facilitiesMax,
    "tooManyFacilities",
  ),
  features: tagList(tagField, LIMITS.featuresMax, "tooManyFeatures"),
  description: paragraphsField({ max: LIMITS.descriptionMax, problem: "descriptionTooLong" }),
});
export type CampForm = z.input<typeof campFormSchema>;
export type ParsedCampForm = z.output<typeof campFormSchema>;
export type CampField = keyof CampForm;

export const BLANK_CAMP_FORM: CampForm = {
  name: "",
  priceSar: "",
  weekendPriceSar: "",
  priceUnit: "night",
  phone: "",
  city: "",
  location: null,
  addressText: "",
  capacity: "",
  facilities: [],
  features: [],
  description: "",
};

export function campFormOf(camp: Camp): CampForm {
  return {
    name: camp.name,
    priceSar: String(camp.priceSar ?? ""),
    weekendPriceSar: String(camp.weekendPriceSar ?? ""),
    priceUnit: camp.priceUnit,
    // With spaces in it, a number reads backwards in a right-to-left field.
    phone: camp.phone && formatLocalPhone(camp.phone).replaceAll(" ", ""),
    city: camp.city,
    location: spotOf(camp),
    addressText: camp.addressText,
    capacity: String(camp.capacity ?? ""),
    facilities: camp.facilities,
    features: camp.features,
    description: camp.description,
  };
}

/** A field as it would be stored, or as typed when it is not valid. */
function comparable(form: CampForm, field: CampField): string {
  const parsed = campFormSchema.shape[field].safeParse(form[field]);
  return JSON.stringify(parsed.success ? parsed.data : form[field]);
}

/** The fields that two forms would store differently. "٣٥٠" and "350" are the same price. */
export function differingFields(one: CampForm, other: CampForm): CampField[] {
  const fields = campFormSchema.keyof().options;
  return fields.filter(
    (field) => one[field] !== other[field] && comparable(one, field) !== comparable(other, field),
  );
}

/** What a form still lacks to be published. A field that is filled in wrongly counts as missing. */
export function missingInForm(
  form: Pick<CampForm, "name" | "priceSar" | "phone" | "city" | "location">,
): Requirement[] {
  const { name, priceSar, phone, city } = campFormSchema.shape;
  return missingToPublish({
    name: name.safeParse(form.name).data ?? "",
    priceSar: priceSar.safeParse(form.priceSar).data ?? null,
    phone: phone.safeParse(form.phone).data ?? "",
    city: city.safeParse(form.city).data ?? "",
    lat: form.location?.lat ?? null,
    lng: form.location?.lng ?? null,
  });
}
