import { NO_RATING, replyRefOf, targetRefOf, type Camp, type Review } from "@mashta/domain";
import { setSupervisor } from "../../backend/src/accounts/setSupervisor";
import { clearEmulators } from "../helpers/emulators";
import {
  complaintAbout,
  COMPLETE,
  deleteReplyTo,
  deleteReviewBy,
  dismissalOf,
  editCamp,
  editOf,
  NAME_ONLY,
  publishedCamp,
  replyTo,
  reviewBy,
  setPaused,
} from "./helpers/content";
import { addReportsOn, storedCamp, storedCard, storedIn, storedReview } from "./helpers/database";
import { hide, suspend, unhide } from "./helpers/decisions";
import { camper, manager, outcomeOf, supervisor, type Person } from "./helpers/people";

let owner: Person;
let author: Person;
let moderator: Person;
let camp: Camp;
let review: Review;

beforeEach(async () => {
  await clearEmulators();
  [owner, author, moderator] = await Promise.all([manager(), camper(), supervisor()]);
  camp = await publishedCamp(owner);
  review = await reviewBy(author, camp, 4);
});

describe("a report", () => {
  test("marks a review, without hiding it or saying who reported it", async () => {
    await owner.reportTarget(complaintAbout(review, "Never came"));

    expect(await storedReview(review)).toEqual({ ...review, reported: true });
    expect(await storedIn("reports")).toMatchObject([
      { ...targetRefOf(review), reporterId: owner.uid, reason: "Never came", open: true },
    ]);
  });

  test("marks a camp and leaves it published", async () => {
    await author.reportTarget(complaintAbout(camp));

    expect(await storedCamp(camp)).toMatchObject({ reported: true, status: "published" });
  });

  test("of one's own camp is refused", async () => {
    expect(await outcomeOf(owner.reportTarget(complaintAbout(camp)))).toBe("ownContent");
  });

  test("of one's own review is refused", async () => {
    expect(await outcomeOf(author.reportTarget(complaintAbout(review)))).toBe("ownContent");
  });

  test("adds its reason to the same person's open report", async () => {
    await owner.direct.reportTarget(complaintAbout(review, "Fraud"));

    await owner.reportTarget(complaintAbout(review, "Duplicate"));

    expect(await storedIn("reports")).toMatchObject([
      { reason: "Duplicate", otherReasons: ["Fraud"] },
    ]);
  });

  test("keeps only one person's last five reasons", async () => {
    for (const reason of "abcdef") await owner.direct.reportTarget(complaintAbout(review, reason));

    expect(await storedIn("reports")).toMatchObject([{ reason: "f", otherReasons: [..."edcb"] }]);
  });

  test("stays open when the review is deleted and written again", async () => {
    await owner.direct.reportTarget(complaintAbout(review));
    await deleteReviewBy(author, camp);

    expect(await reviewBy(author, camp)).toMatchObject({ reported: true });
    expect(await storedIn("reports")).toMatchObject([{ open: true }]);
  });

  test("stays open when the camp is paused and resumed", async () => {
    await author.direct.reportTarget(complaintAbout(camp));
    await setPaused(owner, camp, true);

    expect(await setPaused(owner, camp, false)).toMatchObject({ reported: true });
    expect(await storedIn("reports")).toMatchObject([{ open: true }]);
  });

  test("stays open when the camp loses a required field and gets it back", async () => {
    await author.direct.reportTarget(complaintAbout(camp));
    await editCamp(owner, camp, { phone: "" });

    expect(await editCamp(owner, camp, COMPLETE)).toMatchObject({ reported: true });
  });

  test("is not dismissed by a supervisor who read the card before it arrived", async () => {
    await owner.direct.reportTarget(complaintAbout(review));
    const [{ createdAt }] = await storedIn("reports");
    await (await camper()).direct.reportTarget(complaintAbout(review, "Fraud"));

    const dismissal = moderator.dismissReports({ ...targetRefOf(review), newestSeenAt: createdAt });

    expect(await outcomeOf(dismissal)).toBe("staleRevision");
    expect(await storedIn("reports")).toMatchObject([{ open: true }, { open: true }]);
  });

  describe("that was dismissed", () => {
    beforeEach(async () => {
      await owner.direct.reportTarget(complaintAbout(review));
      await moderator.dismissReports(dismissalOf(targetRefOf(review)));
    });

    test("is closed, and leaves the review as it was", async () => {
      expect(await storedIn("reports")).toMatchObject([{ open: false }]);
      expect(await storedReview(review)).toEqual(review);
    });

    test("reaches Moderation when the same person reports again", async () => {
      await owner.reportTarget(complaintAbout(review));

      expect(await storedIn("reports")).toMatchObject([{ open: true }]);
      expect(await storedReview(review)).toMatchObject({ reported: true });
    });
  });
});

