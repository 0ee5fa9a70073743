import type {
  MapArea,
  MapViews,
  PickerMapProps,
  ResultsMapProps,
  SmallMapProps,
} from "@mashta/mobile/src/services/maps";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { z } from "zod";
import { Ground } from "./Ground";
import { Pin, PinButton } from "./markers";
import { project, type Size } from "./projection";

/** A map's size until it is laid out, which under Jest it never is. */
export const UNMEASURED_SIZE: Size = { width: 390, height: 600 };

// A React Native press has `locationX` and `locationY`. A browser click has the two offsets.
const tapSchema = z.union([
  z
    .object({ locationX: z.number(), locationY: z.number() })
    .transform((tap) => ({ left: tap.locationX, top: tap.locationY })),
  z
    .object({ offsetX: z.number(), offsetY: z.number() })
    .transform((click) => ({ left: click.offsetX, top: click.offsetY })),
]);

function useProjection({ lat, lng, latSpan, lngSpan }: MapArea) {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const projection = useMemo(
    () => project({ lat, lng, latSpan, lngSpan }, size),
    [lat, lng, latSpan, lngSpan, size],
  );
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser gives no size to a screen that another one covers.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }
  return { projection, onLayout };
}

function PickerMap({ label, focus, pin, onPick }: PickerMapProps) {
  const { projection, onLayout } = useProjection(focus);
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      onLayout={onLayout}
      onPress={({ nativeEvent }) => {
        const tap = tapSchema.safeParse(nativeEvent);
        if (tap.success) onPick(projection.spotAt(tap.data));
      }}
      style={styles.map}
    >
      <Ground projection={projection} />
      {pin && <Pin at={projection.pointOf(pin)} />}
    </Pressable>
  );
}

function SmallMap({ label, pin }: SmallMapProps) {
  const { projection, onLayout } = useProjection({ ...pin, latSpan: 0.02, lngSpan: 0.02 });
  return (
    <View accessible role="img" accessibilityLabel={label} onLayout={onLayout} style={styles.map}>
      <Ground />
      <Pin at={projection.pointOf(pin)} />
    </View>
  );
}

function ResultsMap({ focus, pins, onPinPress, onAreaChange }: ResultsMapProps) {
  const { projection, onLayout } = useProjection(focus);
  const reportArea = useEffectEvent(onAreaChange);
  useEffect(() => {
    reportArea(projection.area);
  }, [projection]);

  return (
    <View onLayout={onLayout} style={styles.map}>
      <Ground projection={projection} />
      {pins.map((pin) => (
        <PinButton
          key={pin.id}
          pin={pin}
          at={projection.pointOf(pin)}
          onPress={() => onPinPress(pin)}
        />
      ))}
    </View>
  );
}

/** Maps drawn from plain views, for the browser and for Jest. They take taps, but no drags. */
export const drawnMaps: MapViews = { PickerMap, SmallMap, ResultsMap };

const styles = StyleSheet.create({ map: { flex: 1, overflow: "hidden" } });
