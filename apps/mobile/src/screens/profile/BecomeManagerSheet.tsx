import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useAccountActions } from "../../hooks/useAccount";

export function BecomeManagerSheet({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("profile.becomeManager")}
      hint={t("profile.becomeManagerHint")}
      confirmLabel={t("profile.becomeManagerConfirm")}
      action={useAccountActions().becomeManager}
      doneMessage={t("profile.becameManager")}
      onDone={onDone}
    />
  );
}
