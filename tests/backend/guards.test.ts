import { CALLS, LIMITS, targetRefOf } from "@mashta/domain";
import * as backend from "../../backend/src";
import {
  complaintAbout,
  COMPLETE,
  dismissalOf,
  editOf,
  idsOf,
  newCamp,
  newPhoto,
} from "./helpers/content";
import { overwrite, wholeDatabase } from "./helpers/database";
import { outcomeOf, supervisor, type Guest, type Person } from "./helpers/people";
import { buildWorld, type World } from "./helpers/world";

const EVERY_CALL = Object.keys(CALLS);
const OWNERS_CALLS = [
  "saveCamp",
  "setCampPaused",
  "confirmCamp",
  "deleteCamp",
  "reserveCampPhoto",
  "settleCampPhoto",
  "reorderCampPhotos",
  "deleteCampPhoto",
];
const REPLY_CALLS = ["saveReply", "deleteReply"];
const SUPERVISORS_CALLS = [
  "reserveAlbumPhoto",
  "addAlbumPhoto",
  "deleteAlbumPhoto",
  "hideTarget",
  "unhideTarget",
  "removeReply",
  "dismissReports",
  "approveCamp",
  "suspendAccount",
  "liftSuspension",
  "describeAccounts",
];

let world: World;
let deleted: Person;
let beingDeleted: Person;
let untouched: object;

beforeAll(async () => {
  world = await buildWorld();
  deleted = await supervisor();
  await deleted.direct.deleteAccount({});
  beingDeleted = await supervisor();
  await overwrite(`users/${beingDeleted.uid}`, { deleting: true });
  untouched = await wholeDatabase();
});

// No refusal in this file may change anything.
afterAll(async () => expect(await wholeDatabase()).toEqual(untouched));

/** For each function, a caller and a payload that it would accept. */
function goodCall(name: string): [Person, object] {
  const { author, camper, owner, supervisor, suspended } = world.people;
  const { camp, photo, review } = world.published;
  const campId = camp.id;
  const photoId = world.albumPhoto.id;
  return {
    createAccount: [camper, { displayName: "A name", role: "camper" }],
    becomeManager: [camper, {}],
    deleteAccount: [camper, {}],
    saveCamp: [owner, editOf(camp, COMPLETE)],
    setCampPaused: [owner, { campId, revision: 1, paused: true }],
    confirmCamp: [owner, { campId }],
    deleteCamp: [owner, { campId, revision: 1 }],
    saveReview: [author, { campId, revision: 1, stars: 1, comment: "" }],
    deleteReview: [author, { campId, revision: 1 }],
    saveReply: [owner, { reviewId: review.id, revision: 1, reply: "Welcome back" }],
    deleteReply: [owner, { reviewId: review.id, revision: 1 }],
    reserveCampPhoto: [owner, newPhoto(camp)],
    settleCampPhoto: [owner, { ...idsOf(photo), uploadState: "uploaded" }],
    reorderCampPhotos: [owner, { campId, photoIds: [photo.id], revision: 0 }],
    deleteCampPhoto: [owner, idsOf(photo)],
    reserveAlbumPhoto: [supervisor, { photoId: "new" }],
    addAlbumPhoto: [supervisor, { photoId, caption: "A new caption" }],
    deleteAlbumPhoto: [supervisor, { photoId }],
    reportTarget: [author, complaintAbout(camp)],
    hideTarget: [supervisor, { ...complaintAbout(review), decisionCount: 0 }],
    unhideTarget: [
      supervisor,
      { ...targetRefOf(world.hidden.camp), revision: 1, decisionCount: 1 },
    ],
    removeReply: [supervisor, { reviewId: review.id, revision: 1 }],
    dismissReports: [supervisor, dismissalOf(targetRefOf(camp))],
    approveCamp: [supervisor, { campId: world.waiting.camp.id, revision: 1 }],
    suspendAccount: [supervisor, { userId: owner.uid, reason: "Fraud", decisionCount: 0 }],
    liftSuspension: [supervisor, { userId: suspended.uid, decisionCount: 1 }],
    describeAccounts: [supervisor, { userIds: [owner.uid] }],
  }[name];
}

/** Spoils a good call with another caller or other fields. */
async function expectRefusal(
  name: string,
  spoiled: { by?: Guest; with?: object },
  problem: string,
) {
  const [goodCaller, payload] = goodCall(name);
  const caller = spoiled.by ?? goodCaller;
  // A guest's calls go over HTTP, which shows that every function is served.
  const calls = "direct" in caller ? caller.direct : caller;

  const outcome = await outcomeOf(calls[name]({ ...payload, ...spoiled.with }));

  expect(outcome).toBe(problem);
}

