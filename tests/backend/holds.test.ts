import { clearEmulators } from "../helpers/emulators";
import {
  COMPLETE,
  deleteCamp,
  draftCamp,
  editCamp,
  publishedCamp,
  setPaused,
} from "./helpers/content";
import { storedCamp, storedCard, storedIn } from "./helpers/database";
import { hide, lift, suspend, unhide } from "./helpers/decisions";
import { manager, outcomeOf, supervisor } from "./helpers/people";

const WAITING = { status: "hidden", hiddenBy: "hold", hiddenReason: null };
const PUBLISHED = { status: "published", hiddenBy: null };

let owner;
let moderator;
let earlierCamp;

beforeEach(async () => {
  await clearEmulators();
  [owner, moderator] = await Promise.all([manager(), supervisor()]);
  earlierCamp = await publishedCamp(owner);
});

const approve = ({ id, revision }) => moderator.direct.approveCamp({ campId: id, revision });

async function pauseAndResume(by, camp) {
  await setPaused(by, camp, true);
  return setPaused(by, camp, false);
}

describe("once a supervisor has hidden one of an owner's camps", () => {
  let hiddenCamp;

  beforeEach(async () => {
    hiddenCamp = await publishedCamp(owner);
    await hide(moderator, hiddenCamp);
  });

  test("their next camp waits, and has no card", async () => {
    const camp = await publishedCamp(owner);

    expect(camp).toMatchObject(WAITING);
    expect(await storedCard(camp)).toBeUndefined();
  });

  test("their next camp waits even if they delete the hidden one", async () => {
    await deleteCamp(owner, hiddenCamp);

    expect(await publishedCamp(owner)).toMatchObject(WAITING);
  });

  test("their next camp is published if the hidden one has been unhidden", async () => {
    await unhide(moderator, hiddenCamp);

    expect(await publishedCamp(owner)).toMatchObject(PUBLISHED);
  });

  test("their draft stays a draft, and waits only when it is complete", async () => {
    const draft = await draftCamp(owner);

    expect(draft.status).toBe("draft");
    expect(await editCamp(owner, draft, COMPLETE)).toMatchObject(WAITING);
  });

  test("their published camp stays published when its price changes", async () => {
    expect(await editCamp(owner, earlierCamp, { priceSar: "400" })).toMatchObject(PUBLISHED);
  });

  test.each([
    { name: "Another name" },
    { phone: "0557654321" },
    { location: { lat: 26, lng: 46 } },
  ])("their published camp waits when it changes to %j", async (fields) => {
    expect(await editCamp(owner, earlierCamp, fields)).toMatchObject(WAITING);
  });

  test("their paused camp waits when resumed, so none can be kept in reserve", async () => {
    expect(await pauseAndResume(owner, earlierCamp)).toMatchObject(WAITING);
  });

  test("another owner still publishes at once", async () => {
    expect(await publishedCamp(await manager())).toMatchObject(PUBLISHED);
  });

  describe("their waiting camp", () => {
    let camp;

    beforeEach(async () => {
      camp = await publishedCamp(owner);
    });

    test("is listed when a supervisor approves it", async () => {
      await moderator.approveCamp({ campId: camp.id, revision: camp.revision });

      expect(await storedCard(camp)).toMatchObject({ id: camp.id });
    });

    test("does not wait again after it was approved", async () => {
      await approve(camp);

      expect(await pauseAndResume(owner, camp)).toMatchObject(PUBLISHED);
    });

    test("waits again if it is renamed after approval, even while paused", async () => {
      await approve(camp);
      await setPaused(owner, camp, true);
      await editCamp(owner, camp, { name: "Another name" });

      expect(await setPaused(owner, camp, false)).toMatchObject(WAITING);
    });

    test("is not approved if it was edited after the supervisor read it", async () => {
      await editCamp(owner, camp, { phone: "0557654321" });

      expect(await outcomeOf(approve(camp))).toBe("staleRevision");
    });

    test("stays hidden if an approval arrives after a supervisor hid it", async () => {
      await hide(moderator, camp);

      await approve(camp);

      expect(await storedCamp(camp)).toMatchObject({ hiddenBy: "supervisor" });
    });

    test("still waits after being paused and resumed", async () => {
      expect(await pauseAndResume(owner, camp)).toMatchObject(WAITING);
    });

    test("still waits after losing a required field and getting it back", async () => {
      await editCamp(owner, camp, { phone: "" });

      expect(await editCamp(owner, camp, COMPLETE)).toMatchObject(WAITING);
    });
  });
});

