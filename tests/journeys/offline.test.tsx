import { CALLS } from "@mashta/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setTimeout as sleep } from "node:timers/promises";
import { changeName } from "../../apps/mobile/src/api/accountsApi";
import { call } from "../../apps/mobile/src/api/call";
import { confirmCamp } from "../../apps/mobile/src/api/ownCampsApi";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { phoneFetch, setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { storage } from "../helpers/device/storage";
import { holdResponse, skipSeconds, skipDays } from "../helpers/interruptions";
import {
  openAs,
  openAsGuest,
  openCamp,
  openEditor,
  see,
  seeInOrder,
  seeNo,
  startNewCamp,
  valueOf,
} from "../helpers/steps";
import {
  camper,
  deleteCamp,
  draftCamp,
  hide,
  manager,
  photoOf,
  publishedCamp,
  reviewBy,
  storedIn,
} from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

const allThatIsKept = () => [...storage.values()].join();

async function aMonthWithNoSignal() {
  skipDays(31);
  await setSignal("failing");
}

describe("a cold start a month later, with no signal", () => {
  test("the person is still signed in, and the banner tells the data's age", async () => {
    const app = await openAs(owner);
    await see("My camps");
    await see("Sidra Camp");

    await app.restart(aMonthWithNoSignal);

    await see("Last updated a month ago");
    await tap("Profile");
    await see(owner.email);
  });

  test("the list can be searched, sorted and filtered", async () => {
    await publishedCamp(owner, { name: "Sidra Two Camp", priceSar: "500" });
    await publishedCamp(owner, { name: "Sidra Dear Camp", priceSar: "2000" });
    await publishedCamp(owner, { name: "Other Camp" });
    const app = await openAsGuest();
    await see("4 camps");
    await app.restart(aMonthWithNoSignal);

    await fillIn("Search by camp name or number", "sidra");
    await tap("Sort by: Newest");
    await tap("Price: low to high", "radio");
    await tap("Filters");
    await fillIn("Highest price (SAR)", "900");

    await seeInOrder(/ Camp$/, ["Sidra Camp", "Sidra Two Camp"]);
  });

  test("a camp that was opened still has its details and reviews", async () => {
    await reviewBy(await camper(), camp);
    const app = await openAsGuest();
    await openCamp();
    await see("Quiet");

    await app.restart(aMonthWithNoSignal);

    await openCamp();
    await see("050 000 0001");
    await see("Quiet");
  });

  test("the list outlasts a start whose refresh failed", async () => {
    const app = await openAsGuest();
    await see("Sidra Camp");
    await app.restart(aMonthWithNoSignal);
    await see("Offline");

    await app.restart();

    await see("Sidra Camp");
  });
});

describe("the banner", () => {
  test("it goes by itself when the signal is back", async () => {
    await openAsGuest();
    await see("Sidra Camp");
    await setSignal("offline");
    await see("Offline");

    await setSignal("online");

    await seeNo("Offline");
  });

  test("it goes by itself after failed reads, though the phone never knew that it was offline", async () => {
    const app = await openAsGuest();
    await see("Sidra Camp");
    await app.restart(() => setSignal("failing"));
    await see("Offline");

    await setSignal("online");

    await seeNo("Offline");
  });

  test("a connection that hangs counts as failed, also while the sign-in is being restored", async () => {
    const app = await openAs(owner);
    await see("Sidra Camp");

    await app.restart(() => {
      return setSignal("hanging");
    });
    await skipSeconds(16);

    await see("Sidra Camp");
    await see("Offline");
  });

  test("with nothing cached the list says that it is offline, and loads when it can", async () => {
    await setSignal("offline");
    await openAsGuest();

    await see("You are offline");
    await seeNo("No camps yet");

    await setSignal("online");
    await see("Sidra Camp");
  });
});

describe("writes", () => {
  test("a refused review keeps what was typed, and is sent only on Retry", async () => {
    await openAs(await camper());
    await openCamp();
    await tap("Write review");
    await tap("4 stars", "radio");
    await fillIn("Comment (optional)", "No signal out here");
    await setSignal("offline");
    await tap("Save");
    await see("Retry");

    await setSignal("online");
    await act(() => sleep(500));
    expect(await storedIn("reviews")).toEqual([]);

    await tap("Retry");
    await see("No signal out here");
  });

  test("offline, no call and no direct write is sent, then or when the signal is back", async () => {
    await openAsGuest();
    await see("Sidra Camp");
    await setSignal("offline");
    globalThis.fetch = jest.fn(phoneFetch);

    const outcomes = await Promise.allSettled([
      ...Object.keys(CALLS).map((name) => call(owner, name, {})),
      changeName(owner, owner.uid, "A new name"),
    ]);

    await setSignal("online");
    await seeNo("Offline");
    expect(new Set(outcomes.map(({ reason }) => reason.code))).toEqual(new Set(["offline"]));
    expect(fetch).not.toHaveBeenCalled();
  });

  test("a save that times out says that it may not have been saved, and Retry is safe", async () => {
    await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Second Camp");
    const request = holdResponse("saveCamp");
    await tap("Save");
    await request.untilArrived();
    await skipSeconds(31);
    await see(/cannot tell whether this went through/);

    await tap("Retry");

    await see("Saved as a draft");
    expect(await storedIn("camps")).toHaveLength(2);
  });

  test("Add camp starts afresh after a first save that arrived without its answer", async () => {
    const app = await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Second Camp");
    const request = holdResponse("saveCamp");
    await tap("Save");
    await request.untilArrived();

    await app.restart();

    await tap("My camps");
    await see("Second Camp");
    await tap("Add camp");
    expect(await valueOf("Camp name")).toBe("");
  });

  test("a review does not replace an earlier one that its author had no chance to see", async () => {
    const author = await camper();
    await reviewBy(author, camp, { comment: "A long story" });
    await openAs(author);
    await see("Sidra Camp");
    await setSignal("failing");
    await tap(/^Sidra Camp/);
    await tap("Write review");
    await tap("2 stars", "radio");
    await setSignal("online");

    await tap("Save");

    await see(/You have reviewed this camp before/);
    expect(await valueOf("Comment (optional)")).toBe("A long story");
  });

  test("a sheet stays open until its write has an outcome, and keeps its text", async () => {
    await openAs(owner);
    await tap("Profile");
    await tap("Change name");
    await fillIn("Name", "A new name");
    await setSignal("hanging");

    await tap("Save");
    fireEvent.press(screen.getByLabelText("Close"));
    await skipSeconds(31);

    await see(/cannot tell whether this went through/);
    expect(await valueOf("Name")).toBe("A new name");
  });

  test("an unsaved new camp comes back after the app is killed", async () => {
    const app = await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Half typed");

    await app.restart();

    await startNewCamp();
    expect(await valueOf("Camp name")).toBe("Half typed");
  });

  test("unsaved changes to a camp come back after the app is killed", async () => {
    const app = await openAs(owner);
    await openEditor();
    await fillIn("Phone", "05512");

    await app.restart();

    await openEditor();
    expect(await valueOf("Phone")).toBe("05512");
  });
});

describe("what leaves the phone", () => {
  test.each([
    ["deleted", () => deleteCamp(owner, camp)],
    ["hidden", () => hide(camp)],
  ])("a camp found %s says so and leaves the cache", async (_, takeAway) => {
    const app = await openAsGuest();
    await see("Sidra Camp");
    await takeAway();

    await tap(/^Sidra Camp/);

    await see("This camp is no longer listed");
    await app.restart(() => setSignal("offline"));
    expect(allThatIsKept()).not.toContain("Sidra Camp");
  });

  test("an answer that comes after sign-out is not taken", async () => {
    globalThis.fetch = (...request) => phoneFetch(...request).finally(() => owner.auth.signOut());

    await expect(confirmCamp(owner, camp.id)).rejects.toMatchObject({ code: "signInRequired" });
  });

  test("after sign-out the phone holds nothing private of the account", async () => {
    await draftCamp(owner, { name: "Secret draft" });
    const app = await openAs(owner);
    await openEditor("Secret draft");
    await fillIn("Address", "Secret address");
    await tap("View as a visitor");
    await see(/This camp is a draft/);
    await app.restart();

    await tap("Profile");
    await tap("Sign out");
    await tap("Sign out anyway");

    await see("Continue as guest");
    await waitFor(() => expect(allThatIsKept()).not.toMatch(/Secret|example\.test|A manager/));
  });
});

describe("saved camps", () => {
  async function saveFromList() {
    await tap("Save Sidra Camp");
    await tap("Saved");
    await see("These camps stay on your phone and open with no signal.");
  }

  test("a saved camp keeps its number and directions through a corrupt cache and no signal", async () => {
    const app = await openAsGuest();
    await saveFromList();
    const logs = ["error", "warn"].map((level) => jest.spyOn(console, level).mockImplementation());

    await app.restart(() => {
      storage.set("mashta.queries", "{ not JSON");
      return setSignal("offline");
    });

    for (const log of logs) log.mockRestore();
    await tap("Saved");
    await openCamp();
    await tap("Call");
    await tap("Directions");
    expect(phone.openedLinks).toEqual(["tel:+966500000001", expect.stringContaining("25.1")]);
  });

  test("saving keeps the camp's cover in the photo folder", async () => {
    const { storageKey } = await photoOf(owner, camp);
    const app = await openAsGuest();
    await app.mediaStore.put(new Blob([await plainPhoto()]), storageKey);

    await saveFromList();

    await waitFor(() => expect(app.photoFolder.open(`cover-${storageKey}.webp`)).not.toBeNull());
  });

  test("a camp saved with no signal gets its details when the signal is back", async () => {
    await openAsGuest();
    await see("Sidra Camp");
    await setSignal("offline");
    await tap("Save Sidra Camp");
    await tap("Saved");
    await see(/are not on your phone yet/);

    await setSignal("online");

    await see("These camps stay on your phone and open with no signal.");
  });

  test("a saved camp that was deleted leaves with a message", async () => {
    const app = await openAsGuest();
    await saveFromList();

    await app.restart(() => deleteCamp(owner, camp));

    await see("Sidra Camp is no longer listed, and has left your saved camps.");
    await tap("Saved");
    await see("No saved camps");
  });
});
