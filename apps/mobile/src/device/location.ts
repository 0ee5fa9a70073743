import { DEADLINE_MS, Problem, type Spot } from "@mashta/domain";
import * as Location from "expo-location";
import pTimeout from "p-timeout";

export async function isLocationAllowed(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted;
}

/** Asks for permission if it has to, so call it only on a tap. */
export async function locateMe(): Promise<Spot> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Problem("locationDenied");
  try {
    // Only high accuracy uses GPS, and the desert has no masts or Wi-Fi to go by.
    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { coords } = await pTimeout(position, { milliseconds: DEADLINE_MS.call });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (cause) {
    throw new Problem("locationUnknown", { cause });
  }
}
