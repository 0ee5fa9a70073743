import type { Language } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useStores } from "../context/appContexts";

export function useLanguage() {
  const { i18n } = useTranslation();
  const isRtl = i18n.language === "ar";
  const language: Language = isRtl ? "ar" : "en";
  return { language, isRtl, direction: isRtl ? "rtl" : "ltr" } as const;
}

export function useChangeLanguage() {
  const { i18n } = useTranslation();
  const { preferences } = useStores();
  return (language: Language) => {
    preferences.setState({ language });
    void i18n.changeLanguage(language);
  };
}
