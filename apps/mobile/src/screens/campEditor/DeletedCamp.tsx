import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { useStores } from "../../context/appContexts";
import { newCampId } from "../../hooks/useOwnCamps";
import { useUid } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import type { EditorForm } from "./useCampForm";

/** Takes the editor's place when its camp was deleted elsewhere. Unsaved work can be reused. */
export function DeletedCamp({ campId, form }: { campId: string; form: EditorForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"CampEditor">["navigation"]>();
  const { unsavedForms, uploadQueue } = useStores();
  const uid = useUid() ?? "";

  function reuseDetails() {
    const newId = newCampId(uid);
    const photos = uploadQueue.all().filter((photo) => photo.campId === campId);
    for (const { id } of photos) {
      uploadQueue.update(id, { campId: newId, state: "held", storageKey: null, problem: null });
    }
    unsavedForms.put({ campId: newId, isNew: true, changes: form.getValues() });
    unsavedForms.drop(campId);
    navigation.setParams({ campId: newId, copyOf: undefined, picked: undefined });
  }

  return (
    <Screen title={t("editor.title")}>
      <EmptyState
        icon="trail-sign-outline"
        tone="warning"
        title={t("editor.gone")}
        hint={t("editor.goneHint")}
        action={{ label: t("editor.reuseDetails"), onPress: reuseDetails }}
      />
    </Screen>
  );
}
