import { hasLookalikes, type AccountSummary, type NewCamp } from "@mashta/domain";
import partition from "lodash/partition";
import { useTranslation } from "react-i18next";
import { Caption } from "../../components/controls/Text";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Panel, Row } from "../../components/layout/containers";
import { QueryList } from "../../components/lists/QueryList";
import { AccountRow } from "../../components/moderation/AccountRow";
import { HideButton } from "../../components/moderation/Decisions";
import { useDirectory } from "../../hooks/useDirectory";
import { useAccountSummaries, useRefreshModeration } from "../../hooks/useModeration";
import { useUid } from "../../hooks/useSession";
import { CampFacts } from "./CampFacts";
import { LookalikeLinks } from "./LookalikeLinks";
import { WarningBox } from "./WarningBox";

/** The newest camps. Those that look like another owner's camp come first. */
export function NewCampList({ newCamps }: { newCamps: NewCamp[] }) {
  const { t } = useTranslation();
  const directory = useDirectory();
  const refresh = useRefreshModeration();
  const accounts = useAccountSummaries(newCamps.map((camp) => camp.ownerId));
  const [flagged, others] = partition(newCamps, hasLookalikes);

  return (
    <QueryList
      query={directory}
      items={directory.data && [...flagged, ...others]}
      refresh={refresh}
      itemHeight={200}
      header={
        <Caption>{t(directory.data?.isPartial ? "newCamps.partial" : "newCamps.hint")}</Caption>
      }
      empty={
        <EmptyState
          icon="sparkles-outline"
          title={t("moderation.empty.new")}
          hint={t("moderation.emptyHint")}
        />
      }
      renderItem={(camp) => <NewCampCard camp={camp} owner={accounts[camp.ownerId]} />}
    />
  );
}

function NewCampCard({ camp, owner }: { camp: NewCamp; owner: AccountSummary | undefined }) {
  const isOwn = useUid() === camp.ownerId;
  const isFlagged = hasLookalikes(camp);
  return (
    <Panel>
      <CampFacts camp={camp} />
      <AccountRow as="owner" userId={camp.ownerId} account={owner} maySuspend={!isOwn} />
      {isFlagged && (
        <WarningBox>
          <LookalikeLinks camp={camp} />
        </WarningBox>
      )}
      {isFlagged && !isOwn && (
        <Row>
          <HideButton targetKind="camp" targetId={camp.id} />
        </Row>
      )}
    </Panel>
  );
}
