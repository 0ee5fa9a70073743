import { isReview, type AccountSummary, type Review } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MenuRow } from "../../components/controls/Menu";
import { Caption, Text } from "../../components/controls/Text";
import { Panel } from "../../components/layout/containers";
import { AccountRow } from "../../components/moderation/AccountRow";
import {
  ApproveOrUnhide,
  HideOrDismiss,
  RemoveReplyOrDismiss,
} from "../../components/moderation/Decisions";
import { HiddenNotice } from "../../components/moderation/HiddenNotice";
import { ReviewBody } from "../../components/reviews/ReviewBody";
import { useCard } from "../../hooks/useDirectory";
import { useMayDecide, type QueueItem } from "../../hooks/useModeration";
import { CampFacts } from "./CampFacts";
import { Reasons } from "./Reasons";
import { WaitingCampFlags } from "./WaitingCampFlags";

type QueueCardProps = QueueItem & {
  isAboutReply: boolean;
  /** Who wrote the camp, review or reply. Unknown for a reply on a camp that is not listed. */
  writerId: string | undefined;
  accounts: Record<string, AccountSummary>;
};

/** A camp, review or reply, with what a supervisor needs to decide about it. */
export function QueueCard({ target, reports, isAboutReply, writerId, accounts }: QueueCardProps) {
  const { t } = useTranslation();
  const mayDecide = useMayDecide(target);

  return (
    <Panel>
      {isAboutReply && (
        <Text variant="strong" color="warning">
          {t("moderation.replyReported")}
        </Text>
      )}
      {isReview(target) ? (
        <ReviewFacts review={target} />
      ) : (
        <>
          <CampFacts camp={target} />
          {target.hiddenBy === "hold" ? (
            <WaitingCampFlags camp={target} />
          ) : (
            <HiddenNotice target={target} />
          )}
        </>
      )}
      {writerId !== undefined && (
        <AccountRow
          as={isReview(target) && !isAboutReply ? "author" : "owner"}
          userId={writerId}
          account={accounts[writerId]}
          maySuspend={mayDecide}
        />
      )}
      {reports.length > 0 && <Reasons reports={reports} />}
      {mayDecide ? (
        <Decisions target={target} reports={reports} isAboutReply={isAboutReply} />
      ) : (
        <Caption>{t("problems.ownContentDecision")}</Caption>
      )}
    </Panel>
  );
}

function ReviewFacts({ review }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useCard(review.campId);
  return (
    <>
      <ReviewBody review={review} />
      <MenuRow
        icon="bonfire-outline"
        label={card?.name ?? t("moderation.openCamp")}
        onPress={() => navigation.navigate("CampDetail", { campId: review.campId })}
      />
    </>
  );
}

type DecisionsProps = Pick<QueueCardProps, "target" | "reports" | "isAboutReply">;

function Decisions({ target, reports, isAboutReply }: DecisionsProps) {
  if (isAboutReply && isReview(target)) {
    return <RemoveReplyOrDismiss review={target} reports={reports} />;
  }
  if (target.status === "hidden") return <ApproveOrUnhide target={target} />;
  return <HideOrDismiss target={target} reports={reports} />;
}
