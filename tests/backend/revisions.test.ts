import { targetRefOf } from "@mashta/domain";
import { clearEmulators } from "../helpers/emulators";
import {
  complaintAbout,
  COMPLETE,
  deleteCamp,
  deleteReplyTo,
  deleteReviewBy,
  editCamp,
  editOf,
  newCamp,
  publishedCamp,
  replyTo,
  reviewBy,
  setPaused,
} from "./helpers/content";
import { stored, wholeDatabase } from "./helpers/database";
import { hide, lift, suspend, unhide } from "./helpers/decisions";
import { camper, manager, outcomeOf, supervisor } from "./helpers/people";

// Each late request is one that stalled on its way, and arrives after what was done next.

let owner;
let author;
let camp;

beforeEach(async () => {
  await clearEmulators();
  [owner, author] = await Promise.all([manager(), camper()]);
  camp = await publishedCamp(owner);
});

async function expectRefusal(lateRequest: () => Promise<unknown>, problem = "staleRevision") {
  const before = await wholeDatabase();

  expect(await outcomeOf(lateRequest())).toBe(problem);
  expect(await wholeDatabase()).toEqual(before);
}

describe("a camp", () => {
  const firstSave = () => owner.saveCamp({ campId: camp.id, revision: 0, form: COMPLETE });
  const secondSave = () => owner.saveCamp(editOf(camp, COMPLETE));

  test.each([
    ["first save", firstSave],
    ["edit", secondSave],
  ])("keeps a corrected phone number against a late %s", async (_, lateSave) => {
    await editCamp(owner, camp, { phone: "0557654321" });

    await expectRefusal(lateSave);
  });

  test.each([
    ["first save", firstSave],
    ["edit", secondSave],
  ])("that was deleted is not brought back by a late %s", async (_, lateSave) => {
    await deleteCamp(owner, camp);

    await expectRefusal(lateSave, "campGone");
  });

  test("that was deleted before its first save arrived is never created", async () => {
    const unsent = newCamp(owner);
    await owner.direct.deleteCamp({ campId: unsent.campId, revision: 0 });

    await expectRefusal(() => owner.saveCamp(unsent), "campGone");
  });

  test("that was saved again is not deleted by a late deletion", async () => {
    await secondSave();

    await expectRefusal(() => owner.direct.deleteCamp({ campId: camp.id, revision: 1 }));
  });

  test("that was saved is not deleted by a late discard of its unsaved form", () =>
    expectRefusal(() => owner.direct.deleteCamp({ campId: camp.id, revision: 0 })));

  test("that was resumed is not paused by a late pause", async () => {
    await setPaused(owner, camp, true);
    await setPaused(owner, camp, false);

    await expectRefusal(() =>
      owner.direct.setCampPaused({ campId: camp.id, revision: 1, paused: true }),
    );
  });

  test("can be saved from a revision that was read before somebody reviewed it", async () => {
    await reviewBy(author, camp);

    expect(await secondSave()).toMatchObject({ revision: 2, ratingCount: 1 });
  });
});

describe("a review", () => {
  let review;
  const saveFrom = (revision) =>
    author.direct.saveReview({ campId: camp.id, revision, stars: 1, comment: "" });

  beforeEach(async () => {
    review = await reviewBy(author, camp);
  });

  test.each([0, 1])("keeps an edit against a late save from revision %d", async (revision) => {
    await reviewBy(author, camp, 5);

    await expectRefusal(() => saveFrom(revision));
  });

  test.each([0, 1])("that was deleted is not brought back from revision %d", async (revision) => {
    await deleteReviewBy(author, camp);

    await expectRefusal(() => saveFrom(revision));
  });

  test("that was deleted is written again from its tombstone's revision", async () => {
    await deleteReviewBy(author, camp);
    const { revision } = await stored(`deletedReviews/${review.id}`);

    expect((await saveFrom(revision)).review).toMatchObject({ revision: 3, status: "visible" });
  });

  test("that was written again is not deleted by a late deletion", async () => {
    await deleteReviewBy(author, camp);
    await reviewBy(author, camp);

    await expectRefusal(() => author.direct.deleteReview({ campId: camp.id, revision: 1 }));
  });

  test("can be saved from a revision that was read before the owner replied", async () => {
    await replyTo(owner, review, "Thank you");

    expect((await saveFrom(1)).review).toMatchObject({ revision: 2, reply: "Thank you" });
  });
});

describe("a reply", () => {
  let review;
  const firstReply = () =>
    owner.direct.saveReply({ reviewId: review.id, revision: 0, reply: "Late" });

  beforeEach(async () => {
    review = await reviewBy(author, camp);
  });

  test("is not replaced by a late one", async () => {
    await replyTo(owner, review);

    await expectRefusal(firstReply);
  });

  test("that was deleted is not brought back by a late one", async () => {
    await replyTo(owner, review);
    await deleteReplyTo(owner, review);

    await expectRefusal(firstReply);
  });

  test("to a deleted review does not land under its author's next review", async () => {
    await deleteReviewBy(author, camp);
    await reviewBy(author, camp, 1);

    await expectRefusal(firstReply);
  });

  test.each([
    ["deleteReply", () => owner],
    ["removeReply", supervisor],
  ])("that was edited is not deleted by a late %s", async (name, caller) => {
    const { direct } = await caller();
    await replyTo(owner, review, "Liar");
    await replyTo(owner, review, "We are sorry");

    await expectRefusal(() => direct[name]({ reviewId: review.id, revision: 1 }));
  });
});

describe.each([
  ["camp", () => camp],
  ["review", () => reviewBy(author, camp)],
])("a %s that was hidden and unhidden", (_, makeTarget) => {
  let moderator;
  let target;

  beforeEach(async () => {
    moderator = await supervisor();
    target = await makeTarget();
    await hide(moderator, target);
    await unhide(moderator, target);
  });

  test("is not hidden by a late Hide", () =>
    expectRefusal(() => moderator.hideTarget({ ...complaintAbout(target), decisionCount: 0 })));

  test("and then hidden again is not unhidden by a late Unhide", async () => {
    await hide(moderator, target);

    await expectRefusal(() =>
      moderator.unhideTarget({ ...targetRefOf(target), revision: 1, decisionCount: 1 }),
    );
  });
});

test("a hidden camp is not unhidden with details that the supervisor has not seen", async () => {
  const moderator = await supervisor();
  await hide(moderator, camp);
  await editCamp(owner, camp, { name: "Another owner's name" });

  const seen = { ...targetRefOf(camp), revision: camp.revision, decisionCount: 1 };
  await expectRefusal(() => moderator.direct.unhideTarget(seen));
});

describe("an account whose suspension was lifted", () => {
  let moderator;

  beforeEach(async () => {
    moderator = await supervisor();
    await suspend(moderator, owner);
    await lift(moderator, owner);
  });

  test("is not suspended by a late Suspend", () =>
    expectRefusal(() =>
      moderator.suspendAccount({ userId: owner.uid, reason: "Fraud", decisionCount: 0 }),
    ));

  test("and that was suspended again is not freed by a late Lift", async () => {
    await suspend(moderator, owner);

    await expectRefusal(() => moderator.liftSuspension({ userId: owner.uid, decisionCount: 1 }));
  });
});
