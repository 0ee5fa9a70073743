import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { openPhoneCache } from "../cache/phoneCache";
import { startI18n } from "../i18n/startI18n";
import type { Services } from "../services/services";
import { openStores } from "../stores/stores";
import { fonts } from "../theme";
import { createUploader } from "../uploads/uploader";

const FONT_FILES = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.semibold]: IBMPlexSansArabic_600SemiBold,
  [fonts.bold]: IBMPlexSansArabic_700Bold,
  ...Ionicons.font,
};

async function startUp(services: Services) {
  const stores = await openStores(services.photoFolder);
  const cache = await openPhoneCache(services, stores);
  await startI18n(stores.preferences.getState().language);
  return { stores, cache, uploader: createUploader(services, cache, stores) };
}

/** Loads what the first screen needs, all of it from the phone. Null until that is done. */
export function useStartUp(services: Services) {
  const [started, setStarted] = useState<Awaited<ReturnType<typeof startUp>> | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void startUp(services).then(setStarted);
  }, [services]);

  return areFontsLoaded || fontError ? started : null;
}
