import { screen } from "@testing-library/react-native";
import { fetchReviews } from "../../apps/mobile/src/api/reviewsApi";
import { fillIn, tap } from "../helpers/actions";
import { openAs, openAsGuest, openCamp, see, seeInOrder, seeNo } from "../helpers/steps";
import { camper, manager, overwrite, publishedCamp, reviewBy, storedIn } from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

test("a review needs stars", async () => {
  await openAs(await camper());
  await openCamp();
  await tap("Write review");

  await tap("Save");

  await see("Choose from 1 to 5 stars.");
  expect(await storedIn("reviews")).toEqual([]);
});

test("a new review comes first, and changes the camp's card", async () => {
  await reviewBy(await camper(), camp, { stars: 5, comment: "Older visit" });
  await openAs(await camper());
  await openCamp();

  await tap("Write review");
  await tap("4 stars", "radio");
  await fillIn("Comment (optional)", "Newer visit");
  await tap("Save");

  await seeInOrder(/visit$/, ["Newer visit", "Older visit"]);
  await tap("Back");
  await see("4.5 (2)");
});

test("deleting a camp's only review brings — back", async () => {
  const author = await camper();
  await reviewBy(author, camp);
  await openAs(author);
  await openCamp();
  await tap("Write review");

  await tap("Delete review");
  await tap("Delete");

  await see("—");
  await seeNo("Quiet");
});

test("reviews come 20 at a time", async () => {
  const review = await reviewBy(await camper(), camp);
  for (let age = 1; age <= 20; age++) {
    const id = `${review.id}${age}`;
    await overwrite(`reviews/${id}`, {
      ...review,
      id,
      comment: `Older by ${age}`,
      createdAt: review.createdAt - age,
    });
  }

  const first = await fetchReviews(owner, camp.id, null);
  const second = await fetchReviews(owner, camp.id, first.next);

  expect(first.items).toHaveLength(20);
  expect(second).toMatchObject({ items: [{ comment: "Older by 20" }], next: null });
});

test("the rating bars say how many gave each number of stars", async () => {
  for (const stars of [5, 5, 3]) await reviewBy(await camper(), camp, { stars });
  await openAsGuest();

  await openCamp();

  expect(screen.getByLabelText("5 stars · 2 reviews")).toBeOnTheScreen();
  expect(screen.getByLabelText("3 stars · 1 review")).toBeOnTheScreen();
});

test("an owner is not offered to review their own camp", async () => {
  await openAs(owner);

  await openCamp();

  await seeNo(/Write review|Sign in to review/);
});

test("an owner replies under a review", async () => {
  await reviewBy(await camper(), camp);
  await openAs(owner);
  await openCamp();

  await tap("Options for the review by A camper");
  await tap("Reply");
  await fillIn("Your reply", "Come again");
  await tap("Save");

  await see("Come again");
});

test("an owner deletes their reply", async () => {
  const review = await reviewBy(await camper(), camp);
  await overwrite(`reviews/${review.id}`, { reply: "Come again" });
  await openAs(owner);
  await openCamp();

  await tap("Options for the review by A camper");
  await tap("Delete reply");
  await tap("Delete");

  await seeNo("Come again");
});

test("a blocked reviewer's reviews go, and come back on unblocking", async () => {
  await reviewBy(await camper("A grumbler"), camp, { comment: "Too much sand" });
  await openAs(await camper());
  await openCamp();

  await tap("Options for the review by A grumbler");
  await tap("Block this reviewer");
  await tap("Block");
  await seeNo("Too much sand");

  await tap("Back");
  await tap("Profile");
  await tap("Blocked people");
  await tap("Unblock");
  await see("You have blocked nobody");
  await tap("Back");
  await tap("Back");
  await openCamp();
  await see("Too much sand");
});
