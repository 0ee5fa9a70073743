import type { RefObject } from "react";
import type MapView from "react-native-maps";
import type { Geocoder } from "../../services/geocoder";

/** Uses a mounted map, because expo-location's geocoder needs location permission on Android. */
export function createPhoneGeocoder(mapRef: RefObject<MapView | null>): Geocoder {
  return {
    async addressOf({ lat, lng }) {
      const found = await mapRef.current?.addressForCoordinate({ latitude: lat, longitude: lng });
      // iOS returns "(null)" for a part that it does not know.
      const parts = [found?.thoroughfare, found?.subLocality, found?.locality].filter(
        (part) => part && part !== "(null)",
      );
      if (parts.length === 0) throw new Error("The phone knows no address for this spot");
      return [...new Set(parts)].join(" - ");
    },
  };
}
