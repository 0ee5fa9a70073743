import type { AccountSummary } from "@mashta/domain";
import { isolated, joinFacts, timeAgo } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { useSheet } from "../../context/SheetContext";
import { Chip } from "../controls/Chip";
import { Icon } from "../controls/Icon";
import { Tag } from "../controls/Tag";
import { Caption, Text } from "../controls/Text";
import { Fill, Row } from "../layout/containers";
import { SuspendSheet } from "./ReasonSheets";

type AccountRowProps = {
  as: "owner" | "author";
  userId: string;
  /** Undefined until it has loaded. */
  account: AccountSummary | undefined;
  maySuspend: boolean;
};

/** Tells a supervisor who is behind a camp, review or reply, and offers to suspend them. */
export function AccountRow({ as, userId, account, maySuspend }: AccountRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const name = account?.displayName;
  const canBeSuspended = account?.role !== "supervisor" && !account?.suspended;

  return (
    <Row>
      <Icon name="person-outline" size={18} color="secondary" />
      <Fill>
        <Text variant="label">{t(`moderation.${as}`, { name: isolated(name ?? "…") })}</Text>
        {account && (
          <Caption>
            {joinFacts(
              t("moderation.joined", { ago: timeAgo(t, account.createdAt) }),
              account.hiddenCampCount > 0 &&
                t("moderation.hiddenCamps", { count: account.hiddenCampCount }),
            )}
          </Caption>
        )}
      </Fill>
      {account?.suspended && <Tag tone="error" label={t("suspension.tag")} />}
      {maySuspend && canBeSuspended && (
        <Chip
          label={t("suspension.suspend")}
          onPress={() => sheet.open(<SuspendSheet userId={userId} name={name} />)}
        />
      )}
    </Row>
  );
}
