import type { KnownCamp } from "@mashta/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, StyleSheet, useWindowDimensions, View } from "react-native";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";
import { CampCover } from "../../components/camps/CampCover";
import { Chip } from "../../components/controls/Chip";
import { Touchable } from "../../components/controls/Touchable";
import { FullScreenPhotos } from "../../components/photos/FullScreenPhotos";
import { PhotoCounter } from "../../components/photos/PhotoCounter";
import { PhotoGrid } from "../../components/photos/PhotoGrid";
import { LargePhoto } from "../../components/photos/StoredPhoto";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";

type CampCarouselProps = { camp: KnownCamp; height: number };

/** The card's cover at once, and all of the photos over it when the camp has loaded. */
export function CampCarousel({ camp, height }: CampCarouselProps) {
  const { t } = useTranslation();
  const [lastSeenIndex, setLastSeenIndex] = useState(0);
  const [overlay, setOverlay] = useState<"fullScreen" | "grid" | null>(null);
  const closeOverlay = () => setOverlay(null);

  if (camp.photoKeys.length === 0) return <CampCover coverKey={null} style={{ height }} />;

  const { photoKeys } = camp;
  const isPrivate = camp.status !== "published";
  // The owner may have deleted photos since.
  const index = Math.min(lastSeenIndex, photoKeys.length - 1);

  return (
    <CampCover coverKey={photoKeys[0]} isPrivate={isPrivate} style={{ height }}>
      <Slides
        key={photoKeys.join()}
        photoKeys={photoKeys}
        index={index}
        isPrivate={isPrivate}
        height={height}
        onIndexChange={setLastSeenIndex}
        onPress={() => setOverlay("fullScreen")}
      />
      {/* A card has only the cover, so the total is unknown until the details load. */}
      {camp.details && (
        <PhotoCounter index={index} total={photoKeys.length} style={styles.counter} />
      )}
      {photoKeys.length > 1 && (
        <View style={styles.allPhotos}>
          <Chip icon="grid-outline" label={t("photos.all")} onPress={() => setOverlay("grid")} />
        </View>
      )}
      {overlay === "fullScreen" && (
        <FullScreenPhotos
          photos={photoKeys.map((storageKey) => ({ storageKey }))}
          index={index}
          isPrivate={isPrivate}
          onIndexChange={setLastSeenIndex}
          onClose={closeOverlay}
        />
      )}
      {overlay === "grid" && (
        <PhotoGrid photoKeys={photoKeys} isPrivate={isPrivate} onClose={closeOverlay} />
      )}
    </CampCover>
  );
}

type SlidesProps = {
  photoKeys: string[];
  index: number;
  isPrivate: boolean;
  height: number;
  onIndexChange: (index: number) => void;
  onPress: () => void;
};

function Slides({ photoKeys, index, isPrivate, height, onIndexChange, onPress }: SlidesProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const isSliding = useRef(false);
  const total = photoKeys.length;

  // The carousel runs in the phone's direction, which need not be that of the app's language.
  const isReversed = useLanguage().isRtl !== I18nManager.getConstants().isRTL;
  const mirrored = (position: number) => (isReversed ? total - 1 - position : position);
  const slide = mirrored(index);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() === slide) return;
    carousel.current?.scrollTo({ index: slide, animated: false });
  }, [slide]);

  function restOn(position: number) {
    isSliding.current = false;
    onIndexChange(mirrored(position));
  }

  function pressIfAtRest() {
    // Until the carousel rests, `index` is still the photo that is sliding away.
    if (!isSliding.current) onPress();
  }

  return (
    <Carousel
      ref={carousel}
      data={isReversed ? [...photoKeys].reverse() : photoKeys}
      defaultIndex={slide}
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
      renderItem={({ item: storageKey }) => (
        <Touchable
          aria-label={t("photos.numbered", { number: photoKeys.indexOf(storageKey) + 1, total })}
          onPress={pressIfAtRest}
          style={{ width, height }}
        >
          <LargePhoto storageKey={storageKey} isPrivate={isPrivate} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", end: spacing.gap, bottom: spacing.gap },
  allPhotos: { position: "absolute", start: spacing.gap, bottom: spacing.sm },
});
