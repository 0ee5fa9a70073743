import type { Spot } from "@mashta/domain";
import type { MapArea } from "@mashta/mobile/src/services/maps";

export type Size = { width: number; height: number };
export type Point = { left: number; top: number };

export type Projection = {
  /** All that the view shows: the focus, widened to the view's shape as on a real map. */
  area: MapArea;
  pointOf(spot: Spot): Point;
  spotAt(point: Point): Spot;
  shows(spot: Spot): boolean;
};

export function project(focus: MapArea, { width, height }: Size): Projection {
  const degreesPerPoint = Math.max(focus.latSpan / height, focus.lngSpan / width);
  const area = { ...focus, latSpan: height * degreesPerPoint, lngSpan: width * degreesPerPoint };
  return {
    area,
    pointOf: ({ lat, lng }) => ({
      left: width / 2 + (lng - area.lng) / degreesPerPoint,
      top: height / 2 - (lat - area.lat) / degreesPerPoint,
    }),
    spotAt: ({ left, top }) => ({
      lat: area.lat - (top - height / 2) * degreesPerPoint,
      lng: area.lng + (left - width / 2) * degreesPerPoint,
    }),
    shows: ({ lat, lng }) =>
      Math.abs(lat - area.lat) <= area.latSpan / 2 && Math.abs(lng - area.lng) <= area.lngSpan / 2,
  };
}
