import { LIMITS, replyField, type Review } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useLatestReview, useReplyActions } from "../../hooks/useReplies";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { TextSheet } from "../sheets/TextSheet";

/** Quotes the reply if it has changed since the sheet was opened. */
function aboutNewerReply(t: TFunction, opened: Review, { reply }: Review) {
  return reply && reply !== opened.reply
    ? t("reply.current", { reply: isolated(reply) })
    : undefined;
}

export function ReplySheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const latest = useLatestReview(review);
  const { save } = useReplyActions(latest);

  return (
    <TextSheet
      multiline
      title={t("reply.to", { name: isolated(review.authorName) })}
      hint={aboutNewerReply(t, review, latest)}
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
  const latest = useLatestReview(review);
  const { remove } = useReplyActions(latest);
  return (
    <ConfirmSheet
      isDestructive
      title={t("reply.deleteQuestion")}
      hint={aboutNewerReply(t, review, latest) ?? t("reply.deleteHint")}
      confirmLabel={t("common.delete")}
      action={remove}
      doneMessage={t("reply.deleted")}
    />
  );
}
