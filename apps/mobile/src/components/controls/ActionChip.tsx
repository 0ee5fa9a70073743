import { useOneTapAction, type OneTapAction } from "../../hooks/useOneTapAction";
import { Chip } from "./Chip";
import { FailureNotice } from "../feedback/FailureNotice";
import type { IconName } from "./Icon";
import { Wrap } from "../layout/containers";

type ActionChipProps = OneTapAction & { label: string; icon: IconName };

/** A chip that writes at one tap, and shows a failure under itself. */
export function ActionChip({ label, icon, ...action }: ActionChipProps) {
  const { run, isPending, error } = useOneTapAction(action);
  return (
    <>
      <Wrap>
        <Chip look="tinted" label={label} icon={icon} isBusy={isPending} onPress={run} />
      </Wrap>
      <FailureNotice error={error} onRetry={run} />
    </>
  );
}
