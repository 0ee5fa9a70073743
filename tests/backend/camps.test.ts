import { campSchema, cardOf, LIMITS } from "@mashta/domain";
import { WriteBatch } from "firebase-admin/firestore";
import { setSupervisor } from "../../backend/src/accounts/setSupervisor";
import { clearEmulators } from "../helpers/emulators";
import {
  complaintAbout,
  COMPLETE,
  deleteCamp,
  deleteReviewBy,
  draftCamp,
  editCamp,
  editOf,
  NAME_ONLY,
  newCamp,
  pendingPhoto,
  publishedCamp,
  reviewBy,
  setPaused,
  uploadedPhoto,
} from "./helpers/content";
import {
  addReviewsLike,
  overwrite,
  storedCamp,
  storedCard,
  storedIn,
  tracesOf,
} from "./helpers/database";
import { hide } from "./helpers/decisions";
import { plainPhoto } from "./helpers/images";
import { upload } from "./helpers/mediaClient";
import { camper, manager, outcomeOf, supervisor, type Person } from "./helpers/people";

let owner: Person;

beforeEach(async () => {
  await clearEmulators();
  owner = await manager();
});

describe("saving a camp", () => {
  test("with a name alone makes a numbered draft that is not in the directory", async () => {
    const camp = await owner.saveCamp(newCamp(owner, NAME_ONLY));

    expect(camp).toMatchObject({ status: "draft", campNumber: 1, ownerId: owner.uid });
    expect(await storedIn("directory")).toEqual([]);
  });

  test("with all required fields publishes it with its card", async () => {
    const camp = await owner.saveCamp(newCamp(owner));

    expect(camp.status).toBe("published");
    expect(await storedCamp(camp)).toEqual(campSchema.parse(camp));
    expect(await storedCard(camp)).toEqual(cardOf(camp));
  });

  test("stores what was typed in its clean form", async () => {
    const typed = { ...COMPLETE, priceSar: "٣٥٠", phone: "٠٥٥ ١٢٣ ٤٥٦٧", city: "riyadh" };

    expect(await owner.saveCamp(newCamp(owner, typed))).toMatchObject({
      nameNormalized: "مخيم الامل",
      priceSar: 350,
      phone: "+966551234567",
      city: "الرياض",
    });
  });

  test("takes every field at its limit", async () => {
    const tags = (length) => Array.from({ length }, (_, n) => `${n}`.padEnd(LIMITS.tagMax, "م"));
    const longest = {
      name: "م".repeat(LIMITS.campNameMax),
      city: "م".repeat(LIMITS.cityMax),
      addressText: "م".repeat(LIMITS.addressMax),
      description: "م".repeat(LIMITS.descriptionMax),
      facilities: tags(LIMITS.facilitiesMax),
      features: tags(LIMITS.featuresMax),
    };

    const camp = await owner.saveCamp(
      newCamp(owner, { ...COMPLETE, ...longest, capacity: "5000" }),
    );

    expect(camp).toMatchObject({ ...longest, capacity: 5000 });
  });

  test("keeps its rating and photos, and changes its card", async () => {
    const camp = await publishedCamp(owner);
    const { storageKey } = await uploadedPhoto(owner, camp);
    await reviewBy(await camper(), camp, 4);

    await owner.saveCamp(editOf(camp, { ...COMPLETE, priceSar: "0" }));

    expect(await storedCard(camp)).toMatchObject({
      priceSar: 0,
      ratingSum: 4,
      coverKey: storageKey,
    });
  });

  test.each([{ priceSar: "" }, { phone: "" }, { city: "" }, { location: null }])(
    "with %j makes a published camp a draft again",
    async (blank) => {
      const camp = await publishedCamp(owner);

      const saved = await owner.saveCamp(editOf(camp, { ...COMPLETE, ...blank }));

      expect(saved.status).toBe("draft");
      expect(await storedCard(camp)).toBeUndefined();
    },
  );

  test("refuses a manager's 101st", async () => {
    await draftCamp(owner);
    await overwrite(`counters/campsOf-${owner.uid}`, { value: 99 });
    await draftCamp(owner);

    expect(await outcomeOf(owner.saveCamp(newCamp(owner)))).toBe("tooManyCamps");
  });

  test("has room again when one of 100 is deleted", async () => {
    const camp = await draftCamp(owner);
    await overwrite(`counters/campsOf-${owner.uid}`, { value: 100 });

    await deleteCamp(owner, camp);

    expect(await outcomeOf(owner.saveCamp(newCamp(owner)))).toBe("accepted");
  });

  test("for the first time is allowed for a supervisor", async () => {
    await setSupervisor(owner.email, true);

    expect(await owner.saveCamp(newCamp(owner))).toMatchObject({ status: "published" });
  });

  test("stays open to an owner who has become a supervisor", async () => {
    const camp = await draftCamp(owner);
    await setSupervisor(owner.email, true);

    expect(await owner.saveCamp(editOf(camp, COMPLETE))).toMatchObject({ status: "published" });
  });
});

test("confirming a camp moves its date and keeps its revision", async () => {
  const camp = await publishedCamp(owner);

  const { updatedAt } = await owner.confirmCamp({ campId: camp.id });

  expect(updatedAt).toBeGreaterThan(camp.updatedAt);
  expect(await storedCamp(camp)).toEqual({ ...camp, updatedAt, changeCount: 2 });
});

