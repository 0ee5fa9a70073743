import { LIMITS } from "@mashta/domain";
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  setLogLevel,
  startAfter,
  updateDoc,
  where,
} from "firebase/firestore/lite";
import { indexes } from "../../backend/firestore.indexes.json";
import { setSupervisor } from "../../backend/src/accounts/setSupervisor";
import { albumPhoto } from "./helpers/content";
import { overwrite, stored, wholeDatabase } from "./helpers/database";
import { camper, signedUp, supervisor, type Person } from "./helpers/people";
import { buildWorld, type World } from "./helpers/world";

const SUPERVISORS = ["supervisor", "otherSupervisor"];
const EVERYBODY = ["guest", "camper", "author", "owner", "otherManager", ...SUPERVISORS];

let world: World;
let paths: string[];

beforeAll(async () => {
  // The SDK logs each refusal, and here most requests are meant to be refused.
  setLogLevel("silent");
  world = await buildWorld();
  paths = Object.keys(await wholeDatabase());
});

async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

async function whoMay(request: (db) => Promise<unknown>) {
  const answers = await Promise.all(
    EVERYBODY.map((name) => isAllowed(request(world.people[name].db))),
  );
  return EVERYBODY.filter((_, index) => answers[index]);
}

function matching(db, path: string, fields: object, ...constraints) {
  const filters = Object.entries(fields).map(([field, value]) => where(field, "==", value));
  return query(collection(db, path), ...filters, ...constraints);
}

const campPath = (state: string) => `camps/${world[state].camp.id}`;
const photoPath = (state: string) => `${campPath(state)}/photos/${world[state].photo.id}`;
const reviewPath = (state: string) => `reviews/${world[state].review.id}`;
const firstIn = (name: string) => paths.find((path) => path.split("/").at(-2) === name);

describe.each([
  ["a user", () => `users/${world.people.camper.uid}`, ["camper"], []],
  ["a published camp", () => campPath("published"), EVERYBODY, []],
  ["a draft", () => campPath("draft"), ["owner"], []],
  ["a hidden camp", () => campPath("hidden"), ["owner", ...SUPERVISORS], []],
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
  ["an album photo", () => firstIn("albumPhotos"), EVERYBODY, EVERYBODY],
  ["a page of the directory", () => firstIn("directory"), EVERYBODY, EVERYBODY],
  ["a report", () => firstIn("reports"), SUPERVISORS, SUPERVISORS],
  ["a decision", () => firstIn("decisions"), SUPERVISORS, SUPERVISORS],
  ["a review ban", () => firstIn("reviewBans"), [], []],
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

describe("the app's queries", () => {
  const visibleIn = (state: string) => ({ campId: world[state].camp.id, status: "visible" });
  const openReports = () => ({ targetId: world.published.review.id, open: true });

  describe.each([
    ["a published camp's reviews", "reviews", () => visibleIn("published"), EVERYBODY],
    ["a draft's reviews", "reviews", () => visibleIn("draft"), ["owner", ...SUPERVISORS]],
    ["a hidden camp's reviews", "reviews", () => visibleIn("hidden"), ["owner", ...SUPERVISORS]],
    ["reported reviews", "reviews", () => ({ reported: true }), SUPERVISORS],
    ["hidden reviews", "reviews", () => ({ status: "hidden" }), SUPERVISORS],
    ["reported camps", "camps", () => ({ reported: true, status: "published" }), EVERYBODY],
    ["hidden camps", "camps", () => ({ status: "hidden" }), SUPERVISORS],
    ["a target's open reports", "reports", openReports, SUPERVISORS],
  ])("%s, newest first", (_, path, fields, allowed) => {
    test(`are paged by ${allowed.join(", ")}`, async () => {
      const newestFirst = [orderBy("createdAt", "desc"), orderBy(documentId(), "desc")];
      const page = [...newestFirst, startAfter(Date.now(), "z"), limit(20)];

      expect(await whoMay((db) => getDocs(matching(db, path, fields(), ...page)))).toEqual(allowed);
    });

    // The emulator answers without an index, and production does not.
    test("have their index", () => {
      expect(indexes).toContainEqual({
        collectionGroup: path,
        queryScope: "COLLECTION",
        fields: [
          ...Object.keys(fields()).map((fieldPath) => ({ fieldPath, order: "ASCENDING" })),
          { fieldPath: "createdAt", order: "DESCENDING" },
        ],
      });
    });
  });

  test("only their owner lists all of a manager's camps", async () => {
    const own = { ownerId: world.people.owner.uid };

    expect(await whoMay((db) => getDocs(matching(db, "camps", own)))).toEqual(["owner"]);
  });

  test("an author finds their own review, also when it is hidden", async () => {
    const { campId, authorId } = world.hiddenReview;

    const finders = await whoMay((db) => getDocs(matching(db, "reviews", { campId, authorId })));

    expect(finders).toEqual(["author", ...SUPERVISORS]);
  });

  test("only supervisors count a target's open reports", async () => {
    const counters = await whoMay((db) => getCount(matching(db, "reports", openReports())));

    expect(counters).toEqual(SUPERVISORS);
  });

  test("nobody finds a user by e-mail address", async () => {
    const { email } = world.people.camper;

    expect(await whoMay((db) => getDocs(matching(db, "users", { email })))).toEqual([]);
  });

  test("nobody lists the photos of all camps together", async () => {
    expect(await whoMay((db) => getDocs(collectionGroup(db, "photos")))).toEqual([]);
  });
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

  test.each(["a", "ن", "🏕"])("takes a name of the greatest length made of %s", async (letter) => {
    const displayName = letter.repeat(LIMITS.displayNameMax);

    expect(await mayUpdate(world.people.camper, { displayName })).toBe(true);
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

  test("takes the 500th block, refuses the 501st and still lets one go", async () => {
    const user = await camper();
    const blocks = Array.from({ length: LIMITS.blockedUsers - 1 }, (_, n) => [
      `u${n}`,
      `User ${n}`,
    ]);
    await overwrite(`users/${user.uid}`, { blockedUsers: Object.fromEntries(blocks) });

    expect(await mayUpdate(user, { "blockedUsers.last": "The last" })).toBe(true);
    expect(await mayUpdate(user, { "blockedUsers.more": "One more" })).toBe(false);
    expect(await mayUpdate(user, { "blockedUsers.last": deleteField() })).toBe(true);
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
