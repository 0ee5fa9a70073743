import { isEdited, isEditedSinceReply, type Review } from "@mashta/domain";
import { timeAgo, withPhonesInOrder } from "@mashta/texts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, corners, spacing } from "../../theme";
import { Avatar } from "../controls/Avatar";
import { Caption, Text } from "../controls/Text";
import { Column, Fill, Row, Wrap } from "../layout/containers";
import { HiddenNotice } from "../moderation/HiddenNotice";
import { Stars } from "./Rating";

export function ReviewBody({ review, action }: { review: Review; action?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Avatar name={review.authorName} />
        <Fill>
          <Text variant="label">{review.authorName}</Text>
          <Wrap>
            <Stars count={review.stars} />
            <Caption>{timeAgo(t, review.createdAt)}</Caption>
          </Wrap>
        </Fill>
        {action}
      </Row>
      {review.comment ? <Text>{withPhonesInOrder(review.comment)}</Text> : null}
      {isEdited(review) && (
        <Caption>{t("reviews.edited", { ago: timeAgo(t, review.updatedAt) })}</Caption>
      )}
      {review.reply ? (
        <View style={styles.reply}>
          <Text variant="chip" color="primary">
            {t("reply.title")}
          </Text>
          <Text>{withPhonesInOrder(review.reply)}</Text>
          {isEditedSinceReply(review) && <Caption>{t("reply.beforeEdit")}</Caption>}
        </View>
      ) : null}
      <HiddenNotice target={review} />
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.page,
  },
});
