import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { useLanguage } from "../../hooks/useLanguage";
import { colors, sizes, spacing } from "../../theme";
import { Icon } from "../controls/Icon";
import { IconButton } from "../controls/IconButton";
import { FailureNotice } from "../feedback/FailureNotice";
import type { Paging } from "../lists/ShowMore";
import { Column, Row } from "../layout/containers";
import { Overlay } from "../layout/Overlay";
import { PhotoCounter } from "./PhotoCounter";
import { usePagePadding } from "../layout/Screen";
import { LargePhoto } from "./StoredPhoto";
import { Text } from "../controls/Text";

type FullScreenPhotosProps = {
  photos: { storageKey: string; caption?: string }[];
  index: number;
  isPrivate?: boolean;
  /** For photos that load a page at a time. */
  paging?: Paging;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

/** The next page is fetched when this few photos are left to swipe to. */
const PREFETCH_WITHIN = 3;

/** Photos to swipe through and pinch. */
export function FullScreenPhotos(props: FullScreenPhotosProps) {
  const { photos, index, isPrivate, paging, onIndexChange, onClose } = props;
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const caption = photos[index]?.caption;
  const isNearEnd = photos.length - 1 - index <= PREFETCH_WITHIN;

  useEffect(() => {
    if (!isNearEnd || !paging?.hasNextPage) return;
    if (!paging.isFetchingNextPage && !paging.isFetchNextPageError) void paging.fetchNextPage();
  }, [isNearEnd, paging]);

  return (
    <Overlay color="darkroom" onClose={onClose}>
      <StatusBar style="light" />
      <Gallery
        data={photos}
        keyExtractor={(photo) => photo.storageKey}
        renderItem={(photo) => <FittedPhoto storageKey={photo.storageKey} isPrivate={isPrivate} />}
        initialIndex={index}
        onIndexChange={onIndexChange}
        windowSize={3}
        rtl={isRtl}
      />
      <Column style={[styles.top, { top: insets.top }]}>
        <Row style={styles.bar}>
          <IconButton icon="close" label={t("common.close")} disc={sizes.touch} onPress={onClose} />
          <PhotoCounter index={index} total={photos.length} hasMore={paging?.hasNextPage} />
        </Row>
        {isNearEnd && paging?.isFetchNextPageError && (
          <FailureNotice error={paging.error} onRetry={paging.fetchNextPage} />
        )}
      </Column>
      {caption ? (
        <ScrollView style={styles.caption} contentContainerStyle={padding}>
          <Text color="inverse" isCentred>
            {caption}
          </Text>
        </ScrollView>
      ) : null}
    </Overlay>
  );
}

/** Takes the photo's own shape, so that a zoomed photo pans to its edges and no further. */
function FittedPhoto(photo: { storageKey: string; isPrivate?: boolean }) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const size = fitContainer(aspectRatio, useWindowDimensions());
  return (
    <View style={size}>
      <LargePhoto
        {...photo}
        whenFailed={<PhotoNotLoaded />}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

function PhotoNotLoaded() {
  const { t } = useTranslation();
  return (
    <Column style={styles.notLoaded}>
      <Icon name="cloud-offline-outline" size={32} color="inverse" />
      <Text color="inverse" isCentred>
        {t("photos.couldNotLoad")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  notLoaded: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.gutter },
  top: { position: "absolute", start: 0, end: 0, padding: spacing.gap, pointerEvents: "box-none" },
  bar: { justifyContent: "space-between", pointerEvents: "box-none" },
  caption: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    maxHeight: "30%",
    backgroundColor: colors.overPhoto,
  },
});
