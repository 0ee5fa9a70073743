import { replyRefOf, targetRefOf, type Account, type KnownCamp, type Review } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { HideSheet, ReportSheet } from "../../components/moderation/ReasonSheets";
import { DeleteReplySheet } from "../../components/reviews/ReplySheets";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useSheet } from "../../context/SheetContext";
import { useAccount, useAccountActions } from "../../hooks/useAccount";
import { useMayDecide } from "../../hooks/useModeration";
import { useUid } from "../../hooks/useSession";

/** What the reader may do with a review, as its author, the camp's owner, a supervisor or anyone. */
export function ReviewOptionsSheet({ review, camp }: { review: Review; camp: KnownCamp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const uid = useUid();
  const account = useAccount().data;
  const mayDecide = useMayDecide(review);
  const isAuthor = uid === review.authorId;
  const isOwner = uid === camp.ownerId;
  const hasReply = review.reply !== null;
  const isVisible = review.status === "visible";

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
        {mayDecide && (
          <MenuRow
            isDestructive
            icon="eye-off-outline"
            label={t("moderation.hideTitle.review")}
            onPress={() => sheet.open(<HideSheet targetKind="review" targetId={review.id} />)}
          />
        )}
        {hasReply && (isOwner || mayDecide) && (
          <MenuRow
            isDestructive
            icon="trash-outline"
            label={t("reply.delete")}
            onPress={() => sheet.open(<DeleteReplySheet review={review} />)}
          />
        )}
        {!isAuthor && !mayDecide && (
          <MenuRow
            icon="flag-outline"
            label={t("report.review")}
            onPress={() => sheet.open(<ReportSheet {...targetRefOf(review)} />)}
          />
        )}
        {hasReply && isVisible && !isOwner && !mayDecide && (
          <MenuRow
            icon="flag-outline"
            label={t("report.reply")}
            onPress={() => sheet.open(<ReportSheet {...replyRefOf(review)} />)}
          />
        )}
        {account && !account.suspended && !isAuthor && !isOwner && (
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
