import { fillIn, tap } from "../helpers/actions";
import { openAs, openAsGuest, openCamp, see, seeInOrder } from "../helpers/steps";
import {
  camper,
  hide,
  manager,
  publishedCamp,
  report,
  reviewBy,
  storedIn,
  supervisor,
} from "../helpers/world";

let owner, author, camp, review;

beforeEach(async () => {
  owner = await manager();
  author = await camper("An author");
  camp = await publishedCamp(owner);
  review = await reviewBy(author, camp);
});

async function openModeration() {
  await openAs(await supervisor());
  await tap("Moderation");
}

test("a guest who wants to report is asked to sign in", async () => {
  await openAsGuest();
  await openCamp();

  await tap("Report this camp");

  await see("Sign in to send a report.");
});

test("a camper reports a review with a reason", async () => {
  await openAs(await camper());
  await openCamp();

  await tap("Options for the review by An author");
  await tap("Report this review");
  await tap("Advertising or spam");
  await tap("Send report");

  await see("Thank you. A supervisor will look at it.");
  expect(await storedIn("reports")).toMatchObject([
    { targetId: review.id, reason: "Advertising or spam" },
  ]);
});

test("Moderation shows a reported review with its count and newest reasons", async () => {
  for (const number of [1, 2, 3, 4, 5, 6]) await report(review, `Reason ${number}`);

  await openModeration();

  await see("Quiet");
  await see("6 reports");
  await seeInOrder(/^Reason/, ["Reason 6", "Reason 5", "Reason 4", "Reason 3", "Reason 2"]);
});

test("hiding a reported review takes its stars off the camp's card", async () => {
  await report(review, "Rude");
  await openModeration();

  await tap("Hide");
  await fillIn("Reason", "Insults the owner");
  await tap("Hide this review");

  await see("No reports waiting");
  await tap("Back");
  await see("—");
});

test("dismissing clears the queue and leaves the camp published", async () => {
  await report(camp, "Closed");
  await openModeration();
  await tap("Camps", "radio");

  await tap("Dismiss");

  await see("No reports waiting");
  expect(await storedIn("camps")).toMatchObject([{ status: "published", reported: false }]);
});

test("a supervisor hides a camp from its own page", async () => {
  await openAs(await supervisor());
  await openCamp();

  await tap("Hide camp");
  await fillIn("Reason", "False photos");
  await tap("Hide this camp");

  await see("Hidden by a supervisor: False photos");
  await tap("Back");
  await see("No camps yet");
});

test("unhiding puts a camp back in the list", async () => {
  await hide(camp);
  await openModeration();
  await tap("Hidden", "tab");
  await tap("Camps", "radio");

  await tap("Unhide");

  await see("Nothing is hidden");
  await tap("Back");
  await see("Sidra Camp");
});

test("an owner sees that their camp is hidden, and why", async () => {
  await hide(camp, "False photos");
  await openAs(owner);

  await tap("My camps");

  await see("Hidden by a supervisor: False photos");
});

test("an author sees that their review is hidden, and why", async () => {
  await hide(review, "Insults the owner");
  await openAs(author);

  await openCamp();

  await see("Hidden by a supervisor: Insults the owner");
});
