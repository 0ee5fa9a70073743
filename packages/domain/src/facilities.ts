import type { Language } from "./language";
import { normalizeName } from "./normalizeName";

/** The built-in facilities. A camp stores the key; any other facility is stored as typed. */
const FACILITY_NAMES = {
  twoSections: { ar: "قسمان", en: "Two sections" },
  bedouinTent: { ar: "بيت شعر", en: "Bedouin tent" },
  menMajlis: { ar: "مجلس رجال", en: "Men's majlis" },
  womenMajlis: { ar: "مجلس نساء", en: "Women's majlis" },
  hearth: { ar: "مشب", en: "Hearth" },
  outdoorSeating: { ar: "جلسة خارجية", en: "Outdoor seating" },
  sleepingTent: { ar: "خيمة نوم", en: "Sleeping tent" },
  kitchen: { ar: "مطبخ", en: "Kitchen" },
  toilets: { ar: "دورات مياه", en: "Toilets" },
  barbecue: { ar: "ركن شواء", en: "Barbecue" },
  mandiPit: { ar: "برميل مندي", en: "Mandi pit" },
  airConditioning: { ar: "مكيف", en: "Air conditioning" },
  heaters: { ar: "دفايات", en: "Heaters" },
  firewood: { ar: "حطب", en: "Firewood" },
  electricity: { ar: "كهرباء", en: "Electricity" },
  waterTank: { ar: "خزان ماء", en: "Water tank" },
  playground: { ar: "ألعاب أطفال", en: "Playground" },
  bouncyCastle: { ar: "نطيطة", en: "Bouncy castle" },
  volleyball: { ar: "ملعب طائرة", en: "Volleyball court" },
  football: { ar: "ملعب قدم", en: "Football pitch" },
  projector: { ar: "بروجكتر", en: "Projector" },
  speakers: { ar: "سماعات", en: "Speakers" },
  quadBikes: { ar: "دبابات", en: "Quad bikes" },
  guard: { ar: "حارس", en: "Guard" },
} as const;
export type FacilityKey = keyof typeof FACILITY_NAMES;

export function isFacilityKey(facility: string): facility is FacilityKey {
  return Object.hasOwn(FACILITY_NAMES, facility);
}

export const FACILITY_KEYS = Object.keys(FACILITY_NAMES).filter(isFacilityKey);

/** The key of the built-in facility that `typed` names in either language, or else `typed`. */
export function storedFacility(typed: string): string {
  const wanted = normalizeName(typed);
  const isNamed = (key: FacilityKey) =>
    Object.values(FACILITY_NAMES[key]).some((name) => normalizeName(name) === wanted);
  return isFacilityKey(typed) ? typed : (FACILITY_KEYS.find(isNamed) ?? typed);
}

export function facilityName(facility: string, language: Language): string {
  return isFacilityKey(facility) ? FACILITY_NAMES[facility][language] : facility;
}
