import { db } from "../../backend/src/firebase";
import { clearEmulators } from "../helpers/emulators";
import { expectConsistentDatabase } from "./helpers/consistency";
import { publishedCamp, reviewBy } from "./helpers/content";
import {
  stored,
  storedCamp,
  storedCard,
  storedIn,
  storedReview,
  tracesOf,
  wholeDatabase,
} from "./helpers/database";
import { hide, lift, suspend, unhide } from "./helpers/decisions";
import { camper, manager, outcomeOf, supervisor } from "./helpers/people";

const SUSPENDED = { status: "hidden", hiddenBy: "suspension", hiddenReason: "Fraud" };

let user;
let moderator;
let camp;
let draft;
let reviewedCamp;
let review;

beforeEach(async () => {
  await clearEmulators();
  [user, moderator] = await Promise.all([manager(), supervisor()]);
  camp = await publishedCamp(user, { phone: "0551111111" });
  draft = await publishedCamp(user, { phone: "0552222222", location: null });
  reviewedCamp = await publishedCamp(await manager());
  await reviewBy(await camper(), reviewedCamp, 5);
  review = await reviewBy(user, reviewedCamp, 1);
});

afterEach(() => jest.restoreAllMocks());

async function cutOffAfterOneTransaction(run: () => Promise<unknown>) {
  const runTransaction = db.runTransaction.bind(db);
  jest
    .spyOn(db, "runTransaction")
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error("cut off"));
  await expect(run()).rejects.toThrow("cut off");
}

describe("suspending an account", () => {
  beforeEach(() => suspend(moderator, user));

  test("tells its user why", async () => {
    expect(await stored(`users/${user.uid}`)).toMatchObject({ suspended: { reason: "Fraud" } });
  });

  test("hides its published camps", async () => {
    expect(await storedCamp(camp)).toMatchObject(SUSPENDED);
    expect(await storedCard(camp)).toBeUndefined();
  });

  test("leaves its drafts private", async () => {
    expect(await storedCamp(draft)).toEqual(draft);
  });

  test("hides its reviews and takes them out of the ratings", async () => {
    expect(await storedReview(review)).toMatchObject(SUSPENDED);
    expect(await storedCard(reviewedCamp)).toMatchObject({ ratingSum: 5, ratingCount: 1 });
  });

  test("lists it for supervisors, without the number on its draft", async () => {
    expect(await storedIn("suspensions")).toMatchObject([
      {
        id: user.uid,
        displayName: "A manager",
        reason: "Fraud",
        phones: ["+966551111111"],
        state: "suspended",
      },
    ]);
  });

  test("holds the number on its draft too", async () => {
    const next = await publishedCamp(await manager(), { phone: "0552222222" });

    expect(next).toMatchObject({ hiddenBy: "hold" });
  });

  test("changes nothing when repeated", async () => {
    const once = await wholeDatabase();

    await suspend(moderator, user);

    expect(await wholeDatabase()).toEqual(once);
  });

  test("leaves only the suspension, with no name, when the account deletes itself", async () => {
    await user.direct.deleteAccount({});

    expect(await tracesOf(user.uid)).toEqual([`heldPhones/${user.uid}`, `suspensions/${user.uid}`]);
    expect(await stored(`suspensions/${user.uid}`)).toMatchObject({ displayName: null });
  });
});

test("a suspension that holds no number goes with its account", async () => {
  const reviewer = await camper();
  await suspend(moderator, reviewer);

  await reviewer.direct.deleteAccount({});

  expect(await tracesOf(reviewer.uid)).toEqual([]);
});

test("an account that has been deleted cannot be suspended", async () => {
  await user.direct.deleteAccount({});

  expect(await outcomeOf(suspend(moderator, user))).toBe("accountGone");
});

test.each([
  ["camp", () => camp, storedCamp],
  ["review", () => review, storedReview],
])("unhiding a suspended account's %s does not make it visible", async (_, target, read) => {
  await hide(moderator, target());
  await suspend(moderator, user);

  await unhide(moderator, target());

  expect(await read(target())).toMatchObject(SUSPENDED);
});

describe("lifting a suspension", () => {
  test("restores the camps, the reviews and the ratings", async () => {
    await suspend(moderator, user);

    await lift(moderator, user);

    expect(await storedCamp(camp)).toEqual({ ...camp, changeCount: 3 });
    expect(await storedReview(review)).toEqual(review);
    expect(await storedCard(reviewedCamp)).toMatchObject({ ratingSum: 6, ratingCount: 2 });
  });

  test("lets the account publish again", async () => {
    await suspend(moderator, user);

    await lift(moderator, user);

    expect(await publishedCamp(user, { phone: "0551111111" })).toMatchObject({
      status: "published",
    });
  });

  test("leaves hidden what a supervisor hid before or during it", async () => {
    await hide(moderator, review);
    await suspend(moderator, user);
    await hide(moderator, camp, "Fraud");

    await lift(moderator, user);

    expect(await storedCamp(camp)).toMatchObject({ hiddenBy: "supervisor" });
    expect(await storedReview(review)).toMatchObject({ hiddenBy: "supervisor" });
  });
});

describe("a suspension that was interrupted", () => {
  beforeEach(() => cutOffAfterOneTransaction(() => suspend(moderator, user)));

  test("is listed as unfinished", async () => {
    expect(await storedIn("suspensions")).toMatchObject([{ state: "suspending" }]);
  });

  test("finishes when repeated", async () => {
    await suspend(moderator, user);

    expect(await storedIn("suspensions")).toMatchObject([{ state: "suspended" }]);
    await expectConsistentDatabase();
  });
});

describe("a lift that was interrupted", () => {
  beforeEach(async () => {
    await suspend(moderator, user);
    await cutOffAfterOneTransaction(() => lift(moderator, user));
  });

  test("is listed as unfinished", async () => {
    expect(await storedIn("suspensions")).toMatchObject([{ state: "lifting" }]);
  });

  test("finishes when repeated", async () => {
    await lift(moderator, user);

    expect(await storedIn("suspensions")).toEqual([]);
    await expectConsistentDatabase();
  });

  test("makes a review visible if its author deletes it and writes it again", async () => {
    await user.direct.deleteReview({ campId: reviewedCamp.id, revision: 1 });

    expect(await reviewBy(user, reviewedCamp)).toMatchObject({ status: "visible" });
  });
});
