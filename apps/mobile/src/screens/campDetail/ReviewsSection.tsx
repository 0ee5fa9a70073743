import { isCampIdOf, type Camp, type Card, type Review } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { Wrap } from "../../components/layout";
import { NotLoaded } from "../../components/NotLoaded";
import { ShowMore } from "../../components/ShowMore";
import { Heading, Text } from "../../components/Text";
import { useUid } from "../../hooks/useSession";
import { RatingBars } from "./RatingBars";

type ReviewsHeadingProps = {
  /** Missing for a camp that is not published, which takes no reviews. */
  card: Card | null | undefined;
  camp: Camp | undefined;
};

/** What stands above the reviews. */
export function ReviewsHeading({ card, camp }: ReviewsHeadingProps) {
  const { t } = useTranslation();
  return (
    <>
      <Wrap style={styles.heading}>
        <Heading>{t("reviews.title")}</Heading>
        {card && <WriteButton camp={card} />}
      </Wrap>
      {camp && camp.ratingCount > 0 && <RatingBars totals={camp} />}
      {camp?.ratingCount === 0 && <Text color="secondary">{t("reviews.none")}</Text>}
    </>
  );
}

function WriteButton({ camp }: { camp: Card }) {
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

/** What stands below them. */
export function ReviewsEnd({
  query,
  total,
}: {
  query: UseInfiniteQueryResult<Review[]>;
  total: number;
}) {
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
