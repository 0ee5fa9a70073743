import { useMutation } from "@tanstack/react-query";
import { useToast } from "../context/ToastContext";

export type OneTapAction<Result = unknown> = {
  action: () => Promise<Result>;
  doneMessage: string;
  /** Gives a warning to show instead, for a result that falls short of `doneMessage`. */
  warningFor?: (result: Result) => string | null;
};

/** Runs a write that asks no question first, and shows a toast when it succeeds. */
export function useOneTapAction<Result>({ action, doneMessage, warningFor }: OneTapAction<Result>) {
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess(result) {
      const warning = warningFor?.(result);
      if (warning) toast(warning, "warning");
      else toast(doneMessage);
    },
  });
  return { run: () => mutate(), isPending, error };
}
