import fc from "fast-check";
import { forAll } from "../testing/properties";
import { namesOf, sampleCard } from "../testing/samples";
import { distanceKm } from "./distance";
import { hasLookalikes, newestCamps } from "./newCamps";

const original = sampleCard({ name: "مخيم الأمل", phone: "+966500000001", lat: 25, lng: 46 });

function newcomer(changes: object) {
  const unrelated = { listedAt: 2, ownerId: "other", name: "Palm", phone: "+966500000002" };
  const [camp] = newestCamps([original, sampleCard({ ...unrelated, lat: 26, ...changes })], 1);
  return camp;
}

test.each([
  ["phone", { phone: "+966500000001" }],
  ["name", { name: "مُخيّم  الامل" }],
  ["pin", { lat: 24.9992, lng: 46 }],
])("a new camp is flagged for having another owner's %s", (likeness, changes) => {
  expect(namesOf(newcomer(changes).lookalikes[likeness])).toEqual(["مخيم الأمل"]);
});

test("a pin 111 m from another camp is not flagged", () => {
  expect(hasLookalikes(newcomer({ lat: 25.001, lng: 46 }))).toBe(false);
});

test("an owner's second camp may share everything with their first", () => {
  expect(hasLookalikes(newcomer({ ...original, listedAt: 2 }))).toBe(false);
});

test("two names of emoji alone are not the same name", () => {
  const cards = [
    sampleCard({ name: "⛺⛺⛺" }),
    sampleCard({ name: "🔥🔥🔥", listedAt: 2, ownerId: "other" }),
  ];

  expect(newestCamps(cards, 1)[0].lookalikes.name).toEqual([]);
});

/** Camps in a square of about 400 m, with few enough owners, names and phones to collide. */
const crowdedCards = fc.uniqueArray(
  fc
    .record({
      listedAt: fc.integer({ min: 1, max: 200 }),
      ownerId: fc.constantFrom("a", "b", "c"),
      nameNormalized: fc.constantFrom("palm", "sidra", "constructor"),
      phone: fc.constantFrom("+966500000001", "+966500000002", "+966500000003"),
      lat: fc.integer({ min: -200, max: 200 }).map((step) => 25 + step / 100_000),
      lng: fc.integer({ min: -200, max: 200 }).map((step) => 46 + step / 100_000),
    })
    .map((fields) => ({ ...original, ...fields })),
  { selector: (card) => card.listedAt },
);

test("the result is that of comparing each of the newest camps with every other camp", () => {
  forAll(crowdedCards, (cards) => {
    const oldestFirst = [...cards].sort((a, b) => a.listedAt - b.listedAt);
    const newestThree = oldestFirst.slice(-3).reverse();
    const expected = newestThree.map((camp) => {
      const others = oldestFirst.filter((card) => card.ownerId !== camp.ownerId);
      const lookalikes = {
        phone: others.filter((card) => card.phone === camp.phone),
        name: others.filter((card) => card.nameNormalized === camp.nameNormalized),
        pin: others.filter((card) => distanceKm(camp, card) <= 0.1),
      };
      return { ...camp, lookalikes };
    });

    expect(newestCamps(cards, 3)).toEqual(expected);
  });
});

test("of 20,000 camps, each pin is read a few times and not once per new camp", () => {
  let reads = 0;
  const cards = Array.from({ length: 20_000 }, (_, index) => ({
    listedAt: index + 1,
    ownerId: `owner${index}`,
    nameNormalized: `camp ${index}`,
    phone: `+9665${index}`,
    lng: 46,
    get lat() {
      reads++;
      return 20 + index / 2_000;
    },
  }));

  newestCamps(cards, 50);

  expect(reads).toBeLessThan(3 * cards.length);
});

test("an old camp that was listed again with new details counts as the newest", () => {
  const edited = sampleCard({ name: "Edited", campNumber: 1, listedAt: 30 });
  const added = sampleCard({ name: "Added", campNumber: 2, listedAt: 20 });

  expect(namesOf(newestCamps([edited, added], 1))).toEqual(["Edited"]);
});