test("photos, reviews and hiding do not make a camp's details look fresh", async () => {
  const camp = await publishedCamp(owner);

  await uploadedPhoto(owner, camp);
  await reviewBy(await camper(), camp);
  await hide(await supervisor(), camp);

  expect(await storedCamp(camp)).toMatchObject({ updatedAt: camp.updatedAt });
});

describe("the time at which a camp was listed", () => {
  test("is that of its publishing, not of its first draft", async () => {
    const draft = await draftCamp(owner);

    const { listedAt, updatedAt } = await editCamp(owner, draft, COMPLETE);

    expect(listedAt).toBeGreaterThanOrEqual(updatedAt);
  });

  test.each([
    { name: "Another name" },
    { phone: "0557654321" },
    { location: { lat: 26, lng: 44 } },
  ])("moves with the change %j", async (change) => {
    const camp = await publishedCamp(owner);

    expect((await editCamp(owner, camp, change)).listedAt).toBeGreaterThan(camp.listedAt);
  });

  test("stays through a new price, a pause and a resume", async () => {
    const camp = await publishedCamp(owner);

    await editCamp(owner, camp, { priceSar: "900" });
    await setPaused(owner, camp, true);

    expect((await setPaused(owner, camp, false)).listedAt).toBe(camp.listedAt);
  });
});

describe("a paused camp", () => {
  let camp;

  beforeEach(async () => {
    const { id, revision } = await publishedCamp(owner);
    camp = await owner.setCampPaused({ campId: id, revision, paused: true });
  });

  test("is a draft with no card", async () => {
    expect(camp).toMatchObject({ status: "draft", paused: true, revision: 2 });
    expect(await storedCard(camp)).toBeUndefined();
  });

  test("stays a draft when edited", async () => {
    expect(await editCamp(owner, camp, { priceSar: "400" })).toMatchObject({ status: "draft" });
  });

  test("is listed again when resumed, under its old number and date", async () => {
    const resumed = await setPaused(owner, camp, false);

    expect(resumed).toMatchObject({ campNumber: 1, updatedAt: camp.createdAt });
    expect(await storedCard(camp)).toMatchObject({ id: camp.id });
  });
});

describe("deleting a camp", () => {
  let camp;

  beforeEach(async () => {
    camp = await publishedCamp(owner);
  });

  test("takes its card, photos, bytes, reviews and reports, and keeps the decisions", async () => {
    const author = await camper();
    await uploadedPhoto(owner, camp);
    await pendingPhoto(owner, camp);
    await owner.direct.reportTarget(complaintAbout(await reviewBy(await camper(), camp)));
    await hide(await supervisor(), await reviewBy(author, camp));
    await deleteReviewBy(author, camp);

    await owner.deleteCamp({ campId: camp.id, revision: 1 });

    const decision = expect.stringMatching(/^decisions\//);
    expect(await tracesOf(camp.id)).toEqual([decision, `deletedCamps/${camp.id}`]);
  });

  test("leaves the owner's other camp whole", async () => {
    const other = await publishedCamp(owner);
    await uploadedPhoto(owner, other);
    await reviewBy(await camper(), other);
    const documents = await tracesOf(other.id);

    await owner.deleteCamp({ campId: camp.id, revision: 1 });

    expect(await tracesOf(other.id)).toEqual(documents);
  });

  test("works with 1,200 reviews", async () => {
    await addReviewsLike(await reviewBy(await camper(), camp), 1_199);

    await owner.deleteCamp({ campId: camp.id, revision: 1 });

    expect(await tracesOf(camp.id)).toEqual([`deletedCamps/${camp.id}`]);
  });

  test("succeeds when asked again", async () => {
    await owner.deleteCamp({ campId: camp.id, revision: 1 });

    expect(await owner.deleteCamp({ campId: camp.id, revision: 1 })).toBeNull();
  });

  test("does not free its number", async () => {
    await owner.deleteCamp({ campId: camp.id, revision: 1 });

    expect(await draftCamp(owner)).toMatchObject({ campNumber: camp.campNumber + 1 });
  });

  describe("when the sweep is interrupted", () => {
    let photo;

    beforeEach(async () => {
      photo = await pendingPhoto(owner, camp);
      await reviewBy(await camper(), camp);
      jest.spyOn(WriteBatch.prototype, "commit").mockRejectedValueOnce(new Error("cut off"));
      await expect(deleteCamp(owner, camp)).rejects.toThrow("cut off");
    });

    test("has unlisted the camp and marked it for its owner", async () => {
      expect(await storedCard(camp)).toBeUndefined();
      expect(await storedCamp(camp)).toMatchObject({ deleting: true, status: "draft" });
    });

    test.each([
      ["edits", () => owner.saveCamp(editOf(camp, COMPLETE))],
      ["reviews", async () => reviewBy(await camper(), camp)],
      ["new photos", () => pendingPhoto(owner, camp)],
    ])("has closed the camp to %s", async (_, send) => {
      expect(await outcomeOf(send())).toBe("campGone");
    });

    test("has closed the camp to the upload of a photo that was reserved earlier", async () => {
      expect((await upload(owner, photo.storageKey, await plainPhoto())).outcome).toBe("photoGone");
    });

    test("finishes when asked again, from any revision", async () => {
      await owner.deleteCamp({ campId: camp.id, revision: 0 });

      expect(await tracesOf(camp.id)).toEqual([`deletedCamps/${camp.id}`]);
    });
  });
});
