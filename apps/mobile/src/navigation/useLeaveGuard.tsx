import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { LeaveSheet, type LeaveQuestion } from "../components/sheets/LeaveSheet";
import { useSheet } from "../context/SheetContext";
import { useToast } from "../context/ToastContext";

type LeaveOptions = LeaveQuestion & {
  hasChanges: boolean;
  /** A screen cannot be left while its save is under way. */
  isSaving?: boolean;
  /** How the returned function leaves, if not by going back. */
  exit?: () => void;
};

/** Asks before a form with changes is left. Returns a function that leaves without asking. */
export function useLeaveGuard({ hasChanges, isSaving = false, exit, ...question }: LeaveOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const toast = useToast();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges || isSaving, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    if (isSaving) return toast(t("leaving.stillSaving"), "warning");
    sheet.open(<LeaveSheet {...question} onLeave={leave} />);
  });

  return function leaveWithoutAsking() {
    mayLeave.current = true;
    if (!navigation.isFocused()) return;
    if (exit) exit();
    else navigation.goBack();
  };
}
