import { sampleCard } from "../../../../../packages/domain/testing/samples";
import { areaAround, clusterCamps } from "./clusters";

function campsAt(...spots: [number, number][]) {
  return spots.map(([lat, lng], index) => sampleCard({ id: `camp${index}`, lat, lng }));
}

test("the first view holds every camp", () => {
  const cards = campsAt([24.7, 46.7], [24.71, 46.71], [21.5, 39.2], [28.4, 36.6]);

  const groups = clusterCamps(cards).groupsIn(areaAround(cards));

  expect(groups.map((group) => group.count).sort()).toEqual([1, 1, 2]);
});

test("camps on the very same spot are listed, since no zoom would part them", () => {
  const cards = campsAt([24.7, 46.7], [24.7, 46.7]);
  const clusters = clusterCamps(cards);

  const [group] = clusters.groupsIn(areaAround(cards));

  expect(clusters.open(group)).toEqual({ cards });
});
