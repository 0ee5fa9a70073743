import type { Spot } from "@mashta/domain";
import { formatCoordinates, leftToRight } from "@mashta/texts";
import { useEffect, useRef, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { type LatLng, type MapViewProps, type Region } from "react-native-maps";
import type { MapArea, PickerMapProps, ResultsMapProps, SmallMapProps } from "../../services/maps";
import { CampMarker, ClusterMarker } from "./markers";

const EVERY_MAP: MapViewProps = {
  style: StyleSheet.absoluteFill,
  toolbarEnabled: false,
  // Android's map would follow the phone's dark mode, although the app does not.
  userInterfaceStyle: "light",
};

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

type WithMapRef = { mapRef: RefObject<MapView | null> };
type FocusedMapProps = MapViewProps & WithMapRef & { focus: MapArea };

function FocusedMap({ focus, mapRef, ...mapProps }: FocusedMapProps) {
  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion(focus));
  }, [focus, mapRef]);

  return (
    <MapView
      ref={mapRef}
      {...EVERY_MAP}
      initialRegion={toRegion(focus)}
      rotateEnabled={false}
      pitchEnabled={false}
      showsMyLocationButton={false}
      {...mapProps}
    />
  );
}

export function NativePickerMap({
  mapRef,
  label,
  focus,
  pin,
  showsUser,
  onPick,
}: PickerMapProps & WithMapRef) {
  const pick = (event: { nativeEvent: { coordinate: LatLng } }) =>
    onPick(toSpot(event.nativeEvent.coordinate));

  return (
    <FocusedMap
      mapRef={mapRef}
      focus={focus}
      accessibilityLabel={label}
      // Open desert is blank on a road map. An owner finds the camp by its tracks and tents.
      mapType="hybrid"
      showsUserLocation={showsUser}
      onPress={pick}
      onPoiClick={pick}
    >
      {pin && <CampMarker coordinate={toLatLng(pin)} title={leftToRight(formatCoordinates(pin))} />}
    </FocusedMap>
  );
}

export function NativeSmallMap({ label, pin }: SmallMapProps) {
  return (
    <View style={styles.untouchable} accessible role="img" aria-label={label}>
      <MapView
        // A lite map is a picture: it does not follow a change of region.
        key={`${pin.lat},${pin.lng}`}
        {...EVERY_MAP}
        liteMode
        initialRegion={toRegion({ ...pin, latSpan: 0.08, lngSpan: 0.08 })}
      >
        <CampMarker coordinate={toLatLng(pin)} title={label} />
      </MapView>
    </View>
  );
}

export function NativeResultsMap({ focus, pins, onPinPress, onAreaChange }: ResultsMapProps) {
  const mapRef = useRef<MapView>(null);

  return (
    <FocusedMap
      mapRef={mapRef}
      focus={focus}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onAreaChange(toArea(region))}
    >
      {pins.map((pin) => {
        const marker = {
          coordinate: toLatLng(pin),
          title: pin.label,
          onPress: () => onPinPress(pin),
        };
        return pin.count === 1 ? (
          <CampMarker key={pin.id} {...marker} />
        ) : (
          <ClusterMarker key={pin.id} {...marker} count={pin.count} />
        );
      })}
    </FocusedMap>
  );
}

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: "none" },
});
