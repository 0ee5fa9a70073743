import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSheet } from "../context/SheetContext";
import { useToast } from "../context/ToastContext";

export type SheetAction<Input = void> = {
  action: (input: Input) => unknown;
  doneMessage?: string;
  onDone?: () => void;
};

/** Runs what a sheet is for. Success closes the sheet; until then it stays open, as it was. */
export function useSheetAction<Input = void>(options: SheetAction<Input> & { hasText?: boolean }) {
  const { action, doneMessage, onDone, hasText } = options;
  const sheet = useSheet();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: async (input: Input) => await action(input),
    onSuccess() {
      sheet.close();
      if (doneMessage) toast(doneMessage);
      onDone?.();
    },
  });
  const { isPending, error } = mutation;

  useEffect(() => {
    if (isPending) sheet.setAtStake("outcome");
    else if (hasText) sheet.setAtStake("text");
    return () => sheet.setAtStake(null);
  }, [sheet, isPending, hasText]);

  const run = (input: Input) => mutation.mutate(input);
  const retry = () => mutation.isError && run(mutation.variables);
  return { run, retry, isPending, error };
}
