import { cardOf, NO_RATING, type Camp, type Review, targetRefOf } from "@mashta/domain";
import { clearEmulators } from "../helpers/emulators";
import {
  complaintAbout,
  COMPLETE,
  editOf,
  NAME_ONLY,
  publishedCamp,
  reviewBy,
} from "./helpers/content";
import { addReportsOn, storedCamp, storedCard, storedIn, storedReview } from "./helpers/database";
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

  test("of one's own camp or review is refused", async () => {
    expect(await outcomeOf(owner.reportTarget(complaintAbout(camp)))).toBe("ownContent");
    expect(await outcomeOf(author.reportTarget(complaintAbout(review)))).toBe("ownContent");
  });

  test("of the reply under one's own review is taken", async () => {
    await owner.saveReply({ reviewId: review.id, reply: "An insult" });

    expect(await outcomeOf(author.reportTarget(complaintAbout(review)))).toBe("accepted");
  });

  describe("that was dismissed", () => {
    beforeEach(async () => {
      await owner.direct.reportTarget(complaintAbout(review));
      await moderator.dismissReports(targetRefOf(review));
    });

    test("is closed, and leaves the review as it was", async () => {
      expect(await storedIn("reports")).toMatchObject([{ open: false }]);
      expect(await storedReview(review)).toEqual(review);
    });

    test("is not opened by sending it again", async () => {
      await owner.reportTarget(complaintAbout(review));

      expect(await storedIn("reports")).toMatchObject([{ open: false }]);
    });

    test("can be made anew once the review has changed", async () => {
      await reviewBy(author, camp, 1);

      await owner.reportTarget(complaintAbout(review, "Worse now"));

      expect(await storedIn("reports")).toMatchObject([{ open: true, reason: "Worse now" }]);
    });
  });
});

describe("a hidden review", () => {
  const HIDDEN = { status: "hidden", hiddenReason: "Insults" };

  beforeEach(() => moderator.hideTarget(complaintAbout(review, "Insults")));

  test("says why it is hidden, and is out of the rating", async () => {
    expect(await storedReview(review)).toEqual({ ...review, ...HIDDEN });
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("is not subtracted again when hidden for another reason", async () => {
    await moderator.hideTarget(complaintAbout(review, "Spam"));

    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("stays hidden when edited", async () => {
    expect(await reviewBy(author, camp, 1)).toMatchObject(HIDDEN);
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("stays hidden when deleted and written again", async () => {
    await author.deleteReview({ campId: camp.id });

    expect(await reviewBy(author, camp, 1)).toMatchObject(HIDDEN);
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("counts once again, however often it is unhidden", async () => {
    await moderator.unhideTarget(targetRefOf(review));
    await moderator.unhideTarget(targetRefOf(review));

    expect(await storedReview(review)).toEqual(review);
    expect(await storedCard(camp)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  });
});

describe("a hidden camp", () => {
  beforeEach(() => moderator.hideTarget(complaintAbout(camp, "Not a real camp")));

  test("says why it is hidden, and is out of the directory", async () => {
    expect(await storedCamp(camp)).toMatchObject({ hiddenReason: "Not a real camp" });
    expect(await storedCard(camp)).toBeUndefined();
  });

  test("stays hidden when edited", async () => {
    expect(await owner.saveCamp(editOf(camp, COMPLETE))).toMatchObject({ status: "hidden" });
  });

  test("is listed again when unhidden", async () => {
    await moderator.unhideTarget(targetRefOf(camp));

    expect(await storedCard(camp)).toEqual({ ...cardOf(camp), ratingSum: 4, ratingCount: 1 });
  });

  test("is unhidden as a draft if it has lost a required field", async () => {
    await owner.direct.saveCamp(editOf(camp, NAME_ONLY));

    await moderator.unhideTarget(targetRefOf(camp));

    expect(await storedCamp(camp)).toMatchObject({ status: "draft", hiddenReason: null });
  });
});

test.each([
  ["hiding", () => moderator.hideTarget(complaintAbout(review))],
  ["dismissing", () => moderator.dismissReports(targetRefOf(review))],
])("%s closes 600 reports and takes the review out of the queue", async (_, decide) => {
  await addReportsOn(review, 600);

  await decide();

  expect((await storedIn("reports")).filter((report) => !report.open)).toHaveLength(600);
  expect(await storedReview(review)).toMatchObject({ reported: false });
});

test("a supervisor removes an owner's reply", async () => {
  await owner.direct.saveReply({ reviewId: review.id, reply: "Liar" });

  await moderator.deleteReply({ reviewId: review.id });

  expect(await storedReview(review)).toMatchObject({ reply: null });
});

test("each decision is recorded once, with who made it and when", async () => {
  await owner.direct.saveReply({ reviewId: review.id, reply: "Liar" });
  await owner.direct.reportTarget(complaintAbout(review));
  const startedAt = Date.now();

  for (const decide of [
    () => moderator.dismissReports(targetRefOf(review)),
    () => moderator.hideTarget(complaintAbout(review, "Insults")),
    () => moderator.unhideTarget(targetRefOf(review)),
    () => moderator.deleteReply({ reviewId: review.id }),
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
    { ...made, action: "removeReply" },
  ]);
  expect(decisions[0].createdAt).toBeGreaterThanOrEqual(startedAt);
});
