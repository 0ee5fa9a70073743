import { dialLink } from "@mashta/domain";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useToast } from "../context/ToastContext";

/** Does not check `canOpenURL`, which returns false for every scheme that the app has not declared. */
export function useOpenLink() {
  const showFailure = useShowLinkFailure();
  return (url: string) => void openURL(url).catch(showFailure);
}

export function useDial() {
  const showFailure = useShowLinkFailure();
  return (phone: string) => {
    openURL(dialLink(phone)).catch(() => {
      // iOS asks before it calls, and rejects with the same error when the person cancels.
      if (Platform.OS !== "ios") showFailure();
    });
  };
}

function useShowLinkFailure() {
  const { t } = useTranslation();
  const toast = useToast();
  return () => toast(t("problems.noAppForLink"), "error");
}
