import { waitFor } from "@testing-library/react-native";
import { fillIn, tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { storage } from "../helpers/device/storage";
import { clearEmulators } from "../helpers/emulators";
import {
  countRequests,
  dropRequests,
  holdRequest,
  holdResponse,
  reconnectAndExpectRequest,
  respondWithStatus,
  skipSeconds,
} from "../helpers/interruptions";
import {
  openAs,
  openAsGuest,
  openCamp,
  openEditor,
  saveCampForm,
  see,
  seeNo,
} from "../helpers/steps";
import { campsOnTwoPages, deleteCamp, editCamp, manager, overwrite } from "../helpers/world";

let owner, oldCamp, newCamp;

beforeEach(async () => {
  owner = await manager();
  ({ oldCamp, newCamp } = await campsOnTwoPages(owner));
});

async function openWithWholeList() {
  const app = await openAsGuest();
  await see("2 camps");
  return app;
}

describe("refreshing", () => {
  test("on reconnecting, the list follows a deletion and a new price", async () => {
    const app = await openWithWholeList();
    await app.restart(async () => {
      await deleteCamp(owner, oldCamp);
      await editCamp(owner, newCamp, { priceSar: "900" });
      await setSignal("offline");
    });
    await see("Old Camp");

    await reconnectAndExpectRequest("directoryIndex");

    await see(/SAR 900/);
    await seeNo("Old Camp");
  });

  test("on reconnecting, the list does not wait for a read that hangs", async () => {
    await openWithWholeList();
    const hanging = holdRequest("directoryIndex");
    await leaveAndReturn();
    await hanging.untilHeld();
    await setSignal("offline");

    await reconnectAndExpectRequest("directoryIndex");
  });

  test("after a server error, Retry refreshes the list", async () => {
    const log = jest.spyOn(console, "warn").mockImplementation(() => {});
    await openWithWholeList();
    await editCamp(owner, oldCamp, { priceSar: "900" });
    const outage = respondWithStatus("directoryIndex", 503);
    await leaveAndReturn();
    await see("Could not update");
    outage.stop();

    await tap("Retry");

    await see(/SAR 900/);
    log.mockRestore();
  });

  test("only the page that changed is downloaded", async () => {
    await openWithWholeList();
    await editCamp(owner, oldCamp, { priceSar: "900" });
    const pages = countRequests("/directory/");

    await leaveAndReturn();

    await see(/SAR 900/);
    expect(pages.count).toBe(1);
  });

  test("an emptied database empties the list", async () => {
    const app = await openWithWholeList();

    await app.restart(clearEmulators);

    await see("No camps yet");
  });

  test("an open camp follows a change to its details", async () => {
    await openWithWholeList();
    await openCamp("New Camp");
    await editCamp(owner, newCamp, { description: "Now with a kitchen" });

    await leaveAndReturn();

    await see("Now with a kitchen");
  });

  test("a page that was read before a save does not undo it", async () => {
    await openAs(owner);
    await see("2 camps");
    await overwrite("directoryIndex/pages", { versions: { 1: "changed" } });
    const stalePage = holdResponse("/directory/1");
    await leaveAndReturn();
    await stalePage.untilArrived();
    await openEditor("New Camp");
    await fillIn("Price (SAR)", "900");
    await saveCampForm();
    await see("Add camp");
    const freshPage = countRequests("/directory/1");

    await stalePage.release();

    await waitFor(() => expect(freshPage.count).toBe(1));
    await tap("Back");
    await see(/SAR 900/);
  });
});

describe("a slow first load", () => {
  test("a page that takes 20 seconds is downloaded once, and shown", async () => {
    const slowPage = holdResponse("/directory/1");
    const repeats = countRequests("/directory/1");
    await openAsGuest();
    await slowPage.untilArrived();
    await skipSeconds(20);
    await see("Weak signal");

    await slowPage.release();

    await see("2 camps");
    expect(repeats.count).toBe(0);
  });

  test("the newest camps show before the last page is in", async () => {
    holdResponse("/directory/0");

    await openAsGuest();

    await see("New Camp");
  });

  test("a search never says that nothing matches before the last page is in", async () => {
    const lastPage = holdResponse("/directory/0");
    await openAsGuest();
    await see("New Camp");

    await fillIn(/^Search/, "Old");

    await seeNo("New Camp");
    await seeNo("No camps match");
    await lastPage.release();
    await see("Old Camp");
  });

  test("a load that was cut off resumes with the pages that it lacks", async () => {
    const cut = dropRequests("/directory/0");
    const app = await openAsGuest();
    await see("Offline");
    cut.stop();
    const pages = countRequests("/directory/");

    await app.restart();

    await see("2 camps");
    expect(pages.count).toBe(1);
  });
});

test("a camp that was never opened can be called with no signal", async () => {
  const app = await openWithWholeList();
  await app.restart(() => setSignal("offline"));

  await tap(/^Old Camp/);
  await tap("Call");

  expect(phone.openedLinks).toEqual(["tel:+966500000001"]);
});

test("a card's new phone number wins over details that could not be read again", async () => {
  const app = await openWithWholeList();
  await openCamp("Old Camp");
  await editCamp(owner, oldCamp, { phone: "0559999999", priceSar: "900" });
  dropRequests(`/camps/${oldCamp.id}`);
  await app.restart();
  await see(/SAR 900/);

  await tap(/^Old Camp/);
  await tap("Call");

  expect(phone.openedLinks).toEqual(["tel:+966559999999"]);
});

test("one unreadable card does not fail the list", async () => {
  await overwrite("directory/0", { cards: { broken: { name: 7 } } });

  await openAsGuest();

  await see("2 camps");
});

test("a damaged page on the phone is downloaded again", async () => {
  const app = await openWithWholeList();

  await app.restart(() => storage.set("mashta.directoryPage.0", "{ not JSON"));

  await see("Old Camp");
});
