import { LIMITS, type Language } from "@mashta/domain";
import type { i18n } from "i18next";
import { formatNumber } from "./format";
import { ar, en } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Gives an i18next instance both languages. Any text can name a limit, as in {{photosPerCamp}}. */
export async function loadTexts(instance: i18n, language: Language) {
  const limits = Object.entries(LIMITS).map(
    ([name, value]) => [name, formatNumber(value)] as const,
  );
  await instance.init({
    lng: language,
    resources: { ar: { translation: ar }, en: { translation: en } },
    // React Native renders text as text, and the web pages' templates do their own escaping.
    interpolation: { escapeValue: false, defaultVariables: Object.fromEntries(limits) },
  });
  instance.services.formatter?.add("latin", formatNumber);
}
