import type { Account } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { ActionChip } from "../components/controls/ActionChip";
import { Avatar } from "../components/controls/Avatar";
import { EmptyState } from "../components/feedback/EmptyState";
import { Fill, Panel, Row } from "../components/layout/containers";
import { QueryList } from "../components/lists/QueryList";
import { Screen } from "../components/layout/Screen";
import { Text } from "../components/controls/Text";
import { useAccount, useAccountActions } from "../hooks/useAccount";
import { spacing } from "../theme";

type BlockedPerson = { id: string; name: string; blocker: Account };

function blockedBy(blocker: Account): BlockedPerson[] {
  return Object.entries(blocker.blockedUsers).map(([id, name]) => ({ id, name, blocker }));
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen title={t("blocked.title")}>
      <QueryList
        query={account}
        items={account.data ? blockedBy(account.data) : undefined}
        itemHeight={110}
        empty={
          <EmptyState icon="ban-outline" title={t("blocked.empty")} hint={t("blocked.emptyHint")} />
        }
        renderItem={(person) => <BlockedCard {...person} />}
      />
    </Screen>
  );
}

function BlockedCard({ id, name, blocker }: BlockedPerson) {
  const { t } = useTranslation();
  const { unblock } = useAccountActions();
  return (
    <Panel gap={spacing.xs}>
      <Row gap={spacing.gap}>
        <Avatar name={name} />
        <Fill>
          <Text variant="label">{name}</Text>
        </Fill>
      </Row>
      <ActionChip
        icon="lock-open-outline"
        label={t("blocked.unblock")}
        action={() => unblock(blocker, id)}
        doneMessage={t("blocked.unblocked")}
      />
    </Panel>
  );
}
