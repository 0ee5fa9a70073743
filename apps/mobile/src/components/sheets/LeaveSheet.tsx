import { useTranslation } from "react-i18next";
import { useSheet } from "../../context/SheetContext";
import { useSheetAction } from "../../hooks/useSheetAction";
import { Button } from "../controls/Button";
import { FailureNotice } from "../feedback/FailureNotice";
import { SheetBody } from "./SheetBody";

export type LeaveQuestion = {
  /** What the question says about the changes, if not simply that they are unsaved. */
  hint?: string;
  /** Offers "Keep for later", for work that the phone has persisted. */
  canKeep?: boolean;
  /** If it returns a promise, the screen is left only once that has succeeded. */
  onDiscard?: () => unknown;
};

/** Asks what should become of a form's changes. */
export function LeaveSheet(props: LeaveQuestion & { onLeave: () => void }) {
  const { hint, canKeep, onDiscard, onLeave } = props;
  const { t } = useTranslation();
  const sheet = useSheet();
  const discarding = useSheetAction({ action: () => onDiscard?.(), onDone: onLeave });

  function keep() {
    sheet.close();
    onLeave();
  }

  const footer = (
    <>
      <FailureNotice error={discarding.error} onRetry={discarding.retry} />
      {canKeep && (
        <Button label={t("leaving.keep")} isDisabled={discarding.isPending} onPress={keep} />
      )}
      <Button
        look={canKeep ? "plainDanger" : "danger"}
        label={t("leaving.discard")}
        isBusy={discarding.isPending}
        onPress={discarding.run}
      />
      <Button look="plain" label={t("leaving.keepEditing")} onPress={sheet.cancel} />
    </>
  );
  return (
    <SheetBody
      title={t(canKeep ? "leaving.keepQuestion" : "leaving.question")}
      hint={hint ?? t("leaving.unsavedHint")}
      footer={footer}
    />
  );
}
