import type { PhotoSize } from "@mashta/domain";
import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { useRetryWhile } from "../../hooks/useRetryWhile";

type StoredPhotoProps = Pick<ImageProps, "onLoad"> & {
  storageKey: string;
  /** True for a photo of a camp that is not published. */
  isPrivate?: boolean;
  /** Shown in the photo's place while it cannot be loaded. */
  whenFailed?: ReactNode;
};

type SizedPhotoProps = StoredPhotoProps & { size: PhotoSize };

/** An image that has failed never loads again by itself, so each retry mounts a new one. */
function SizedPhoto(props: SizedPhotoProps) {
  const [attempt, setAttempt] = useState(0);
  return <PhotoAttempt key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function PhotoAttempt(props: SizedPhotoProps & { onRetry: () => void }) {
  const { storageKey, size, isPrivate = false, whenFailed, onLoad, onRetry } = props;
  const source = usePhotoSource(storageKey, size, isPrivate);
  const [hasFailed, setHasFailed] = useState(false);
  useRetryWhile(hasFailed, onRetry);
  if (hasFailed && whenFailed) return whenFailed;

  return (
    <Image
      source={source}
      // A private photo stays off the disk, where it would outlast a sign-out.
      cachePolicy={isPrivate ? "memory" : "memory-disk"}
      recyclingKey={storageKey}
      transition={150}
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={() => setHasFailed(true)}
    />
  );
}

/** A photo from the media store, for cards and grids. It fills its parent. */
export function SmallPhoto(props: StoredPhotoProps) {
  return <SizedPhoto size="small" {...props} />;
}

/** The small size lies beneath: it comes sooner, and with no signal may be all that the phone has. */
export function LargePhoto({ whenFailed, ...props }: StoredPhotoProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <SizedPhoto size="small" whenFailed={whenFailed} {...props} />
      <SizedPhoto size="large" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps and swipes belong to whatever holds the photo.
  untouchable: { pointerEvents: "none" },
});