test("the backend deploys the contract's functions, media, pages and nothing else", () => {
  expect(Object.keys(backend).sort()).toEqual([...EVERY_CALL, "media", "pages"].sort());
});

test("no function asks for more than the 10 instances that a new project may be limited to", () => {
  const instances = Object.values(backend).map(({ __endpoint }) => __endpoint.maxInstances);

  expect(Math.max(...instances)).toBeLessThanOrEqual(10);
});

describe("who is asking", () => {
  const callsButDeletion = EVERY_CALL.filter((name) => name !== "deleteAccount");
  const callsOfAnAccount = callsButDeletion.filter((name) => name !== "createAccount");

  test.each(EVERY_CALL)("%s refuses a guest", (name) =>
    expectRefusal(name, { by: world.people.guest }, "signInRequired"),
  );

  test("createAccount refuses a deleted account's token", () =>
    expectRefusal("createAccount", { by: deleted }, "signInRequired"));

  test.each(callsOfAnAccount)("%s refuses a token that has no account", (name) =>
    expectRefusal(name, { by: deleted }, "accountUnfinished"),
  );

  test.each(callsOfAnAccount)("%s refuses a suspended account", (name) =>
    expectRefusal(name, { by: world.people.suspended }, "accountSuspended"),
  );

  test.each(callsButDeletion)("%s refuses an account that is being deleted", (name) =>
    expectRefusal(name, { by: beingDeleted }, "signInRequired"),
  );

  describe.each(["camper", "owner"])("the %s, who is no supervisor", (who) => {
    test.each(SUPERVISORS_CALLS)("is refused by %s", (name) =>
      expectRefusal(name, { by: world.people[who] }, "notAllowed"),
    );
  });

  test("a supervisor cannot be suspended", () => {
    const userId = world.people.otherSupervisor.uid;
    return expectRefusal("suspendAccount", { with: { userId } }, "supervisorNotSuspendable");
  });

  test("a camper cannot create a camp", () => {
    const by = world.people.camper;
    return expectRefusal("saveCamp", { by, with: newCamp(by) }, "notAllowed");
  });
});

describe("another's document", () => {
  test.each([...OWNERS_CALLS, ...REPLY_CALLS])("%s refuses another manager", (name) =>
    expectRefusal(name, { by: world.people.otherManager }, "notAllowed"),
  );

  test.each([...OWNERS_CALLS, ...REPLY_CALLS])("%s refuses a supervisor", (name) =>
    expectRefusal(name, { by: world.people.supervisor }, "notAllowed"),
  );

  test.each(REPLY_CALLS)("%s refuses the review's author", (name) =>
    expectRefusal(name, { by: world.people.author }, "notAllowed"),
  );

  test.each([...OWNERS_CALLS, "saveReview"])("%s says that another's draft is gone", (name) => {
    const draft = { campId: world.draft.camp.id };
    return expectRefusal(name, { by: world.people.otherManager, with: draft }, "campGone");
  });

  test.each(["reportTarget", "hideTarget", "unhideTarget", "dismissReports"])(
    "%s says that a draft is gone",
    (name) => expectRefusal(name, { with: targetRefOf(world.draft.camp) }, "campGone"),
  );

  test.each(["author", "supervisor"])("the %s cannot review a hidden camp", (who) => {
    const hidden = { campId: world.hidden.camp.id };
    return expectRefusal("saveReview", { by: world.people[who], with: hidden }, "campGone");
  });

  test.each(["camper", "supervisor"])("a %s cannot report a hidden review", (who) => {
    const hidden = targetRefOf(world.hiddenReview);
    return expectRefusal("reportTarget", { by: world.people[who], with: hidden }, "reviewGone");
  });

  test.each(REPLY_CALLS)("%s does not show the owner a hidden review", (name) =>
    expectRefusal(name, { with: { reviewId: world.hiddenReview.id } }, "reviewGone"),
  );

  test("a new camp cannot replace another manager's camp", () =>
    expectRefusal(
      "saveCamp",
      { by: world.people.otherManager, with: { revision: 0 } },
      "notAllowed",
    ));

  test("a new camp cannot take an id that starts with another manager's", () =>
    expectRefusal("saveCamp", { with: newCamp(world.people.otherManager) }, "notAllowed"));

  test.each(["reserveAlbumPhoto", "addAlbumPhoto"])("%s refuses another supervisor", (name) => {
    const taken = { photoId: world.albumPhoto.id };
    return expectRefusal(name, { by: world.people.otherSupervisor, with: taken }, "notAllowed");
  });
});

