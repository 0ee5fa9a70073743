import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { useSheet } from "../../context/SheetContext";
import { useToast } from "../../context/ToastContext";
import { DeleteCampSheet } from "./DeleteCampSheet";
import type { EditedCamp } from "./useEditedCamp";

type SavedCampActionsProps = { edited: EditedCamp; hasChanges: boolean; onDeleted: () => void };

export function SavedCampActions({ edited, hasChanges, onDeleted }: SavedCampActionsProps) {
  const { campId, revision } = edited;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const toast = useToast();

  function view() {
    navigation.navigate("CampDetail", { campId });
    if (hasChanges) toast(t("editor.viewingSaved"), "warning");
  }

  const confirmDeleting = () =>
    sheet.open(<DeleteCampSheet campId={campId} revision={revision} onDeleted={onDeleted} />);

  return (
    <>
      <Button look="plain" icon="eye-outline" label={t("editor.view")} onPress={view} />
      <Button
        look="plainDanger"
        icon="trash-outline"
        label={t("editor.delete")}
        onPress={confirmDeleting}
      />
    </>
  );
}
