// Hermes has no Intl.PluralRules, and without it i18next gets Arabic's plural forms wrong.
import "intl-pluralrules";
import { languageSchema, LIMITS, type Language } from "@mashta/domain";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { ar } from "./ar";
import { en } from "./en";
import { formatNumber } from "./format";

function phoneLanguage(): Language {
  return languageSchema.catch("ar").parse(getLocales()[0].languageCode);
}

export async function startI18n(chosen: Language | null) {
  const limits = Object.entries(LIMITS).map(
    ([name, value]) => [name, formatNumber(value)] as const,
  );
  await i18next.use(initReactI18next).init({
    lng: chosen ?? phoneLanguage(),
    resources: { ar: { translation: ar }, en: { translation: en } },
    // React Native draws text as text, so there is no HTML to escape.
    interpolation: { escapeValue: false, defaultVariables: Object.fromEntries(limits) },
  });
  i18next.services.formatter?.add("latin", formatNumber);
}
