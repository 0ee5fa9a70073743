import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useCampActions, useOwnCamps } from "../../hooks/useOwnCamps";

type DeleteCampSheetProps = { campId: string; revision: number; onDeleted: () => void };

export function DeleteCampSheet({ campId, revision, onDeleted }: DeleteCampSheetProps) {
  const { t } = useTranslation();
  const actions = useCampActions();
  const ownCamps = useOwnCamps({ enabled: false });
  const stillExists = ownCamps.data?.some(({ id }) => id === campId);

  function finish() {
    // A deletion whose response was lost has not done this itself.
    actions.forget(campId);
    onDeleted();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t("editor.deleteQuestion")}
      hint={t("editor.deleteHint")}
      confirmLabel={t("common.delete")}
      action={() => actions.delete(campId, revision)}
      hasLanded={ownCamps.isFetchedAfterMount && ownCamps.isSuccess && !stillExists}
      doneMessage={t("editor.deleted")}
      onDone={finish}
    />
  );
}
