import { useTranslation } from "react-i18next";
import { useSheet } from "../../context/SheetContext";
import { Button } from "../controls/Button";
import { SheetBody } from "./SheetBody";

type LeaveSheetProps = { hint?: string; onDiscard: () => void; onKeep?: () => void };

/** Asks what should become of a form's changes. */
export function LeaveSheet({ hint, onDiscard, onKeep }: LeaveSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet();

  function closeAnd(leave: () => void) {
    sheet.close();
    leave();
  }

  const footer = (
    <>
      {onKeep && <Button label={t("leaving.keep")} onPress={() => closeAnd(onKeep)} />}
      <Button
        look={onKeep ? "plainDanger" : "danger"}
        label={t("leaving.discard")}
        onPress={() => closeAnd(onDiscard)}
      />
      <Button look="plain" label={t("leaving.keepEditing")} onPress={sheet.close} />
    </>
  );
  return (
    <SheetBody
      title={t(onKeep ? "leaving.keepQuestion" : "leaving.question")}
      hint={hint ?? t("leaving.unsavedHint")}
      footer={footer}
    />
  );
}