describe("a report of a reply", () => {
  const complaint = () => ({ ...replyRefOf(review), reason: "An insult" });

  beforeEach(async () => {
    await replyTo(owner, review, "Liar");
    await author.reportTarget(complaint());
  });

  test("marks the reply and not the review", async () => {
    expect(await storedReview(review)).toMatchObject({ replyReported: true, reported: false });
  });

  test("is refused to the owner who wrote it", async () => {
    expect(await outcomeOf(owner.reportTarget(complaint()))).toBe("ownContent");
  });

  test("is refused once the reply is deleted", async () => {
    await deleteReplyTo(owner, review);

    expect(await outcomeOf(author.reportTarget(complaint()))).toBe("reviewGone");
  });

  test("is closed when a supervisor removes the reply, and the review stays visible", async () => {
    await moderator.removeReply({ reviewId: review.id, revision: 1 });

    const removed = { reply: null, replyReported: false };
    expect(await storedReview(review)).toMatchObject({ ...removed, status: "visible" });
    expect(await storedIn("reports")).toMatchObject([{ open: false }]);
  });

  test("stays open when the reply is deleted and written again", async () => {
    await deleteReplyTo(owner, review);

    expect(await replyTo(owner, review, "Liar")).toMatchObject({ replyReported: true });
  });

  test("stays open when the same person's report of the review is dismissed", async () => {
    const reader = await camper();
    await reader.direct.reportTarget(complaint());
    await reader.direct.reportTarget(complaintAbout(review));

    await moderator.dismissReports(dismissalOf(targetRefOf(review)));

    const open = (await storedIn("reports")).filter((report) => report.open);
    expect(open).toMatchObject([{ targetKind: "reply" }, { targetKind: "reply" }]);
  });
});

