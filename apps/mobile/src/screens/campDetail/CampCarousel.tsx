import type { KnownCamp } from "@mashta/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, StyleSheet, useWindowDimensions } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { CampCover } from "../../components/camps/CampCover";
import { FullScreenPhotos } from "../../components/photos/FullScreenPhotos";
import { PhotoCounter } from "../../components/photos/PhotoCounter";
import { LargePhoto } from "../../components/photos/StoredPhoto";
import { Touchable } from "../../components/controls/Touchable";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";

type CampCarouselProps = { camp: KnownCamp | undefined; height: number };

/** The card's cover at once, and all of the photos over it when the camp has loaded. */
export function CampCarousel({ camp, height }: CampCarouselProps) {
  return (
    <CampCover coverKey={camp?.photoKeys[0]} style={{ height }}>
      {camp && camp.photoKeys.length > 0 && (
        <Slides key={camp.photoKeys.join()} camp={camp} height={height} />
      )}
    </CampCover>
  );
}

function Slides({ camp, height }: { camp: KnownCamp; height: number }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [current, setCurrent] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isSliding = useRef(false);
  const isPrivate = camp.status !== "published";
  const photos = camp.photoKeys.map((storageKey, position) => ({ storageKey, position }));
  const total = photos.length;

  // The carousel runs in the phone's direction, which need not be that of the app's language.
  const isReversed = useLanguage().isRtl !== I18nManager.getConstants().isRTL;
  const mirrored = (index: number) => (isReversed ? total - 1 - index : index);

  function restOn(index: number) {
    isSliding.current = false;
    setCurrent(mirrored(index));
  }

  function openFullScreen() {
    // Until the carousel rests, `current` is still the photo that is sliding away.
    if (!isSliding.current) setIsFullScreen(true);
  }

  return (
    <>
      <Carousel
        data={isReversed ? [...photos].reverse() : photos}
        defaultIndex={mirrored(0)}
        // Snapping by page undoes a drag that ends at a standstill, however far it went.
        snapMode="nearest"
        snapMomentum={0.15}
        onScrollStart={() => (isSliding.current = true)}
        onSnapToItem={restOn}
        // Leaves upward and downward drags to the page.
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
        overscrollEnabled={false}
        renderWindowSize={3}
        style={{ width, height }}
        renderItem={({ item }) => (
          <Touchable
            aria-label={t("photos.numbered", { number: item.position + 1, total })}
            onPress={openFullScreen}
            style={{ width, height }}
          >
            <LargePhoto storageKey={item.storageKey} isPrivate={isPrivate} />
          </Touchable>
        )}
      />
      <PhotoCounter index={current} total={total} style={styles.counter} />
      {isFullScreen && (
        <FullScreenPhotos
          photos={photos}
          initialIndex={current}
          isPrivate={isPrivate}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", end: spacing.gap, bottom: spacing.gap },
});