describe("a malformed payload", () => {
  const idFields = EVERY_CALL.flatMap((name) =>
    Object.keys(CALLS[name].input.shape)
      .filter((field) => field.endsWith("Id"))
      .map((field) => [name, field]),
  );

  test.each(EVERY_CALL)("%s refuses a smuggled status", (name) =>
    expectRefusal(name, { with: { status: "published" } }, "invalidInput"),
  );

  test.each(idFields)("%s refuses a %s with a slash", (name, field) =>
    expectRefusal(name, { with: { [field]: "a/photos/b" } }, "invalidInput"),
  );

  test.each([4.5, 0, 6, "4", null])("saveReview refuses %j stars", (stars) =>
    expectRefusal("saveReview", { with: { stars } }, "starsRequired"),
  );

  test.each(EVERY_CALL.filter((name) => "revision" in CALLS[name].input.shape))(
    "%s requires a revision",
    (name) => expectRefusal(name, { with: { revision: undefined } }, "invalidInput"),
  );

  test.each(["hideTarget", "unhideTarget"])("%s refuses a reply", (name) =>
    expectRefusal(name, { with: { targetKind: "reply" } }, "invalidInput"),
  );

  test("createAccount refuses the supervisor role", () =>
    expectRefusal("createAccount", { with: { role: "supervisor" } }, "invalidInput"));

  test.each([
    [{ status: "published" }, "invalidInput"],
    [{ ownerId: "someone" }, "invalidInput"],
    [{ ratingSum: 500 }, "invalidInput"],
    [{ campNumber: 1 }, "invalidInput"],
    [{ location: { lat: 91, lng: 0 } }, "invalidInput"],
    [{ phone: "12345" }, "phoneInvalid"],
  ])("saveCamp refuses a form with %j", (fields, problem) =>
    expectRefusal("saveCamp", { with: { form: { ...COMPLETE, ...fields } } }, problem),
  );

  test("a payload that is no object is refused", async () => {
    expect(await outcomeOf(world.people.owner.saveCamp(null))).toBe("invalidInput");
  });
});

describe("a payload past a limit", () => {
  const over = (max: number) => "م".repeat(max + 1);
  const listOver = (max: number) => Array.from({ length: max + 1 }, (_, index) => `tag${index}`);

  test.each([
    ["createAccount", "displayNameLength", { displayName: "م" }],
    ["createAccount", "displayNameLength", { displayName: over(LIMITS.displayNameMax) }],
    ["saveReview", "commentTooLong", { comment: over(LIMITS.commentMax) }],
    ["saveReview", "commentTooLong", { comment: over(1_000_000) }],
    ["saveReply", "replyLength", { reply: over(LIMITS.replyMax) }],
    ["addAlbumPhoto", "captionTooLong", { caption: over(LIMITS.captionMax) }],
    ["reportTarget", "reasonLength", { reason: over(LIMITS.reasonMax) }],
    ["hideTarget", "reasonLength", { reason: over(LIMITS.reasonMax) }],
    ["hideTarget", "reasonLength", { reason: " " }],
    ["suspendAccount", "reasonLength", { reason: " " }],
    ["describeAccounts", "invalidInput", { userIds: listOver(50) }],
    ["reserveCampPhoto", "invalidInput", { width: LIMITS.photoLongEdge + 1 }],
    ["reorderCampPhotos", "invalidInput", { photoIds: listOver(LIMITS.photosPerCamp) }],
  ])("%s refuses with %s (case %#)", (name, problem, fields) =>
    expectRefusal(name, { with: fields }, problem),
  );

  test.each([
    ["name", "campNameLength", over(LIMITS.campNameMax)],
    ["priceSar", "priceOutOfRange", `${LIMITS.priceMax + 1}`],
    ["addressText", "addressTooLong", over(LIMITS.addressMax)],
    ["city", "cityTooLong", over(LIMITS.cityMax)],
    ["capacity", "capacityInvalid", "0"],
    ["capacity", "capacityInvalid", `${LIMITS.capacityMax + 1}`],
    ["facilities", "tooManyFacilities", listOver(LIMITS.facilitiesMax)],
    ["facilities", "tagLength", [over(LIMITS.tagMax)]],
    ["features", "tooManyFeatures", listOver(LIMITS.featuresMax)],
    ["features", "tagLength", [over(LIMITS.tagMax)]],
    ["description", "descriptionTooLong", over(LIMITS.descriptionMax)],
  ])("saveCamp refuses its %s with %s (case %#)", (field, problem, value) =>
    expectRefusal("saveCamp", { with: { form: { ...COMPLETE, [field]: value } } }, problem),
  );
});
