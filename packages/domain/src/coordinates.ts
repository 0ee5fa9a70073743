import { latinNumerals } from "./amount";
import { spotSchema, type Spot } from "./spot";

const NUMBER = String.raw`\d{1,3}(?:\.\d{1,20})?`;
const UNDER_SIXTY = String.raw`[0-5]?\d(?:\.\d{1,20})?`;
const ANGLE = `[-+]?${NUMBER}(?: ?°(?: ?${UNDER_SIXTY}'(?: ?${UNDER_SIXTY}")?)?)?`;
const LATITUDE = `[NS] ?${ANGLE}|${ANGLE}(?: ?[NS])?`;
const LONGITUDE = `[EW] ?${ANGLE}|${ANGLE}(?: ?[EW])?`;
const PAIR = `(${LATITUDE})(?: ?[,;] ?| |(?<=[NS]))(${LONGITUDE})`;

const PAIR_ALONE = new RegExp(String.raw`^["'([]?${PAIR}[\p{P}\p{S}]{0,4}$`, "iu");
/** Matches by looking ahead, so that a number before the pair does not use up its latitude. */
const PAIRS_IN_TEXT = new RegExp(String.raw`(?<![\w.°'-])(?=${PAIR}(?![\w°']|\.\d))`, "gi");
/** No price or camp number has a degree sign or a third decimal. */
const SURELY_AN_ANGLE = /°|\.\d{3}/;

const AXIS_LABEL =
  /(?:\b(?:lat(?:itude)?|lng|lon(?:g|gitude)?)|خط (?:العرض|الطول)) ?[:=]? ?(?=\d)/gi;
/** Degrees and decimal minutes, as desert drivers' GPS units show them: "N24 42.816". */
const HANDHELD_GPS_ANGLE = /\b([NE]) ?(\d{1,3})(?: |° ?)(\d{1,2}\.\d{1,20})(?![\d'])/gi;

function plainNotation(text: string): string {
  return latinNumerals(text)
    .replace(/\u2212/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/شمال[ا\u064B]{0,2}/g, "N")
    .replace(/شرق[ا\u064B]{0,2}/g, "E")
    .replace(AXIS_LABEL, "")
    .replace(HANDHELD_GPS_ANGLE, "$1$2°$3'");
}

function degreesOf(angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  // Six decimals are a tenth of a metre.
  return Number((/[-SW]/i.test(angle) ? -size : size).toFixed(6));
}

function spotAt(latitude: string, longitude: string): Spot | null {
  return spotSchema.safeParse({ lat: degreesOf(latitude), lng: degreesOf(longitude) }).data ?? null;
}

/** Text that is only a latitude and a longitude, as decimals or as degrees, minutes and seconds. */
export function parseCoordinates(text: string): Spot | null {
  const [, latitude, longitude] = PAIR_ALONE.exec(plainNotation(text)) ?? [];
  return latitude && longitude ? spotAt(latitude, longitude) : null;
}

/** The first pair of numbers in a message that can be nothing but coordinates. */
export function findCoordinates(message: string): Spot | null {
  for (const [, latitude = "", longitude = ""] of plainNotation(message).matchAll(PAIRS_IN_TEXT)) {
    if (SURELY_AN_ANGLE.test(latitude) && SURELY_AN_ANGLE.test(longitude)) {
      return spotAt(latitude, longitude);
    }
  }
  return null;
}
