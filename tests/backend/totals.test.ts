import { auth, db } from "../../backend/src/firebase";
import { checkTotals } from "../../backend/src/totals/checkTotals";
import { rebuildTotals } from "../../backend/src/totals/rebuildTotals";
import { clearEmulators } from "../helpers/emulators";
import { expectConsistentDatabase } from "./helpers/consistency";
import { draftCamp, publishedCamp, reviewBy } from "./helpers/content";
import { overwrite, stored, storedCard, wholeDatabase } from "./helpers/database";
import { hide } from "./helpers/decisions";
import { camper, manager, supervisor } from "./helpers/people";

let owner;
let camp;
let newerCamp;

beforeAll(async () => {
  await clearEmulators();
  owner = await manager();
  camp = await publishedCamp(owner);
  newerCamp = await publishedCamp(owner);
  await draftCamp(owner);
  await reviewBy(await camper(), camp, 4);
  const abusive = await reviewBy(await camper(), camp, 1);
  await hide(await supervisor(), abusive);
});

afterEach(() => rebuildTotals());

test("the check finds nothing wrong with sound data", async () => {
  expect(await checkTotals()).toEqual([]);
});

describe.each([
  [
    "a wrong rating",
    "rating",
    () => overwrite(`camps/${camp.id}`, { starCounts: [9, 0, 0, 0, 0] }),
  ],
  ["a stale card", "page", () => overwrite("directory/0", { [`cards.${camp.id}.priceSar`]: 1 })],
  ["a card without a camp", "page", () => overwrite("directory/0", { "cards.stray": {} })],
  ["a broken page", "page", () => overwrite("directory/0", { cards: null })],
  ["a lost page", "page", () => db.doc("directory/0").delete()],
  ["a lost index", "page", () => db.doc("directoryIndex/pages").delete()],
  [
    "a counter that went back",
    "lastCampNumber",
    () => overwrite("counters/campNumber", { value: 1 }),
  ],
  ["a wrong count of camps", "campCount", () => db.doc(`counters/campsOf-${owner.uid}`).delete()],
])("%s", (_, kind, damage) => {
  beforeEach(damage);

  test("is found by the check, which changes nothing", async () => {
    const damaged = await wholeDatabase();

    expect(await checkTotals()).toMatchObject([{ kind }]);
    expect(await wholeDatabase()).toEqual(damaged);
  });

  test("is repaired by a rebuild", async () => {
    await rebuildTotals();

    expect(await checkTotals()).toEqual([]);
    await expectConsistentDatabase();
  });
});

test("a rebuild gives a new number to the newer of two camps that share one", async () => {
  await overwrite(`camps/${newerCamp.id}`, { campNumber: camp.campNumber });

  await rebuildTotals();

  expect(await storedCard(camp)).toMatchObject({ campNumber: 1 });
  expect(await storedCard(newerCamp)).toMatchObject({ campNumber: 4 });
});

test("a rebuild replaces the version of a sound page too", async () => {
  const before = await stored("directory/0");

  await rebuildTotals();

  const after = await stored("directory/0");
  expect(after.cards).toEqual(before.cards);
  expect(after.version).not.toBe(before.version);
});

test("a rebuild lists an account with no sign-in, and leaves it to the operator", async () => {
  const { uid } = await camper();
  await auth.deleteUser(uid);

  expect(await rebuildTotals()).toEqual({
    repaired: [],
    remaining: [{ kind: "noSignIn", id: uid }],
  });
  expect(await stored(`users/${uid}`)).toBeDefined();
});
