import type { Target } from "@mashta/domain";
import { isolated, withPhonesInOrder } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { Notice } from "../feedback/Notice";

/** Says why a camp or review is hidden, if it is. */
export function HiddenNotice({ target }: { target: Target }) {
  const { t } = useTranslation();
  if (target.status !== "hidden") return null;

  const hiddenBy = target.hiddenBy ?? "supervisor";
  const reason = isolated(withPhonesInOrder(target.hiddenReason ?? ""));
  return (
    <Notice
      tone={hiddenBy === "hold" ? "warning" : "error"}
      message={t(`moderation.hiddenBy.${hiddenBy}`, { reason })}
    />
  );
}
