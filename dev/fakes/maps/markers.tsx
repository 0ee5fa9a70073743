import { ClusterBubble } from "@mashta/mobile/src/components/maps/ClusterBubble";
import type { MapPin } from "@mashta/mobile/src/services/maps";
import { Image, Pressable, StyleSheet, View } from "react-native";
import logo from "@mashta/mobile/assets/logo.png";
import type { Point } from "./projection";

const SIZE = 44;

/** The logo, with its tip on `at`. */
export function Pin({ at }: { at: Point }) {
  return (
    <View testID="map-pin" style={[styles.marker, styles.untouchable, at]}>
      <Image source={logo} style={styles.logo} />
    </View>
  );
}

export function PinButton({ pin, at, onPress }: { pin: MapPin; at: Point; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={pin.label}
      onPress={onPress}
      style={[styles.marker, pin.count > 1 && styles.centred, at]}
    >
      {pin.count === 1 ? (
        <Image source={logo} style={styles.logo} />
      ) : (
        <ClusterBubble count={pin.count} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", marginLeft: -SIZE / 2, marginTop: -SIZE },
  centred: { marginTop: -SIZE / 2 },
  untouchable: { pointerEvents: "none" },
  logo: { width: SIZE, height: SIZE },
});
