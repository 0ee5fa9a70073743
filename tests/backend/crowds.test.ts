import * as firstInstance from "../../backend/src";
import { clearEmulators } from "../helpers/emulators";
import { expectConsistentDatabase } from "./helpers/consistency";
import {
  deleteCamp,
  newCamp,
  newPhoto,
  pendingPhoto,
  publishedCamp,
  reviewBy,
} from "./helpers/content";
import { storedCamp, storedIn, tracesOf } from "./helpers/database";
import { plainPhoto } from "./helpers/images";
import { download, upload } from "./helpers/mediaClient";
import { atOnce, camper, directCalls, manager, outcomeOf, type Person } from "./helpers/people";

// Calls to one instance take turns. It takes two for transactions to collide in Firestore.
const instances = [firstInstance];
jest.isolateModules(() => instances.push(jest.requireActual("../../backend/src")));

function nthCaller(index: number, { uid }: Person) {
  return directCalls(uid, { instance: instances[index % instances.length] });
}

function nthReview(index: number, author: Person, campId: string) {
  const stars = (index % 5) + 1;
  return nthCaller(index, author).saveReview({ campId, revision: 0, stars, comment: "" });
}

beforeEach(clearEmulators);
afterEach(expectConsistentDatabase);

test("50 simultaneous new camps get 50 consecutive numbers", async () => {
  const owners = await atOnce(50, manager);

  const camps = await Promise.all(
    owners.map((owner, index) => nthCaller(index, owner).saveCamp(newCamp(owner))),
  );

  const numbers = camps.map((camp) => camp.campNumber).sort((a, b) => a - b);
  expect(numbers).toEqual(owners.map((_, index) => index + 1));
});

test("50 simultaneous reviews give the exact sum", async () => {
  const camp = await publishedCamp(await manager());
  const authors = await atOnce(50, camper);

  await Promise.all(authors.map((author, index) => nthReview(index, author, camp.id)));

  expect(await storedCamp(camp)).toMatchObject({ ratingSum: 150, ratingCount: 50 });
});

test("ten simultaneous saves by one user make one review", async () => {
  const camp = await publishedCamp(await manager());
  const author = await camper();

  const outcomes = await atOnce(10, (index) => outcomeOf(nthReview(index, author, camp.id)));

  expect(outcomes.filter((outcome) => outcome === "staleRevision")).toHaveLength(9);
  expect(await storedCamp(camp)).toMatchObject({ ratingCount: 1 });
});

test("30 simultaneous photos leave exactly 20", async () => {
  const owner = await manager();
  const camp = await publishedCamp(owner);

  const outcomes = await atOnce(30, (index) =>
    outcomeOf(nthCaller(index, owner).reserveCampPhoto(newPhoto(camp))),
  );

  expect(outcomes.filter((outcome) => outcome === "tooManyPhotos")).toHaveLength(10);
  expect(await storedIn("photos")).toHaveLength(20);
  expect(await storedIn("media")).toHaveLength(20);
});

describe.each([
  ["its camp", (owner, camp) => deleteCamp(owner, camp)],
  ["its camp's owner", (owner) => owner.direct.deleteAccount({})],
])("racing the deletion of %s", (_, startDeletion) => {
  test("a review leaves nothing", async () => {
    const [owner, author] = [await manager(), await camper()];
    const camp = await publishedCamp(owner);

    await Promise.all([outcomeOf(reviewBy(author, camp)), startDeletion(owner, camp)]);

    expect(await storedIn("reviews")).toEqual([]);
  });

  test("an upload leaves nothing", async () => {
    const owner = await manager();
    const camp = await publishedCamp(owner);
    const { storageKey } = await pendingPhoto(owner, camp);
    // A function that has yet to start would lose every race.
    await download(owner, storageKey);

    await Promise.all([upload(owner, storageKey, await plainPhoto()), startDeletion(owner, camp)]);

    expect(await tracesOf(storageKey)).toEqual([]);
  });
});

test("a review that races the deletion of its author leaves nothing", async () => {
  const camp = await publishedCamp(await manager());
  const author = await camper();

  await Promise.all([outcomeOf(reviewBy(author, camp)), author.direct.deleteAccount({})]);

  expect(await tracesOf(author.uid)).toEqual([]);
});
