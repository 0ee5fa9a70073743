import { useMutation } from "@tanstack/react-query";
import { useSheet } from "../context/SheetContext";
import { useToast } from "../context/ToastContext";

export type SheetAction<Input = void> = {
  action: (input: Input) => unknown;
  doneMessage?: string;
  onDone?: () => void;
};

/** Runs what a sheet is for. Success closes the sheet; a failure leaves it open, as it was. */
export function useSheetAction<Input = void>({ action, doneMessage, onDone }: SheetAction<Input>) {
  const sheet = useSheet();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: async (input: Input) => await action(input),
    onSuccess() {
      if (doneMessage) toast(doneMessage);
      onDone?.();
    },
  });
  // Given to `mutate`, this runs only if the sheet is still open, so it never closes a later one.
  const run = (input: Input) => mutation.mutate(input, { onSuccess: sheet.close });
  const retry = () => mutation.isError && run(mutation.variables);
  return { run, retry, isPending: mutation.isPending, error: mutation.error };
}
