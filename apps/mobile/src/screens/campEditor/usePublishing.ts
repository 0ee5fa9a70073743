import { missingInForm, type Camp } from "@mashta/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import type { EditorForm } from "./useCampForm";

export type Publishing = ReturnType<typeof usePublishing>;

/** What saving the form as it is now would do to the camp's place in the list. */
export function usePublishing(camp: Camp | undefined, { control }: EditorForm) {
  const { t } = useTranslation();
  const missing = useWatch({ control, compute: missingInForm });
  // While a supervisor has hidden one of an owner's camps, their next camps wait for review.
  const mayWait = Boolean(useAccount().data?.hiddenCampIds.length);
  const isPublished = camp?.status === "published";

  function buttonLabel() {
    if (camp?.status === "hidden" || camp?.paused) return t("common.save");
    // Nothing is saved without a name, so a missing name alone does not make a draft.
    if (missing.some((requirement) => requirement !== "name")) return t("editor.saveDraft");
    return t(isPublished || mayWait ? "common.save" : "editor.publish");
  }

  return {
    missing,
    mayWait,
    wouldLeaveList: isPublished && missing.length > 0,
    buttonLabel: buttonLabel(),
  };
}
