import { screen } from "@testing-library/react-native";
import { deleteReview } from "../../apps/mobile/src/api/reviewsApi";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import {
  countRequests,
  dropRequests,
  holdRequest,
  loseResponse,
  OUTCOME_UNKNOWN,
  respondWithStatus,
  skipSeconds,
  stall,
} from "../helpers/interruptions";
import { openAs, openCampAs, see, seeNo, valueOf } from "../helpers/steps";
import { camper, manager, publishedCamp, replyTo, reviewBy, storedIn } from "../helpers/world";

const COMMENT = "Comment (optional)";
const MAY_STILL_LAND = /it may still go through/;
/** In every query of the reviews collection. */
const READS_OF_REVIEWS = '"collectionId":"reviews"';

let owner, author, camp;

beforeEach(async () => {
  [owner, author] = await Promise.all([manager(), camper()]);
  camp = await publishedCamp(owner);
});

async function writeReview(comment: string) {
  await tap("Write review");
  await tap("4 stars", "radio");
  await fillIn(COMMENT, comment);
}

async function editReview(comment: string) {
  await tap("Write review");
  await see("Edit review");
  await fillIn(COMMENT, comment);
}

describe("leaving the screen", () => {
  test("Back waits while the review is being saved", async () => {
    await openCampAs(author);
    await writeReview("Slow out here");
    const request = holdRequest("saveReview");
    await tap("Save");
    await request.untilHeld();

    await tap("Back");

    await see(/^Still saving/);
    await seeNo("Discard");
    await request.release();
    await see("Slow out here");
  });

  test("after a save with no response, Back says that it may still go through", async () => {
    await openCampAs(author);
    await writeReview("Slow out here");
    await stall("saveReview", () => tap("Save"));
    await setSignal("offline");
    await tap("Retry");
    await see(/^Could not connect/);

    await tap("Back");

    await see(MAY_STILL_LAND);
  });

  test("a save that met a server error is still in doubt after a restart", async () => {
    const app = await openCampAs(author);
    await writeReview("Slow out here");
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    respondWithStatus("saveReview", 500);
    await tap("Save");
    await see(/^The server had a problem/);
    await app.restart();
    await tap(/^Sidra Camp/);
    await tap("Continue");

    await tap("Back");

    await see(MAY_STILL_LAND);
  });

  test("undoing an edit that may still land does not count as saved", async () => {
    await reviewBy(author, camp, { stars: 4 });
    await openCampAs(author);
    await tap("Write review");
    await see("Edit review");
    await tap("1 star", "radio");
    await stall("saveReview", () => tap("Save"));

    await tap("4 stars", "radio");
    await setSignal("offline");
    await tap("Save");

    await see(/^Could not connect/);
    await seeNo("Your review is saved");
    await tap("Back");
    await see(MAY_STILL_LAND);
  });

  test("a review that is kept for later can be continued from the camp's page", async () => {
    await openCampAs(author);
    await writeReview("Half a thought");

    await tap("Back");
    await tap("Keep for later");

    await see("You have an unfinished review of this camp.");
    await tap("Continue");
    expect(await valueOf(COMMENT)).toBe("Half a thought");
  });

  test("a discarded review is gone", async () => {
    await openCampAs(author);
    await writeReview("Half a thought");

    await tap("Back");
    await tap("Discard");

    await tap("Write review");
    expect(await valueOf(COMMENT)).toBe("");
  });
});

