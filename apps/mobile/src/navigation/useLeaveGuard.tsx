import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { useSheet } from "../context/SheetContext";

type LeaveOptions = { onDiscard?: () => void; mustStay?: boolean };

/** Asks before a form with changes is left. Gives a way to leave unasked, for after a save. */
export function useLeaveGuard(hasChanges: boolean, { onDiscard, mustStay }: LeaveOptions = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    if (mustStay) return;
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("editor.discardQuestion")}
        hint={t("editor.discardHint")}
        confirmLabel={t("editor.discard")}
        cancelLabel={t("editor.keepEditing")}
        action={() => onDiscard?.()}
        onDone={leave}
      />,
    );
  });

  return function leaveUnasked() {
    mayLeave.current = true;
    // The person may have left already, while the save was under way.
    if (navigation.isFocused()) navigation.goBack();
  };
}
