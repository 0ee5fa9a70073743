import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { useLanguage } from "../../hooks/useLanguage";
import { colors, sizes, spacing } from "../../theme";
import { IconButton } from "../controls/IconButton";
import { Row } from "../layout/containers";
import { Overlay } from "../layout/Overlay";
import { PhotoCounter } from "./PhotoCounter";
import { usePagePadding } from "../layout/Screen";
import { LargePhoto } from "./StoredPhoto";
import { Text } from "../controls/Text";

type FullScreenPhotosProps = {
  photos: { storageKey: string; caption?: string }[];
  initialIndex: number;
  isPrivate?: boolean;
  onClose: () => void;
};

/** Photos to swipe through and pinch. */
export function FullScreenPhotos({
  photos,
  initialIndex,
  isPrivate,
  onClose,
}: FullScreenPhotosProps) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const [index, setIndex] = useState(initialIndex);
  const caption = photos[index]?.caption;

  return (
    <Overlay color="darkroom" onClose={onClose}>
      <StatusBar style="light" />
      <Gallery
        data={photos}
        keyExtractor={(photo) => photo.storageKey}
        renderItem={(photo) => <FittedPhoto storageKey={photo.storageKey} isPrivate={isPrivate} />}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        windowSize={3}
        rtl={isRtl}
      />
      <Row style={[styles.bar, { top: insets.top }]}>
        <IconButton icon="close" label={t("common.close")} disc={sizes.touch} onPress={onClose} />
        <PhotoCounter index={index} total={photos.length} />
      </Row>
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
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    start: 0,
    end: 0,
    justifyContent: "space-between",
    padding: spacing.gap,
    pointerEvents: "box-none",
  },
  caption: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    maxHeight: "30%",
    backgroundColor: colors.overPhoto,
  },
});
