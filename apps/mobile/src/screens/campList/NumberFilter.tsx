import { problemOfMessage } from "@mashta/domain";
import { useState } from "react";
import type { z } from "zod";
import { TextField } from "../../components/forms/TextField";

type NumberFilterProps = {
  label: string;
  rule: z.ZodType<number | null, string>;
  value: number | null;
  onChange: (value: number | null) => void;
};

/** A number that filters as it is typed. Other text filters nothing, and shows an error. */
export function NumberFilter({ label, rule, value, onChange }: NumberFilterProps) {
  const [text, setText] = useState(String(value ?? ""));
  const issue = rule.safeParse(text).error?.issues[0];

  function type(typed: string) {
    setText(typed);
    onChange(rule.safeParse(typed).data ?? null);
  }

  return (
    <TextField
      label={label}
      inputMode="numeric"
      value={text}
      onChangeText={type}
      problem={issue && problemOfMessage(issue.message)}
    />
  );
}
