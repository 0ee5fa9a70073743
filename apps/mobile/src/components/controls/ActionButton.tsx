import type { ReactNode } from "react";
import { useOneTapAction, type OneTapAction } from "../../hooks/useOneTapAction";
import { FailureNotice } from "../feedback/FailureNotice";
import { Row } from "../layout/containers";
import { Button } from "./Button";

type ActionButtonProps<Result> = OneTapAction<Result> & {
  label: string;
  /** Another button, which shares the row and comes first. */
  beside?: ReactNode;
};

/** A button that writes at one tap, and shows a failure under itself. */
export function ActionButton<Result>({ label, beside, ...action }: ActionButtonProps<Result>) {
  const { run, isPending, error } = useOneTapAction(action);
  return (
    <>
      <Row>
        {beside}
        <Button grows look="outlined" label={label} isBusy={isPending} onPress={run} />
      </Row>
      <FailureNotice error={error} onRetry={run} />
    </>
  );
}
