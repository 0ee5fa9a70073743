import { formatLocalPhone, type Suspension } from "@mashta/domain";
import { isolated, joinFacts, leftToRight, timeAgo, withPhonesInOrder } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/controls/ActionButton";
import { Avatar } from "../../components/controls/Avatar";
import { Button } from "../../components/controls/Button";
import { Caption, Text } from "../../components/controls/Text";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { Fill, Panel, Row } from "../../components/layout/containers";
import { QueryList } from "../../components/lists/QueryList";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useSheet } from "../../context/SheetContext";
import { useRefreshModeration, useSuspensions } from "../../hooks/useModeration";
import { useModerationActions } from "../../hooks/useModerationActions";
import { Fact } from "./Fact";

export function SuspensionList() {
  const { t } = useTranslation();
  const suspensions = useSuspensions();
  return (
    <QueryList
      query={suspensions}
      items={suspensions.data}
      refresh={useRefreshModeration()}
      itemHeight={180}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t("moderation.empty.suspended")}
          hint={t("moderation.emptyHint")}
        />
      }
      renderItem={(suspension) => <SuspensionCard suspension={suspension} />}
    />
  );
}

function SuspensionCard({ suspension }: { suspension: Suspension }) {
  const { t } = useTranslation();
  const name = suspension.displayName ?? t("suspension.deletedAccount");
  const phones = joinFacts(...suspension.phones.map(formatLocalPhone).map(leftToRight));

  return (
    <Panel>
      <Row>
        <Avatar name={name} />
        <Fill>
          <Text variant="label">{name}</Text>
          <Caption>{t("suspension.since", { ago: timeAgo(t, suspension.createdAt) })}</Caption>
        </Fill>
      </Row>
      <Text>{withPhonesInOrder(suspension.reason)}</Text>
      {phones ? <Fact icon="call-outline" text={t("suspension.heldPhones", { phones })} /> : null}
      {suspension.state === "suspended" ? (
        <LiftButton userId={suspension.id} name={name} />
      ) : (
        <FinishButton suspension={suspension} />
      )}
    </Panel>
  );
}

function LiftButton({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { lift } = useModerationActions();

  const confirm = () =>
    sheet.open(
      <ConfirmSheet
        title={t("suspension.liftQuestion", { name: isolated(name) })}
        hint={t("suspension.liftHint")}
        confirmLabel={t("suspension.liftConfirm")}
        action={() => lift(userId)}
        doneMessage={t("suspension.lifted")}
      />,
    );
  return <Button look="outlined" label={t("suspension.lift")} onPress={confirm} />;
}

/** An interrupted run finishes when its call is repeated. */
function FinishButton({ suspension: { id, reason, state } }: { suspension: Suspension }) {
  const { t } = useTranslation();
  const { suspend, lift } = useModerationActions();
  const isLifting = state === "lifting";
  return (
    <>
      <Notice
        tone="warning"
        message={t(isLifting ? "suspension.unfinishedLift" : "suspension.unfinished")}
      />
      <ActionButton
        label={t("suspension.finish")}
        action={() => (isLifting ? lift(id) : suspend(id, reason))}
        doneMessage={t(isLifting ? "suspension.lifted" : "suspension.done")}
      />
    </>
  );
}
