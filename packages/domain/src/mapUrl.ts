import { parseCoordinates } from "./coordinates";
import type { Spot } from "./spot";

/** A parameter's value, without the label in "Label@1,2" or "1,2(Label)", or Waze's "ll.". */
function parameter(names: string): RegExp {
  return new RegExp(`[?&](?:${names})=(?:loc:|ll\\.|[^?&@]*@)?([^?&#(]*)`, "gi");
}

/** Where links keep coordinates, best first: a marked spot wins over the centre of the view. */
const SPOT_PATTERNS = [
  /!3d([-\d.]+)!4d([-\d.]+)/g, // Google's pin
  parameter("destination|daddr|to"),
  parameter("q|query|coordinate"),
  /\/(?:place|search)\/([^/?]*)/g,
  /[?&]mlat=([-\d.]+)&mlon=([-\d.]+)/g, // OpenStreetMap's pin
  parameter("ll|latlng"),
  /\bgeo:([-\d.]+), ?([-\d.]+)/gi,
  /\/@([-\d.]+), ?([-\d.]+)/g, // Google's view
  /#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/g, // OpenStreetMap's view
  parameter("center|viewpoint"),
];

/** Google's "/maps/dir/start/end/@view/data=…". */
const ROUTE_STOPS = /\/maps\/dir\/(?!\?)(.*?)\/?(?:@|data=|\?|$)/;
/** Unlike everywhere else, the longitude comes first. */
const NAMED_STOP = /!1d([-\d.]+)!2d([-\d.]+)/g;

function decodeEscapes(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    // A name that was cut short leaves the link's coordinates readable.
    return escapes;
  }
}

/** A route's view is centred on the road, so only its last stop will do. */
function endOfRoute(stops: string, url: string): Spot | null {
  const lastStop = stops.split("/").pop();
  if (!lastStop) return null;
  const named = Array.from(url.matchAll(NAMED_STOP)).pop();
  return parseCoordinates(lastStop) ?? (named ? parseCoordinates(`${named[2]},${named[1]}`) : null);
}

function spotMatching(pattern: RegExp, url: string): Spot | null {
  // Google lists the places that were looked at earlier before the one that is shared.
  const match = Array.from(url.matchAll(pattern)).pop();
  const spot = match ? parseCoordinates(match.slice(1).join(",")) : null;
  // "geo:0,0?q=name" is how a link says that it has no coordinates.
  return spot?.lat === 0 && spot.lng === 0 ? null : spot;
}

/** The spot in a link from Google Maps, Apple Maps, Waze or OpenStreetMap, or in a geo: address. */
export function spotInUrl(encoded: string): Spot | null {
  const url = encoded.replace(/(?:%[\da-f]{2})+/gi, decodeEscapes).replace(/\+/g, " ");
  const stops = ROUTE_STOPS.exec(url)?.[1];
  if (stops) return endOfRoute(stops, url);
  return SPOT_PATTERNS.map((pattern) => spotMatching(pattern, url)).find(Boolean) ?? null;
}
