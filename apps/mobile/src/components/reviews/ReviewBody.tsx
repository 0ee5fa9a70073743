import type { Review } from "@mashta/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { timeAgo } from "@mashta/texts";
import { colors, corners, spacing } from "../../theme";
import { Avatar } from "../controls/Avatar";
import { HiddenNotice } from "../moderation/HiddenNotice";
import { Column, Fill, Row, Wrap } from "../layout/containers";
import { Stars } from "./Rating";
import { Caption, Text } from "../controls/Text";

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
      {review.comment ? <Text>{review.comment}</Text> : null}
      {review.reply ? (
        <View style={styles.reply}>
          <Text variant="chip" color="primary">
            {t("reply.title")}
          </Text>
          <Text>{review.reply}</Text>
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
