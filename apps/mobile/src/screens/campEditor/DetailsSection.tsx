import { isFacilityKey, LIMITS } from "@mashta/domain";
import { memo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FacilityChoices } from "../../components/camps/FacilityChoices";
import { FormField } from "../../components/forms/FormField";
import { Panel } from "../../components/layout/containers";
import { Heading } from "../../components/controls/Text";
import { TagsField } from "./TagsField";
import type { EditorForm } from "./useCampForm";

export const DetailsSection = memo(function DetailsSection({
  control,
}: Pick<EditorForm, "control">) {
  const { t } = useTranslation();
  const facilities = useController({ control, name: "facilities" });
  return (
    <>
      <Panel>
        <FormField
          control={control}
          name="capacity"
          label={t("editor.capacity")}
          icon="people-outline"
          inputMode="numeric"
        />
        <Heading>{t("camp.facilities")}</Heading>
        <FacilityChoices chosen={facilities.field.value} onChange={facilities.field.onChange} />
        <TagsField
          control={control}
          name="facilities"
          label={t("editor.otherFacility")}
          isShownElsewhere={isFacilityKey}
        />
      </Panel>
      <Panel>
        <Heading>{t("camp.features")}</Heading>
        <TagsField
          control={control}
          name="features"
          label={t("editor.feature")}
          placeholder={t("editor.featureHint")}
        />
        <FormField
          multiline
          control={control}
          name="description"
          label={t("camp.description")}
          placeholder={t("editor.descriptionHint")}
          limit={LIMITS.descriptionMax}
        />
      </Panel>
    </>
  );
});
