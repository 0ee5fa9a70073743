import { campFormOf } from "@mashta/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, signIn, tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { phone } from "../helpers/device/phone";
import { holdRequest, loseResponse, skipSeconds } from "../helpers/interruptions";
import { addPhotos } from "../helpers/photoSteps";
import { openAs, openEditorAs, see, seeNo, signOut, valueOf } from "../helpers/steps";
import {
  camper,
  draftCamp,
  editCamp,
  hide,
  manager,
  overwrite,
  photoOf,
  publishedCamp,
  replyTo,
  reviewBy,
  setCampPaused,
  storedIn,
} from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner, {
    weekendPriceSar: "700",
    capacity: "40",
    facilities: ["kitchen"],
    description: "Calm",
  });
});

async function openMyCamps() {
  await openAs(owner);
  await tap("My camps");
}

async function choose(option: string) {
  await tap("Options for Sidra Camp");
  await tap(option);
}

describe("a card", () => {
  test("it gives both prices with their days", async () => {
    await openMyCamps();

    const card = await screen.findByRole("button", { name: /^Sidra Camp/ });
    expect(card).toHaveTextContent(/350.*Weekdays.*700.*Thu and Fri/);
  });

  test("it shows how many photos are uploaded, until all of them are", async () => {
    await photoOf(owner, camp);
    await openEditorAs(owner);
    const upload = holdRequest("reserveCampPhoto");
    await addPhotos(await plainPhoto(), await plainPhoto());
    await see("Edit camp");

    await tap("Back");

    await see("Photos uploaded: 1 of 3");
    await upload.release();
    await seeNo(/Photos uploaded/);
  });

  test("it offers to finish an interrupted deletion", async () => {
    await overwrite(`camps/${camp.id}`, { deleting: true });
    await openMyCamps();

    await tap("Finish deleting");

    await see("You have no camps yet");
    expect(await storedIn("camps")).toEqual([]);
  });

  test("after 90 days, one tap confirms the details", async () => {
    await overwrite(`camps/${camp.id}`, { updatedAt: Date.now() - 91 * 24 * 60 * 60_000 });
    await openMyCamps();

    await tap("Confirm the details still hold");

    await seeNo("Confirm the details still hold");
    const [{ updatedAt }] = await storedIn("camps");
    expect(updatedAt).toBeGreaterThan(camp.updatedAt);
  });
});

describe("the options", () => {
  test("View opens the camp's page", async () => {
    await openMyCamps();

    await choose("View");

    await see("Directions");
  });

  test("Reviews opens the camp's reviews", async () => {
    await reviewBy(await camper(), camp, { comment: "Lovely" });
    await openMyCamps();

    await choose("Reviews");

    await see("Lovely");
  });

  test("Share sends the camp to the share sheet", async () => {
    await openMyCamps();

    await choose("Share");

    await waitFor(() => expect(phone.sharedTexts).toEqual([expect.stringContaining("Sidra Camp")]));
  });

  test("a draft can be neither shared nor paused", async () => {
    await draftCamp(owner, { name: "Draft Camp" });
    await openMyCamps();

    await tap("Options for Draft Camp");

    await see("Copy camp");
    await seeNo(/^(Share|Pause listing)$/);
  });

  test("Copy camp publishes a second camp with everything but the name and photos", async () => {
    await photoOf(owner, camp);
    await openMyCamps();
    await choose("Copy camp");
    expect(await valueOf("Camp name")).toBe("");
    await see("Publish");

    await fillIn("Camp name", "Second Camp");
    await tap("Publish");

    await see("Your camp is published");
    const copy = (await storedIn("camps")).find(({ campNumber }) => campNumber === 2);
    expect(campFormOf(copy)).toEqual({ ...campFormOf(camp), name: "Second Camp" });
    expect(copy.photoKeys).toEqual([]);
  });

  test("a copy that is kept for later keeps the copied details", async () => {
    await openMyCamps();
    await choose("Copy camp");
    await fillIn("Camp name", "Second Camp");
    await tap("Back");
    await tap("Keep for later");

    await tap(/^Second Camp/);

    expect(await valueOf("Description")).toBe("Calm");
  });
});

describe("pausing", () => {
  test("a paused camp leaves the list", async () => {
    await openMyCamps();

    await choose("Pause listing");
    await see(/It keeps its number, photos and reviews/);
    await tap("Pause listing");

    await see("Paused");
    await tap("Back");
    await see("No camps yet");
  });

  test("a paused camp's page tells its owner that it is paused", async () => {
    await setCampPaused(owner, camp, true);
    await openMyCamps();

    await choose("View");

    await see("This listing is paused. Only you can see it.");
  });

  test("one tap resumes a paused camp", async () => {
    await setCampPaused(owner, camp, true);
    await openMyCamps();

    await tap("Resume listing");

    await see("Published");
    await tap("Back");
    await see("Sidra Camp");
  });

  test("after a lost response, Retry finds that the camp is paused", async () => {
    await openMyCamps();
    await choose("Pause listing");
    await loseResponse("setCampPaused", () => tap("Pause listing"));

    await tap("Retry");

    await see("The listing is paused");
  });

  test("a camp that was edited from another phone is paused at the second try", async () => {
    await openMyCamps();
    await choose("Pause listing");
    await editCamp(owner, camp, { priceSar: "900" });
    await tap("Pause listing");
    await see(/This has changed since you opened it/);

    await tap("Pause listing");

    await see("The listing is paused");
  });
});

describe("new reviews", () => {
  const seeCardBadge = (name: string) => screen.findByRole("button", { name });

  async function readNewReview() {
    await tap("1 new review");
    await see("Quiet");
    await tap("Back");
    await see("Add camp");
  }

  async function comeBackLater() {
    await skipSeconds(61);
    await leaveAndReturn();
  }

  let review;

  beforeEach(async () => {
    review = await reviewBy(await camper(), camp, { comment: "Quiet" });
  });

  test("the My camps button counts those of all the owner's camps", async () => {
    await reviewBy(await camper(), await publishedCamp(owner, { name: "Second Camp" }));

    await openAs(owner);

    await screen.findByRole("button", { name: "My camps", value: { text: "2 new reviews" } });
  });

  test("a reply takes three taps from My camps", async () => {
    await openMyCamps();

    await tap("1 new review");
    await tap(/^Reply/);
    await fillIn("Your reply", "Thank you");
    await tap("Save");

    await see("Your reply is saved");
    expect(await storedIn("reviews")).toMatchObject([{ reply: "Thank you" }]);
  });

  test("the badge goes once the reviews are read", async () => {
    await openMyCamps();

    await readNewReview();

    await seeNo("New reviews");
  });

  test("a review that was answered from another phone is not new", async () => {
    await replyTo(owner, await reviewBy(await camper(), camp), "Thank you");

    await openMyCamps();

    await seeCardBadge("1 new review");
  });

  test("a review is noticed although another has gone and the total is the same", async () => {
    await openMyCamps();
    await readNewReview();
    await hide(review);
    await reviewBy(await camper(), camp, { comment: "Windy" });

    await comeBackLater();

    await tap("1 new review");
    await see("Windy");
  });

  test("what an owner has read is remembered after signing out", async () => {
    await openMyCamps();
    await readNewReview();
    await tap("Back");
    await signOut();
    await reviewBy(await camper(), camp);

    await signIn(owner);

    await tap("My camps");
    await seeCardBadge("1 new review");
  });
});
