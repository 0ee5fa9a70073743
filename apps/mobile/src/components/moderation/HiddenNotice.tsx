import type { Target } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { formatHiddenReason } from "@mashta/texts";
import { Notice } from "../feedback/Notice";

/** Says why a camp or review is hidden, if it is. */
export function HiddenNotice({ target }: { target: Target }) {
  const { t } = useTranslation();
  if (target.status !== "hidden") return null;
  return <Notice tone="error" message={formatHiddenReason(t, target)} />;
}
