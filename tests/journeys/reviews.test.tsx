import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import times from "lodash/times";
import { FlatList, ScrollView } from "react-native";
import { blockUser } from "../../apps/mobile/src/api/accountsApi";
import { fillIn, tap } from "../helpers/actions";
import { phone } from "../helpers/device/phone";
import { countRequests } from "../helpers/interruptions";
import {
  openAs,
  openAsGuest,
  openCamp,
  openCampAs,
  see,
  seeInOrder,
  seeNo,
} from "../helpers/steps";
import {
  camper,
  manager,
  overwrite,
  publishedCamp,
  replyTo,
  reviewBy,
  storedIn,
} from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

const visits = (count: number) => times(count, (index) => `Visit ${index + 1}`);

/** Four-star reviews, of which "Visit 1" is the newest. */
async function storeReviews(count: number) {
  const first = await reviewBy(await camper(), camp, { comment: "Visit 1" });
  const older = times(count - 1, (index) => ({
    ...first,
    id: `${camp.id}_author${index}`,
    authorId: `author${index}`,
    comment: `Visit ${index + 2}`,
    createdAt: first.createdAt - index - 1,
  }));
  await Promise.all(older.map((review) => overwrite(`reviews/${review.id}`, review)));
  await overwrite(`camps/${camp.id}`, {
    ratingSum: 4 * count,
    ratingCount: count,
    starCounts: [0, 0, 0, count, 0],
  });
}

