import { missingToPublish, type Camp } from "@mashta/domain";
import { formatMissing } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { CampStatusTag } from "../../components/camps/CampStatusTag";
import { CampTitle } from "../../components/camps/CampTitle";
import { BothPrices } from "../../components/camps/Price";
import { WideCard } from "../../components/camps/WideCard";
import { Caption } from "../../components/controls/Text";
import { useUnsavedForm } from "../../hooks/useUnsavedForms";
import { useUploadProgress } from "../../hooks/useUploads";
import { isOutcomeUnknown } from "../../stores/unsavedForms";
import { OwnedCampFooter } from "./OwnedCampFooter";

export function OwnedCampCard({ camp, onPress }: { camp: Camp; onPress: () => void }) {
  return (
    <WideCard
      hasLongFacts
      coverKey={camp.photoKeys[0]}
      isPrivate={camp.status !== "published"}
      onPress={onPress}
      footer={<OwnedCampFooter camp={camp} />}
    >
      <CampTitle camp={camp} tag={<CampStatusTag camp={camp} />} />
      <PricesOrNeeds camp={camp} />
      <UnsavedChanges camp={camp} />
      <Uploads camp={camp} />
    </WideCard>
  );
}

function PricesOrNeeds({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  if (camp.deleting) return <Caption color="error">{t("myCamps.deleting")}</Caption>;

  const missing = missingToPublish(camp);
  if (missing.length === 0) return <BothPrices camp={camp} />;
  return (
    <Caption color="warning">
      {t("myCamps.missing", { missing: formatMissing(t, missing) })}
    </Caption>
  );
}

function UnsavedChanges({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const unsaved = useUnsavedForm(camp.id);
  if (!unsaved) return null;
  return (
    <Caption color="warning">
      {t(isOutcomeUnknown(unsaved, camp) ? "editor.outcomeUnknown" : "myCamps.unsavedChanges")}
    </Caption>
  );
}

function Uploads({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const progress = useUploadProgress(camp);
  if (!progress) return null;
  const { uploaded, total, hasFailed } = progress;
  return (
    <>
      <Caption>{t("myCamps.photosUploaded", { uploaded, total })}</Caption>
      {hasFailed && <Caption color="error">{t("myCamps.photosFailed")}</Caption>}
    </>
  );
}
