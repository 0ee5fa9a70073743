import fc from "fast-check";
import { anySpot, forAll } from "../testing/properties";
import { findCoordinates, parseCoordinates } from "./coordinates";

const CAMP = { lat: 25.2125, lng: 46.6375 };

test.each([
  "'N25.2125 E46.6375'",
  "'25.2125N, 46.6375E'",
  "[+25.2125; +46.6375]",
  "25.2125N46.6375E",
])("%s is only coordinates", (text) => {
  expect(parseCoordinates(text)).toEqual(CAMP);
});

test.each(["7 25.2125, 46.6375", "25.2125, 46.6375, 7", "25.2125, 46.6375 km"])(
  "%s is more than coordinates",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test.each(["it's 25.2125, 46.6375", "camps 25.2125, 46.6375", "25.2125, 46.6375 west of the road"])(
  "no letter of a word in %j is taken for a compass point",
  (message) => {
    expect(findCoordinates(message)).toEqual(CAMP);
  },
);

test.each(["from 12°, 25°C", "350.50, 700.25", "v1.25.2125, 46.6375", "25.2125, 46.6375km"])(
  "the numbers in %j are not coordinates",
  (message) => {
    expect(findCoordinates(message)).toBeNull();
  },
);

test("one angle with its minutes is not a latitude and a longitude", () => {
  expect(parseCoordinates("24° 42'")).toBeNull();
});

test("compass letters give the hemispheres, before the angles or after them", () => {
  forAll(fc.tuple(anySpot, fc.boolean()), ([spot, isLetterFirst]) => {
    const written = (degrees, [positive, negative]) => {
      const parts = [Math.abs(degrees).toFixed(6), degrees < 0 ? negative : positive];
      return (isLetterFirst ? parts.reverse() : parts).join(" ");
    };
    const message = `Camp 7: ${written(spot.lat, "NS")}, ${written(spot.lng, "EW")} at 5`;

    expect(findCoordinates(message)).toEqual(spot);
  });
});

test("coordinates are found after thousands of other numbers", () => {
  expect(findCoordinates(`${"12, ".repeat(20_000)}25.2125, 46.6375`)).toEqual(CAMP);
});
