import type { Language } from "./language";
import type { Spot } from "./spot";

const pair = ({ lat, lng }: Spot) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export function dialLink(phone: string): string {
  return `tel:${phone}`;
}

export function whatsAppLink(phone: string, message: string): string {
  return `https://wa.me/${phone.replace("+", "")}?text=${encodeURIComponent(message)}`;
}

export function mailLink(address: string, subject: string): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}

/** Opens the Google Maps app on any phone that has it, and the browser otherwise. */
export function googleMapsLink(destination: Spot): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${pair(destination)}`;
}

export function appleMapsLink(destination: Spot): string {
  return `https://maps.apple.com/?daddr=${pair(destination)}`;
}

/** Android opens this in whichever map app the person prefers. iOS cannot open it. */
export function geoLink(destination: Spot): string {
  return `geo:${pair(destination)}?q=${pair(destination)}`;
}

/** Opens the app. Every link into it starts with this. */
export const APP_LINK = "mashta://";

/** Opens a camp in the app. */
export function campAppLink(campId: string): string {
  return `${APP_LINK}camp/${encodeURIComponent(campId)}`;
}

/** A camp's web page. It goes by number, which keeps the link short enough to post or retype. */
export function campPageLink(pagesUrl: string, language: Language, campNumber: number): string {
  return `${pagesUrl}/${language}/camp/${campNumber}`;
}
