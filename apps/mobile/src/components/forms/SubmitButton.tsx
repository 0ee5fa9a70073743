import { Button } from "../controls/Button";
import { FailureNotice } from "../feedback/FailureNotice";

type SubmitButtonProps = {
  label: string;
  attempt: { isPending: boolean; error: Error | null };
  isDestructive?: boolean;
  onPress: () => unknown;
};

/** The button of a write: busy while it runs, with the reason above it when it fails. */
export function SubmitButton({ label, attempt, isDestructive, onPress }: SubmitButtonProps) {
  return (
    <>
      <FailureNotice error={attempt.error} onRetry={onPress} />
      <Button
        label={label}
        look={isDestructive ? "danger" : "filled"}
        isBusy={attempt.isPending}
        onPress={onPress}
      />
    </>
  );
}
