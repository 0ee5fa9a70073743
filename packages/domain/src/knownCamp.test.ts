import { sampleCamp } from "../testing/samples";
import { cardOf } from "./card";
import { knownCamp } from "./knownCamp";

const older = sampleCamp({
  phone: "+966500000001",
  facilities: ["kitchen", "Camel rides"],
  changeCount: 1,
});
const newer = sampleCamp({ phone: "+966500000002", facilities: ["toilets"], changeCount: 2 });

test("a newer card wins over the details", () => {
  expect(knownCamp(cardOf(newer), older).phone).toBe(newer.phone);
});

test("newer details win over the card", () => {
  expect(knownCamp(cardOf(older), newer).phone).toBe(newer.phone);
});

test("older details still give the custom facilities, which no card has", () => {
  expect(knownCamp(cardOf(newer), older).facilities).toEqual(["toilets", "Camel rides"]);
});

test("a card alone gives its cover as the only photo", () => {
  const card = cardOf(sampleCamp({ photoKeys: ["cover", "second"] }));

  expect(knownCamp(card, undefined).photoKeys).toEqual(["cover"]);
});
