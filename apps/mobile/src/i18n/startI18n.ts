// Hermes has no Intl.PluralRules, and without it i18next gets Arabic's plural forms wrong.
import "intl-pluralrules";
import { languageSchema, type Language } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

function phoneLanguage(): Language {
  return languageSchema.catch("ar").parse(getLocales()[0].languageCode);
}

export function startI18n(chosen: Language | null) {
  return loadTexts(i18next.use(initReactI18next), chosen ?? phoneLanguage());
}