describe("a hidden review", () => {
  const HIDDEN = { status: "hidden", hiddenBy: "supervisor", hiddenReason: "Insults" };

  beforeEach(() => hide(moderator, review, "Insults"));

  test("says why it is hidden, and is out of the rating", async () => {
    expect(await storedReview(review)).toEqual({ ...review, ...HIDDEN });
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("is not subtracted again when hidden for another reason", async () => {
    await hide(moderator, review, "Spam");

    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("stays hidden when edited", async () => {
    expect(await reviewBy(author, camp, 1)).toMatchObject(HIDDEN);
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("stays hidden when deleted and written again", async () => {
    await deleteReviewBy(author, camp);

    expect(await reviewBy(author, camp, 1)).toMatchObject(HIDDEN);
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("is added back to the rating only once when unhidden twice", async () => {
    await unhide(moderator, review);
    await unhide(moderator, review);

    expect(await storedReview(review)).toEqual(review);
    expect(await storedCard(camp)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  });
});

describe("a hidden camp", () => {
  beforeEach(() => hide(moderator, camp, "Not a real camp"));

  test("says why it is hidden, and is out of the directory", async () => {
    expect(await storedCamp(camp)).toMatchObject({ hiddenReason: "Not a real camp" });
    expect(await storedCard(camp)).toBeUndefined();
  });

  test("stays hidden when edited", async () => {
    expect(await owner.saveCamp(editOf(camp, COMPLETE))).toMatchObject({ status: "hidden" });
  });

  test("stays hidden when paused and resumed", async () => {
    await setPaused(owner, camp, true);

    expect(await setPaused(owner, camp, false)).toMatchObject({ hiddenBy: "supervisor" });
  });

  test("is unhidden as a draft if it is paused", async () => {
    await setPaused(owner, camp, true);

    await unhide(moderator, camp);

    expect(await storedCamp(camp)).toMatchObject({ status: "draft", paused: true });
  });

  test("is listed again when unhidden", async () => {
    await unhide(moderator, camp);

    expect(await storedCard(camp)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  });

  test("is unhidden as a draft if it has lost a required field", async () => {
    await owner.direct.saveCamp(editOf(camp, NAME_ONLY));

    await unhide(moderator, camp);

    expect(await storedCamp(camp)).toMatchObject({ status: "draft", hiddenReason: null });
  });
});

test.each([
  ["hiding", () => hide(moderator, review)],
  ["dismissing", () => moderator.dismissReports(dismissalOf(targetRefOf(review)))],
])("%s closes 600 reports and takes the review out of the queue", async (_, decide) => {
  await addReportsOn(review, 600);

  await decide();

  expect((await storedIn("reports")).filter((report) => !report.open)).toHaveLength(600);
  expect(await storedReview(review)).toMatchObject({ reported: false });
});

describe("a supervisor who owns the camp", () => {
  beforeEach(() => setSupervisor(owner.email, true));

  test.each([
    ["hide a review of it", () => hide(owner, review)],
    ["unhide it", () => unhide(owner, camp)],
    ["approve it", () => owner.direct.approveCamp({ campId: camp.id, revision: 1 })],
    ["dismiss its reports", () => owner.dismissReports(dismissalOf(targetRefOf(camp)))],
    [
      "dismiss the reports of their reply",
      () => owner.dismissReports(dismissalOf(replyRefOf(review))),
    ],
    ["suspend its reviewer", () => suspend(owner, author)],
  ])("cannot %s", async (_, decide) => {
    expect(await outcomeOf(decide())).toBe("ownContentDecision");
  });
});

test("a supervisor cannot unhide their own review", async () => {
  await hide(moderator, review);
  await setSupervisor(author.email, true);

  expect(await outcomeOf(unhide(author, review))).toBe("ownContentDecision");
});

test("a supervisor learns an owner's name and standing, and nothing private", async () => {
  await hide(moderator, camp);

  expect(await moderator.describeAccounts({ userIds: [owner.uid, "deleted"] })).toEqual([
    {
      id: owner.uid,
      displayName: "A manager",
      role: "manager",
      suspended: false,
      hiddenCampCount: 1,
      createdAt: expect.any(Number),
    },
  ]);
});

test("each decision is recorded once, with who made it and when", async () => {
  await replyTo(owner, review, "Liar");
  await owner.direct.reportTarget(complaintAbout(review));
  const startedAt = Date.now();

  for (const decide of [
    () => moderator.dismissReports(dismissalOf(targetRefOf(review))),
    () => hide(moderator, review, "Insults"),
    () => unhide(moderator, review),
    () => moderator.removeReply({ reviewId: review.id, revision: 1 }),
  ]) {
    await decide();
    await decide();
  }

  const decisions = (await storedIn("decisions")).sort((a, b) => a.createdAt - b.createdAt);
  const made = { ...targetRefOf(review), supervisorId: moderator.uid };
  expect(decisions).toMatchObject([
    { ...made, action: "dismiss" },
    { ...made, action: "hide", reason: "Insults" },
    { ...made, action: "unhide" },
    { ...made, action: "removeReply", targetKind: "reply" },
  ]);
  expect(decisions[0].createdAt).toBeGreaterThanOrEqual(startedAt);
});
