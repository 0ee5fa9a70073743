import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useToast } from "../../context/ToastContext";
import { FailureNotice } from "../feedback/FailureNotice";
import { Row } from "../layout/containers";
import { Button } from "./Button";

type ActionButtonProps = {
  label: string;
  action: () => Promise<unknown>;
  doneMessage: string;
  /** Another button, which shares the row and comes first. */
  beside?: ReactNode;
};

/** A button that writes at one tap, and shows a failure under itself. */
export function ActionButton({ label, action, doneMessage, beside }: ActionButtonProps) {
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess: () => toast(doneMessage),
  });

  return (
    <>
      <Row>
        {beside}
        <Button grows look="outlined" label={label} isBusy={isPending} onPress={mutate} />
      </Row>
      <FailureNotice error={error} onRetry={mutate} />
    </>
  );
}
