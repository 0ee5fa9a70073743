import type { KnownCamp, Review } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { Column, Wrap } from "../../components/layout/containers";
import { ReplySheet } from "../../components/reviews/ReplySheets";
import { ReviewBody } from "../../components/reviews/ReviewBody";
import { useSheet } from "../../context/SheetContext";
import { useLatestReview } from "../../hooks/useReplies";
import { useUid } from "../../hooks/useSession";
import { spacing } from "../../theme";
import { ReviewOptionsSheet } from "./ReviewOptionsSheet";

export function ReviewItem({ review: listed, camp }: { review: Review; camp: KnownCamp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const review = useLatestReview(listed);
  const isOwner = useUid() === camp.ownerId;

  return (
    <Column gap={spacing.xs}>
      <ReviewBody
        review={review}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={t("reviews.options", { name: review.authorName })}
            onPress={() => sheet.open(<ReviewOptionsSheet review={review} camp={camp} />)}
          />
        }
      />
      {isOwner && (
        <Wrap>
          <Chip
            look={review.reply ? "plain" : "tinted"}
            icon="chatbubble-outline"
            label={t(review.reply ? "reply.edit" : "reply.write")}
            onPress={() => sheet.open(<ReplySheet review={review} />)}
          />
        </Wrap>
      )}
    </Column>
  );
}
