import { PLACES, type Place } from "@mashta/domain";
import i18next from "i18next";
import { StyleSheet, Text, View } from "react-native";
import type { Projection } from "./projection";

const NAME = { width: 96, height: 40 };

/** Sand and made-up roads. Given a projection, it also names the towns in view. */
export function Ground({ projection }: { projection?: Projection }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sand]}>
      <View style={[styles.road, styles.highway]} />
      <View style={[styles.road, styles.track]} />
      <View style={[styles.road, styles.ringRoad]} />
      {projection &&
        placesWithRoom(projection).map((place) => (
          <Text key={place.en} style={[styles.name, projection.pointOf(place)]}>
            {i18next.language === "en" ? place.en : place.ar}
          </Text>
        ))}
    </View>
  );
}

function placesWithRoom({ shows, pointOf }: Projection): Place[] {
  const overlap = (one: Place, other: Place) =>
    Math.abs(pointOf(one).left - pointOf(other).left) < NAME.width &&
    Math.abs(pointOf(one).top - pointOf(other).top) < NAME.height;

  const named: Place[] = [];
  for (const place of PLACES.filter(shows)) {
    if (!named.some((other) => overlap(place, other))) named.push(place);
  }
  return named;
}

const styles = StyleSheet.create({
  sand: { backgroundColor: "#EFE6D0", overflow: "hidden", pointerEvents: "none" },
  // Each road is the part in view of a large circle.
  road: { position: "absolute", aspectRatio: 1, borderRadius: 9999, borderColor: "#FFFFFF" },
  highway: { width: 2000, left: -1090, bottom: "18%", borderWidth: 7 },
  track: { width: 700, left: "8%", top: "50%", marginTop: -520, borderWidth: 5 },
  ringRoad: { width: 900, left: "30%", top: "50%", marginTop: 130, borderWidth: 5 },
  name: {
    position: "absolute",
    width: NAME.width,
    marginLeft: -NAME.width / 2,
    textAlign: "center",
    fontSize: 12,
    color: "#6B5B3A",
  },
});
