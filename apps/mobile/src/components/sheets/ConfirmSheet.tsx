import { useTranslation } from "react-i18next";
import { useSheet } from "../../context/SheetContext";
import { useSheetAction, type SheetAction } from "../../hooks/useSheetAction";
import { Button } from "../controls/Button";
import { SheetBody } from "./SheetBody";
import { SubmitButton } from "../forms/SubmitButton";

type ConfirmSheetProps = SheetAction & {
  title: string;
  hint: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const attempt = useSheetAction(props);

  const footer = (
    <>
      <SubmitButton
        label={props.confirmLabel}
        isDestructive={props.isDestructive}
        attempt={attempt}
        onPress={attempt.run}
      />
      <Button label={props.cancelLabel ?? t("common.cancel")} look="plain" onPress={sheet.cancel} />
    </>
  );
  return <SheetBody title={props.title} hint={props.hint} footer={footer} />;
}
