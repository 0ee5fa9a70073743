import fc from "fast-check";
import { anySpot, forAll } from "../testing/properties";
import { distanceKm } from "./distance";

test.each([
  ["a spot to itself", { lat: 25, lng: 46 }, { lat: 25, lng: 46 }, 0],
  ["a degree north", { lat: 24, lng: 46 }, { lat: 25, lng: 46 }, 111.2],
  ["a degree east at 60° north", { lat: 60, lng: 46 }, { lat: 60, lng: 47 }, 55.6],
  ["a degree across the date line", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
  ["half way round the earth", { lat: 25, lng: 46 }, { lat: -25, lng: -134 }, 20_015.1],
])("%s has its known length", (_, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 1);
});

test("the way back is as long as the way there", () => {
  forAll(fc.tuple(anySpot, anySpot), ([a, b]) =>
    expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a)),
  );
});
