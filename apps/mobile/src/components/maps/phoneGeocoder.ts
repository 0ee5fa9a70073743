import type { Geocoder } from "../../services/geocoder";
import { openPickerMap } from "./nativeMaps";

/** Asks through the map, because expo-location's geocoder needs location permission on Android. */
export const phoneGeocoder: Geocoder = {
  async addressOf({ lat, lng }) {
    const found = await openPickerMap.current?.addressForCoordinate({
      latitude: lat,
      longitude: lng,
    });
    // iOS spells a part that it does not know as "(null)".
    const parts = [found?.thoroughfare, found?.subLocality, found?.locality].filter(
      (part) => part && part !== "(null)",
    );
    if (parts.length === 0) throw new Error("The phone knows no address for this spot");
    return [...new Set(parts)].join(" - ");
  },
};
