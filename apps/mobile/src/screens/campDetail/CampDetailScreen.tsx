import { cardOf } from "@mashta/domain";
import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { CampGone } from "../../components/CampGone";
import { Column } from "../../components/layout";
import { NotLoaded } from "../../components/NotLoaded";
import { OfflineBanner } from "../../components/OfflineBanner";
import { Page } from "../../components/Screen";
import { useCamp } from "../../hooks/useCamps";
import { useCard } from "../../hooks/useDirectory";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSavedCard } from "../../hooks/useSavedCamps";
import type { ScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { CampAbout } from "./CampAbout";
import { CampCarousel } from "./CampCarousel";
import { CampOversight, StatusNotice } from "./CampOversight";
import { CampSummary } from "./CampSummary";
import { ContactBar } from "./ContactBar";
import { DetailTopBar } from "./DetailTopBar";
import { PlaceCard } from "./PlaceCard";
import { ReviewItem } from "./ReviewItem";
import { ReviewsEnd, ReviewsHeading } from "./ReviewsSection";
import { useShownReviews } from "./useShownReviews";

const PHOTO_RATIO = 0.72;

export function CampDetailScreen({ route }: ScreenProps<"CampDetail">) {
  const { campId } = route.params;
  const campQuery = useCamp(campId);
  const listedCard = useCard(campId);
  const savedCard = useSavedCard(campId);
  const camp = campQuery.data;
  const card = camp ? cardOf(camp) : (listedCard ?? savedCard);
  // The card is enough to draw the top of the page while the rest loads.
  const known = camp ?? card;

  const reviews = useShownReviews(campId, known?.ratingCount ?? 0);
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([campQuery.refetch(), reviews.refresh()]),
  );
  const photoHeight = useWindowDimensions().width * PHOTO_RATIO;
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  if (camp === null) return <CampGone />;

  const header = (
    <>
      <CampCarousel camp={camp} coverKey={card?.coverKey} height={photoHeight} />
      <OfflineBanner query={campQuery} />
      <Column gap={spacing.gap} style={styles.padded}>
        {known && <CampSummary camp={known} confirmedAt={camp?.updatedAt} />}
        {camp ? (
          <>
            <StatusNotice camp={camp} />
            <PlaceCard camp={camp} />
            <CampAbout camp={camp} />
          </>
        ) : (
          <NotLoaded query={campQuery} skeleton={{ rows: 2, height: 180 }} />
        )}
        {known && <ReviewsHeading card={card} camp={camp} />}
      </Column>
    </>
  );
  const footer = camp && (
    <Column style={styles.padded}>
      <ReviewsEnd query={reviews.query} total={camp.ratingCount} />
      <CampOversight camp={camp} />
    </Column>
  );

  return (
    <Page color="card">
      <FlatList
        data={reviews.shown}
        renderItem={({ item }) => (camp ? <ReviewItem review={item} camp={camp} /> : null)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={(event) => setIsPastPhoto(event.nativeEvent.contentOffset.y > photoHeight / 2)}
        {...pullToRefresh}
      />
      <DetailTopBar card={card} title={isPastPhoto ? known?.name : undefined} />
      <ContactBar phone={camp?.phone} place={known} />
    </Page>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.gutter },
});
