import { Platform } from "react-native";
import { Marker, type MapMarkerProps } from "react-native-maps";
import pinImage from "../../../assets/pin.png";
import { colors } from "../../theme";
import { ClusterBubble } from "./ClusterBubble";

/** A screen reader reads a marker's `title`. Neither platform's map uses `accessibilityLabel`. */
type MarkerProps = Pick<MapMarkerProps, "coordinate" | "onPress"> & { title: string };

const CENTRE = { x: 0.5, y: 0.5 };

export function CampMarker(props: MarkerProps) {
  // Android keeps only the hue of `pinColor`, which turns our green neon.
  const look = Platform.OS === "android" ? { image: pinImage } : { pinColor: colors.primary };
  return <Marker {...props} {...look} />;
}

export function ClusterMarker({ count, ...props }: MarkerProps & { count: number }) {
  return (
    <Marker {...props} anchor={CENTRE}>
      <ClusterBubble count={count} />
    </Marker>
  );
}
