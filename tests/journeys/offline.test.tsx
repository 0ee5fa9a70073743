import { CALLS } from "@mashta/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { changeName } from "../../apps/mobile/src/api/accountsApi";
import { call } from "../../apps/mobile/src/api/call";
import { confirmCamp } from "../../apps/mobile/src/api/ownCampsApi";
import { fillIn, tap } from "../helpers/actions";
import { phoneFetch, setSignal } from "../helpers/device/network";
import { storage } from "../helpers/device/storage";
import {
  holdRequest,
  holdResponse,
  OUTCOME_UNKNOWN,
  passCallDeadline,
  reconnectAndExpectRequest,
  respondWithStatus,
  skipDays,
  skipSeconds,
  stall,
} from "../helpers/interruptions";
import {
  openAs,
  openAsGuest,
  openCamp,
  openEditor,
  see,
  seeInOrder,
  seeNo,
  valueOf,
} from "../helpers/steps";
import {
  camper,
  deleteCamp,
  draftCamp,
  hide,
  manager,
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
  test("the person is still signed in", async () => {
    const app = await openAs(owner);
    await see("My camps");
    await see("Sidra Camp");

    await app.restart(aMonthWithNoSignal);

    await tap("Profile");
    await see(owner.email);
  });

  test("the banner gives the age of the data", async () => {
    const app = await openAs(owner);
    await see("Sidra Camp");

    await app.restart(aMonthWithNoSignal);

    await see("Last updated a month ago");
  });

  test("the list can be searched, sorted and filtered", async () => {
    await publishedCamp(owner, { name: "Sidra Two Camp", priceSar: "500" });
    await publishedCamp(owner, { name: "Sidra Dear Camp", priceSar: "2000" });
    await publishedCamp(owner, { name: "Other Camp" });
    const app = await openAsGuest();
    await see("4 camps");
    await app.restart(aMonthWithNoSignal);

    await fillIn("Search by camp name, place or number", "sidra");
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
    await skipSeconds(10);

    await seeNo("Offline");
  });

  test("a connection that hangs shows a weak signal, also while the sign-in is being restored", async () => {
    const app = await openAs(owner);
    await see("Sidra Camp");

    await app.restart(() => {
      return setSignal("hanging");
    });
    await skipSeconds(16);

    await see("Sidra Camp");
    await see("Weak signal");
  });

  test("a read with no response after a minute counts as offline", async () => {
    const index = holdResponse("directoryIndex");
    await openAsGuest();
    await index.untilArrived();

    await skipSeconds(61);

    await see("You are offline");
  });

  test.each([429, 500])("a server that responds with %i is not called offline", async (status) => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    respondWithStatus("directoryIndex", status);

    await openAsGuest();

    await see("The server had a problem. Try again in a moment.");
    await seeNo(/offline/i);
  });

  test("with nothing cached, the list says that it is offline", async () => {
    await setSignal("offline");
    await openAsGuest();

    await see("You are offline");
    await seeNo("No camps yet");
  });

  test("a list that never loaded loads when the signal is back", async () => {
    await setSignal("offline");
    await openAsGuest();
    await see("You are offline");

    await reconnectAndExpectRequest("directoryIndex");

    await see("Sidra Camp");
  });
});

describe("writes", () => {
  test("offline, no call and no direct write is sent", async () => {
    await openAsGuest();
    await see("Sidra Camp");
    await setSignal("offline");
    globalThis.fetch = jest.fn(phoneFetch);

    const outcomes = await Promise.allSettled([
      ...Object.keys(CALLS).map((name) => call(owner, name, {})),
      changeName(owner, owner.uid, "A new name"),
    ]);

    expect(new Set(outcomes.map(({ reason }) => reason.code))).toEqual(new Set(["offline"]));
    expect(fetch.mock.calls.filter(([url]) => !url.includes("batchGet"))).toEqual([]);
  });

  test.each([429, 500])(
    "a function that responds with %i gives a server error with Retry",
    async (status) => {
      const log = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
      await openAs(await camper());
      await tap("Profile");
      await tap("Become a camp manager");
      respondWithStatus("becomeManager", status);

      await tap("Continue");

      await see("The server had a problem. Try again in a moment.");
      await see("Retry");
      expect(log).toHaveBeenLastCalledWith(
        "serverError",
        expect.objectContaining({ message: expect.stringContaining(`[${status}]`) }),
      );
    },
  );

  test.each([
    ["another name", "Second try"],
    ["the old name", "A manager"],
  ])("a change of name that lands late does not undo a later save of %s", async (_, name) => {
    await openAs(owner);
    await tap("Profile");
    await tap("Change name");
    await fillIn("Name", "First try");
    const firstTry = await stall("First try", () => tap("Save"));
    await fillIn("Name", name);
    await tap("Retry");
    await see("Your name is changed");

    await firstTry.release();

    expect(await storedIn("users")).toMatchObject([{ displayName: name }]);
  });

  test("closing a sheet with typed text asks first, and Keep editing keeps the text", async () => {
    await openAs(owner);
    await tap("Profile");
    await tap("Change name");
    await fillIn("Name", "A new name");

    await tap("Close");
    await tap("Keep editing");

    expect(await valueOf("Name")).toBe("A new name");
  });

  test("a sheet stays open until its write has an outcome, and keeps its text", async () => {
    await openAs(owner);
    await tap("Profile");
    await tap("Change name");
    await fillIn("Name", "A new name");
    const write = holdRequest("A new name");

    await tap("Save");
    await write.untilHeld();
    fireEvent.press(screen.getByLabelText("Close"));
    await passCallDeadline();

    await see(OUTCOME_UNKNOWN);
    expect(await valueOf("Name")).toBe("A new name");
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

    await see("This camp is not listed now");
    await app.restart(() => setSignal("offline"));
    expect(allThatIsKept()).not.toContain("Sidra Camp");
  });

  test("a response that comes after sign-out is not taken", async () => {
    globalThis.fetch = (...request) => phoneFetch(...request).finally(() => owner.auth.signOut());

    await expect(confirmCamp(owner, camp.id)).rejects.toMatchObject({ code: "signInRequired" });
  });

  test("after sign-out the phone holds nothing private of the account", async () => {
    await draftCamp(owner, { name: "Secret draft" });
    const app = await openAs(owner);
    await openEditor("Secret draft");
    await fillIn("Address", "Secret address");
    await app.restart();

    await tap("Profile");
    await tap("Sign out");
    await tap("Sign out anyway");

    await see("Continue as guest");
    await waitFor(() => expect(allThatIsKept()).not.toMatch(/Secret|example\.test|A manager/));
  });
});
