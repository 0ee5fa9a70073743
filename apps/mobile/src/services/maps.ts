import type { Spot } from "@mashta/domain";
import type { ComponentType } from "react";

/** A rectangle of the map: its centre, and its height and width in degrees. */
export type MapArea = Spot & { latSpan: number; lngSpan: number };

/** One camp when `count` is 1, otherwise a cluster of that many. */
export type MapPin = Spot & { id: string; count: number; label: string };

export type PickerMapProps = {
  label: string;
  /** The map opens on this area, and moves whenever it is given another. */
  focus: MapArea;
  pin: Spot | null;
  showsUser: boolean;
  onPick: (spot: Spot) => void;
};

export type SmallMapProps = { label: string; pin: Spot };

export type ResultsMapProps = {
  focus: MapArea;
  pins: MapPin[];
  onPinPress: (pin: MapPin) => void;
  onAreaChange: (area: MapArea) => void;
};

/** The app's three maps. Each fills its parent. */
export type MapViews = {
  PickerMap: ComponentType<PickerMapProps>;
  SmallMap: ComponentType<SmallMapProps>;
  ResultsMap: ComponentType<ResultsMapProps>;
};
