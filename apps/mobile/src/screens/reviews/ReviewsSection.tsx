import type { KnownCamp } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/controls/Button";
import { Caption, Heading, Text } from "../../components/controls/Text";
import { Notice } from "../../components/feedback/Notice";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { Divider, Wrap } from "../../components/layout/containers";
import { useEditedReview } from "../../hooks/useEditedReview";
import { useNewestReviews } from "../../hooks/useReviews";
import { useUid } from "../../hooks/useSession";
import { hasRatingBars, RatingBars } from "./RatingBars";
import { ReviewItem } from "./ReviewItem";
import { WriteReviewChip } from "./WriteReviewChip";

export function ReviewsSection({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  const { query, shown, hasBlocked, hasMore } = useNewestReviews(camp);
  // Without the details, the page already says that it is loading or offline.
  const isMissing = camp.details && !query.data && shown.length < camp.ratingCount;

  return (
    <>
      <Wrap style={styles.heading}>
        <Heading>{t("reviews.title")}</Heading>
        <WriteReviewChip camp={camp} />
      </Wrap>
      {uid !== null && <UnfinishedReviewNotice camp={camp} />}
      {camp.ratingCount === 0 && <Text color="secondary">{t("reviews.none")}</Text>}
      {camp.details && hasRatingBars(camp.details) && <RatingBars totals={camp.details} />}
      {shown.map((review) => (
        <Fragment key={review.id}>
          <Divider />
          <ReviewItem review={review} camp={camp} />
        </Fragment>
      ))}
      {isMissing && <NotLoaded query={query} skeleton={{ rows: 2, height: 88 }} />}
      {hasBlocked && <Caption>{t("reviews.someBlocked")}</Caption>}
      {hasMore && (
        <Button
          look="outlined"
          label={t("reviews.all")}
          onPress={() => navigation.navigate("AllReviews", { campId: camp.id })}
        />
      )}
    </>
  );
}

function UnfinishedReviewNotice({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useEditedReview(camp.id).isUnfinished) return null;

  const resume = () => navigation.navigate("Review", { campId: camp.id, campName: camp.name });
  return (
    <Notice
      tone="warning"
      message={t("reviews.unfinished")}
      action={{ label: t("reviews.resume"), onPress: resume }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
