import { latinNumerals } from "./amount";
import { findCoordinates, parseCoordinates } from "./coordinates";
import { spotInUrl } from "./mapUrl";
import type { Spot } from "./spot";
import { cleanLine } from "./text";

const URL_SIGN = /:\/\/|\bgeo:|\.[a-z]{2,6}[/?]/i;
/** A space ends a link, unless it follows the comma between two coordinates. */
const WORD_BREAK = /(?<!\d,) | (?!-?\d+\.\d)/;
/** "24,7" is more likely one number with a decimal comma than a spot. */
const ONE_NUMBER = /^\d+,\d+$/;
/** Only the map's own server knows where these lead. */
const SHORT_LINK =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|osm\.org\/go|bit\.ly)\/|waze\.com\/ul\/h/i;
/** The map apps' own short links. The phone contacts no other host. */
const FOLLOWED_LINK =
  /(?<![\w.-])(maps\.app\.goo\.gl|goo\.gl\/maps|maps\.apple\/p)\/([\w~-]+(?:\.[\w~-]+)*)/i;

/** The spot in a pasted map link or pair of coordinates, alone or inside a message. */
export function parseMapLink(text: string): Spot | null {
  const words = latinNumerals(text).split(WORD_BREAK);
  const urls = words.filter((word) => URL_SIGN.test(word));
  const linked = urls.map(spotInUrl).find((spot) => spot !== null);
  if (linked) return linked;

  const prose = words.filter((word) => !URL_SIGN.test(word)).join(" ");
  return ONE_NUMBER.test(prose) ? null : (parseCoordinates(prose) ?? findCoordinates(prose));
}

/** Why `parseMapLink` found no spot in `text`. */
export function whyNotAMapLink(text: string): "mapLinkShort" | "mapLinkUnreadable" {
  return SHORT_LINK.test(cleanLine(text)) ? "mapLinkShort" : "mapLinkUnreadable";
}

/** The HTTPS address of a short link in `text` that the phone may follow, without its tracking. */
export function followableLinkIn(text: string): string | null {
  const [, start, code] = FOLLOWED_LINK.exec(cleanLine(text)) ?? [];
  return start && code ? `https://${start.toLowerCase()}/${code}` : null;
}
