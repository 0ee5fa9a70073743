import { campIdFor, reviewIdFor } from "@mashta/domain";
import fc from "fast-check";
import { db } from "../../backend/src/firebase";
import { checkTotals } from "../../backend/src/totals/checkTotals";
import { rebuildTotals } from "../../backend/src/totals/rebuildTotals";
import { clearEmulators } from "../helpers/emulators";
import { expectConsistentDatabase } from "./helpers/consistency";
import {
  complaintAbout,
  COMPLETE,
  draftCamp,
  NAME_ONLY,
  publishedCamp,
  reviewBy,
  uploadedPhoto,
} from "./helpers/content";
import { overwrite, wholeDatabase } from "./helpers/database";
import { atOnce, camper, manager, outcomeOf, supervisor } from "./helpers/people";

const NOTHING_WRONG = { wrongRatings: [], wrongPages: [] };

describe("any sequence of actions", () => {
  const reason = "Abusive";

  /** Each action with its weight. Deletions are rare, so that there is something to delete. */
  const ACTIONS = {
    publish: [
      4,
      ({ owner, campId }) => owner.direct.saveCamp({ campId, isNew: true, form: COMPLETE }),
    ],
    unpublish: [
      1,
      ({ owner, campId }) => owner.direct.saveCamp({ campId, isNew: false, form: NAME_ONLY }),
    ],
    deleteCamp: [1, ({ owner, campId }) => owner.direct.deleteCamp({ campId })],
    addPhoto: [2, ({ owner, campId, photoId }) => uploadedPhoto(owner, { id: campId }, photoId)],
    deletePhoto: [
      1,
      ({ owner, campId, photoId }) => owner.direct.deleteCampPhoto({ campId, photoId }),
    ],
    review: [6, ({ author, campId, stars }) => reviewBy(author, { id: campId }, stars)],
    deleteReview: [3, ({ author, campId }) => author.direct.deleteReview({ campId })],
    report: [3, ({ reporter, target }) => reporter.direct.reportTarget({ ...target, reason })],
    hide: [4, ({ moderator, target }) => moderator.direct.hideTarget({ ...target, reason })],
    unhide: [4, ({ moderator, target }) => moderator.direct.unhideTarget(target)],
    dismiss: [1, ({ moderator, target }) => moderator.direct.dismissReports(target)],
    replaceAccount: [
      1,
      async ({ author, users }) => {
        await author.direct.deleteAccount({});
        users[users.indexOf(author)] = await manager();
      },
    ],
  };

  const anyStep = fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    cast: fc.constantFrom([0, 1, 2], [0, 2, 1], [1, 0, 2]),
    targetKind: fc.constantFrom("review", "review", "camp"),
    stars: fc.integer({ min: 1, max: 5 }),
    photoId: fc.constantFrom("first", "second"),
  });

  /** Two published camps and three reviews, for the random steps to work on. */
  const OPENING = [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
  ].flatMap((cast) => ["publish", "review"].map((action) => ({ action, cast, stars: 3 })));

  function take(step, users, moderator) {
    const [owner, author, reporter] = step.cast.map((index) => users[index]);
    const campId = campIdFor(owner.uid, "camp");
    const targetId = step.targetKind === "camp" ? campId : reviewIdFor(campId, author.uid);
    const target = { targetKind: step.targetKind, targetId };
    const [, act] = ACTIONS[step.action];
    return outcomeOf(act({ ...step, users, owner, author, reporter, moderator, campId, target }));
  }

  test("keeps ratings and the directory right after every step, and orphans nothing", async () => {
    const steps = fc.array(anyStep, { minLength: 40, maxLength: 40 });
    const accepted = new Set();

    const staysConsistent = fc.asyncProperty(steps, async (randomSteps) => {
      await clearEmulators();
      const [users, moderator] = await Promise.all([atOnce(3, manager), supervisor()]);
      for (const step of OPENING) await take(step, users, moderator);

      for (const step of randomSteps) {
        if ((await take(step, users, moderator)) === "accepted") accepted.add(step.action);
        await expectConsistentDatabase();
      }
      expect(await checkTotals()).toEqual(NOTHING_WRONG);
    });

    await fc.assert(staysConsistent, { seed: 1, numRuns: 4, endOnFailure: true });
    expect(accepted).toEqual(new Set(Object.keys(ACTIONS)));
  });
});

describe("the operator's check", () => {
  let camp;

  beforeAll(async () => {
    await clearEmulators();
    const owner = await manager();
    camp = await publishedCamp(owner);
    await publishedCamp(owner);
    await draftCamp(owner);
    await reviewBy(await camper(), camp, 4);
    const abusive = await reviewBy(await camper(), camp, 1);
    await (await supervisor()).direct.hideTarget(complaintAbout(abusive));
  });

  afterEach(rebuildTotals);

  test("finds nothing wrong with sound data", async () => {
    expect(await checkTotals()).toEqual(NOTHING_WRONG);
  });

  test("names a camp whose rating is wrong, and changes nothing", async () => {
    await overwrite(`camps/${camp.id}`, { starCounts: [1, 0, 0, 0, 0] });
    const damaged = await wholeDatabase();

    expect(await checkTotals()).toEqual({ wrongRatings: [camp.id], wrongPages: [] });
    expect(await wholeDatabase()).toEqual(damaged);
  });

  test.each([
    ["a wrong rating", () => overwrite(`camps/${camp.id}`, { ratingSum: 99, ratingCount: 7 })],
    ["a stale card", () => overwrite("directory/0", { [`cards.${camp.id}.priceSar`]: 1 })],
    ["a card without a camp", () => overwrite("directory/0", { "cards.stray": { id: "stray" } })],
    ["a broken page", () => overwrite("directory/0", { cards: null })],
    ["a lost page", () => db.doc("directory/0").delete()],
  ])("rebuilds %s", async (_, damage) => {
    const sound = await wholeDatabase();
    await damage();

    expect(await rebuildTotals()).not.toEqual(NOTHING_WRONG);
    expect(await wholeDatabase()).toEqual(sound);
  });
});
