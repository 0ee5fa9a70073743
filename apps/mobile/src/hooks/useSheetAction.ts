import { mayHaveLanded } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "../context/SheetContext";
import { useToast } from "../context/ToastContext";

export type SheetAction<Input = void> = {
  action: (input: Input) => unknown;
  /** True once the phone has read that the action's work is done, though no response said so. */
  hasLanded?: boolean;
  doneMessage?: string;
  onDone?: () => void;
};

/** Runs what a sheet is for. Success closes the sheet; until then it stays open, as it was. */
export function useSheetAction<Input = void>(options: SheetAction<Input> & { hasText?: boolean }) {
  const { action, hasLanded, doneMessage, onDone, hasText } = options;
  const { t } = useTranslation();
  const sheet = useSheet();
  const toast = useToast();
  const isOutcomeUnknown = useRef(false);

  function finish() {
    isOutcomeUnknown.current = false;
    sheet.close();
    if (doneMessage) toast(doneMessage);
    onDone?.();
  }

  const mutation = useMutation({
    mutationFn: async (input: Input) => await action(input),
    onSuccess: finish,
    onError(error) {
      if (mayHaveLanded(error)) isOutcomeUnknown.current = true;
    },
  });
  const { isPending, error } = mutation;

  const finishLate = useEffectEvent(finish);
  useEffect(() => {
    if (error && hasLanded) finishLate();
  }, [error, hasLanded]);

  const warnOnClosing = useEffectEvent(() => {
    if (isOutcomeUnknown.current && !hasLanded) toast(t("leaving.notCancelled"), "warning");
  });
  useEffect(() => () => warnOnClosing(), []);

  useEffect(() => {
    if (isPending) sheet.setAtStake("outcome");
    else if (hasText) sheet.setAtStake("text");
    return () => sheet.setAtStake(null);
  }, [sheet, isPending, hasText]);

  const run = (input: Input) => mutation.mutate(input);
  const retry = () => mutation.isError && run(mutation.variables);
  return { run, retry, isPending, error };
}
