import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";
import { useToast } from "../context/ToastContext";

/** Just tries the link: asking first gets a "no" for every scheme that the app has not declared. */
export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url: string) => {
    Linking.openURL(url).catch(() => toast(t("problems.noAppForLink"), "error"));
  };
}
