import { act, screen, waitFor } from "@testing-library/react-native";

// react-native-maps runs as it ships, with only its native side replaced. Import this file first.

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  getAddressFromCoordinates: jest.fn(),
}));

export const mapsModule = jest.requireMock("react-native-maps/src/specs/NativeAirMapsModule");

const nativeViews = (name: string) => screen.UNSAFE_root.findAllByType(name);

/** The map in front. */
export const nativeMap = () => nativeViews("RNMapsMapView").at(-1);
export const nativeMarkers = () => nativeViews("RNMapsMarker");

export function sendMapEvent(handler: string, nativeEvent = {}) {
  act(() => nativeMap().props[handler]({ nativeEvent }));
}

/** A map shows no markers until its native view reports that it is ready. */
export async function loadMap() {
  await waitFor(() => expect(nativeMap()).toBeDefined());
  sendMapEvent("onMapReady");
}
