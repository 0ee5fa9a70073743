import { isReview, type Target } from "@mashta/domain";
import { formatNumber } from "@mashta/texts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RadioChips } from "../../components/controls/RadioChips";
import { Caption } from "../../components/controls/Text";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryList } from "../../components/lists/QueryList";
import { useCards } from "../../hooks/useDirectory";
import {
  useAccountSummaries,
  useQueue,
  useQueueSizes,
  useRefreshModeration,
  type TargetQueue,
} from "../../hooks/useModeration";
import { QueueCard } from "./QueueCard";

type QueueListProps = { queues: readonly [TargetQueue, ...TargetQueue[]] };

/** A tab's camps, reviews or replies. Until one is chosen, it shows the first that has any. */
export function QueueList({ queues }: QueueListProps) {
  const { t } = useTranslation();
  const sizeOf = useQueueSizes(queues);
  const [chosen, setChosen] = useState<TargetQueue>();
  const queue = chosen ?? queues.find((each) => sizeOf(each) > 0) ?? queues[0];
  const query = useQueue(queue);
  const refresh = useRefreshModeration();
  const cards = useCards();

  function writerIdOf(target: Target): string | undefined {
    if (!isReview(target)) return target.ownerId;
    if (queue !== "reportedReplies") return target.authorId;
    return cards.find((card) => card.id === target.campId)?.ownerId;
  }

  const items = query.data?.map((item) => ({ ...item, writerId: writerIdOf(item.target) }));
  const accounts = useAccountSummaries(items?.flatMap((item) => item.writerId ?? []) ?? []);

  function labelOf(each: TargetQueue) {
    const name = t(`moderation.queues.${each}`);
    return sizeOf(each) > 0 ? `${name} ${formatNumber(sizeOf(each))}` : name;
  }

  return (
    <QueryList
      key={queue}
      query={query}
      items={items}
      refresh={refresh}
      itemHeight={240}
      header={
        queue === "waitingCamps" ? (
          <Caption>{t("moderation.waitingHint")}</Caption>
        ) : (
          <RadioChips values={queues} chosen={queue} labelOf={labelOf} onChoose={setChosen} />
        )
      }
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(`moderation.empty.${queue}`)}
          hint={t("moderation.emptyHint")}
        />
      }
      renderItem={(item) => (
        <QueueCard {...item} isAboutReply={queue === "reportedReplies"} accounts={accounts} />
      )}
    />
  );
}
