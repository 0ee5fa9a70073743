import { waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import version1 from "../../apps/mobile/src/cache/storedFormats.v1.json";
import { signIn, tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { storage } from "../helpers/device/storage";
import { realMediaStore } from "../helpers/photoSteps";
import { openAs, openAsGuest, see, seeNo, valueOf } from "../helpers/steps";
import { camper, editCamp, manager, photoOf, publishedCamp, reviewBy } from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner, { description: "Behind the red dunes" });
});

const untilStored = (text: string) =>
  waitFor(() => expect([...storage.values()].join()).toContain(text));

test("a saved camp is called on its new number after a start with a signal", async () => {
  const app = await openAsGuest();
  await tap("Save Sidra Camp");
  await untilStored(camp.description);
  await app.restart(() => editCamp(owner, camp, { phone: "0559999999", priceSar: "900" }));
  await see(/SAR 900/);
  await setSignal("offline");

  await tap("Saved");
  await tap(/^Sidra Camp/);
  await tap("Call");

  expect(phone.openedLinks).toEqual(["tel:+966559999999"]);
});

test("a camp saved with no signal gets its details when the signal is back", async () => {
  const app = await openAsGuest();
  await see("Sidra Camp");
  await setSignal("offline");
  await tap("Save Sidra Camp");

  await setSignal("online");

  await untilStored(camp.description);
  await app.restart(() => setSignal("offline"));
  await tap(/^Sidra Camp/);
  await see("Behind the red dunes");
});

test("saving a camp puts its cover in the disk cache", async () => {
  const { storageKey } = await photoOf(owner, camp);
  const person = await camper();
  // The fake store's address would be the same for any key and size.
  const mediaStore = realMediaStore(person);
  await openAs(person, { mediaStore });

  await tap("Save Sidra Camp");

  expect(Image.prefetch).toHaveBeenCalledWith(mediaStore.urlFor(storageKey, "small"), "disk");
});

test("a saved camp that was never opened shows its reviews offline", async () => {
  await reviewBy(await camper(), camp, { comment: "A quiet night" });
  await openAsGuest();
  await tap("Save Sidra Camp");
  await untilStored("A quiet night");
  await setSignal("offline");

  await tap(/^Sidra Camp/);

  await see("A quiet night");
});

describe("the Saved screen", () => {
  beforeEach(async () => {
    await openAsGuest();
    await tap("Save Sidra Camp");
    await tap("Saved");
  });

  test("says when it is offline", async () => {
    await setSignal("offline");

    await see("Offline");
  });

  test("lets a second tap put a removed heart back", async () => {
    await tap(/^Remove Sidra Camp/);
    await seeNo("Share list");

    await tap("Save Sidra Camp");

    await see("Share list");
  });

  test("no longer has a camp whose heart was removed on the last visit", async () => {
    await tap(/^Remove Sidra Camp/);
    await tap("Back");

    await tap("Saved");

    await see("No saved camps");
  });
});

describe("a saved camp that is unpublished", () => {
  beforeEach(async () => {
    const app = await openAsGuest();
    await tap("Save Sidra Camp");
    await app.restart(() => editCamp(owner, camp, { phone: "" }));
    await tap("Saved");
    await see("Not listed now");
  });

  test("it stays in Saved under its name", () => see("Sidra Camp"));

  test("it comes back when it is published again", async () => {
    await editCamp(owner, camp, { phone: "0500000001" });

    await leaveAndReturn();

    await seeNo("Not listed now");
    await see(/SAR 350/);
  });
});

test("a guest's saved camps join the account that signs in", async () => {
  await openAsGuest();
  await tap("Save Sidra Camp");
  await tap("Profile");

  await signIn(owner);

  await tap("Saved");
  await see("Sidra Camp");
});

describe("after an upgrade from format 1, with no signal", () => {
  beforeEach(async () => {
    const app = await openAs(owner);
    await see("My camps");
    await app.restart(() => {
      for (const key of storage.keys()) if (key.startsWith("mashta.")) storage.delete(key);
      for (const [key, row] of Object.entries(version1)) {
        storage.set(key, JSON.stringify(row).replace(/"owner\b/g, `"${owner.uid}`));
      }
      storage.set("mashta.queries", '{"stamp":{"buster":"1"},"queries":[],"cards":[]}');
      return setSignal("offline");
    });
  });

  test("a saved camp can still be called", async () => {
    await tap("Saved");
    await tap(/^مخيم السدرة/);
    await tap("Call");

    expect(phone.openedLinks).toEqual(["tel:+966500000001"]);
  });

  test("an unsaved form opens as it was typed", async () => {
    await setSignal("online");

    await tap("My camps");
    await tap(/^مخ/);

    expect(await valueOf("Price (SAR)")).toBe("٣٥");
  });
});
