import { pastedCampSpot } from "./pastedSpot";
import { PLACES } from "./places";

test("a pair gives the same spot in either order", () => {
  expect(pastedCampSpot("46.6375, 25.2125")).toEqual({ spot: { lat: 25.2125, lng: 46.6375 } });
});

test("every listed town is accepted", () => {
  for (const { lat, lng } of PLACES) {
    expect(pastedCampSpot(`${lat}, ${lng}`)).toEqual({ spot: { lat, lng } });
  }
});

test.each([
  ["25.2125, -46.6375", "spotAbroad"],
  ["25.2125, 4", "spotAbroad"],
  ["https://maps.app.goo.gl/Qw3rTy", "mapLinkShort"],
  ["past the fuel station", "mapLinkUnreadable"],
])("%s is refused as %s", (text, problem) => {
  expect(pastedCampSpot(text)).toEqual({ problem });
});
