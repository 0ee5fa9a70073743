import type { Language } from "./language";
import { normalizeName } from "./normalizeName";

export const FACILITY_GROUPS = ["essentials", "seating", "cooking", "fun"] as const;
type FacilityGroup = (typeof FACILITY_GROUPS)[number];

/** The built-in facilities. A camp stores the key; any other facility is stored as typed. */
const FACILITIES = {
  families: { group: "essentials", ar: "عوائل", en: "Families" },
  twoSections: { group: "essentials", ar: "قسمين", en: "Two sections" },
  saloonCar: { group: "essentials", ar: "تصله السيارة الصغيرة", en: "Reachable by saloon car" },
  toilets: { group: "essentials", ar: "دورات مياه", en: "Toilets" },
  electricity: { group: "essentials", ar: "كهرباء", en: "Electricity" },
  waterTank: { group: "essentials", ar: "خزان ماء", en: "Water tank" },
  guard: { group: "essentials", ar: "حارس", en: "Guard" },
  bedouinTent: { group: "seating", ar: "بيت شعر", en: "Bedouin tent" },
  menMajlis: { group: "seating", ar: "مجلس رجال", en: "Men's majlis" },
  womenMajlis: { group: "seating", ar: "مجلس نساء", en: "Women's majlis" },
  outdoorSeating: { group: "seating", ar: "جلسة خارجية", en: "Outdoor seating" },
  sleepingTent: { group: "seating", ar: "خيمة نوم", en: "Sleeping tent" },
  airConditioning: { group: "seating", ar: "مكيف", en: "Air conditioning" },
  heaters: { group: "seating", ar: "دفايات", en: "Heaters" },
  kitchen: { group: "cooking", ar: "مطبخ", en: "Kitchen" },
  hearth: { group: "cooking", ar: "مشب", en: "Hearth" },
  firewood: { group: "cooking", ar: "حطب", en: "Firewood" },
  barbecue: { group: "cooking", ar: "ركن شواء", en: "Barbecue" },
  mandiPit: { group: "cooking", ar: "برميل مندي", en: "Mandi pit" },
  playground: { group: "fun", ar: "ألعاب أطفال", en: "Playground" },
  bouncyCastle: { group: "fun", ar: "نطيطة", en: "Bouncy castle" },
  volleyball: { group: "fun", ar: "ملعب طائرة", en: "Volleyball court" },
  football: { group: "fun", ar: "ملعب قدم", en: "Football pitch" },
  quadBikes: { group: "fun", ar: "دبابات", en: "Quad bikes" },
  projector: { group: "fun", ar: "بروجكتر", en: "Projector" },
  speakers: { group: "fun", ar: "سماعات", en: "Speakers" },
} satisfies Record<string, { group: FacilityGroup; ar: string; en: string }>;
export type FacilityKey = keyof typeof FACILITIES;

/** What else owners type for a built-in facility. */
const OTHER_NAMES: Partial<Record<FacilityKey, string[]>> = {
  families: ["للعوائل", "عائلات", "للعائلات", "عائلي", "Family"],
  twoSections: ["قسمان", "2 قسم", "2 أقسام", "2 sections"],
  toilets: ["دورة مياه", "حمامات"],
  airConditioning: ["مكيفات", "تكييف"],
};

export function isFacilityKey(facility: string): facility is FacilityKey {
  return Object.hasOwn(FACILITIES, facility);
}

export const FACILITY_KEYS = Object.keys(FACILITIES).filter(isFacilityKey);

export function facilitiesIn(group: FacilityGroup): FacilityKey[] {
  return FACILITY_KEYS.filter((key) => FACILITIES[key].group === group);
}

const KEY_BY_NAME = new Map(
  FACILITY_KEYS.flatMap((key) => {
    const names = [FACILITIES[key].ar, FACILITIES[key].en, ...(OTHER_NAMES[key] ?? [])];
    return names.map((name) => [normalizeName(name), key]);
  }),
);

/** The key of the built-in facility that `typed` names in either language, or else `typed`. */
export function storedFacility(typed: string): string {
  return KEY_BY_NAME.get(normalizeName(typed)) ?? typed;
}

export function facilityName(facility: string, language: Language): string {
  return isFacilityKey(facility) ? FACILITIES[facility][language] : facility;
}
