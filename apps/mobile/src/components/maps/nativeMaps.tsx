import type { Spot } from "@mashta/domain";
import { createRef, useEffect, useRef, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, type LatLng, type MapViewProps, type Region } from "react-native-maps";
import { ClusterBubble } from "./ClusterBubble";
import { colors } from "../../theme";
import type {
  MapArea,
  MapViews,
  PickerMapProps,
  ResultsMapProps,
  SmallMapProps,
} from "../../services/maps";

/** The picker's map while it is open. The phone's geocoder answers through it. */
export const openPickerMap = createRef<MapView>();

const toLatLng = ({ lat, lng }: Spot): LatLng => ({ latitude: lat, longitude: lng });
const toSpot = ({ latitude, longitude }: LatLng): Spot => ({ lat: latitude, lng: longitude });

function toRegion(area: MapArea): Region {
  return { ...toLatLng(area), latitudeDelta: area.latSpan, longitudeDelta: area.lngSpan };
}

function toArea(region: Region): MapArea {
  // Across the 180th meridian, Android gives a negative width.
  const lngSpan = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return { ...toSpot(region), latSpan: region.latitudeDelta, lngSpan };
}

type FocusedMapProps = MapViewProps & { focus: MapArea; mapRef: RefObject<MapView | null> };

function FocusedMap({ focus, mapRef, ...mapProps }: FocusedMapProps) {
  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion(focus));
  }, [focus, mapRef]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(focus)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      {...mapProps}
    />
  );
}

function PickerMap({ label, focus, pin, showsUser, onPick }: PickerMapProps) {
  const pick = (event: { nativeEvent: { coordinate: LatLng } }) =>
    onPick(toSpot(event.nativeEvent.coordinate));

  return (
    <FocusedMap
      mapRef={openPickerMap}
      focus={focus}
      accessibilityLabel={label}
      // Open desert is blank on a road map. An owner finds the camp by its tracks and tents.
      mapType="hybrid"
      showsUserLocation={showsUser}
      onPress={pick}
      onPoiClick={pick}
    >
      {pin && <Marker coordinate={toLatLng(pin)} pinColor={colors.primary} />}
    </FocusedMap>
  );
}

function SmallMap({ label, pin }: SmallMapProps) {
  return (
    <View style={styles.untouchable} accessible role="img" aria-label={label}>
      <MapView
        // A lite map is a picture: it does not follow a change of region.
        key={`${pin.lat},${pin.lng}`}
        liteMode
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion({ ...pin, latSpan: 0.08, lngSpan: 0.08 })}
      >
        <Marker coordinate={toLatLng(pin)} pinColor={colors.primary} />
      </MapView>
    </View>
  );
}

function ResultsMap({ focus, pins, onPinPress, onAreaChange }: ResultsMapProps) {
  const mapRef = useRef<MapView>(null);

  return (
    <FocusedMap
      mapRef={mapRef}
      focus={focus}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onAreaChange(toArea(region))}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          pinColor={colors.primary}
          accessibilityRole="button"
          accessibilityLabel={pin.label}
          onPress={() => onPinPress(pin)}
        >
          {pin.count > 1 ? <ClusterBubble count={pin.count} /> : undefined}
        </Marker>
      ))}
    </FocusedMap>
  );
}

export const nativeMaps: MapViews = { PickerMap, SmallMap, ResultsMap };

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: "none" },
});
