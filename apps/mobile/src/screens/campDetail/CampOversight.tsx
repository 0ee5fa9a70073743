import { targetRefOf, type Camp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/controls/IconButton";
import { Notice } from "../../components/feedback/Notice";
import { Row } from "../../components/layout/containers";
import { AccountRow } from "../../components/moderation/AccountRow";
import { ApproveOrUnhide, HideButton } from "../../components/moderation/Decisions";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { ReportSheet } from "../../components/moderation/ReasonSheets";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useSheet } from "../../context/SheetContext";
import { useAccountSummaries, useMayDecide } from "../../hooks/useModeration";
import { useUid } from "../../hooks/useSession";
import { sizes } from "../../theme";

/** Tells an owner or a supervisor why campers cannot see this camp. */
export function StatusNotice({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const mayDecide = useMayDecide(camp);
  if (camp.status === "draft") {
    const message = t(camp.paused ? "camp.pausedNotice" : "camp.draftNotice");
    return <Notice tone="warning" message={message} />;
  }
  return (
    <>
      <HiddenNotice target={camp} />
      {mayDecide && camp.status === "hidden" && <ApproveOrUnhide target={camp} />}
    </>
  );
}

/** The top bar's button: Hide and Suspend for a supervisor, and Report for other visitors. */
export function CampOversight({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const mayDecide = useMayDecide(camp);
  const isOwner = useUid() === camp.ownerId;
  if (isOwner) return null;

  return mayDecide ? (
    <IconButton
      icon="shield-outline"
      disc={sizes.touch}
      label={t("moderation.thisCamp")}
      onPress={() => sheet.open(<SupervisorSheet camp={camp} />)}
    />
  ) : (
    <IconButton
      icon="flag-outline"
      disc={sizes.touch}
      label={t("report.camp")}
      onPress={() => sheet.open(<ReportSheet {...targetRefOf(camp)} />)}
    />
  );
}

function SupervisorSheet({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const accounts = useAccountSummaries([camp.ownerId]);
  const footer = camp.status === "published" && (
    <Row>
      <HideButton {...targetRefOf(camp)} />
    </Row>
  );
  return (
    <SheetBody title={t("moderation.thisCamp")} footer={footer}>
      <AccountRow as="owner" userId={camp.ownerId} account={accounts[camp.ownerId]} maySuspend />
    </SheetBody>
  );
}
