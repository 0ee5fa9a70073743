import {
  formatAverage,
  isEdited,
  isEditedSinceReply,
  NO_RATING,
  reviewSchema,
  type Camp,
} from "@mashta/domain";
import { clearEmulators } from "../helpers/emulators";
import { editOf, NAME_ONLY, publishedCamp, replyTo, reviewBy } from "./helpers/content";
import { overwrite, storedCamp, storedCard, storedIn, storedReview } from "./helpers/database";
import { camper, manager, outcomeOf, type Person } from "./helpers/people";

let owner: Person;
let author: Person;
let camp: Camp;

beforeEach(async () => {
  await clearEmulators();
  [owner, author] = await Promise.all([manager(), camper()]);
  camp = await publishedCamp(owner);
});

const giving = (stars: number, revision = 0) => ({
  campId: camp.id,
  revision,
  stars,
  comment: "Quiet",
});

describe("saving a review", () => {
  test("counts its stars on the camp and on its card", async () => {
    const saved = await author.saveReview(giving(4));

    expect(saved.camp).toMatchObject({ ratingSum: 4, ratingCount: 1, starCounts: [0, 0, 0, 1, 0] });
    expect(await storedCard(camp)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
    expect(await storedIn("reviews")).toEqual([reviewSchema.parse(saved.review)]);
  });

  test("a second time edits the first", async () => {
    const { id, createdAt } = await reviewBy(author, camp, 4);

    const saved = await author.saveReview(giving(2, 1));

    expect(saved.camp).toMatchObject({ ratingSum: 2, ratingCount: 1, starCounts: [0, 1, 0, 0, 0] });
    expect(await storedIn("reviews")).toMatchObject([{ id, createdAt, stars: 2 }]);
  });

  test("with other stars marks it as edited", async () => {
    await reviewBy(author, camp, 5);

    expect(isEdited(await reviewBy(author, camp, 1))).toBe(true);
  });

  test("with nothing changed does not mark it as edited", async () => {
    await reviewBy(author, camp, 5);

    expect(isEdited(await reviewBy(author, camp, 5))).toBe(false);
  });

  test("signs it with the author's name of that moment", async () => {
    await reviewBy(author, camp);
    await overwrite(`users/${author.uid}`, { displayName: "A new name" });

    expect((await author.saveReview(giving(4, 1))).review.authorName).toBe("A new name");
  });

  test("is open to another manager", async () => {
    expect(await outcomeOf((await manager()).saveReview(giving(5)))).toBe("accepted");
  });

  test("is refused to the camp's owner", async () => {
    expect(await outcomeOf(owner.saveReview(giving(5)))).toBe("ownCamp");
  });
});

describe("deleting a review", () => {
  let review;

  beforeEach(async () => {
    review = await reviewBy(author, camp);
  });

  test("leaves the camp with no average when it was the only one", async () => {
    const response = await author.deleteReview({ campId: camp.id, revision: 1 });

    expect([response, await storedCard(camp)].map(formatAverage)).toEqual(["—", "—"]);
  });

  test("twice subtracts it once", async () => {
    await author.deleteReview({ campId: camp.id, revision: 1 });

    expect(await author.deleteReview({ campId: camp.id, revision: 1 })).toMatchObject(NO_RATING);
  });

  test("leaves other people's reviews alone", async () => {
    await owner.deleteReview({ campId: camp.id, revision: 1 });

    expect(await storedReview(review)).toEqual(review);
  });

  test("works on a camp that has become a draft, without showing the draft", async () => {
    await owner.direct.saveCamp(editOf(camp, NAME_ONLY));

    expect(await author.deleteReview({ campId: camp.id, revision: 1 })).toBeNull();
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });
});

describe("the owner's reply", () => {
  let review;

  beforeEach(async () => {
    review = await replyTo(owner, await reviewBy(author, camp), "Thank you");
  });

  test("is replaced by the next", async () => {
    await owner.saveReply({ reviewId: review.id, revision: 1, reply: "Welcome back" });

    expect(await storedReview(review)).toMatchObject({ reply: "Welcome back", replyRevision: 2 });
  });

  test("does not count as an edit of the review", () => {
    expect(review).toMatchObject({ revision: 1, updatedAt: review.createdAt });
  });

  test("stays when the review is edited", async () => {
    const edited = await reviewBy(author, camp, 1);

    expect(edited.reply).toBe("Thank you");
  });

  test("is known to be older than an edit that follows it", async () => {
    const edited = await reviewBy(author, camp, 1);

    expect([review, edited].map(isEditedSinceReply)).toEqual([false, true]);
  });

  test("is deleted by the owner with no decision on record", async () => {
    await owner.deleteReply({ reviewId: review.id, revision: 1 });

    expect(await storedReview(review)).toMatchObject({ reply: null });
    expect(await storedIn("decisions")).toEqual([]);
  });
});
