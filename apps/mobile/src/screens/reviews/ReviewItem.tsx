import type { Camp, Review } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { ReviewBody } from "../../components/reviews/ReviewBody";
import { useSheet } from "../../context/SheetContext";
import { colors, spacing } from "../../theme";
import { ReviewOptionsSheet } from "./ReviewOptionsSheet";

export function ReviewItem({ review, camp }: { review: Review; camp: Camp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <View style={styles.item}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
