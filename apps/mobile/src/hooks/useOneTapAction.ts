import { useMutation } from "@tanstack/react-query";
import { useToast } from "../context/ToastContext";

export type OneTapAction = { action: () => Promise<unknown>; doneMessage: string };

/** Runs a write that asks no question first, and shows a toast when it succeeds. */
export function useOneTapAction({ action, doneMessage }: OneTapAction) {
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess: () => toast(doneMessage),
  });
  return { run: () => mutate(), isPending, error };
}
