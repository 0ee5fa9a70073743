import { loadMap, mapsModule, sendMapEvent } from "./nativeMap";
import { render } from "@testing-library/react-native";
import { createMapServices } from "../../apps/mobile/src/components/maps/mapServices";
import { tap } from "../helpers/actions";
import { phone } from "../helpers/device/phone";
import { openAs, see, startNewCamp } from "../helpers/steps";
import { manager } from "../helpers/world";

const SPOT = { lat: 25.1, lng: 46.7 };
const COORDINATE = { latitude: 25.1, longitude: 46.7 };
const lookUp = mapsModule.getAddressFromCoordinates;

beforeEach(() => lookUp.mockReset());

function openPickerMap() {
  const { maps, geocoder } = createMapServices();
  const focus = { ...SPOT, latSpan: 1, lngSpan: 1 };
  render(
    <maps.PickerMap label="Map" focus={focus} pin={null} showsUser={false} onPick={jest.fn()} />,
  );
  return geocoder;
}

test.each([
  [
    "joins the street, district and city",
    ["Route 550", "Thumamah", "Riyadh"],
    "Route 550 - Thumamah - Riyadh",
  ],
  ["leaves out what iOS does not know", ["(null)", "(null)", "Riyadh"], "Riyadh"],
  ["leaves out what Android does not know", ["Route 550", null, null], "Route 550"],
  ["names a place only once", [null, "Rumah", "Rumah"], "Rumah"],
])("an address %s", async (_, [thoroughfare, subLocality, locality], address) => {
  lookUp.mockResolvedValue({ thoroughfare, subLocality, locality });

  expect(await openPickerMap().addressOf(SPOT)).toBe(address);
});

test("a spot known only by its country has no address", async () => {
  lookUp.mockResolvedValue({ locality: "(null)", country: "Saudi Arabia" });

  await expect(openPickerMap().addressOf(SPOT)).rejects.toThrow("no address");
});

test("the geocoder fails while the picker is closed", async () => {
  await expect(createMapServices().geocoder.addressOf(SPOT)).rejects.toThrow("no address");
});

test("a tap on the picker suggests that spot's address without asking for location", async () => {
  lookUp.mockResolvedValue({ thoroughfare: "Route 550", locality: "Riyadh" });
  await openAs(await manager(), createMapServices());
  await startNewCamp();
  await tap("Set location");
  await loadMap();

  sendMapEvent("onPress", { coordinate: COORDINATE });

  await see("Route 550 - Riyadh");
  expect(lookUp.mock.calls.map(([, coordinate]) => coordinate)).toEqual([COORDINATE]);
  expect(phone.wasAskedForLocation).toBe(false);
});
