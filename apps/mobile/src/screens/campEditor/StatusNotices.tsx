import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shownStatus } from "../../components/camps/CampStatusTag";
import { Notice } from "../../components/feedback/Notice";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { SuspendedNotice } from "../../components/moderation/SuspendedNotice";
import { PublishChecklist } from "./PublishChecklist";
import type { EditedCamp } from "./useEditedCamp";
import type { Publishing } from "./usePublishing";
import type { UnsavedWork } from "./useUnsavedWork";

type StatusNoticesProps = { edited: EditedCamp; work: UnsavedWork; publishing: Publishing };

/** The top of the form: the camp's place in the list, and which changes were restored. */
export function StatusNotices({ edited: { camp, isNew }, work, publishing }: StatusNoticesProps) {
  const { t } = useTranslation();
  const status = camp && shownStatus(camp);
  const [fieldsAtOpening] = useState(work.fields);
  const restored = fieldsAtOpening.filter((field) => work.fields.includes(field));
  const fields = restored.map((field) => t(`campFields.${field}`)).join(t("common.listComma"));

  return (
    <>
      {(isNew || status === "draft") && <PublishChecklist {...publishing} />}
      {camp?.hiddenBy !== "suspension" && <SuspendedNotice />}
      {status === "published" && publishing.mayWait && (
        <Notice tone="warning" message={t("editor.changesMayWait")} />
      )}
      {status === "paused" && <Notice tone="warning" message={t("editor.paused")} />}
      {camp && <HiddenNotice target={camp} />}
      {!isNew && restored.length > 0 && (
        <Notice tone="primary" message={t("editor.restored", { fields })} />
      )}
    </>
  );
}
