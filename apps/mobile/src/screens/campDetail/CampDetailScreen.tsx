import { useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { CampGone } from "../../components/camps/CampGone";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { OfflineBanner } from "../../components/feedback/OfflineBanner";
import { Column } from "../../components/layout/containers";
import { Page } from "../../components/layout/Screen";
import { useCamp, useRefreshCamp } from "../../hooks/useCamp";
import { useCard } from "../../hooks/useDirectory";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { ScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { ReviewsSection } from "../reviews/ReviewsSection";
import { CampAbout } from "./CampAbout";
import { CampCarousel } from "./CampCarousel";
import { CampOversight, StatusNotice } from "./CampOversight";
import { CampSummary } from "./CampSummary";
import { ContactBar } from "./ContactBar";
import { DetailTopBar } from "./DetailTopBar";
import { PlaceCard } from "./PlaceCard";

const PHOTO_RATIO = 0.72;

export function CampDetailScreen({ route }: ScreenProps<"CampDetail">) {
  const { campId } = route.params;
  const { camp, query } = useCamp(campId);
  const card = useCard(campId);
  const pullToRefresh = usePullToRefresh(useRefreshCamp(campId));
  const photoHeight = useWindowDimensions().width * PHOTO_RATIO;
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  if (camp === null) return <CampGone />;

  return (
    <Page color="card">
      <ScrollView
        refreshControl={<RefreshControl {...pullToRefresh} />}
        scrollEventThrottle={16}
        onScroll={(event) => setIsPastPhoto(event.nativeEvent.contentOffset.y > photoHeight / 2)}
      >
        <CampCarousel camp={camp} height={photoHeight} />
        <OfflineBanner query={query} />
        <Column gap={spacing.gap} style={styles.padded}>
          {camp && <CampSummary camp={camp} />}
          {camp?.details && <StatusNotice camp={camp.details} />}
          {camp && <PlaceCard camp={camp} />}
          {camp && <CampAbout camp={camp} />}
          {!camp?.details && <NotLoaded query={query} skeleton={{ rows: 1, height: 120 }} />}
          {camp && <ReviewsSection camp={camp} />}
          {camp?.details && <CampOversight camp={camp.details} />}
        </Column>
      </ScrollView>
      <DetailTopBar card={card} title={isPastPhoto ? camp?.name : undefined} />
      <ContactBar phone={camp?.phone} place={camp} />
    </Page>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.gutter },
});
