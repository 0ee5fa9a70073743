import { call } from "../../apps/mobile/src/api/call";
import { suspendAccount } from "../../apps/mobile/src/api/moderationApi";
import { tap } from "../helpers/actions";
import {
  openAs,
  openAsGuest,
  openCampAs,
  see,
  seeInOrder,
  seeNo,
  startNewCamp,
} from "../helpers/steps";
import {
  camper,
  editCamp,
  hide,
  manager,
  overwrite,
  publishedCamp,
  report,
  reviewBy,
  storedIn,
  supervisor,
} from "../helpers/world";

let owner, moderator, camp;

beforeEach(async () => {
  [owner, moderator] = await Promise.all([manager(), supervisor()]);
  camp = await publishedCamp(owner);
});

async function openTab(name: string) {
  await openAs(moderator);
  await tap("Moderation");
  await tap(name, "tab");
}

describe("the next camp of an owner whose camp was hidden", () => {
  let waiting;

  beforeEach(async () => {
    await hide(camp, "False photos");
    waiting = await publishedCamp(owner, { name: "Second Try" });
  });

  test("its owner sees that it waits", async () => {
    await openAs(owner);

    await tap("My camps");

    await see(/^Waiting for review/);
  });

  test("its owner sees why the first camp is hidden", async () => {
    await openAs(owner);

    await tap("My camps");

    await see("Hidden by a supervisor: False photos");
  });

  test("Approve puts it in the list", async () => {
    await openTab("Waiting");

    await tap("Approve");

    await see("No camps are waiting");
    await tap("Back");
    await see("Second Try");
  });

  test("if its owner changes it first, Approve shows the change instead", async () => {
    await openTab("Waiting");
    await see("050 000 0001");
    await editCamp(owner, waiting, { phone: "0599999999" });

    await tap("Approve");

    await see(/^This has changed/);
    await see("059 999 9999");
  });
});

describe("the New tab", () => {
  test("a copy of another owner's camp is flagged with what it shares", async () => {
    await publishedCamp(await manager(), { name: "SIDRA camp", phone: "0500000002" });

    await openTab("New");

    await see("Same name as another owner's camp");
    await see("Within 100 m of another owner's camp");
    await see("Listed earlier: Sidra Camp · No. 1");
    await seeNo("Same phone as another owner's camp");
  });

  test("an old camp that is edited into a copy is not called the earlier one", async () => {
    const elsewhere = { phone: "0500000002", location: { lat: 26, lng: 44 } };
    await publishedCamp(await manager(), { name: "Honest Camp", ...elsewhere });
    await editCamp(owner, camp, { name: "Honest Camp" });

    await openTab("New");

    await see("Compare with: Honest Camp · No. 1");
    await seeNo(/^Listed earlier/);
  });

  test("flagged camps come before newer ones that are not", async () => {
    const other = await manager();
    await publishedCamp(other, { name: "Copied Camp", location: { lat: 26, lng: 44 } });
    const unrelated = { phone: "0500000003", location: { lat: 24, lng: 45 } };
    await publishedCamp(other, { name: "Honest Camp", ...unrelated });

    await openTab("New");

    await seeInOrder(/^\w+ Camp$/, ["Copied Camp", "Sidra Camp", "Honest Camp"]);
  });
});

describe("suspending", () => {
  async function suspendForFraud() {
    await tap("Suspend");
    await tap("Fraud");
    await tap("Suspend the account");
  }

  test("suspending an owner from their camp's page takes it off the list", async () => {
    await openCampAs(moderator);
    await tap("Moderate this camp");
    await see("Owner: A manager");

    await suspendForFraud();

    await see("Hidden because the account is suspended: Fraud");
    await seeNo("Unhide");
    await tap("Back");
    await see("No camps yet");
  });

  test("suspending an author from Moderation takes their stars off the camp's card", async () => {
    await report(await reviewBy(await camper(), camp), "Fake");
    await openTab("Reported");

    await suspendForFraud();

    await see("No reported camps");
    await tap("Back");
    await see("—");
  });

  test("another supervisor cannot be suspended", async () => {
    await overwrite(`users/${owner.uid}`, { role: "supervisor" });

    await openTab("New");

    await see("Owner: A manager");
    await seeNo("Suspend");
  });

  test("the terms say that the phone numbers are held even after deletion", async () => {
    await openAsGuest();
    await tap("Profile");

    await tap("Terms and privacy");

    await see(
      /phone numbers on its camps.* when it was hidden, are held .* even after the account is deleted/,
    );
  });
});

describe("a suspension", () => {
  beforeEach(() => suspendAccount(moderator, owner.uid, "Took deposits"));

  test("is listed with its name, reason and held numbers", async () => {
    await openTab("Suspended");

    await see("A manager");
    await see("Took deposits");
    await see("Held numbers: 050 000 0001");
  });

  test("is still listed after the account is deleted", async () => {
    await call(owner, "deleteAccount", {});

    await openTab("Suspended");

    await see("Deleted account");
    await see("Held numbers: 050 000 0001");
  });

  test("makes a returning scammer's camp wait, with the reasons on its card", async () => {
    await publishedCamp(await manager(), { name: "Honest Camp", phone: "0500000002" });
    await publishedCamp(await manager(), { name: "Honest Camp", phone: "0500000001" });

    await openTab("Waiting");

    await see("Same phone as a suspended account's camp");
    await see("Same name as another owner's camp");
  });

  test("keeps an unhidden camp hidden, and Unhide says so", async () => {
    await hide(camp);
    await openTab("Hidden");

    await tap("Unhide");

    await see("It stays hidden while the account is suspended.");
  });

  test("is explained to its owner as soon as they open the editor", async () => {
    await openAs(owner);

    await startNewCamp();

    await see(/suspended.*Took deposits/);
  });

  test("gives the camp back when it is lifted", async () => {
    await openTab("Suspended");

    await tap("Lift the suspension");
    await tap("Lift");

    await see("Nobody is suspended");
    await tap("Back");
    await see("Sidra Camp");
  });

  test.each([
    ["suspending", /^Suspending has not finished/, [{ state: "suspended" }]],
    ["lifting", /^Lifting has not finished/, []],
  ])("that was interrupted while %s can be finished", async (state, notice, suspensions) => {
    await overwrite(`suspensions/${owner.uid}`, { state });
    await openTab("Suspended");
    await see(notice);

    await tap("Finish");

    await seeNo(notice);
    expect(await storedIn("suspensions")).toMatchObject(suspensions);
  });
});
