import { missingInForm, type Camp } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { FormScroll } from "../../components/forms/FormScroll";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { Notice } from "../../components/feedback/Notice";
import { Screen } from "../../components/layout/Screen";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { STATUS_TONES, Tag } from "../../components/controls/Tag";
import { useSheet } from "../../context/SheetContext";
import { useToast } from "../../context/ToastContext";
import { useCampActions } from "../../hooks/useOwnCamps";
import { formatMissing, joinFacts } from "@mashta/texts";
import type { ScreenProps } from "../../navigation/routes";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";
import { BasicsSection } from "./BasicsSection";
import { DetailsSection } from "./DetailsSection";
import { LocationSection } from "./LocationSection";
import { PhotosSection } from "./PhotosSection";
import { PublishChecklist } from "./PublishChecklist";
import { useCampForm } from "./useCampForm";

export function CampEditorScreen({ navigation, route }: ScreenProps<"CampEditor">) {
  const { t } = useTranslation();
  const toast = useToast();
  const sheet = useSheet();
  const actions = useCampActions();
  const { camp, campId, isNew, form, typed, isRestored, hasChanges, finish, discard } = useCampForm(
    route.params.campId,
  );
  const leaveUnasked = useLeaveGuard({ hasChanges, onDiscard: discard });
  const missing = missingInForm(typed);

  function leave() {
    finish();
    leaveUnasked();
  }

  const saving = useMutation({
    mutationFn: () =>
      actions.save({ campId, revision: camp?.revision ?? 0, form: form.getValues() }),
    onSuccess(saved) {
      toast(t(`editor.saved.${saved.status}`));
      leave();
    },
  });

  function save() {
    const wouldLeaveList = camp?.status === "published" && missing.length > 0;
    if (!wouldLeaveList) return saving.mutate();
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("editor.unpublishQuestion")}
        hint={t("editor.unpublishHint", { missing: formatMissing(t, missing) })}
        confirmLabel={t("editor.unpublish")}
        cancelLabel={t("editor.keepEditing")}
        action={saving.mutate}
      />,
    );
  }

  const confirmDeleting = () =>
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("editor.deleteQuestion")}
        hint={t("editor.deleteHint")}
        confirmLabel={t("common.delete")}
        action={() => actions.delete(campId)}
        doneMessage={t("editor.deleted")}
        onDone={leave}
      />,
    );

  return (
    <Screen
      title={t(camp ? "editor.title" : "editor.newTitle")}
      action={camp && <StatusTag camp={camp} />}
      footer={
        <SubmitButton label={t("common.save")} attempt={saving} onPress={form.handleSubmit(save)} />
      }
    >
      <FormScroll isLocked={saving.isPending}>
        <PublishChecklist missing={missing} />
        {camp && <HiddenNotice target={camp} />}
        {isRestored && <Notice tone="primary" message={t("editor.restored")} />}
        <BasicsSection control={form.control} />
        <LocationSection form={form} picked={route.params.picked} />
        <PhotosSection campId={campId} isNew={isNew} isPrivate={camp?.status !== "published"} />
        <DetailsSection control={form.control} />
        {!isNew && (
          <>
            <Button
              look="plain"
              icon="eye-outline"
              label={t("editor.view")}
              onPress={() => navigation.navigate("CampDetail", { campId })}
            />
            <Button
              look="plainDanger"
              icon="trash-outline"
              label={t("editor.delete")}
              onPress={confirmDeleting}
            />
          </>
        )}
      </FormScroll>
    </Screen>
  );
}

function StatusTag({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const label = joinFacts(
    t(`status.${camp.status}`),
    t("camp.number", { number: camp.campNumber }),
  );
  return <Tag tone={STATUS_TONES[camp.status]} label={label} />;
}