describe("with no signal", () => {
  async function saveOffline() {
    await setSignal("offline");
    await tap("Save");
    await see(/^Could not connect/);
  }

  test("a refused review is sent on Retry, and not by itself", async () => {
    await openCampAs(author);
    await writeReview("No signal out here");
    await saveOffline();
    const saves = countRequests("saveReview");

    await setSignal("online");
    await skipSeconds(5);
    await tap("Retry");

    await see("No signal out here");
    expect(saves.count).toBe(1);
  });

  test("a refused review is still there after a restart", async () => {
    const app = await openCampAs(author);
    await writeReview("No signal out here");
    await saveOffline();

    await app.restart();

    await tap(/^Sidra Camp/);
    await tap("Write review");
    expect(await valueOf(COMMENT)).toBe("No signal out here");
    expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked();
  });

  test("a review from another phone is shown before it is replaced", async () => {
    await reviewBy(author, camp, { comment: "A long story" });
    await openAs(author);
    await see("Sidra Camp");
    await setSignal("offline");
    await tap(/^Sidra Camp/);
    await writeReview("A short note");
    await saveOffline();

    await setSignal("online");
    await see("Your earlier review");
    await tap("Retry");

    await see(/^You have reviewed this camp before/);
    await see("A long story");
    await tap("Save");
    await see("A short note");
  });

  test("a saved review shows even if the reviews then fail to reload", async () => {
    await reviewBy(author, camp, { comment: "First thoughts" });
    await openCampAs(author);
    await see("First thoughts");
    await editReview("Second thoughts");
    dropRequests(READS_OF_REVIEWS);

    await tap("Save");

    await see("Second thoughts");
    await seeNo("First thoughts");
  });
});

describe("a review's requests out of order", () => {
  test("a stalled save does not undo the correction that followed it", async () => {
    await openCampAs(author);
    await writeReview("Dirty");
    const stalled = await stall("saveReview", () => tap("Save"));
    await fillIn(COMMENT, "Clean");
    await tap("Retry");
    await see("Clean");

    await stalled.release();

    expect(await storedIn("reviews")).toMatchObject([{ comment: "Clean" }]);
  });

  test("a stalled save does not bring a deleted review back", async () => {
    await reviewBy(author, camp);
    await openCampAs(author);
    await see("Quiet");
    await editReview("Noisy");
    const stalled = await stall("saveReview", () => tap("Save"));
    await tap("Delete review");
    await tap("Delete");
    await see("No reviews yet");

    await stalled.release();

    expect(await storedIn("reviews")).toEqual([]);
  });

  test("a stalled deletion does not remove the edit that followed it", async () => {
    await reviewBy(author, camp);
    await openCampAs(author);
    await tap("Write review");
    await tap("Delete review");
    const stalled = await stall("deleteReview", () => tap("Delete"));
    await tap("Cancel");
    await fillIn(COMMENT, "Worth keeping");
    await tap("Save");
    await see("Worth keeping");

    await stalled.release();

    expect(await storedIn("reviews")).toMatchObject([{ comment: "Worth keeping" }]);
  });

  test("Retry succeeds when the first save arrived and only its response was lost", async () => {
    await openCampAs(author);
    await writeReview("  Clean\u200F and  quiet ");
    const reads = dropRequests(READS_OF_REVIEWS);
    await loseResponse("saveReview", () => tap("Save"));
    await see(OUTCOME_UNKNOWN);
    reads.stop();

    await tap("Retry");

    await see("Clean and quiet");
    await see("4.0 (1)");
  });

  test("an unknown outcome turns into saved once the phone reads the review", async () => {
    await openCampAs(author);
    await writeReview("Clean");

    await loseResponse("saveReview", () => tap("Save"));

    await see("Your review is saved");
    await seeNo(OUTCOME_UNKNOWN);
  });

  test("an edit goes on top of another phone's edit, and the next Save keeps both", async () => {
    await reviewBy(author, camp);
    await openCampAs(author);
    await tap("Write review");
    await see("Edit review");
    await tap("2 stars", "radio");
    await reviewBy(author, camp, { comment: "Newer" });
    await tap("Save");
    await see(/^This has changed/);

    await tap("Save");

    await see("2.0 (1)");
    await see("Newer");
  });

  test("a review that another phone has edited is not deleted unseen", async () => {
    await reviewBy(author, camp);
    await openCampAs(author);
    await tap("Write review");
    await tap("Delete review");
    await reviewBy(author, camp, { stars: 5, comment: "Newer" });

    await tap("Delete");

    await see(/^This has changed/);
    await tap("Cancel");
    expect(await valueOf(COMMENT)).toBe("Newer");
  });

  test("reviewing again after a deletion reads the tombstone only on Save", async () => {
    await deleteReview(author, await reviewBy(author, camp));
    const tombstoneReads = countRequests("deletedReviews");
    await openCampAs(author);
    await writeReview("A second visit");
    expect(tombstoneReads.count).toBe(0);

    await tap("Save");

    await see("A second visit");
    expect(tombstoneReads.count).toBe(1);
  });
});

