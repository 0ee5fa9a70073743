import { displayNameFormSchema, LIMITS } from "@mashta/domain";
import fc from "fast-check";
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore/lite";
import { setSupervisor } from "../../backend/src/accounts/setSupervisor";
import { anyText } from "../../packages/domain/testing/properties";
import { EVERYBODY, isAllowed, SUPERVISORS, whoIsAllowed } from "./helpers/access";
import { albumPhoto } from "./helpers/content";
import { overwrite, stored, wholeDatabase } from "./helpers/database";
import { camper, signedUp, supervisor, type Person } from "./helpers/people";
import { buildWorld, type World } from "./helpers/world";

let world: World;
let paths: string[];

beforeAll(async () => {
  world = await buildWorld();
  paths = Object.keys(await wholeDatabase());
});

function whoMay(request: (db) => Promise<unknown>) {
  return whoIsAllowed(world, ({ db }) => request(db));
}

const campPath = (state: string) => `camps/${world[state].camp.id}`;
const photoPath = (state: string) => `${campPath(state)}/photos/${world[state].photo.id}`;
const reviewPath = (state: string) => `reviews/${world[state].review.id}`;
const firstIn = (name: string) => paths.find((path) => path.split("/").at(-2) === name);

describe.each([
  ["a user", () => `users/${world.people.camper.uid}`, ["camper"], []],
  ["a suspended user", () => `users/${world.people.suspended.uid}`, ["suspended"], []],
  ["a published camp", () => campPath("published"), EVERYBODY, []],
  ["a draft", () => campPath("draft"), ["owner"], []],
  ["a hidden camp", () => campPath("hidden"), ["owner", ...SUPERVISORS], []],
  ["a waiting camp", () => campPath("waiting"), ["owner", ...SUPERVISORS], []],
  ["a suspended user's camp", () => campPath("suspended"), ["suspended", ...SUPERVISORS], []],
  ["a published camp's photo", () => photoPath("published"), EVERYBODY, EVERYBODY],
  ["a draft's photo", () => photoPath("draft"), ["owner"], ["owner"]],
  [
    "a hidden camp's photo",
    () => photoPath("hidden"),
    ["owner", ...SUPERVISORS],
    ["owner", ...SUPERVISORS],
  ],
  ["a published camp's review", () => reviewPath("published"), EVERYBODY, SUPERVISORS],
  ["a draft's review", () => reviewPath("draft"), ["author", "owner", ...SUPERVISORS], SUPERVISORS],
  [
    "a hidden camp's review",
    () => reviewPath("hidden"),
    ["author", "owner", ...SUPERVISORS],
    SUPERVISORS,
  ],
  [
    "a hidden review",
    () => `reviews/${world.hiddenReview.id}`,
    ["author", ...SUPERVISORS],
    SUPERVISORS,
  ],
  [
    "a suspended user's review",
    () => reviewPath("suspended"),
    ["suspended", ...SUPERVISORS],
    SUPERVISORS,
  ],
  ["an album photo", () => firstIn("albumPhotos"), EVERYBODY, EVERYBODY],
  ["a page of the directory", () => firstIn("directory"), EVERYBODY, EVERYBODY],
  ["the directory's index", () => "directoryIndex/pages", EVERYBODY, []],
  ["a suspension", () => firstIn("suspensions"), SUPERVISORS, SUPERVISORS],
  ["a report", () => firstIn("reports"), SUPERVISORS, SUPERVISORS],
  ["a decision", () => firstIn("decisions"), SUPERVISORS, SUPERVISORS],
  ["a review's tombstone", () => firstIn("deletedReviews"), ["otherManager"], []],
  ["a camp's tombstone", () => firstIn("deletedCamps"), [], []],
  ["a camp's clearance", () => firstIn("clearances"), [], []],
  ["a list of held phone numbers", () => firstIn("heldPhones"), [], []],
  ["a counter", () => firstIn("counters"), [], []],
  ["a photo's reservation", () => firstIn("media"), [], []],
  ["a photo's bytes", () => firstIn("sizes"), [], []],
])("%s", (_, path, readers, listers) => {
  const named = (people: string[]) => people.join(", ") || "nobody";

  test(`is read by ${named(readers)}`, async () => {
    expect(await whoMay((db) => getDoc(doc(db, path())))).toEqual(readers);
  });

  test(`has its whole collection listed by ${named(listers)}`, async () => {
    expect(await whoMay((db) => getDocs(doc(db, path()).parent))).toEqual(listers);
  });

  test("is created, given a field or deleted by nobody", async () => {
    const copy = { ...(await stored(path())), bytes: null };

    expect({
      create: await whoMay((db) => setDoc(doc(doc(db, path()).parent, "copy"), copy)),
      update: await whoMay((db) => updateDoc(doc(db, path()), { extra: 1 })),
      delete: await whoMay((db) => deleteDoc(doc(db, path()))),
    }).toEqual({ create: [], update: [], delete: [] });
  });
});

