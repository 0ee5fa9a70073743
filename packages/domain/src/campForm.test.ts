import { anyText, forAll } from "../testing/properties";
import { sampleCamp } from "../testing/samples";
import {
  BLANK_CAMP_FORM,
  campFormOf,
  campFormSchema,
  differingFields,
  missingInForm,
} from "./campForm";

const parse = (typed) => campFormSchema.safeParse({ ...BLANK_CAMP_FORM, name: "السدرة", ...typed });
const tags = (count) => Array.from({ length: count }, (_, index) => `tag ${index}`);

test("a name alone is enough to save", () => {
  expect(parse({}).data).toMatchObject({ priceSar: null, capacity: null, phone: "", city: "" });
});

test.each([
  ["priceSar", "٠", 0],
  ["phone", "053 000 7788", "+966530007788"],
  ["city", " tabuk ", "تبوك"],
  ["facilities", ["kitchen", "مطبخ", " مسبح "], ["kitchen", "مسبح"]],
  ["features", ["هادئ", "هادئ\u200F"], ["هادئ"]],
])("%s typed as %j is stored as %j", (field, typed, stored) => {
  expect(parse({ [field]: typed }).data[field]).toEqual(stored);
});

test("a name's length is counted in characters", () => {
  expect(parse({ name: "🔥".repeat(80) }).success).toBe(true);
});

test.each([
  ["campNameLength", { name: "بر\u200B" }],
  ["campNameLength", { name: "م".repeat(81) }],
  ["priceAmbiguous", { weekendPriceSar: "7,5" }],
  ["phoneInvalid", { phone: "0530" }],
  ["capacityInvalid", { capacity: "0" }],
  ["cityTooLong", { city: "م".repeat(61) }],
  ["addressTooLong", { addressText: "م".repeat(201) }],
  ["descriptionTooLong", { description: "م".repeat(3001) }],
  ["tooManyFacilities", { facilities: tags(41) }],
  ["tooManyFeatures", { features: tags(21) }],
  ["tagLength", { features: [" "] }],
])("a form is refused with %s (%#)", (problem, typed) => {
  expect(parse(typed).error.issues.map((issue) => issue.message)).toEqual([problem]);
});

test("opening a camp in the editor and saving it changes nothing", () => {
  const camp = sampleCamp({ priceSar: 1250.75, weekendPriceSar: 0, capacity: 1200 });

  const { location, ...fields } = campFormSchema.parse(campFormOf(camp));

  expect(camp).toMatchObject({ ...fields, ...location });
});

test("a field that is filled in wrongly is still missing for publishing", () => {
  expect(missingInForm({ ...campFormOf(sampleCamp()), phone: "0530" })).toEqual(["phone"]);
});

test.each(["ـــ", "\u064E\u064E\u064E"])("%j has no letters, and is no name", (name) => {
  expect(campFormSchema.shape.name.safeParse(name).success).toBe(false);
});

describe("comparing forms", () => {
  const saved = campFormOf(sampleCamp({ priceSar: 350, phone: "+966500000001", city: "الرياض" }));

  test("the same values typed in another way are no difference", () => {
    const typed = { ...saved, priceSar: "٣٥٠", phone: "+966 50 000 0001", city: "riyadh" };

    expect(differingFields(saved, typed)).toEqual([]);
  });

  test("a field that is filled in wrongly differs from an empty one", () => {
    expect(differingFields(saved, { ...saved, capacity: "many" })).toEqual(["capacity"]);
  });

  test("whatever text is sent, the camp that stores it does not differ from it", () => {
    forAll(anyText, (text) => {
      const sent = { ...saved, addressText: text, description: text };
      const stored = campFormSchema.safeParse(sent).data;
      if (stored) expect(differingFields(campFormOf(sampleCamp(stored)), sent)).toEqual([]);
    });
  });
});
