import type { Post } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useModerationActions } from "../hooks/useModeration";
import { ActionChip } from "./ActionChip";

export function UnhideChip({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { unhide } = useModerationActions();
  return (
    <ActionChip
      icon="eye-outline"
      label={t("moderation.unhide")}
      action={() => unhide(post)}
      doneMessage={t("moderation.unhiddenDone")}
    />
  );
}
