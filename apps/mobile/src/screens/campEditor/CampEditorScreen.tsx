import type { ParsedCampForm } from "@mashta/domain";
import { formatMissing } from "@mashta/texts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CampStatusTag, shownStatus } from "../../components/camps/CampStatusTag";
import { FormScroll } from "../../components/forms/FormScroll";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { Screen } from "../../components/layout/Screen";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useSheet } from "../../context/SheetContext";
import { useToast } from "../../context/ToastContext";
import type { Routes, ScreenProps } from "../../navigation/routes";
import { BasicsSection } from "./BasicsSection";
import { DeletedCamp } from "./DeletedCamp";
import { DetailsSection } from "./DetailsSection";
import { LocationSection } from "./LocationSection";
import { PhotosSection } from "./PhotosSection";
import { SavedCampActions } from "./SavedCampActions";
import { SaveNotice } from "./SaveNotice";
import { StatusNotices } from "./StatusNotices";
import { useCampForm } from "./useCampForm";
import { useEditedCamp } from "./useEditedCamp";
import { useLeaveEditor } from "./useLeaveEditor";
import { usePublishing } from "./usePublishing";
import { useSaveCamp } from "./useSaveCamp";
import { useUnsavedWork } from "./useUnsavedWork";

export function CampEditorScreen({ route }: ScreenProps<"CampEditor">) {
  // The key starts the editor afresh when a deleted camp's details become a new camp.
  return <CampEditor key={route.params.campId} params={route.params} />;
}

function CampEditor({ params }: { params: Routes["CampEditor"] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const sheet = useSheet();
  const edited = useEditedCamp(params);
  const work = useUnsavedWork(edited);
  const form = useCampForm(edited, work);
  const saving = useSaveCamp(edited, work, form);
  const leave = useLeaveEditor(edited, work, saving);
  const publishing = usePublishing(edited.camp, form);
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const { campId, camp, isNew } = edited;

  function save(parsed: ParsedCampForm) {
    saving.start(parsed, (saved) => {
      const staysPublished = camp?.status === "published" && saved.status === "published";
      toast(t(staysPublished ? "editor.saved.changes" : `editor.saved.${shownStatus(saved)}`));
      leave();
    });
  }

  function submit(parsed: ParsedCampForm) {
    if (!publishing.wouldLeaveList) return save(parsed);
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("editor.unpublishQuestion")}
        hint={t("editor.unpublishHint", { missing: formatMissing(t, publishing.missing) })}
        confirmLabel={t("editor.unpublish")}
        cancelLabel={t("leaving.keepEditing")}
        action={() => save(parsed)}
      />,
    );
  }

  function leaveDeleted() {
    setIsDeletedHere(true);
    leave();
  }

  if (saving.isCampGone && !isDeletedHere) return <DeletedCamp campId={campId} form={form} />;

  const footer = (
    <>
      <SaveNotice edited={edited} work={work} saving={saving} />
      <SubmitButton
        label={publishing.buttonLabel}
        attempt={saving}
        onPress={form.handleSubmit(submit)}
      />
    </>
  );
  return (
    <Screen
      title={t(isNew ? "editor.newTitle" : "editor.title")}
      action={camp && <CampStatusTag hasNumber camp={camp} />}
      footer={footer}
    >
      <FormScroll isLocked={saving.isPending}>
        <StatusNotices edited={edited} work={work} publishing={publishing} />
        <BasicsSection control={form.control} />
        <LocationSection form={form} picked={params.picked} />
        <PhotosSection campId={campId} />
        <DetailsSection control={form.control} />
        {!isNew && (
          <SavedCampActions edited={edited} hasChanges={work.exists} onDeleted={leaveDeleted} />
        )}
      </FormScroll>
    </Screen>
  );
}