test.each([
  ["published camps", "camps", () => ({ status: "published" }), SUPERVISORS],
  ["drafts", "camps", () => ({ status: "draft" }), []],
  ["reported camps, drafts included", "camps", () => ({ reported: true }), []],
  ["users by e-mail address", "users", () => ({ email: world.people.camper.email }), []],
  ["a camp's deleted reviews", "deletedReviews", () => ({ campId: world.published.camp.id }), []],
])("a query for %s is closed to the public", async (_, path, fields, allowed) => {
  const filters = Object.entries(fields()).map(([field, value]) => where(field, "==", value));

  expect(await whoMay((db) => getDocs(query(collection(db, path), ...filters)))).toEqual(allowed);
});

test("nobody lists the photos of all camps together", async () => {
  expect(await whoMay((db) => getDocs(collectionGroup(db, "photos")))).toEqual([]);
});

test.each([
  ["a draft's status", () => campPath("draft"), { status: "published" }],
  ["a camp's rating", () => campPath("published"), { ratingSum: 500 }],
  ["a camp's name", () => campPath("published"), { name: "Another name" }],
  ["a review's stars", () => reviewPath("published"), { stars: 1 }],
])("nobody writes %s directly", async (_, path, fields) => {
  expect(await whoMay((db) => updateDoc(doc(db, path()), fields))).toEqual([]);
});

