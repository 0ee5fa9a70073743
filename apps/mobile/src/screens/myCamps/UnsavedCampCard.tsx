import { cleanLine } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { WideCard } from "../../components/camps/WideCard";
import { Caption, Text } from "../../components/controls/Text";
import { useUnsavedForm } from "../../hooks/useUnsavedForms";

/** A camp's form that is on this phone, while the server has shown no such camp. */
export function UnsavedCampCard({ campId, onPress }: { campId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const unsaved = useUnsavedForm(campId);
  const name = cleanLine(unsaved?.changes.name ?? unsaved?.original?.name ?? "");

  function status() {
    if (unsaved?.sentRevision !== undefined) return t("editor.outcomeUnknown");
    return t(unsaved?.isNew ? "myCamps.notSent" : "myCamps.unsavedChanges");
  }

  return (
    <WideCard hasLongFacts coverKey={null} onPress={onPress}>
      <Text variant="strong" numberOfLines={2}>
        {name || t("myCamps.unnamed")}
      </Text>
      <Caption color="warning">{status()}</Caption>
      <Caption>{t("myCamps.tapToFinish")}</Caption>
    </WideCard>
  );
}