describe("the number that a camp had when it was hidden", () => {
  const ITS_NUMBER = { phone: "0558888888" };
  const publishWithIt = async () => publishedCamp(await manager(), ITS_NUMBER);
  let camp;

  beforeEach(async () => {
    camp = await publishedCamp(owner, ITS_NUMBER);
    await hide(moderator, camp, "Fraud");
  });

  test.each([
    ["deleted", () => deleteCamp(owner, camp)],
    ["left with no number", () => editCamp(owner, camp, { phone: "" })],
  ])("is held by a suspension, though the camp was %s first", async (_, coverUp) => {
    await coverUp();

    await suspend(moderator, owner);

    expect(await publishWithIt()).toMatchObject(WAITING);
  });

  test("is held when the owner deletes their account, by a suspension with no name", async () => {
    await owner.direct.deleteAccount({});

    expect(await publishWithIt()).toMatchObject(WAITING);
    expect(await storedIn("suspensions")).toMatchObject([
      { displayName: null, reason: "Fraud", phones: [camp.phone] },
    ]);
  });

  test("is freed when the deleted account's suspension is lifted", async () => {
    await owner.direct.deleteAccount({});

    await lift(moderator, owner);

    expect(await publishWithIt()).toMatchObject(PUBLISHED);
  });

  test("is forgotten when the camp is unhidden", async () => {
    await unhide(moderator, camp);

    await owner.direct.deleteAccount({});

    expect(await publishWithIt()).toMatchObject(PUBLISHED);
  });
});

describe("once a suspension holds a phone number", () => {
  const HELD = { phone: "0559999999" };
  let scammer;
  let victim;
  let victimsCamp;

  beforeEach(async () => {
    [scammer, victim] = await Promise.all([manager(), manager()]);
    victimsCamp = await publishedCamp(victim, HELD);
    await publishedCamp(scammer, HELD);
    await suspend(moderator, scammer);
  });

  test("a new camp with it waits, however it was typed", async () => {
    expect(await publishedCamp(owner, { phone: "+٩٦٦ ٥٥ ٩٩٩ ٩٩٩٩" })).toMatchObject(WAITING);
  });

  test("a new camp with it waits even after the suspended account is deleted", async () => {
    await scammer.direct.deleteAccount({});

    expect(await publishedCamp(owner, HELD)).toMatchObject(WAITING);
  });

  test("a published camp that changes to it waits", async () => {
    expect(await editCamp(owner, earlierCamp, HELD)).toMatchObject(WAITING);
  });

  test("a camp that changes to it and back is published again", async () => {
    await editCamp(owner, earlierCamp, HELD);

    expect(await editCamp(owner, earlierCamp, COMPLETE)).toMatchObject(PUBLISHED);
  });

  test("a hidden camp that changes to it waits when it is unhidden", async () => {
    await hide(moderator, earlierCamp);
    await editCamp(owner, earlierCamp, HELD);

    await unhide(moderator, earlierCamp);

    expect(await storedCamp(earlierCamp)).toMatchObject(WAITING);
  });

  test("a camp that was already published with it can pause and resume", async () => {
    expect(await pauseAndResume(victim, victimsCamp)).toMatchObject(PUBLISHED);
  });

  test("a camp that was already published with it can change away and back", async () => {
    await editCamp(victim, victimsCamp, { phone: "0557654321" });

    expect(await editCamp(victim, victimsCamp, HELD)).toMatchObject(PUBLISHED);
  });

  test("a camp that was approved with it does not wait again", async () => {
    const camp = await publishedCamp(owner, HELD);
    await approve(camp);

    expect(await pauseAndResume(owner, camp)).toMatchObject(PUBLISHED);
  });

  test("lifting the suspension frees it, also after the account is deleted", async () => {
    await scammer.direct.deleteAccount({});

    await lift(moderator, scammer);

    expect(await publishedCamp(owner, HELD)).toMatchObject(PUBLISHED);
  });

  test("lifting one of two suspensions that hold it does not free it", async () => {
    await suspend(moderator, victim);

    await lift(moderator, victim);

    expect(await publishedCamp(owner, HELD)).toMatchObject(WAITING);
  });
});
