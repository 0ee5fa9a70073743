import { distanceKm } from "./distance";
import type { Language } from "./language";
import { normalizeName } from "./normalizeName";
import placeList from "./places.json";
import type { Spot } from "./spot";

export type Place = Spot & { ar: string; en: string; regionAr: string; regionEn: string };

/**
 * Saudi cities and towns. The coordinates are from GeoNames (https://www.geonames.org, CC BY 4.0)
 * and Who's On First (https://whosonfirst.org/docs/licenses/). The spellings and regions are
 * model-labelled.
 */
export const PLACES: Place[] = placeList;

/** People write "Al Ula", "al-ula" and "AlUla". */
function spellingKey(name: string): string {
  return normalizeName(name).replace(/ /g, "");
}

/** Everyday names, by the English name in the list. */
const OTHER_NAMES: Record<string, string[]> = {
  Makkah: ["مكة", "Mecca"],
  Madinah: ["المدينة", "Medina"],
  "Al Khobar": ["Khobar"],
  Hofuf: ["الأحساء", "الحسا", "Al Ahsa"],
  Jazan: ["جيزان", "Jizan"],
};

const SPELLINGS = PLACES.map((place) => ({
  place,
  keys: [place.ar, place.en, ...(OTHER_NAMES[place.en] ?? [])].map(spellingKey),
}));
const PLACE_BY_ARABIC_NAME = new Map(PLACES.map((place) => [place.ar, place]));

/** The Arabic name of the place that `text` names in either language, or else `text`. */
export function storedCity(text: string): string {
  const wanted = spellingKey(text);
  return SPELLINGS.find(({ keys }) => keys.includes(wanted))?.place.ar ?? text;
}

export function cityName(stored: string, language: Language): string {
  return PLACE_BY_ARABIC_NAME.get(stored)?.[language] ?? stored;
}

export function nearestPlace(spot: Spot): Place {
  return PLACES.reduce((nearest, place) =>
    distanceKm(spot, place) < distanceKm(spot, nearest) ? place : nearest,
  );
}

/** The places with `query` in their Arabic or English name. A blank query gives them all. */
export function placesMatching(query: string): Place[] {
  const wanted = spellingKey(query);
  const matches = SPELLINGS.filter(({ keys }) => keys.some((key) => key.includes(wanted)));
  return matches.map(({ place }) => place);
}
