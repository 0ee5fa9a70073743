import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { LeaveSheet } from "../components/sheets/LeaveSheet";
import { useSheet } from "../context/SheetContext";
import { useToast } from "../context/ToastContext";

type LeaveOptions = {
  hasChanges: boolean;
  /** A screen cannot be left while its save is under way. */
  isSaving?: boolean;
  /** What the question says about the changes, if not simply that they are unsaved. */
  hint?: string;
  /** Offers "Keep for later", for work that the phone has persisted. */
  canKeep?: boolean;
  onDiscard?: () => void;
};

/** Asks before a form with changes is left. Returns a function that leaves without asking. */
export function useLeaveGuard({
  hasChanges,
  isSaving = false,
  hint,
  canKeep,
  onDiscard,
}: LeaveOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const toast = useToast();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges || isSaving, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    if (isSaving) return toast(t("leaving.stillSaving"), "warning");

    function discard() {
      onDiscard?.();
      leave();
    }
    sheet.open(<LeaveSheet hint={hint} onDiscard={discard} onKeep={canKeep ? leave : undefined} />);
  });

  return function leaveWithoutAsking() {
    mayLeave.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
