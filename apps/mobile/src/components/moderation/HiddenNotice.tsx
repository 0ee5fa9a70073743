import { isReview, type Target } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { Notice } from "../feedback/Notice";

/** Says why a camp or review is hidden, if it is. */
export function HiddenNotice({ target }: { target: Target }) {
  const { t } = useTranslation();
  if (target.status !== "hidden") return null;

  const hiddenBy = (isReview(target) ? null : target.hiddenBy) ?? "supervisor";
  const reason = isolated(target.hiddenReason ?? "");
  return (
    <Notice
      tone={hiddenBy === "hold" ? "warning" : "error"}
      message={t(`moderation.hiddenBy.${hiddenBy}`, { reason })}
    />
  );
}
