import type { Spot } from "@mashta/domain";
import { Platform } from "react-native";

const pair = ({ lat, lng }: Spot) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export function dialLink(phone: string): string {
  return `tel:${phone}`;
}

export function whatsAppLink(phone: string, message: string): string {
  return `https://wa.me/${phone.replace("+", "")}?text=${encodeURIComponent(message)}`;
}

/** Opens the phone's own map app, which may have the area stored for use with no signal. */
export function directionsLink(spot: Spot): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${pair(spot)}`
    : `geo:${pair(spot)}?q=${pair(spot)}`;
}

/** Opens on any phone, for sending to other people. */
export function sharedMapLink(spot: Spot): string {
  return `https://www.google.com/maps/search/?api=1&query=${pair(spot)}`;
}

export function mailLink(address: string, subject: string): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}
