import { loadMap, nativeMap, nativeMarkers, sendMapEvent } from "./nativeMap";
import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView from "react-native-maps";
import { createMapServices } from "../../apps/mobile/src/components/maps/mapServices";
import { colors } from "../../apps/mobile/src/theme";

const { PickerMap, SmallMap, ResultsMap } = createMapServices().maps;

const SPOT = { lat: 25.1, lng: 46.7 };
const COORDINATE = { latitude: 25.1, longitude: 46.7 };
const AREA = { ...SPOT, latSpan: 1, lngSpan: 2 };
const REGION = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 2 };
const CAMP = { ...SPOT, id: "sidra", count: 1, label: "Sidra Camp" };
const CLUSTER = { lat: 21.5, lng: 39.2, id: "cluster-1", count: 12, label: "12 camps" };

const pickerMap = (props = {}) => (
  <PickerMap label="Map" focus={AREA} pin={null} showsUser={false} onPick={jest.fn()} {...props} />
);
const smallMap = (props = {}) => <SmallMap label="The camp on the map" pin={SPOT} {...props} />;
const resultsMap = (props = {}) => (
  <ResultsMap
    focus={AREA}
    pins={[CAMP, CLUSTER]}
    onPinPress={jest.fn()}
    onAreaChange={jest.fn()}
    {...props}
  />
);

async function show(map) {
  render(map);
  await loadMap();
}

const markerTitles = () => nativeMarkers().map((marker) => marker.props.title);
const markerOf = ({ label }) => nativeMarkers().find((marker) => marker.props.title === label);

test.each([
  ["picker", pickerMap],
  ["small", smallMap],
  ["results", resultsMap],
])("the %s map stays light when the phone is dark", async (_, map) => {
  await show(map());

  expect(nativeMap()).toHaveProp("userInterfaceStyle", "light");
});

describe("the picker map", () => {
  test("opens on its focus", async () => {
    await show(pickerMap());

    expect(nativeMap()).toHaveProp("initialRegion", REGION);
  });

  test("moves when it is given another focus", async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion");
    await show(pickerMap());

    screen.rerender(pickerMap({ focus: { ...AREA, lng: 39 } }));

    expect(animateToRegion).toHaveBeenLastCalledWith({ ...REGION, longitude: 39 });
  });

  test.each([
    ["open ground", "onPress"],
    ["a place's label", "onPoiClick"],
  ])("picks the spot of a tap on %s", async (_, event) => {
    const onPick = jest.fn();
    await show(pickerMap({ onPick }));

    sendMapEvent(event, { coordinate: COORDINATE });

    expect(onPick).toHaveBeenCalledWith(SPOT);
  });

  test("tells a screen reader where its pin is", async () => {
    await show(pickerMap({ pin: SPOT }));

    expect(markerTitles()).toEqual([expect.stringContaining("25.10000, 46.70000")]);
  });

  test("leaves the person's position off, which would ask for location", async () => {
    await show(pickerMap({ showsUser: false }));

    expect(nativeMap()).toHaveProp("showsUserLocation", false);
  });
});

describe("the small map", () => {
  test("marks the camp's spot", async () => {
    await show(smallMap());

    expect(nativeMarkers().map((marker) => marker.props.coordinate)).toEqual([COORDINATE]);
  });

  test("is replaced when the pin moves, as Android's lite map cannot follow", async () => {
    await show(smallMap());
    const firstMap = nativeMap();

    screen.rerender(smallMap({ pin: { lat: 21.5, lng: 39.2 } }));

    expect(firstMap).not.toBeOnTheScreen();
    expect(nativeMap().props.initialRegion).toMatchObject({ latitude: 21.5, longitude: 39.2 });
  });
});

describe("the results map", () => {
  test("gives every marker the title that a screen reader reads", async () => {
    await show(resultsMap());

    expect(markerTitles()).toEqual(["Sidra Camp", "12 camps"]);
  });

  test("marks a camp in our green: with a tint on iOS, and an image on Android", async () => {
    await show(resultsMap());

    const { pinColor, image } = markerOf(CAMP).props;
    expect({ pinColor, image }).toEqual(
      Platform.select({ ios: { pinColor: colors.primary }, android: { image: expect.anything() } }),
    );
  });

  test("shows a cluster's count", async () => {
    await show(resultsMap());

    expect(within(markerOf(CLUSTER)).getByText("12")).toBeOnTheScreen();
  });

  test("centres a cluster on its spot", async () => {
    await show(resultsMap());

    expect(markerOf(CLUSTER)).toHaveProp("anchor", { x: 0.5, y: 0.5 });
  });

  test.each([CAMP, CLUSTER])("reports a tap on $label", async (pin) => {
    const onPinPress = jest.fn();
    await show(resultsMap({ onPinPress }));

    fireEvent.press(markerOf(pin));

    expect(onPinPress).toHaveBeenCalledWith(pin);
  });

  test("reports the area that a pan ends on", async () => {
    const onAreaChange = jest.fn();
    await show(resultsMap({ onAreaChange }));

    sendMapEvent("onRegionChangeComplete", { region: REGION });

    expect(onAreaChange).toHaveBeenCalledWith(AREA);
  });

  test("reports a positive width across the 180th meridian", async () => {
    const onAreaChange = jest.fn();
    await show(resultsMap({ onAreaChange }));

    sendMapEvent("onRegionChangeComplete", { region: { ...REGION, longitudeDelta: -300 } });

    expect(onAreaChange).toHaveBeenCalledWith({ ...AREA, lngSpan: 60 });
  });

  test("holds only the new pins after a pan", async () => {
    const newPin = { ...CAMP, id: "talh", label: "Talh Camp" };
    await show(resultsMap());

    screen.rerender(resultsMap({ pins: [newPin, CAMP] }));

    expect(markerTitles()).toEqual(["Talh Camp", "Sidra Camp"]);
  });
});
