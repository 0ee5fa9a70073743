import { LIMITS, replyField, type Review } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { useLatestReview, useReplyActions } from "../../hooks/useReplies";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { TextSheet } from "../sheets/TextSheet";

export function ReplySheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const latest = useLatestReview(review);
  const { save } = useReplyActions(latest);
  const newerReply = latest.reply === review.reply ? null : latest.reply;

  return (
    <TextSheet
      multiline
      title={t("reply.to", { name: isolated(review.authorName) })}
      hint={newerReply ? t("reply.current", { reply: isolated(newerReply) }) : undefined}
      label={t("reply.field")}
      rule={replyField}
      limit={LIMITS.replyMax}
      initialText={review.reply ?? ""}
      confirmLabel={t("common.save")}
      action={save}
      doneMessage={t("reply.saved")}
    />
  );
}

export function DeleteReplySheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { remove } = useReplyActions(review);
  return (
    <ConfirmSheet
      isDestructive
      title={t("reply.deleteQuestion")}
      hint={t("reply.deleteHint")}
      confirmLabel={t("common.delete")}
      action={remove}
      doneMessage={t("reply.deleted")}
    />
  );
}
