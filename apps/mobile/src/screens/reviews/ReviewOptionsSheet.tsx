import { replyField, type Account, type Camp, type Review } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { HideSheet, ReportSheet } from "../../components/moderation/ReasonSheets";
import { SheetBody } from "../../components/sheets/SheetBody";
import { TextSheet } from "../../components/sheets/TextSheet";
import { useSheet } from "../../context/SheetContext";
import { useAccount, useAccountActions, useIsSupervisor } from "../../hooks/useAccount";
import { useReviewActions } from "../../hooks/useReviews";
import { useUid } from "../../hooks/useSession";
import { isolated } from "@mashta/texts";

/** What the reader may do with a review, as its author, the camp's owner, a supervisor or anyone. */
export function ReviewOptionsSheet({ review, camp }: { review: Review; camp: Camp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const uid = useUid();
  const account = useAccount().data;
  const isSupervisor = useIsSupervisor();
  const isAuthor = uid === review.authorId;
  const isOwner = uid === camp.ownerId;
  const hasReply = review.reply !== null;

  return (
    <SheetBody title={review.authorName}>
      <Menu>
        {isAuthor && (
          <MenuRow
            icon="create-outline"
            label={t("reviews.edit")}
            onPress={() => navigation.navigate("Review", { campId: camp.id, campName: camp.name })}
          />
        )}
        {isOwner && (
          <MenuRow
            icon="chatbubble-outline"
            label={t(hasReply ? "reply.edit" : "reply.write")}
            onPress={() => sheet.open(<ReplySheet review={review} />)}
          />
        )}
        {hasReply && (isOwner || isSupervisor) && (
          <MenuRow
            isDestructive
            icon="trash-outline"
            label={t("reply.delete")}
            onPress={() => sheet.open(<DeleteReplySheet review={review} />)}
          />
        )}
        {!isAuthor && isSupervisor && (
          <MenuRow
            isDestructive
            icon="eye-off-outline"
            label={t("moderation.hideTitle.review")}
            onPress={() => sheet.open(<HideSheet target={review} />)}
          />
        )}
        {(!isAuthor || hasReply) && !isSupervisor && (
          <MenuRow
            icon="flag-outline"
            label={t(isAuthor ? "report.reply" : "report.review")}
            onPress={() => sheet.open(<ReportSheet target={review} />)}
          />
        )}
        {!isAuthor && account && (
          <MenuRow
            icon="ban-outline"
            label={t("blocked.block")}
            onPress={() => sheet.open(<BlockSheet account={account} review={review} />)}
          />
        )}
      </Menu>
    </SheetBody>
  );
}

function ReplySheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { saveReply } = useReviewActions();
  return (
    <TextSheet
      multiline
      title={t("reply.title")}
      label={t("reply.field")}
      rule={replyField}
      initialText={review.reply ?? ""}
      confirmLabel={t("common.save")}
      action={(reply) => saveReply(review, reply)}
      doneMessage={t("reply.saved")}
    />
  );
}

function DeleteReplySheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { deleteReply } = useReviewActions();
  return (
    <ConfirmSheet
      isDestructive
      title={t("reply.deleteQuestion")}
      hint={t("reply.deleteHint")}
      confirmLabel={t("common.delete")}
      action={() => deleteReply(review)}
      doneMessage={t("reply.deleted")}
    />
  );
}

function BlockSheet({ account, review }: { account: Account; review: Review }) {
  const { t } = useTranslation();
  const { block } = useAccountActions();
  return (
    <ConfirmSheet
      isDestructive
      title={t("blocked.question", { name: isolated(review.authorName) })}
      hint={t("blocked.hint")}
      confirmLabel={t("blocked.confirm")}
      action={() => block(account, review.authorId, review.authorName)}
      doneMessage={t("blocked.done")}
    />
  );
}
