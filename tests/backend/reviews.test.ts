import { formatAverage, NO_RATING, reviewSchema, type Camp } from "@mashta/domain";
import { clearEmulators } from "../helpers/emulators";
import { editOf, NAME_ONLY, publishedCamp, reviewBy } from "./helpers/content";
import {
  addReportsOn,
  overwrite,
  storedCamp,
  storedCard,
  storedIn,
  storedReview,
  tracesOf,
} from "./helpers/database";
import { camper, manager, outcomeOf, type Person } from "./helpers/people";

let owner: Person;
let author: Person;
let camp: Camp;

beforeEach(async () => {
  await clearEmulators();
  [owner, author] = await Promise.all([manager(), camper()]);
  camp = await publishedCamp(owner);
});

const giving = (stars: number) => ({ campId: camp.id, stars, comment: "Clean tents" });

describe("saving a review", () => {
  test("counts its stars on the camp and on its card", async () => {
    const saved = await author.saveReview(giving(4));

    expect(saved.camp).toMatchObject({ ratingSum: 4, ratingCount: 1, starCounts: [0, 0, 0, 1, 0] });
    expect(await storedCard(camp)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
    expect(await storedIn("reviews")).toEqual([reviewSchema.parse(saved.review)]);
  });

  test("a second time edits the first", async () => {
    const { id, createdAt } = await reviewBy(author, camp, 4);

    const saved = await author.saveReview(giving(2));

    expect(saved.camp).toMatchObject({ ratingSum: 2, ratingCount: 1, starCounts: [0, 1, 0, 0, 0] });
    expect(await storedIn("reviews")).toMatchObject([{ id, createdAt, stars: 2 }]);
  });

  test("signs it with the author's name of that moment", async () => {
    await reviewBy(author, camp);
    await overwrite(`users/${author.uid}`, { displayName: "A new name" });

    expect((await author.saveReview(giving(4))).review.authorName).toBe("A new name");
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

  test("brings the dash back when it was the only one", async () => {
    const answer = await author.deleteReview({ campId: camp.id });

    expect([answer, await storedCard(camp)].map(formatAverage)).toEqual(["—", "—"]);
  });

  test("twice subtracts it once", async () => {
    await author.deleteReview({ campId: camp.id });

    expect(await author.deleteReview({ campId: camp.id })).toMatchObject(NO_RATING);
  });

  test("leaves other people's reviews alone", async () => {
    await owner.deleteReview({ campId: camp.id });

    expect(await storedReview(review)).toEqual(review);
  });

  test("works on a camp that has become a draft, without showing the draft", async () => {
    await owner.direct.saveCamp(editOf(camp, NAME_ONLY));

    expect(await author.deleteReview({ campId: camp.id })).toBeNull();
    expect(await storedCamp(camp)).toMatchObject(NO_RATING);
  });

  test("takes its reports along, however many they are", async () => {
    await addReportsOn(review, 650);

    await author.deleteReview({ campId: camp.id });

    expect(await tracesOf(review.id)).toEqual([]);
  });
});

describe("the owner's reply", () => {
  let review;

  beforeEach(async () => {
    review = await reviewBy(author, camp);
    await owner.saveReply({ reviewId: review.id, reply: "Thank you" });
  });

  test("is replaced by the next", async () => {
    await owner.saveReply({ reviewId: review.id, reply: "Welcome back" });

    expect(await storedReview(review)).toEqual({ ...review, reply: "Welcome back" });
  });

  test("stays when the review is edited", async () => {
    expect((await author.saveReview(giving(1))).review.reply).toBe("Thank you");
  });

  test("is deleted by the owner with no decision on record", async () => {
    await owner.deleteReply({ reviewId: review.id });

    expect(await storedReview(review)).toEqual(review);
    expect(await storedIn("decisions")).toEqual([]);
  });
});
