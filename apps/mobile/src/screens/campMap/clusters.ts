import { distanceKm, type Card, type Spot } from "@mashta/domain";
import memoize from "lodash/memoize";
import Supercluster from "supercluster";
import type { MapArea } from "../../services/maps";

/** Camps that still overlap at this zoom share a spot, and are listed instead of split. */
const DEEPEST_ZOOM = 17;
/** Camps this near to their middle would still overlap at the deepest zoom. */
const SAME_SPOT_KM = 0.025;
/** A phone is about one and a half map tiles wide. */
const DEGREES_ACROSS_AT_ZOOM_0 = 360 * 1.5;
const DEEPEST_SPAN = DEGREES_ACROSS_AT_ZOOM_0 / 2 ** DEEPEST_ZOOM;

const SAUDI_ARABIA: MapArea = { lat: 24, lng: 45, latSpan: 20, lngSpan: 22 };

type Cluster = { clusterId: number; zoom: number };
type CampGroup = Spot & { id: string; count: number } & ({ card: Card } | Cluster);

export function clusterCamps(cards: Card[]) {
  const points = cards.map((card) => ({
    type: "Feature" as const,
    geometry: { type: "Point" as const, coordinates: [card.lng, card.lat] },
    properties: { card },
  }));
  // One zoom at a time: clustering for all of them would hold up the map ten times as long.
  const indexAt = memoize((zoom: number) =>
    new Supercluster<{ card: Card }>({
      radius: 56,
      extent: 256,
      minZoom: zoom,
      maxZoom: zoom,
    }).load(points),
  );

  return {
    groupsIn(area: MapArea): CampGroup[] {
      const zoom = Math.min(
        DEEPEST_ZOOM,
        Math.round(Math.log2(DEGREES_ACROSS_AT_ZOOM_0 / area.lngSpan)),
      );
      const [across, up] = [area.lngSpan * 0.6, area.latSpan * 0.6];
      const features = indexAt(zoom).getClusters(
        [area.lng - across, area.lat - up, area.lng + across, area.lat + up],
        zoom,
      );
      return features.map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if (!("cluster" in properties))
          return { lat, lng, id: properties.card.id, count: 1, card: properties.card };
        const { cluster_id: clusterId, point_count: count } = properties;
        return { lat, lng, id: `cluster-${clusterId}`, count, clusterId, zoom };
      });
    },

    /** What a tap on a group leads to: its camps, or a closer area in which it falls apart. */
    open(group: CampGroup): { cards: Card[] } | { area: MapArea } {
      if ("card" in group) return { cards: [group.card] };
      const leaves = indexAt(group.zoom).getLeaves(group.clusterId, Infinity);
      const members = leaves.map((leaf) => leaf.properties.card);
      const shareSpot =
        group.zoom === DEEPEST_ZOOM ||
        members.every((card) => distanceKm(group, card) < SAME_SPOT_KM);
      return shareSpot ? { cards: members } : { area: areaAround(members, DEEPEST_SPAN) };
    },
  };
}

function rangeOf(spots: Spot[], axis: keyof Spot, leastSpan: number) {
  const values = spots.map((spot) => spot[axis]);
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: Math.min(Math.max((max - min) * 1.3, leastSpan), 170) };
}

/** The area that shows every one of the camps, with a margin. */
export function areaAround(spots: Spot[], leastSpan = 0.2): MapArea {
  if (spots.length === 0) return SAUDI_ARABIA;
  const lats = rangeOf(spots, "lat", leastSpan);
  const lngs = rangeOf(spots, "lng", leastSpan);
  return { lat: lats.middle, lng: lngs.middle, latSpan: lats.span, lngSpan: lngs.span };
}
