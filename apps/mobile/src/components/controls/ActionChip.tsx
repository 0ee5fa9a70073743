import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useToast } from "../../context/ToastContext";
import { Chip } from "./Chip";
import { FailureNotice } from "../feedback/FailureNotice";
import type { IconName } from "./Icon";
import { Wrap } from "../layout/containers";

type ActionChipProps = PropsWithChildren<{
  label: string;
  icon: IconName;
  action: () => Promise<unknown>;
  doneMessage: string;
}>;

/** A chip that writes at one tap, and shows a failure under itself. Children go in its row. */
export function ActionChip({ label, icon, action, doneMessage, children }: ActionChipProps) {
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess: () => toast(doneMessage),
  });

  return (
    <>
      <Wrap>
        <Chip look="tinted" label={label} icon={icon} isBusy={isPending} onPress={() => mutate()} />
        {children}
      </Wrap>
      <FailureNotice error={error} onRetry={mutate} />
    </>
  );
}
