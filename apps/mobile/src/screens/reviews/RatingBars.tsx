import { averageRating, formatAverage, type RatingTotals } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Fill, Row } from "../../components/layout/containers";
import { Stars } from "../../components/reviews/Rating";
import { Caption, Text } from "../../components/controls/Text";
import { formatNumber, joinFacts } from "@mashta/texts";
import { colors, corners, spacing } from "../../theme";

/** Every count gets the room of the largest, so that the bars end in line. */
const WIDEST_DIGIT = 12;

/** With fewer reviews, bars say nothing that the reviews themselves do not. */
const FEWEST_REVIEWS_FOR_BARS = 5;

export function hasRatingBars({ ratingCount }: RatingTotals): boolean {
  return ratingCount >= FEWEST_REVIEWS_FOR_BARS;
}

/** The average, and how many gave each number of stars. */
export function RatingBars({ totals }: { totals: RatingTotals }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.gutter}>
      <View style={styles.average}>
        <Text variant="display">{formatAverage(totals)}</Text>
        <Stars count={Math.round(averageRating(totals) ?? 0)} />
        <Caption>{t("reviews.count", { count: totals.ratingCount })}</Caption>
      </View>
      <Fill>
        {[5, 4, 3, 2, 1].map((stars) => (
          <Bar
            key={stars}
            stars={stars}
            count={totals.starCounts[stars - 1] ?? 0}
            total={totals.ratingCount}
          />
        ))}
      </Fill>
    </Row>
  );
}

function Bar({ stars, count, total }: { stars: number; count: number; total: number }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      aria-label={joinFacts(t("reviews.stars", { count: stars }), t("reviews.count", { count }))}
    >
      <Text variant="chip">{stars}</Text>
      <Fill style={styles.track}>
        <View style={[styles.filled, { width: `${(100 * count) / total}%` }]} />
      </Fill>
      <Caption style={{ minWidth: formatNumber(total).length * WIDEST_DIGIT }}>
        {formatNumber(count)}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: "center" },
  track: { borderRadius: corners.round, backgroundColor: colors.border },
  filled: { height: 6, borderRadius: corners.round, backgroundColor: colors.primary },
});