test("a first review that cannot be sent fails after 15 seconds", async () => {
  await openCampAs(author);
  await writeReview("Slow out here");
  const read = holdRequest("deletedReviews");
  await tap("Save");
  await read.untilHeld();

  await skipSeconds(15);

  await see(/^Could not connect/);
});

describe("a reply's requests out of order", () => {
  let review;

  beforeEach(async () => {
    review = await reviewBy(author, camp);
  });

  async function writeReply(text: string) {
    await tap(/^(Reply|Edit reply)$/);
    await fillIn("Your reply", text);
  }

  test("a stalled reply does not undo the correction that followed it", async () => {
    await openCampAs(owner);
    await writeReply("Go away");
    const stalled = await stall("saveReply", () => tap("Save"));
    await fillIn("Your reply", "Come again");
    await tap("Retry");
    await see("Come again");

    await stalled.release();

    expect(await storedIn("reviews")).toMatchObject([{ reply: "Come again" }]);
  });

  test("saving a reply as it was before stops a stalled edit of it", async () => {
    await replyTo(owner, review, "Come again");
    await openCampAs(owner);
    await see("Come again");
    await writeReply("Go away");
    const stalled = await stall("saveReply", () => tap("Save"));
    await fillIn("Your reply", "Come again");
    await tap("Retry");
    await see("Your reply is saved");

    await stalled.release();

    expect(await storedIn("reviews")).toMatchObject([{ reply: "Come again" }]);
  });

  test("a stalled deletion does not remove the reply that followed it", async () => {
    await replyTo(owner, review, "Go away");
    await openCampAs(owner);
    await tap("Options for the review by A camper");
    await tap("Delete reply");
    const stalled = await stall("deleteReply", () => tap("Delete"));
    await tap("Cancel");
    await writeReply("Come again");
    await tap("Save");
    await see("Come again");

    await stalled.release();

    expect(await storedIn("reviews")).toMatchObject([{ reply: "Come again" }]);
  });

  test("Retry succeeds when the reply arrived and only its response was lost", async () => {
    await openCampAs(owner);
    await writeReply("Come again ");
    await loseResponse("saveReply", () => tap("Save"));

    await tap("Retry");

    await see("Your reply is saved");
    expect(await storedIn("reviews")).toMatchObject([{ reply: "Come again", replyRevision: 1 }]);
  });

  test("discarding a reply whose save got no response warns that it may still land", async () => {
    await openCampAs(owner);
    await writeReply("Go away");
    await stall("saveReply", () => tap("Save"));

    await tap("Close");
    await tap("Discard");

    await see(MAY_STILL_LAND);
  });

  test("a reply from another phone is shown before it is replaced", async () => {
    await openCampAs(owner);
    await writeReply("From this phone");
    await replyTo(owner, review, "From the other phone");

    await tap("Save");

    await see("The reply now reads: From the other phone");
    await tap("Save");
    await see("From this phone");
  });

  test("a saved reply shows even if the reviews then fail to reload", async () => {
    await openCampAs(owner);
    await writeReply("Come again");
    dropRequests(READS_OF_REVIEWS);

    await tap("Save");

    await see("Come again");
  });
});
