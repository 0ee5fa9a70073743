import { hasLookalikes, newestCamps } from "@mashta/domain";
import sumBy from "lodash/sumBy";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { useCards } from "../../hooks/useDirectory";
import {
  ALL_QUEUES,
  HIDDEN_QUEUES,
  REPORTED_QUEUES,
  useQueueSizes,
} from "../../hooks/useModeration";
import { ModerationTabs, type Tab } from "./ModerationTabs";
import { NewCampList } from "./NewCampList";
import { QueueList } from "./QueueList";
import { SuspensionList } from "./SuspensionList";

const NEW_CAMPS_SHOWN = 50;

export function ModerationScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>("reported");
  const sizeOf = useQueueSizes(ALL_QUEUES);
  const cards = useCards();
  const newCamps = useMemo(() => newestCamps(cards, NEW_CAMPS_SHOWN), [cards]);

  const counts = {
    reported: sumBy(REPORTED_QUEUES, sizeOf),
    waiting: sizeOf("waitingCamps"),
    new: newCamps.filter(hasLookalikes).length,
    hidden: sumBy(HIDDEN_QUEUES, sizeOf),
    suspended: sizeOf("suspensions"),
  };

  return (
    <Screen title={t("moderation.title")}>
      <ModerationTabs chosen={tab} counts={counts} onChoose={setTab} />
      {tab === "reported" && <QueueList queues={REPORTED_QUEUES} />}
      {tab === "waiting" && <QueueList queues={["waitingCamps"]} />}
      {tab === "new" && <NewCampList newCamps={newCamps} />}
      {tab === "hidden" && <QueueList queues={HIDDEN_QUEUES} />}
      {tab === "suspended" && <SuspensionList />}
    </Screen>
  );
}
