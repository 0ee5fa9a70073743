import { distanceKm } from "./distance";
import type { Language } from "./language";
import { LIMITS } from "./limits";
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

export function allNamesOf(place: Place): string[] {
  return [place.ar, place.en, ...(OTHER_NAMES[place.en] ?? [])];
}

const SPELLINGS = PLACES.map((place) => ({ place, keys: allNamesOf(place).map(spellingKey) }));
const REGION_NAMES = new Map(PLACES.map((place) => [place.regionAr, place.regionEn]));
const REGIONS = [...REGION_NAMES].map(([ar, en]) => ({
  places: PLACES.filter((place) => place.regionAr === ar),
  keys: [ar, ar.replace("المنطقة", ""), en].map(spellingKey),
}));
const PLACE_BY_ARABIC_NAME = new Map(PLACES.map((place) => [place.ar, place]));

/** Undefined for a city that its owner typed and the list lacks. */
export function placeOf(stored: string): Place | undefined {
  return PLACE_BY_ARABIC_NAME.get(stored);
}

/** The Arabic name of the place that `text` names in either language, or else `text`. */
export function storedCity(text: string): string {
  const wanted = spellingKey(text);
  return SPELLINGS.find(({ keys }) => keys.includes(wanted))?.place.ar ?? text;
}

export function cityName(stored: string, language: Language): string {
  return placeOf(stored)?.[language] ?? stored;
}

/** A city's name means the towns around it too. Failing that, a region's means all of its towns. */
export function placesMeantBy(text: string): Place[] {
  const city = placeOf(storedCity(text));
  if (city) return PLACES.filter((place) => distanceKm(city, place) <= LIMITS.cityRadiusKm);

  const wanted = spellingKey(text);
  return REGIONS.find(({ keys }) => keys.includes(wanted))?.places ?? [];
}

/** The places with `query` in their name, or else in their region's. A blank one gives them all. */
export function placesMatching(query: string): Place[] {
  const wanted = spellingKey(query);
  const matches = ({ keys }: { keys: string[] }) => keys.some((key) => key.includes(wanted));
  const byName = SPELLINGS.filter(matches).map(({ place }) => place);
  return byName.length > 0 ? byName : REGIONS.filter(matches).flatMap(({ places }) => places);
}

export function nearestPlace(spot: Spot, places = PLACES): Place {
  return places.reduce((nearest, place) =>
    distanceKm(spot, place) < distanceKm(spot, nearest) ? place : nearest,
  );
}

/** The regions' capitals, and the other cities that lend their name to the desert around them. */
const LARGE_CITY_NAMES = [
  "Riyadh",
  "Jeddah",
  "Makkah",
  "Taif",
  "Madinah",
  "Yanbu",
  "Buraidah",
  "Unaizah",
  "Dammam",
  "Al Khobar",
  "Hofuf",
  "Jubail",
  "Hafar Al Batin",
  "Al Kharj",
  "Abha",
  "Khamis Mushait",
  "Tabuk",
  "Hail",
  "Arar",
  "Jazan",
  "Najran",
  "Al Baha",
  "Sakaka",
];
export const LARGE_CITIES = PLACES.filter((place) => LARGE_CITY_NAMES.includes(place.en));
/** People name the large city unless a town is this many times nearer. */
const LARGE_CITY_PULL = 3;

/** The city that people would say a spot belongs to, or null when none is near. */
export function suggestedCity(spot: Spot): Place | null {
  const town = nearestPlace(spot);
  const townKm = distanceKm(spot, town);
  if (townKm > LIMITS.cityRadiusKm) return null;

  const city = nearestPlace(spot, LARGE_CITIES);
  const reachKm = Math.min(townKm * LARGE_CITY_PULL, LIMITS.cityRadiusKm);
  return distanceKm(spot, city) <= reachKm ? city : town;
}
