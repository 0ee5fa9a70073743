import type { Camp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/controls/IconButton";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { Notice } from "../../components/feedback/Notice";
import { HideSheet, ReportSheet } from "../../components/moderation/ReasonSheets";
import { UnhideChip } from "../../components/moderation/UnhideChip";
import { useSheet } from "../../context/SheetContext";
import { useIsSupervisor } from "../../hooks/useAccount";
import { useUid } from "../../hooks/useSession";
import { sizes } from "../../theme";

/** Tells an owner or a supervisor why campers cannot see this camp. */
export function StatusNotice({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  if (camp.status === "draft") return <Notice tone="warning" message={t("camp.draftNotice")} />;
  return (
    <>
      <HiddenNotice target={camp} />
      {isSupervisor && camp.status === "hidden" && <UnhideChip target={camp} />}
    </>
  );
}

/** The top bar's button: Hide for a supervisor, and Report for everyone else but the owner. */
export function CampOversight({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isSupervisor = useIsSupervisor();
  const isOwner = useUid() === camp.ownerId;
  if (camp.status !== "published" || isOwner) return null;

  return isSupervisor ? (
    <IconButton
      icon="shield-outline"
      disc={sizes.touch}
      label={t("moderation.hideCamp")}
      onPress={() => sheet.open(<HideSheet target={camp} />)}
    />
  ) : (
    <IconButton
      icon="flag-outline"
      disc={sizes.touch}
      label={t("report.camp")}
      onPress={() => sheet.open(<ReportSheet target={camp} />)}
    />
  );
}
