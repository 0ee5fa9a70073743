import type { KnownCamp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { CampGone } from "../../components/camps/CampGone";
import { Caption, Heading } from "../../components/controls/Text";
import { EmptyState } from "../../components/feedback/EmptyState";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { Column, Panel } from "../../components/layout/containers";
import { Screen, usePagePadding } from "../../components/layout/Screen";
import { QueryList } from "../../components/lists/QueryList";
import { Rating } from "../../components/reviews/Rating";
import { useCamp, useRefreshCamp } from "../../hooks/useCamp";
import { useMarkReviewsSeen } from "../../hooks/useNewReviews";
import { useAllReviews } from "../../hooks/useReviews";
import type { ScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { hasRatingBars, RatingBars } from "./RatingBars";
import { ReviewItem } from "./ReviewItem";
import { WriteReviewChip } from "./WriteReviewChip";

const REVIEW_HEIGHT = 120;

export function AllReviewsScreen({ route }: ScreenProps<"AllReviews">) {
  const { t } = useTranslation();
  const { camp, query } = useCamp(route.params.campId);
  const padding = usePagePadding();
  if (camp === null) return <CampGone />;

  return (
    <Screen title={t("reviews.title")} action={camp && <WriteReviewChip camp={camp} />}>
      {camp ? (
        <ReviewList camp={camp} />
      ) : (
        <Column style={padding}>
          <NotLoaded query={query} skeleton={{ rows: 3, height: REVIEW_HEIGHT }} />
        </Column>
      )}
    </Screen>
  );
}

function ReviewList({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const { query, shown, hasBlocked } = useAllReviews(camp);
  const refresh = useRefreshCamp(camp.id);
  useMarkReviewsSeen(camp, query.data);

  return (
    <QueryList
      query={query}
      items={shown}
      refresh={refresh}
      itemHeight={REVIEW_HEIGHT}
      header={<RatingSummary camp={camp} hasBlocked={hasBlocked} />}
      empty={hasBlocked ? null : <EmptyState icon="star-outline" title={t("reviews.none")} />}
      renderItem={(review) => (
        <Panel>
          <ReviewItem review={review} camp={camp} />
        </Panel>
      )}
    />
  );
}

function RatingSummary({ camp, hasBlocked }: { camp: KnownCamp; hasBlocked: boolean }) {
  const { t } = useTranslation();
  return (
    <Panel gap={spacing.xs}>
      <Heading>{camp.name}</Heading>
      {camp.details && hasRatingBars(camp.details) ? (
        <RatingBars totals={camp.details} />
      ) : (
        <Rating totals={camp} />
      )}
      {hasBlocked && <Caption>{t("reviews.someBlocked")}</Caption>}
    </Panel>
  );
}
