import { z } from "zod";
import type { ProblemCode } from "./problems";
import { characterCount, cleanLine, cleanParagraphs, withoutMarks } from "./text";

/** Far above every field's limit: longer text is refused before any work is spent on it. */
const RAW_TEXT_MAX = 20_000;

type LengthRule = { min?: number; max: number; problem: ProblemCode };

export function rawText(problem: ProblemCode) {
  return z.string().max(RAW_TEXT_MAX, problem);
}

function textField(clean: (text: string) => string, { min = 0, max, problem }: LengthRule) {
  return rawText(problem)
    .transform(clean)
    .refine(
      (text) => characterCount(withoutMarks(text)) >= min && characterCount(text) <= max,
      problem,
    );
}

export function lineField(rule: LengthRule) {
  return textField(cleanLine, rule);
}

export function paragraphsField(rule: LengthRule) {
  return textField(cleanParagraphs, rule);
}

/** Text that `parse` turns into a value. Left blank, it gives null. */
export function optionalParsedField<Value>(
  parse: (text: string) => Value | null,
  explain: (text: string) => ProblemCode,
) {
  return rawText(explain("")).transform((text, context) => {
    if (cleanLine(text) === "") return null;
    const value = parse(text);
    if (value === null) context.addIssue(explain(text));
    return value;
  });
}
