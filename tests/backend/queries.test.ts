import { readdirSync } from "node:fs";
import path from "node:path";
import * as accountsApi from "../../apps/mobile/src/api/accountsApi";
import * as albumApi from "../../apps/mobile/src/api/albumApi";
import * as campsApi from "../../apps/mobile/src/api/campsApi";
import * as directoryApi from "../../apps/mobile/src/api/directoryApi";
import * as moderationApi from "../../apps/mobile/src/api/moderationApi";
import * as ownCampsApi from "../../apps/mobile/src/api/ownCampsApi";
import * as photosApi from "../../apps/mobile/src/api/photosApi";
import * as reviewsApi from "../../apps/mobile/src/api/reviewsApi";
import { fieldOverrides, indexes } from "../../backend/firestore.indexes.json";
import { EVERYBODY, SUPERVISORS, whoIsAllowed } from "./helpers/access";
import { buildWorld, type World } from "./helpers/world";

const API_FOLDER = path.join(__dirname, "../../apps/mobile/src/api");
const NOT_FROM_FIRESTORE = ["fetchIdToken", "fetchShortLinkSpot"];
const SECOND_PAGE = { id: "z", createdAt: Date.UTC(2100, 0) };

let world: World;

beforeAll(async () => {
  world = await buildWorld();
});

const campId = (state = "published") => world[state].camp.id;
const uidOf = (name: string) => world.people[name].uid;

/** Each of the app's reads, with its arguments after the first, and who may make it. */
const READS = [
  [accountsApi.fetchAccount, "for a suspended user", () => [uidOf("suspended")], ["suspended"]],
  [albumApi.fetchAlbum, "", () => [SECOND_PAGE], EVERYBODY],
  [campsApi.fetchCamp, "", () => [campId()], EVERYBODY],
  [directoryApi.fetchPageVersions, "", () => [], EVERYBODY],
  [directoryApi.fetchPage, "", () => ["0"], EVERYBODY],
  [ownCampsApi.fetchOwnCamps, "", () => [uidOf("owner")], ["owner"]],
  [ownCampsApi.fetchOwnCamps, "for a suspended user", () => [uidOf("suspended")], ["suspended"]],
  [ownCampsApi.fetchReviewsAfter, "", () => [campId(), 0], EVERYBODY],
  [photosApi.fetchCampPhotos, "for a draft", () => [campId("draft")], ["owner"]],
  [reviewsApi.fetchNewestReviews, "", () => [campId()], EVERYBODY],
  [reviewsApi.fetchReviews, "", () => [campId(), SECOND_PAGE], EVERYBODY],
  [
    reviewsApi.fetchReviews,
    "for a hidden camp",
    () => [campId("hidden"), null],
    ["owner", ...SUPERVISORS],
  ],
  [reviewsApi.fetchReview, "", () => [world.published.review.id], EVERYBODY],
  [
    reviewsApi.fetchOwnReview,
    "for a hidden review",
    () => [world.hiddenReview.campId, uidOf("author")],
    ["author", ...SUPERVISORS],
  ],
  [reviewsApi.fetchFirstRevision, "", () => [campId(), uidOf("otherManager")], ["otherManager"]],
  [moderationApi.countDecisions, "", () => [campId("hidden")], SUPERVISORS],
  [moderationApi.countSuspensionsWithPhone, "", () => ["+966559999999"], SUPERVISORS],
  [moderationApi.fetchSuspensions, "", () => [SECOND_PAGE], SUPERVISORS],
  ...moderationApi.ALL_QUEUES.map((queue) => [
    moderationApi.countQueue,
    `for ${queue}`,
    () => [queue],
    SUPERVISORS,
  ]),
  ...moderationApi.ALL_QUEUES.filter((queue) => queue !== "suspensions").map((queue) => [
    moderationApi.fetchQueue,
    `for ${queue}`,
    () => [queue, SECOND_PAGE],
    SUPERVISORS,
  ]),
].map(([read, detail, args, allowed]) => ({
  name: read.name,
  title: `${read.name} ${detail}`.trim(),
  makeAs: (person) => read(person, ...args()),
  allowed,
}));

test("every read in the app's api folder is tested here", () => {
  const reads = readdirSync(API_FOLDER)
    .filter((file) => file.endsWith("Api.ts"))
    .flatMap((file) => Object.keys(jest.requireActual(path.join(API_FOLDER, file))))
    .filter((name) => /^(fetch|count)/.test(name) && !NOT_FROM_FIRESTORE.includes(name));

  expect(new Set(READS.map(({ name }) => name))).toEqual(new Set(reads));
});

test.each(READS)("$title is allowed to just the right people", async ({ makeAs, allowed }) => {
  expect(await whoIsAllowed(world, makeAs)).toEqual(allowed);
});

// The emulator runs a query without its index, and production refuses it.
describe("the queries that those reads send", () => {
  let queries;

  beforeAll(async () => {
    const requests = jest.spyOn(globalThis, "fetch");
    for (const { makeAs, allowed } of READS) await makeAs(world.people[allowed[0]]);
    queries = requests.mock.calls
      .filter(([url]) => /:run(Aggregation)?Query/.test(url))
      .map(([, { body }]) => JSON.parse(body))
      .map((body) => describeQuery((body.structuredAggregationQuery ?? body).structuredQuery));
    requests.mockRestore();
  });

  test("need exactly the composite indexes that are deployed", () => {
    const needed = queries.filter(({ isOrdered, fields }) => isOrdered && fields.length > 1);

    expect(new Set(needed.map(nameOfIndex))).toEqual(new Set(indexes.map(nameOfIndex)));
  });

  test("use no field that is exempt from indexing", () => {
    const used = queries.flatMap(({ collectionGroup, fields }) =>
      fields.map(({ fieldPath }) => ({ collectionGroup, fieldPath })),
    );

    for (const { collectionGroup, fieldPath } of fieldOverrides) {
      expect(used).not.toContainEqual({ collectionGroup, fieldPath });
    }
  });
});

/** Lists a query's fields as an index does: those that must equal a value, then the sort order. */
function describeQuery({ from, where, orderBy = [] }) {
  const filters = where?.compositeFilter?.filters ?? (where ? [where] : []);
  const equal = filters
    .filter(({ fieldFilter }) => ["EQUAL", "IN"].includes(fieldFilter.op))
    .map(({ fieldFilter }) => ({ fieldPath: fieldFilter.field.fieldPath, order: "ASCENDING" }));
  const ordered = orderBy
    .filter(({ field }) => field.fieldPath !== "__name__")
    .map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction }));
  return {
    collectionGroup: from[0].collectionId,
    fields: [...equal, ...ordered],
    isOrdered: ordered.length > 0,
  };
}

function nameOfIndex({ collectionGroup, fields }) {
  return `${collectionGroup}: ${fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`)}`;
}
