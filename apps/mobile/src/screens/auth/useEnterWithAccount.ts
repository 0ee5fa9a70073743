import type { Account, NewAccount } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useToast } from "../../context/ToastContext";
import type { Routes } from "../../navigation/routes";
import { useEnterApp } from "../../navigation/useEnterApp";

/** Enters the app with a new account, and says so if its role is not the one that was chosen. */
export function useEnterWithAccount(params: Routes["FinishAccount"]) {
  const { t } = useTranslation();
  const toast = useToast();
  const enterApp = useEnterApp(params);
  return (account: Account, wanted: NewAccount) => {
    if (account.role !== wanted.role) toast(t("auth.alreadyManager"), "warning");
    enterApp();
  };
}
