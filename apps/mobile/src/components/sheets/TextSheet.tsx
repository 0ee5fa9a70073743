import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useSheetAction, type SheetAction } from "../../hooks/useSheetAction";
import { Chip } from "../controls/Chip";
import { FormField } from "../forms/FormField";
import { Wrap } from "../layout/containers";
import { SheetBody } from "./SheetBody";
import { SubmitButton } from "../forms/SubmitButton";

type TextSheetProps = SheetAction<string> & {
  title: string;
  hint?: string;
  label: string;
  rule: z.ZodType<string, string>;
  initialText?: string;
  /** Ready-made texts that one tap fills in. */
  suggestions?: string[];
  multiline?: boolean;
  /** The most characters allowed, for a counter. */
  limit?: number;
  confirmLabel: string;
  isDestructive?: boolean;
};

/** A sheet that asks for one piece of text, and hands it to `action` once it passes `rule`. */
export function TextSheet(props: TextSheetProps) {
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ text: props.rule })),
    defaultValues: { text: props.initialText ?? "" },
  });
  const attempt = useSheetAction({ ...props, hasText: formState.isDirty });
  const submit = handleSubmit(({ text }) => attempt.run(text));

  /** A suggestion takes the place of another, and goes before anything that was typed. */
  function suggest(suggestion: string) {
    const lines = getValues("text").split("\n");
    const typed = lines.filter((line) => !props.suggestions?.includes(line));
    const text = [suggestion, ...typed].join("\n").trim();
    setValue("text", text, { shouldValidate: true, shouldDirty: true });
  }

  return (
    <SheetBody
      title={props.title}
      hint={props.hint}
      footer={
        <SubmitButton
          label={props.confirmLabel}
          isDestructive={props.isDestructive}
          attempt={attempt}
          onPress={submit}
        />
      }
    >
      {props.suggestions && (
        <Wrap>
          {props.suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => suggest(text)} />
          ))}
        </Wrap>
      )}
      <FormField
        control={control}
        name="text"
        label={props.label}
        multiline={props.multiline}
        limit={props.limit}
      />
    </SheetBody>
  );
}
