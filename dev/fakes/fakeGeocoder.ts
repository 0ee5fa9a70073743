import { distanceKm, nearestPlace } from "@mashta/domain";
import type { Geocoder } from "@mashta/mobile/src/services/geocoder";

const REACH_KM = 80;

/** Describes a spot by the nearest town, and fails in the open desert as a real geocoder may. */
export const fakeGeocoder: Geocoder = {
  addressOf(spot) {
    const place = nearestPlace(spot);
    const km = Math.ceil(distanceKm(spot, place));
    if (km > REACH_KM) return Promise.reject(new Error("No town is near this spot."));
    return Promise.resolve(`${km} كم من ${place.ar}`);
  },
};
