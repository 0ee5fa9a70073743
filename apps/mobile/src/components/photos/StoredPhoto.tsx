import type { PhotoSize } from "@mashta/domain";
import { Image, type ImageProps } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePhotoSource } from "../../hooks/usePhotoSource";

type StoredPhotoProps = Pick<ImageProps, "onLoad"> & {
  storageKey: string;
  /** True for a photo of a camp that is not published. */
  isPrivate?: boolean;
};

function Picture({
  storageKey,
  size,
  isPrivate = false,
  onLoad,
}: StoredPhotoProps & { size: PhotoSize }) {
  const source = usePhotoSource(storageKey, size, isPrivate);
  return (
    <Image
      source={source}
      // A private photo stays off the disk, where it would outlast a sign-out.
      cachePolicy={isPrivate ? "memory" : "memory-disk"}
      recyclingKey={storageKey}
      transition={150}
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
    />
  );
}

/** A photo from the media store, for cards and grids. It fills its parent. */
export function SmallPhoto(props: StoredPhotoProps) {
  return <Picture size="small" {...props} />;
}

/** The small size lies beneath: it comes sooner, and with no signal may be all that the phone has. */
export function LargePhoto(props: StoredPhotoProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Picture size="small" {...props} />
      <Picture size="large" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps and swipes belong to whatever holds the photo.
  untouchable: { pointerEvents: "none" },
});
