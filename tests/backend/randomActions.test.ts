import { randomUUID } from "node:crypto";
import { campIdFor, reviewIdFor } from "@mashta/domain";
import fc from "fast-check";
import { checkTotals } from "../../backend/src/totals/checkTotals";
import { clearEmulators } from "../helpers/emulators";
import { expectConsistentDatabase } from "./helpers/consistency";
import {
  deleteCamp,
  deleteReplyTo,
  deleteReviewBy,
  dismissalOf,
  editCamp,
  replyTo,
  reviewBy,
  setPaused,
  uploadedPhoto,
} from "./helpers/content";
import { storedCamp, storedIn } from "./helpers/database";
import { hide, lift, suspend, unhide } from "./helpers/decisions";
import { atOnce, manager, outcomeOf, supervisor } from "./helpers/people";

const reason = "Abusive";

/** Each user has one camp at a time. */
function withNewCampId(user) {
  return Object.assign(user, { campId: campIdFor(user.uid, randomUUID()) });
}

const newUser = async () => withNewCampId(await manager());

/** Each action with its weight. Deletions are rare, so that there is something to delete. */
const ACTIONS = {
  publish: [8, ({ owner, camp, phone }) => editCamp(owner, camp, { phone })],
  unpublish: [1, ({ owner, camp }) => editCamp(owner, camp, { phone: "" })],
  pause: [2, ({ owner, camp }) => setPaused(owner, camp, true)],
  resume: [8, ({ owner, camp }) => setPaused(owner, camp, false)],
  deleteCamp: [
    1,
    async ({ owner, camp }) => {
      await deleteCamp(owner, camp);
      withNewCampId(owner);
    },
  ],
  addPhoto: [3, ({ owner, camp, photoId }) => uploadedPhoto(owner, camp, photoId)],
  deletePhoto: [
    3,
    ({ owner, camp, photoId }) => owner.direct.deleteCampPhoto({ campId: camp.id, photoId }),
  ],
  review: [10, ({ author, camp, stars }) => reviewBy(author, camp, stars)],
  deleteReview: [3, ({ author, camp }) => deleteReviewBy(author, camp)],
  reply: [7, ({ owner, review }) => replyTo(owner, review)],
  deleteReply: [3, ({ owner, review }) => deleteReplyTo(owner, review)],
  report: [8, ({ reporter, target }) => reporter.direct.reportTarget({ ...target, reason })],
  hide: [6, ({ moderator, campOrReview }) => hide(moderator, campOrReview)],
  unhide: [10, ({ moderator, campOrReview }) => unhide(moderator, campOrReview)],
  dismiss: [3, ({ moderator, target }) => moderator.direct.dismissReports(dismissalOf(target))],
  approve: [
    4,
    async ({ moderator, camp }) => {
      const revision = (await storedCamp(camp))?.revision ?? 0;
      await moderator.direct.approveCamp({ campId: camp.id, revision });
    },
  ],
  suspend: [4, ({ moderator, author }) => suspend(moderator, author)],
  lift: [
    10,
    async ({ moderator }) => {
      for (const { id } of await storedIn("suspensions")) await lift(moderator, { uid: id });
    },
  ],
  replaceAccount: [
    1,
    async ({ author, users }) => {
      await author.direct.deleteAccount({});
      users[users.indexOf(author)] = await newUser();
    },
  ],
};

/** Which of the three users is the camp's owner, the review's author and the reporter. */
const CASTS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
];

const anyStep = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  cast: fc.constantFrom(...CASTS),
  targetKind: fc.constantFrom("review", "review", "reply", "camp"),
  stars: fc.integer({ min: 1, max: 5 }),
  phone: fc.constantFrom("0551111111", "0552222222"),
  photoId: fc.constantFrom("first", "second"),
});

/** Two published camps and three reviews with replies, for the random steps to work on. */
const OPENING = CASTS.flatMap((cast) =>
  ["publish", "review", "reply"].map((action) => ({ action, cast, stars: 3, phone: "0551111111" })),
);

function take(step, users, moderator) {
  const [owner, author, reporter] = step.cast.map((index) => users[index]);
  const camp = { id: owner.campId };
  const review = { id: reviewIdFor(camp.id, author.uid), authorId: author.uid };
  const { targetKind } = step;
  const campOrReview = targetKind === "camp" ? camp : review;
  const target = { targetKind, targetId: campOrReview.id };
  const people = { users, owner, author, reporter, moderator };
  const [, act] = ACTIONS[step.action];
  return outcomeOf(act({ ...step, ...people, camp, review, campOrReview, target }));
}

test("any sequence of actions keeps the database consistent after every step", async () => {
  const steps = fc.array(anyStep, { minLength: 50, maxLength: 50 });
  const accepted = new Set();

  const staysConsistent = fc.asyncProperty(steps, async (randomSteps) => {
    await clearEmulators();
    const [users, moderator] = await Promise.all([atOnce(3, newUser), supervisor()]);
    for (const step of OPENING) await take(step, users, moderator);

    for (const step of randomSteps) {
      if ((await take(step, users, moderator)) !== "accepted") continue;
      accepted.add(step.action);
      await expectConsistentDatabase();
    }
    expect(await checkTotals()).toEqual([]);
  });

  await fc.assert(staysConsistent, { seed: 1, numRuns: 4, endOnFailure: true });
  expect(accepted).toEqual(new Set(Object.keys(ACTIONS)));
});
