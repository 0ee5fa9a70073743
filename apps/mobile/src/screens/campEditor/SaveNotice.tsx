import { cityName, type CampField } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { shownStatus } from "../../components/camps/CampStatusTag";
import { Notice } from "../../components/feedback/Notice";
import { useLanguage } from "../../hooks/useLanguage";
import type { TypedForm } from "../../stores/typedCampForm";
import type { EditedCamp } from "./useEditedCamp";
import type { Saving } from "./useSaveCamp";
import type { UnsavedWork } from "./useUnsavedWork";

type SaveNoticeProps = { edited: EditedCamp; work: UnsavedWork; saving: Saving };

/** What the owner should know about earlier saves before making another. */
export function SaveNotice({ edited: { camp, base }, work, saving }: SaveNoticeProps) {
  const { t } = useTranslation();
  if (saving.isPending) return null;

  if (work.exists && work.changedMeanwhile.length > 0) {
    return <ChangedMeanwhile fields={work.changedMeanwhile} saved={base} />;
  }
  if (camp && saving.isErrorOutdated) {
    return work.exists ? (
      <Notice tone="warning" message={t("editor.saveAgain")} />
    ) : (
      <Notice tone="primary" message={t(`editor.saved.${shownStatus(camp)}`)} />
    );
  }
  if (work.mayStillLand && !saving.error) {
    return <Notice tone="warning" message={t("editor.outcomeUnknown")} />;
  }
  return null;
}

/** It gives the short values too, since their fields may be scrolled out of sight or typed over. */
function ChangedMeanwhile({ fields, saved }: { fields: CampField[]; saved: TypedForm }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { priceSar, weekendPriceSar, phone, capacity } = saved;
  const shortValues: Partial<Record<CampField, string>> = {
    priceSar,
    weekendPriceSar,
    phone,
    capacity,
    city: cityName(saved.city, language),
  };

  function describe(field: CampField) {
    const name = t(`campFields.${field}`);
    const value = shortValues[field];
    return value ? `${name} (${isolated(value)})` : name;
  }

  const changes = fields.map(describe).join(t("common.listComma"));
  return <Notice tone="warning" message={t("editor.changedMeanwhile", { changes })} />;
}
