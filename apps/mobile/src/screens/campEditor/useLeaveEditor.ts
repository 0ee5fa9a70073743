import { useTranslation } from "react-i18next";
import { useCampActions } from "../../hooks/useOwnCamps";
import { usePhotosAwaitingCamp } from "../../hooks/useUploads";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";
import type { EditedCamp } from "./useEditedCamp";
import type { Saving } from "./useSaveCamp";
import type { UnsavedWork } from "./useUnsavedWork";

/** Asks about unsaved work on Back. Returns a function that leaves without asking. */
export function useLeaveEditor({ campId, isNew }: EditedCamp, work: UnsavedWork, saving: Saving) {
  const { t } = useTranslation();
  const actions = useCampActions();
  const unsavedPhotos = usePhotosAwaitingCamp(campId);
  const { isCampGone } = saving;
  const camp = isNew ? "newCamp" : "savedCamp";
  const changes = work.mayStillLand ? "unknown" : "unsaved";

  async function discard() {
    // The server refuses to save a deleted camp, so it cannot appear later without its photos.
    if (isNew && work.mayStillLand && !isCampGone) await actions.delete(campId, 0);
    if (isNew || isCampGone) unsavedPhotos.discard();
    work.drop();
  }

  return useLeaveGuard({
    canKeep: true,
    hasChanges: work.exists,
    isSaving: saving.isPending,
    hint: isCampGone ? undefined : t(`editor.leaving.${camp}.${changes}`),
    onDiscard: discard,
  });
}
