import { phone } from "./phone";

export const SETTINGS_LINK = "app-settings:";

export const localizationModule = { getLocales: () => [{ languageCode: phone.language }] };

export const linkingModule = {
  openURL: async (url: string) => void phone.openedLinks.push(url),
  openSettings: async () => void phone.openedLinks.push(SETTINGS_LINK),
};

export const clipboardModule = {
  async setStringAsync(text: string) {
    phone.clipboard = text;
    return true;
  },
};

export const locationModule = {
  Accuracy: { High: 4 },
  async getForegroundPermissionsAsync() {
    return { granted: phone.wasAskedForLocation && phone.allows.location };
  },
  async requestForegroundPermissionsAsync() {
    phone.wasAskedForLocation = true;
    return { granted: phone.allows.location };
  },
  async getCurrentPositionAsync() {
    if (!phone.position) throw new Error("Current location is unavailable.");
    return { coords: { latitude: phone.position.lat, longitude: phone.position.lng } };
  },
};
