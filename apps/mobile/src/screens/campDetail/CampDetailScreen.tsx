import { useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { CampGone } from "../../components/camps/CampGone";
import { OfflineBanner } from "../../components/feedback/OfflineBanner";
import { Column } from "../../components/layout/containers";
import { Page } from "../../components/layout/Screen";
import { useCamp, useRefreshCamp } from "../../hooks/useCamp";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { ScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { ReviewsSection } from "../reviews/ReviewsSection";
import { CampAbout } from "./CampAbout";
import { CampCarousel } from "./CampCarousel";
import { CampNotLoaded, DetailsNotLoaded } from "./CampNotLoaded";
import { StatusNotice } from "./CampOversight";
import { CampSummary } from "./CampSummary";
import { ContactButtons } from "./ContactButtons";
import { DetailTopBar } from "./DetailTopBar";
import { PlaceCard } from "./PlaceCard";

const PHOTO_RATIO = 0.72;

export function CampDetailScreen({ route }: ScreenProps<"CampDetail">) {
  const { campId } = route.params;
  const { camp, query } = useCamp(campId);
  const pullToRefresh = usePullToRefresh(useRefreshCamp(campId));
  const photoHeight = useWindowDimensions().width * PHOTO_RATIO;
  const [isOverPhoto, setIsOverPhoto] = useState(true);

  if (camp === null) return <CampGone />;
  if (camp === undefined) return <CampNotLoaded query={query} />;

  return (
    <Page color="card" footer={<ContactButtons camp={camp} />}>
      <ScrollView
        refreshControl={<RefreshControl {...pullToRefresh} />}
        scrollEventThrottle={16}
        onScroll={(event) => setIsOverPhoto(event.nativeEvent.contentOffset.y < photoHeight / 2)}
      >
        <CampCarousel camp={camp} height={photoHeight} />
        <OfflineBanner query={query} />
        <Column gap={spacing.gap} style={styles.padded}>
          {camp.details && <StatusNotice camp={camp.details} />}
          <CampSummary camp={camp} />
          <PlaceCard camp={camp} />
          <CampAbout camp={camp} />
          <ReviewsSection camp={camp} />
          {!camp.details && <DetailsNotLoaded query={query} />}
        </Column>
      </ScrollView>
      <DetailTopBar camp={camp} isOverPhoto={isOverPhoto} />
    </Page>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.gutter },
});
