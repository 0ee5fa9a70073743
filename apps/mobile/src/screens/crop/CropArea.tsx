import {
  movedFrame,
  resizedFrame,
  type CropFrame,
  type FrameCorner,
  type FrameShift,
} from "@mashta/domain";
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { fitContainer } from "react-native-zoom-toolkit";
import { colors, corners, sizes } from "../../theme";
import type { FramedPhoto } from "./useFramedPhotos";

const CORNERS: FrameCorner[] = [
  { side: "left", end: "top" },
  { side: "right", end: "top" },
  { side: "left", end: "bottom" },
  { side: "right", end: "bottom" },
];

/** Room around the photo for the corners' touch targets, which Android clips to their parent. */
const MARGIN = sizes.touch / 2;

/** From the parent's centre. Unlike `left`, a translation means the same in both languages. */
const offset = (x: number, y: number) => ({ transform: [{ translateX: x }, { translateY: y }] });

type CropAreaProps = {
  photo: FramedPhoto;
  onChange: (change: (frame: CropFrame) => CropFrame) => void;
};

/** A photo under a frame that can be moved, and resized by its corners. */
export function CropArea({ photo, onChange }: CropAreaProps) {
  const { t } = useTranslation();
  const [room, setRoom] = useState({ width: 300, height: 300 });
  const { frame, uri } = photo;
  const size = fitContainer(photo.width / photo.height, {
    width: Math.max(1, room.width - 3 * MARGIN),
    height: Math.max(1, room.height - 2 * MARGIN),
  });
  const xOf = (fraction: number) => (fraction - 0.5) * size.width;
  const yOf = (fraction: number) => (fraction - 0.5) * size.height;

  const frameX = xOf((frame.left + frame.right) / 2);
  const frameY = yOf((frame.top + frame.bottom) / 2);
  const frameSize = {
    width: xOf(frame.right) - xOf(frame.left),
    height: yOf(frame.bottom) - yOf(frame.top),
  };

  const drag = (apply: (frame: CropFrame, shift: FrameShift) => CropFrame) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) =>
          apply(current, { x: changeX / size.width, y: changeY / size.height }),
        ),
      );

  return (
    <View
      style={[styles.centred, styles.room]}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <Image source={{ uri }} cachePolicy="memory" style={[styles.photo, styles.dimmed, size]} />
      <GestureDetector gesture={drag(movedFrame)}>
        <View
          role="img"
          aria-label={t("photos.cropFrame")}
          style={[styles.centred, styles.frame, frameSize, offset(frameX, frameY)]}
        >
          <Image
            source={{ uri }}
            cachePolicy="memory"
            style={[styles.photo, size, offset(-frameX, -frameY)]}
          />
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </View>
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector
          key={corner.side + corner.end}
          gesture={drag((current, shift) => resizedFrame(current, corner, shift))}
        >
          <View
            role="img"
            aria-label={t("photos.cropCorner")}
            style={[
              styles.centred,
              styles.corner,
              offset(xOf(frame[corner.side]), yOf(frame[corner.end])),
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  room: { flex: 1, overflow: "hidden", backgroundColor: colors.darkroom },
  // The server puts white behind a transparent photo too.
  photo: { backgroundColor: colors.card },
  dimmed: { position: "absolute", opacity: 0.4 },
  frame: { position: "absolute", overflow: "hidden" },
  outline: { borderWidth: 2, borderColor: colors.inverse },
  corner: { position: "absolute", width: sizes.touch, height: sizes.touch },
  knob: {
    width: 20,
    height: 20,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: colors.inverse,
    backgroundColor: colors.primary,
  },
});
