import { cleanLine, problemOfMessage, type CampForm } from "@mashta/domain";
import { useState } from "react";
import type { UseControllerReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { Wrap } from "../../components/layout/containers";
import { TextField } from "../../components/forms/TextField";

type TagsFieldProps = {
  list: UseControllerReturn<CampForm, "facilities" | "features">;
  rule: z.ZodType<string[], string[]>;
  label: string;
  placeholder?: string;
  isShownElsewhere?: (tag: string) => boolean;
};

/** Free entries as chips. The one being typed is in the form already, so Save never loses it. */
export function TagsField({ list, rule, label, placeholder, isShownElsewhere }: TagsFieldProps) {
  const { t } = useTranslation();
  const { ref, value: tags, onChange } = list.field;
  const [text, setText] = useState("");
  const typedAt = tags.lastIndexOf(text);
  const finished = tags.filter((_, index) => index !== typedAt);
  const chips = finished.filter((tag) => !isShownElsewhere?.(tag));
  const checked = rule.safeParse(tags);
  const issue = checked.error?.issues[0];

  function type(typed: string) {
    setText(typed);
    onChange(cleanLine(typed) === "" ? finished : [...finished, typed]);
  }

  function finish() {
    if (!checked.success) return;
    setText("");
    onChange(checked.data);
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
        onChangeText={type}
        onSubmitEditing={finish}
        trailing={
          <IconButton
            icon="add-circle"
            color="primary"
            label={t("editor.addTo", { field: label })}
            onPress={finish}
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
              onPress={() => onChange(tags.filter((_, index) => index !== tags.indexOf(tag)))}
            />
          ))}
        </Wrap>
      )}
    </>
  );
}
