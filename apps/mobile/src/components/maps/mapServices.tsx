import { createRef } from "react";
import type MapView from "react-native-maps";
import type { PickerMapProps } from "../../services/maps";
import type { Services } from "../../services/services";
import { NativePickerMap, NativeResultsMap, NativeSmallMap } from "./nativeMaps";
import { createPhoneGeocoder } from "./phoneGeocoder";

/** The phone's maps and geocoder. They come together, as the geocoder uses the picker's map. */
export function createMapServices(): Pick<Services, "maps" | "geocoder"> {
  const pickerMapRef = createRef<MapView>();

  function PickerMap(props: PickerMapProps) {
    return <NativePickerMap {...props} mapRef={pickerMapRef} />;
  }

  return {
    maps: { PickerMap, SmallMap: NativeSmallMap, ResultsMap: NativeResultsMap },
    geocoder: createPhoneGeocoder(pickerMapRef),
  };
}