/** Nothing has a size under Jest, so the list in front is told that its end is in view. */
function scrollUntilSeen(text: string) {
  const size = { width: 390, height: 800 };
  return waitFor(() => {
    const list = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType(ScrollView);
    fireEvent(list, "layout", { nativeEvent: { layout: size } });
    fireEvent(list, "contentSizeChange", size.width, size.height);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
}

describe("writing a review", () => {
  test("a review needs stars", async () => {
    await openCampAs(await camper());
    await tap("Write review");

    await tap("Save");

    await see("Choose from 1 to 5 stars.");
    expect(await storedIn("reviews")).toEqual([]);
  });

  test("a new review comes first", async () => {
    await reviewBy(await camper(), camp, { comment: "Older visit" });
    await openCampAs(await camper());

    await tap("Write review");
    await tap("4 stars", "radio");
    await fillIn("Comment (optional)", "Newer visit");
    await tap("Save");

    await seeInOrder(/visit$/, ["Newer visit", "Older visit"]);
  });

  test("deleting a camp's only review brings — back to its card", async () => {
    const author = await camper();
    await reviewBy(author, camp);
    await openCampAs(author);
    await tap("Write review");

    await tap("Delete review");
    await tap("Delete");

    await see("No reviews yet");
    await tap("Back");
    await see("—");
  });

  test("a comment gets a counter only as it nears its limit", async () => {
    await openCampAs(await camper());
    await tap("Write review");

    await fillIn("Comment (optional)", "ر".repeat(700));
    await seeNo(/ \/ 1,000/);

    await fillIn("Comment (optional)", "ر\u200F".repeat(950));
    await see("950 / 1,000");
  });

  test("in Arabic, the button says that it posts the review", async () => {
    phone.language = "ar";
    await openAs(await camper());
    await tap(/^Sidra Camp/);

    await tap("اكتب تقييمًا");

    await see("نشر التقييم");
  });

  test("an owner is not offered to review their own camp", async () => {
    await openAs(owner);

    await openCamp();

    await seeNo(/Write review|Sign in to review/);
  });
});

describe("reading reviews", () => {
  test("a camp's page reads and shows only the three newest", async () => {
    await storeReviews(4);
    await openAsGuest();
    const readsOfThree = countRequests('"limit":3');
    const otherReads = countRequests('"reviews"');

    await openCamp();

    await seeInOrder(/^Visit/, visits(3));
    expect([readsOfThree.count, otherReads.count]).toEqual([1, 0]);
  });

  test("All reviews shows 20, and the rest on Show more", async () => {
    await storeReviews(22);
    await openAsGuest();
    await openCamp();

    await tap("All reviews");
    await scrollUntilSeen("Visit 20");
    await seeNo("Visit 21");

    await tap("Show more");
    await scrollUntilSeen("Visit 22");
    await seeNo("Show more");
  });

  test("four reviews get no rating bars", async () => {
    await storeReviews(4);
    await openAsGuest();

    await openCamp();

    expect(screen.queryByLabelText("4 stars · 4 reviews")).toBeNull();
  });

  test("from five reviews up, bars say how many gave each number of stars", async () => {
    await storeReviews(5);
    await openAsGuest();

    await openCamp();

    expect(screen.getByLabelText("4 stars · 5 reviews")).toBeOnTheScreen();
    expect(screen.getByLabelText("5 stars · 0 reviews")).toBeOnTheScreen();
  });

  test("only an edited review says that it was edited", async () => {
    const author = await camper();
    await reviewBy(await camper(), camp);
    await reviewBy(author, camp, { stars: 5 });
    await reviewBy(author, camp, { stars: 1, comment: "Noisy" });
    await openAsGuest();

    await openCamp();

    await seeInOrder(/^Edited/, ["Edited just now"]);
  });

  test("a reply says when it came before an edit", async () => {
    const author = await camper();
    const review = await reviewBy(author, camp, { stars: 5 });
    await replyTo(owner, review, "Thank you for five stars");
    await reviewBy(author, camp, { stars: 1, comment: "Noisy" });
    await openAsGuest();

    await openCamp();

    await see("Written before the review was edited");
  });

  test("a phone number in an Arabic comment or reply reads from left to right", async () => {
    const review = await reviewBy(await camper(), camp, { comment: "رقمهم 055 123 4567" });
    await replyTo(owner, review, "رقمنا 050 765 4321");
    await openAsGuest();

    await openCamp();

    expect(await screen.findByText(/رقمهم \u2066055.123.4567\u2069/)).toBeOnTheScreen();
    expect(screen.getByText(/رقمنا \u2066050.765.4321\u2069/)).toBeOnTheScreen();
  });

  test("an author's name shows without invisible or direction marks", async () => {
    await openAs(await camper());
    await tap("Profile");
    await tap("Change name");
    await fillIn("Name", "\u202ESa\u200Blem");
    await tap("Save");
    await seeNo("Save");
    await tap("Back");
    await openCamp();

    await tap("Write review");
    await tap("4 stars", "radio");
    await tap("Save");

    await see("Salem");
  });
});

describe("replies", () => {
  test("on All reviews, an owner replies from the button under a review", async () => {
    await storeReviews(4);
    await openCampAs(owner);
    await tap("All reviews");

    await fireEventAsync.press((await screen.findAllByRole("button", { name: "Reply" }))[3]);
    await fillIn("Your reply", "Visit again");
    await tap("Save");

    await seeInOrder(/^Visit/, [...visits(4), "Visit again"]);
  });

  test("an owner deletes their reply", async () => {
    await replyTo(owner, await reviewBy(await camper(), camp), "Come again");
    await openCampAs(owner);

    await tap("Options for the review by A camper");
    await tap("Delete reply");
    await tap("Delete");

    await seeNo("Come again");
  });
});

describe("blocking", () => {
  let grumbler;

  beforeEach(async () => {
    grumbler = await camper("A grumbler");
    await reviewBy(grumbler, camp, { comment: "Too much sand" });
  });

  test("when a camp's only reviewer is blocked, its page says why no review shows", async () => {
    await openCampAs(await camper());

    await tap("Options for the review by A grumbler");
    await tap("Block this reviewer");
    await tap("Block");

    await see("Reviews by people you blocked are not shown.");
    await seeNo("Too much sand");
  });

  test("a reviewer's reviews come back on unblocking", async () => {
    const reader = await camper();
    await blockUser(reader, reader.uid, grumbler.uid, "A grumbler");
    await openAs(reader);
    await tap("Profile");
    await tap("Blocked people");

    await tap("Unblock");

    await see("You have blocked nobody");
    await tap("Back");
    await tap("Back");
    await openCamp();
    await see("Too much sand");
  });

  test("an owner is not offered to block a reviewer of their own camp", async () => {
    await openCampAs(owner);

    await tap("Options for the review by A grumbler");

    await see("Report this review");
    await seeNo("Block this reviewer");
  });

  test("an earlier block hides nothing from an owner on their own camp", async () => {
    await blockUser(owner, owner.uid, grumbler.uid, "A grumbler");
    await openAs(owner);

    await openCamp();

    await see("Too much sand");
  });
});
