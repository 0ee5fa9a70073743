import { priceUnitSchema } from "@mashta/domain";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldPair } from "../../components/forms/FieldPair";
import { FormField } from "../../components/forms/FormField";
import { Panel } from "../../components/layout/containers";
import { RadioChips } from "../../components/controls/RadioChips";
import type { EditorForm } from "./useCampForm";

export function BasicsSection({ control }: Pick<EditorForm, "control">) {
  const { t } = useTranslation();
  const { field: unit } = useController({ control, name: "priceUnit" });
  return (
    <Panel>
      <FormField control={control} name="name" label={t("editor.name")} />
      <FieldPair>
        <FormField
          control={control}
          name="priceSar"
          label={t("editor.price")}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="weekendPriceSar"
          label={t("editor.weekendPrice")}
          inputMode="decimal"
        />
      </FieldPair>
      <RadioChips
        values={priceUnitSchema.options}
        chosen={unit.value}
        labelOf={(value) => t(`editor.${value}`)}
        onChoose={unit.onChange}
      />
      <FormField
        control={control}
        name="phone"
        label={t("editor.phone")}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
    </Panel>
  );
}
