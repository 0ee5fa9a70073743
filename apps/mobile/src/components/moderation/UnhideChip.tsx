import type { Target } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useModerationActions } from "../../hooks/useModeration";
import { ActionChip } from "../controls/ActionChip";

export function UnhideChip({ target }: { target: Target }) {
  const { t } = useTranslation();
  const { unhide } = useModerationActions();
  return (
    <ActionChip
      icon="eye-outline"
      label={t("moderation.unhide")}
      action={() => unhide(target)}
      doneMessage={t("moderation.unhiddenDone")}
    />
  );
}
