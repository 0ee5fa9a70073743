import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { usePhoneCache } from "../../context/appContexts";
import { newCampId } from "../../hooks/useOwnCamps";
import { useUid } from "../../hooks/useSession";
import type { EditorForm } from "./useCampForm";

/** Takes the editor's place when its camp was deleted elsewhere. What was typed can be reused. */
export function DeletedCamp({ form }: { form: EditorForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unsavedForms } = usePhoneCache();
  const uid = useUid() ?? "";

  function reuseDetails() {
    const campId = newCampId(uid);
    unsavedForms.put({ campId, isNew: true, changes: form.getValues() });
    navigation.dispatch(StackActions.replace("CampEditor", { campId }));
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
