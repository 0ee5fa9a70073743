import { campMessage, shortlistMessage, type SharedCamp } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useServices } from "../context/appContexts";
import { useToast } from "../context/ToastContext";
import { useLanguage } from "./useLanguage";

/** Returns a function that shares a published camp. It resolves when the share sheet is done. */
export function useShareCamp() {
  const { sender, share } = useShareSheet();
  return (camp: SharedCamp) => share(campMessage(sender, camp));
}

export function useShareShortlist() {
  const { sender, share } = useShareSheet();
  return (camps: SharedCamp[]) => share(shortlistMessage(sender, camps));
}

function useShareSheet() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { pagesUrl } = useServices();
  const toast = useToast();

  async function share(message: string) {
    await Share.share({ message }).catch(() => toast(t("problems.noAppForLink"), "error"));
  }

  return { sender: { t, language, pagesUrl }, share };
}
