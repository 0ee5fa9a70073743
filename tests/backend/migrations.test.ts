import { adjustedRating, campSchema, directoryPageSchema } from "@mashta/domain";
import omit from "lodash/omit";
import { migrate } from "../../backend/src/migrations/migrate";
import { checkTotals } from "../../backend/src/totals/checkTotals";
import { expectConsistentDatabase } from "./helpers/consistency";
import { COMPLETE, editCamp, publishedCamp, reviewBy, setPaused } from "./helpers/content";
import {
  addCopies,
  overwrite,
  stored,
  storedCard,
  storedIn,
  wholeDatabase,
} from "./helpers/database";
import { suspend } from "./helpers/decisions";
import { DATABASE_V1, loadDatabase } from "./helpers/fixtures";
import { download } from "./helpers/mediaClient";
import { directCalls, guest } from "./helpers/people";

const [owner, scammer, moderator] = ["owner", "scammer", "supervisor"].map((uid) => ({
  uid,
  direct: directCalls(uid),
}));
const camp = DATABASE_V1["camps/owner-published"];

/** What the migrations rewrite on purpose. Each has a test of its own. */
const REWRITTEN = [
  ["directory/0"],
  ["reviewBans/owner-published_scammer"],
  ["camps/owner-published", "facilities"],
  ["users/troll", "displayName"],
  ["reviews/owner-published_troll", "authorName"],
];

describe("a version 1.0 database, once migrated,", () => {
  beforeEach(async () => {
    await loadDatabase(DATABASE_V1);
    await migrate();
  });

  test("still has every document and field", async () => {
    expect(await wholeDatabase()).toMatchObject(omit(DATABASE_V1, REWRITTEN));
  });

  test("is consistent", async () => {
    expect(await checkTotals()).toEqual([]);
    await expectConsistentDatabase();
  });

  test("changes only its page versions when migrated again", async () => {
    const once = await wholeDatabase();

    await migrate();

    const { version } = await stored("directory/0");
    expect(version).not.toBe(once["directory/0"].version);
    expect(await wholeDatabase()).toEqual({
      ...once,
      "directory/0": { ...once["directory/0"], version },
      "directoryIndex/pages": { versions: { 0: version } },
    });
  });

  test("has cards that the phone can read, with phone numbers", async () => {
    const { cards } = directoryPageSchema.parse(await stored("directory/0"));

    expect(Object.values(cards)).toMatchObject([{ id: camp.id, phone: camp.phone, ratingSum: 5 }]);
  });

  test("has cards that count as newer than the details that a phone stored before", async () => {
    expect((await storedCard(camp)).changeCount).toBeGreaterThan(
      campSchema.parse(camp).changeCount,
    );
  });

  test("stores a custom facility that has become a built-in one by its key", async () => {
    expect((await stored(`camps/${camp.id}`)).facilities).toEqual(["kitchen", "families", "مسبح"]);
  });

  test("has no invisible marks in names", async () => {
    expect((await stored("users/troll")).displayName).toBe("Sample troll");
    expect((await stored(`reviews/${camp.id}_troll`)).authorName).toBe("Sample troll");
  });

  test("still serves its photos", async () => {
    const [key] = camp.photoKeys;

    const { bytes } = await download(guest(), key);

    expect(bytes).toEqual(DATABASE_V1[`media/${key}/sizes/large`].bytes);
  });

  test("keeps a hidden camp hidden when it is edited", async () => {
    const edited = await editCamp(scammer, { id: "scammer-hidden" }, COMPLETE);

    expect(edited).toMatchObject({ status: "hidden", hiddenBy: "supervisor", revision: 2 });
  });

  test("holds the next camp of a hidden camp's owner", async () => {
    expect(await publishedCamp(scammer)).toMatchObject({ hiddenBy: "hold" });
  });

  test("keeps a hidden review that was deleted hidden when it is written again", async () => {
    expect(await reviewBy(scammer, camp)).toMatchObject({ status: "hidden", hiddenReason: "Spam" });
  });

  test("never holds a camp for the number that it was published with", async () => {
    await publishedCamp(scammer, { phone: camp.phone });
    await suspend(moderator, scammer);
    await setPaused(owner, camp, true);

    expect(await setPaused(owner, camp, false)).toMatchObject({ status: "published" });
  });

  describe("while the old functions still run", () => {
    const hideTheOldWay = (path) => overwrite(path, { status: "hidden", hiddenReason: "Fake" });

    test("keeps a camp that they hid hidden when its owner edits it", async () => {
      await hideTheOldWay(`camps/${camp.id}`);

      expect(await editCamp(owner, camp, COMPLETE)).toMatchObject({ status: "hidden" });
    });

    test("records a camp that they hid on the second run, even if it was edited since", async () => {
      await hideTheOldWay(`camps/${camp.id}`);
      await editCamp(owner, camp, COMPLETE);

      await migrate();

      expect(await stored("users/owner")).toMatchObject({ hiddenCampIds: [camp.id] });
      await expectConsistentDatabase();
    });

    test("a second run adds a phone number that they published to the camp's clearance", async () => {
      await overwrite(`camps/${camp.id}`, { phone: "+966557654321" });

      await migrate();

      expect((await stored(`clearances/${camp.id}`)).phones).toContain("+966557654321");
    });

    test("hides a banned review that they let through on the second run", async () => {
      const id = `${camp.id}_scammer`;
      const review = { ...DATABASE_V1[`reviews/${camp.id}_camper`], id, authorId: "scammer" };
      await addCopies("reviews", 1, () => ({ ...review, reported: false }));
      await overwrite(`camps/${camp.id}`, adjustedRating(camp, { add: review.stars }));

      await migrate();

      expect(await stored(`reviews/${id}`)).toMatchObject({
        status: "hidden",
        hiddenReason: "Spam",
      });
      await expectConsistentDatabase();
    });
  });
});

test("an author's report of their own review becomes a report of the reply", async () => {
  const reviewId = `${camp.id}_camper`;
  const { [`reports/${reviewId}_troll`]: report, ...rest } = DATABASE_V1;
  const id = `${reviewId}_camper`;
  await loadDatabase({ ...rest, [`reports/${id}`]: { ...report, id, reporterId: "camper" } });

  await migrate();

  expect(await storedIn("reports")).toMatchObject([{ targetKind: "reply", open: true }]);
  expect(await stored(`reviews/${reviewId}`)).toMatchObject({
    reported: false,
    replyReported: true,
  });
});
