import type { Card, Spot } from "@mashta/domain";
import Supercluster from "supercluster";
import type { MapArea } from "../../services/maps";

/** Camps that still overlap at this zoom share a spot, and are listed instead of split. */
const DEEPEST_ZOOM = 17;
/** A phone is about one and a half map tiles wide. */
const DEGREES_ACROSS_AT_ZOOM_0 = 360 * 1.5;

const SAUDI_ARABIA: MapArea = { lat: 24, lng: 45, latSpan: 20, lngSpan: 22 };

type CampGroup = Spot & { id: string; count: number } & ({ card: Card } | { clusterId: number });

export function clusterCamps(cards: Card[]) {
  const index = new Supercluster<{ card: Card }>({
    radius: 56,
    extent: 256,
    maxZoom: DEEPEST_ZOOM,
  });
  index.load(
    cards.map((card) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [card.lng, card.lat] },
      properties: { card },
    })),
  );

  return {
    groupsIn(area: MapArea): CampGroup[] {
      const zoom = Math.min(
        DEEPEST_ZOOM,
        Math.round(Math.log2(DEGREES_ACROSS_AT_ZOOM_0 / area.lngSpan)),
      );
      const [across, up] = [area.lngSpan * 0.6, area.latSpan * 0.6];
      const features = index.getClusters(
        [area.lng - across, area.lat - up, area.lng + across, area.lat + up],
        zoom,
      );
      return features.map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if (!("cluster" in properties))
          return { lat, lng, id: properties.card.id, count: 1, card: properties.card };
        const { cluster_id: clusterId, point_count: count } = properties;
        return { lat, lng, id: `cluster-${clusterId}`, count, clusterId };
      });
    },

    /** What a tap on a group leads to: its camps, or a closer area in which it falls apart. */
    open(group: CampGroup): { cards: Card[] } | { area: MapArea } {
      if ("card" in group) return { cards: [group.card] };
      const zoom = index.getClusterExpansionZoom(group.clusterId);
      if (zoom > DEEPEST_ZOOM) {
        return {
          cards: index.getLeaves(group.clusterId, Infinity).map((leaf) => leaf.properties.card),
        };
      }
      const span = DEGREES_ACROSS_AT_ZOOM_0 / 2 ** zoom;
      return { area: { lat: group.lat, lng: group.lng, latSpan: span, lngSpan: span } };
    },
  };
}

function rangeOf(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: Math.min(Math.max((max - min) * 1.3, 0.2), 170) };
}

/** The area that shows every one of the camps, with a margin. */
export function areaAround(spots: Spot[]): MapArea {
  if (spots.length === 0) return SAUDI_ARABIA;
  const lats = rangeOf(spots.map((spot) => spot.lat));
  const lngs = rangeOf(spots.map((spot) => spot.lng));
  return { lat: lats.middle, lng: lngs.middle, latSpan: lats.span, lngSpan: lngs.span };
}
