import { campFormSchema, problemOfMessage } from "@mashta/domain";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { TextField } from "../../components/forms/TextField";
import { Wrap } from "../../components/layout/containers";
import { withTypedTags } from "../../stores/typedCampForm";
import type { EditorForm } from "./useCampForm";

const TEXT_FIELDS = { facilities: "nextFacility", features: "nextFeature" } as const;

type TagsFieldProps = Pick<EditorForm, "control"> & {
  name: keyof typeof TEXT_FIELDS;
  label: string;
  placeholder?: string;
  isShownElsewhere?: (tag: string) => boolean;
};

/** A list of free entries as chips, under the field that adds to it. */
export function TagsField({ control, name, label, placeholder, isShownElsewhere }: TagsFieldProps) {
  const { t } = useTranslation();
  const { ref, value: tags, onChange: setTags } = useController({ control, name }).field;
  const { value: text, onChange: setText } = useController({
    control,
    name: TEXT_FIELDS[name],
  }).field;
  const chips = tags.filter((tag) => !isShownElsewhere?.(tag));
  const withText = campFormSchema.shape[name].safeParse(withTypedTags(tags, text));
  const issue = withText.error?.issues[0];

  function add() {
    if (!withText.success) return;
    setTags(withText.data);
    setText("");
  }

  return (
    <>
      <TextField
        ref={ref}
        label={label}
        placeholder={placeholder}
        value={text}
        problem={issue && problemOfMessage(issue.message)}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={add}
        trailing={
          <IconButton
            icon="add-circle"
            color="primary"
            label={t("editor.addTo", { field: label })}
            onPress={add}
          />
        }
      />
      {chips.length > 0 && (
        <Wrap>
          {chips.map((tag) => (
            <Chip
              key={tag}
              look="tinted"
              endIcon="close"
              label={tag}
              spokenLabel={t("common.remove", { name: tag })}
              onPress={() => setTags(tags.filter((other) => other !== tag))}
            />
          ))}
        </Wrap>
      )}
    </>
  );
}
