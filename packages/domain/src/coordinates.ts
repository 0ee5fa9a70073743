import { latinNumerals } from "./amount";
import { spotSchema, type Spot } from "./spot";

/** Degrees, then perhaps minutes, then perhaps seconds: 24.7, 24°42' or 24° 42' 49.5". */
const ANGLE = /-?\d{1,3}(?:\.\d+)?(?: ?°(?: ?[0-5]?\d(?:\.\d+)?'(?: ?[0-5]?\d(?:\.\d+)?")?)?)?/g;
/** Between two angles: the first one's compass letter, a separator, and the second one's letter. */
const GAP = /^(?: ?([NS]))?( ?[,;] ?| )?(?:([EW]) ?)?\+?$/i;
/** A compass letter that stands alone, unlike those in "it's" and "west". */
const LETTER_BEFORE = /(^'?|[^\w.°'-])([NS]) ?\+?$/i;
const LETTER_AFTER = /^( ?[EW])($|[^a-z\d])/i;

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

/** Two angles with their compass letters, and the text on either side of them. */
type Pair = { before: string; latitude: string; longitude: string; after: string };

/** Null when `gap` does not join the two angles. */
function withCompassLetters(pair: Pair, gap: string): Pair | null {
  const [, northSouth, separator, eastWest] = GAP.exec(gap) ?? [];
  if (!northSouth && !separator) return null;
  return {
    before: northSouth ? pair.before : pair.before.replace(LETTER_BEFORE, "$1"),
    latitude: pair.latitude + (northSouth ?? LETTER_BEFORE.exec(pair.before)?.[2] ?? ""),
    longitude: pair.longitude + (eastWest ?? LETTER_AFTER.exec(pair.after)?.[1] ?? ""),
    after: eastWest ? pair.after : pair.after.replace(LETTER_AFTER, "$2"),
  };
}

/** Pairs each angle with the next. The text around a pair ends with the neighbouring angles. */
function pairsIn(typed: string): Pair[] {
  const text = plainNotation(typed);
  const angles = text.match(ANGLE) ?? [];
  const gaps = text.split(ANGLE);
  return angles.flatMap((latitude, index) => {
    const [longitude, nextAngle = ""] = angles.slice(index + 1, index + 3);
    if (longitude === undefined) return [];
    const [gapBefore = "", gap = "", gapAfter = ""] = gaps.slice(index, index + 3);
    const before = (angles[index - 1] ?? "") + gapBefore;
    const after = gapAfter + nextAngle;
    return withCompassLetters({ before, latitude, longitude, after }, gap) ?? [];
  });
}

/** Only brackets, quotes, punctuation or emoji surround it. */
function isWholeText({ before, after }: Pair): boolean {
  return /^["'([]?\+?$/.test(before) && /^[\p{P}\p{S}]{0,4}$/u.test(after);
}

function isSurelyCoordinates({ before, latitude, longitude, after }: Pair): boolean {
  const startsInWord = /[\w.°-]'?$/.test(before);
  // 30°C is a word, but an angle written with spaces is never part of one.
  const endsInWord = /^(?:[\w°']|\.\d)/.test(after) && !longitude.includes(" ");
  if (startsInWord || endsInWord) return false;
  return SURELY_AN_ANGLE.test(latitude) && SURELY_AN_ANGLE.test(longitude);
}

function degreesOf(angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  // Six decimals are a tenth of a metre.
  return Number((/[-SW]/i.test(angle) ? -size : size).toFixed(6));
}

function spotAt({ latitude, longitude }: Pair): Spot | null {
  return spotSchema.safeParse({ lat: degreesOf(latitude), lng: degreesOf(longitude) }).data ?? null;
}

/** Text that is only a latitude and a longitude, as decimals or as degrees, minutes and seconds. */
export function parseCoordinates(text: string): Spot | null {
  const pair = pairsIn(text).find(isWholeText);
  return pair ? spotAt(pair) : null;
}

/** The first pair of numbers in a message that can be nothing but coordinates. */
export function findCoordinates(message: string): Spot | null {
  const pair = pairsIn(message).find(isSurelyCoordinates);
  return pair ? spotAt(pair) : null;
}