describe("a user's own document", () => {
  const mayUpdate = (user: Person, fields: object) =>
    isAllowed(updateDoc(doc(user.db, "users", user.uid), fields));

  test.each([{ displayName: "نورة" }, { "blockedUsers.someone": "A reviewer" }])(
    "takes %j from that user alone",
    async (fields) => {
      const path = `users/${world.people.camper.uid}`;

      expect(await whoMay((db) => updateDoc(doc(db, path), fields))).toEqual(["camper"]);
    },
  );

  test("refuses a count of edits that is not a number", async () => {
    expect(await mayUpdate(world.people.camper, { editCount: "Any text" })).toBe(false);
  });

  test.each(["a", "ن", "🏕"])("takes a name of the greatest length made of %s", async (letter) => {
    const displayName = letter.repeat(LIMITS.displayNameMax);

    expect(await mayUpdate(world.people.camper, { displayName })).toBe(true);
  });

  test.each(["أَبُو فَهْد", "Sara ❤️", "👨‍👩‍👧 Family", "👩🏽‍🌾 Noura", "1️⃣ Omar"])(
    "takes the name %s",
    async (displayName) => {
      expect(await mayUpdate(world.people.camper, { displayName })).toBe(true);
    },
  );

  test("takes a name exactly when the app's form would leave it unchanged", async () => {
    const cleaned = (displayName) =>
      displayNameFormSchema.safeParse({ displayName }).data?.displayName;
    const typed = fc.sample(anyText, { seed: 1447, numRuns: 60 });

    for (const displayName of [...typed, ...typed.map(cleaned).filter(Boolean)]) {
      const isTaken = await mayUpdate(world.people.camper, { displayName });
      expect([displayName, isTaken]).toEqual([displayName, cleaned(displayName) === displayName]);
    }
  });

  test.each([
    ["the supervisor role", { role: "supervisor" }],
    ["the manager role beside a new name", { role: "manager", displayName: "A new name" }],
    ["another e-mail address", { email: "other@example.test" }],
    ["a new day for the daily limits", { "today.day": "2020-01-01" }],
    ["too short a name", { displayName: "a".repeat(LIMITS.displayNameMin - 1) }],
    ["too long a name", { displayName: "a".repeat(LIMITS.displayNameMax + 1) }],
    ["a blank name", { displayName: "   " }],
    ["a name of two lines", { displayName: "one\ntwo" }],
    ["a name with a direction override", { displayName: "Sara\u202Enimda" }],
    ["a name with a joiner between letters", { displayName: "Sa\u200Dra" }],
    ["an invisible name", { displayName: "\u3164\u2800" }],
    ["a name of nothing but tatweel", { displayName: "ـــ" }],
    ["a list of hidden camps", { hiddenCampIds: ["another"] }],
    ["a name that is no text", { displayName: 12 }],
    ["the loss of its name", { displayName: deleteField() }],
    ["two blocks in one write", { "blockedUsers.a": "First", "blockedUsers.b": "Second" }],
    ["a block that holds no name", { "blockedUsers.a": { nested: true } }],
    ["a block with too long a name", { "blockedUsers.a": "a".repeat(LIMITS.displayNameMax + 1) }],
    ["a block with too long an id", { [`blockedUsers.${"a".repeat(129)}`]: "A reviewer" }],
    ["blocks that are no map", { blockedUsers: [] }],
  ])("refuses %s", async (_, fields) => {
    expect(await mayUpdate(world.people.camper, fields)).toBe(false);
  });

  test("cannot be created by the user, with a role of their choice", async () => {
    const { db, uid } = await signedUp();

    expect(await isAllowed(setDoc(doc(db, "users", uid), { role: "supervisor" }))).toBe(false);
  });

  test("reads as missing before the account is finished", async () => {
    const { db, uid } = await signedUp();

    expect((await getDoc(doc(db, "users", uid))).exists()).toBe(false);
  });

  async function userWithBlocks(count: number) {
    const user = await camper();
    const blocks = Array.from({ length: count }, (_, n) => [`u${n}`, `User ${n}`]);
    await overwrite(`users/${user.uid}`, { blockedUsers: Object.fromEntries(blocks) });
    return user;
  }

  test("takes the 500th block", async () => {
    const user = await userWithBlocks(LIMITS.blockedUsers - 1);

    expect(await mayUpdate(user, { "blockedUsers.last": "The last" })).toBe(true);
  });

  test("refuses the 501st block", async () => {
    const user = await userWithBlocks(LIMITS.blockedUsers);

    expect(await mayUpdate(user, { "blockedUsers.more": "One more" })).toBe(false);
  });

  test("lets one of 500 blocks be removed", async () => {
    const user = await userWithBlocks(LIMITS.blockedUsers);

    expect(await mayUpdate(user, { "blockedUsers.u0": deleteField() })).toBe(true);
  });

  test("is closed to writes while the account is suspended", async () => {
    expect(await mayUpdate(world.people.suspended, { displayName: "A new name" })).toBe(false);
  });

  test("is closed to writes while the account is being deleted", async () => {
    const user = await camper();
    await overwrite(`users/${user.uid}`, { deleting: true });

    expect(await mayUpdate(user, { displayName: "A new name" })).toBe(false);
  });
});

describe("an album photo's caption", () => {
  const update = (db, fields: object, photo = world.albumPhoto) =>
    updateDoc(doc(db, "albumPhotos", photo.id), fields);

  test.each([
    ["emptied", ""],
    ["made as long as allowed", "🏕".repeat(LIMITS.captionMax)],
  ])("is %s by the supervisor who added the photo alone", async (_, caption) => {
    expect(await whoMay((db) => update(db, { caption }))).toEqual(["supervisor"]);
  });

  test.each([
    ["be too long", { caption: "a".repeat(LIMITS.captionMax + 1) }],
    ["hold a direction override", { caption: "Dunes\u202E" }],
    ["be a number", { caption: 12 }],
    ["bring another picture along", { caption: "Dunes", storageKey: "another" }],
  ])("cannot %s", async (_, fields) => {
    expect(await isAllowed(update(world.people.supervisor.db, fields))).toBe(false);
  });

  test("is closed to somebody who is no longer a supervisor", async () => {
    const curator = await supervisor();
    const photo = await albumPhoto(curator);
    await setSupervisor(curator.email, false);

    expect(await isAllowed(update(curator.db, { caption: "Mine" }, photo))).toBe(false);
  });
});
