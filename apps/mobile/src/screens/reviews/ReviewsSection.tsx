import { isCampIdOf, type KnownCamp, type Review } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { Wrap } from "../../components/layout/containers";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { ShowMore } from "../../components/lists/ShowMore";
import { Heading, Text } from "../../components/controls/Text";
import { useUid } from "../../hooks/useSession";
import { RatingBars } from "./RatingBars";
import { ReviewItem } from "./ReviewItem";
import { useShownReviews } from "./useShownReviews";

export function ReviewsSection({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const { details } = camp;
  const reviews = useShownReviews(camp.id, camp.ratingCount);
  return (
    <>
      <Wrap style={styles.heading}>
        <Heading>{t("reviews.title")}</Heading>
        {camp.status === "published" && <WriteButton camp={camp} />}
      </Wrap>
      {details && details.ratingCount > 0 && <RatingBars totals={details} />}
      {camp.ratingCount === 0 && <Text color="secondary">{t("reviews.none")}</Text>}
      {details &&
        reviews.shown.map((review) => (
          <ReviewItem key={review.id} review={review} camp={details} />
        ))}
      {details && <ReviewsEnd query={reviews.query} total={camp.ratingCount} />}
    </>
  );
}

function WriteButton({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  if (uid && isCampIdOf(uid, camp.id)) return null;

  return uid ? (
    <Chip
      look="tinted"
      icon="create-outline"
      label={t("reviews.write")}
      onPress={() => navigation.navigate("Review", { campId: camp.id, campName: camp.name })}
    />
  ) : (
    <Chip
      look="tinted"
      icon="person-outline"
      label={t("reviews.signInFirst")}
      onPress={() => navigation.navigate("SignIn", { returnsBack: true })}
    />
  );
}

function ReviewsEnd({ query, total }: { query: UseInfiniteQueryResult<Review[]>; total: number }) {
  if (total <= (query.data?.length ?? 0)) return null;
  return query.data ? (
    <ShowMore paging={query} />
  ) : (
    <NotLoaded query={query} skeleton={{ rows: 2, height: 88 }} />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
