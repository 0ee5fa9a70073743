import { fireEvent, screen } from "@testing-library/react-native";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import {
  openAs,
  openCamp,
  openEditor,
  see,
  seeNo,
  startNewCamp,
  tapMapCentre,
  valueOf,
} from "../helpers/steps";
import { manager, overwrite, publishedCamp, storedIn } from "../helpers/world";

describe("a new camp", () => {
  beforeEach(async () => {
    await openAs(await manager());
    await startNewCamp();
    await fillIn("Camp name", "Sidra Camp");
  });

  async function savedCamps() {
    await tap("Save");
    await see("Saved as a draft");
    return storedIn("camps");
  }

  async function pasteLocation(text: string) {
    await tap("Set location");
    await fillIn("Paste coordinates or a map link", text);
  }

  test("the editor says what is still missing to publish", async () => {
    await fillIn("Price (SAR)", "0");

    await see("Add a phone, a city and a location to publish");
  });

  test("numbers are stored clean, however they were typed", async () => {
    await fillIn("Price (SAR)", "١٬٢٥٠٫٥٠ ر.س");
    await fillIn("Thu and Fri (optional)", "1,500");
    await fillIn("Phone", "\u202a+966 55 123 4567\u202c");
    await fillIn("Most guests (optional)", "٤٠");

    expect(await savedCamps()).toMatchObject([
      { priceSar: 1250.5, weekendPriceSar: 1500, phone: "+966551234567", capacity: 40 },
    ]);
  });

  test("facilities are stored as keys, and custom ones as typed", async () => {
    await tap("Kitchen", "checkbox");
    await fillIn("Another facility", "Camel rides");
    await tap("Add: Another facility");

    expect(await savedCamps()).toMatchObject([{ facilities: ["kitchen", "Camel rides"] }]);
  });

  test("a feature that was typed but not added is saved too", async () => {
    await fillIn("What makes your camp special?", "Dune view");

    expect(await savedCamps()).toMatchObject([{ features: ["Dune view"] }]);
  });

  test("a second tap on Save makes no second camp", async () => {
    const save = screen.getByRole("button", { name: "Save" });

    fireEvent.press(save);
    fireEvent.press(save);

    await see("Saved as a draft");
    await see("My camps");
    expect(await storedIn("camps")).toMatchObject([{ campNumber: 1 }]);
  });

  test("going back asks first, and Keep editing keeps what was typed", async () => {
    await tap("Back");
    await tap("Keep editing");

    expect(await valueOf("Camp name")).toBe("Sidra Camp");
  });

  test("a saved form does not come back as unsaved", async () => {
    await fillIn("Price (SAR)", "٣٥٠");
    await savedCamps();

    await tap(/^Sidra Camp/);

    expect(await valueOf("Price (SAR)")).toBe("350");
  });

  test("discarded changes do not come back", async () => {
    await tap("Back");
    await tap("Discard");

    await tap("Add camp");
    expect(await valueOf("Camp name")).toBe("");
  });

  test("a pasted map link sets the pin, and suggests the city and the address", async () => {
    await pasteLocation("https://maps.google.com/?q=25.57,47.17");
    await see("1 كم من رماح");
    await tap("Confirm location");

    expect(await savedCamps()).toMatchObject([
      { lat: 25.57, lng: 47.17, city: "رماح", addressText: "1 كم من رماح" },
    ]);
  });

  test("a short link gets a message that says why it cannot be used", async () => {
    await pasteLocation("https://maps.app.goo.gl/Qw3rTy");

    await see(/This short link holds no coordinates/);
  });

  test("when no address is found, the pin is kept", async () => {
    await pasteLocation("20.5, 51.5");
    await see(/No address found/);
    await tap("Confirm location");

    expect(await savedCamps()).toMatchObject([{ lat: 20.5, lng: 51.5, addressText: "" }]);
  });

  test("a suggested address never replaces a typed one", async () => {
    await fillIn("Address", "Past the fuel station");

    await pasteLocation("25.57, 47.17");
    await see("1 كم من رماح");
    await tap("Confirm location");

    expect(await valueOf("Address")).toBe("Past the fuel station");
  });

  test("with location denied the picker takes a tap, and offers no Centre on me", async () => {
    phone.allows.location = false;
    await tap("Set location");
    await tap("Allow location");
    await see("Open Settings");

    await tapMapCentre();

    await see("24.71360, 46.67530");
    await seeNo("Centre on me");
  });

  test("allowing location centres the map on the phone", async () => {
    phone.position = { lat: 26.1, lng: 44 };
    await tap("Set location");

    await tap("Allow location");

    await see("Centre on me");
    await tapMapCentre();
    await see("26.10000, 44.00000");
  });
});

describe("a published camp", () => {
  async function openAsItsOwner(stored = {}) {
    const owner = await manager();
    await overwrite(`camps/${(await publishedCamp(owner)).id}`, stored);
    await openAs(owner);
  }

  test("an edit shows in the list and on the camp without a refresh", async () => {
    await openAsItsOwner();
    await openCamp();
    await tap("Back");
    await openEditor();

    await fillIn("Price (SAR)", "425");
    await tap("Save");

    await see("Add camp");
    await tap("Back");
    await see("SAR 425 / night");
    await openCamp();
    await see("SAR 425 / night");
  });

  test("clearing a required field warns, and then takes the camp off the list", async () => {
    await openAsItsOwner();
    await openEditor();

    await fillIn("Phone", "");
    await tap("Save");
    await see("Without a phone it becomes a draft that only you can see.");
    await tap("Save as draft");

    await see("Needs a phone");
    await tap("Back");
    await see("No camps yet");
  });

  test("deleting asks first, and takes the camp off every screen", async () => {
    await openAsItsOwner();
    await openEditor();

    await tap("Delete camp");
    await tap("Delete");

    await see("You have no camps yet");
    await tap("Back");
    await see("No camps yet");
  });

  test("an interrupted deletion can be finished from My camps", async () => {
    await openAsItsOwner({ deleting: true });
    await tap("My camps");

    await tap("Finish deleting");

    await see("You have no camps yet");
    expect(await storedIn("camps")).toEqual([]);
  });

  test("after 90 days one tap confirms the details", async () => {
    await openAsItsOwner({ updatedAt: Date.now() - 91 * 24 * 60 * 60_000 });
    await tap("My camps");

    await tap("Confirm the details still hold");

    await seeNo("Confirm the details still hold");
    await tap("Back");
    await openCamp();
    await see("Confirmed just now");
  });
});

test("a newer camp that arrives while editing is not undone by the save", async () => {
  const owner = await manager();
  const camp = await publishedCamp(owner);
  const app = await openAs(owner);
  await tap("My camps");
  await see("Published");
  await overwrite(`camps/${camp.id}`, { priceSar: 900 });
  await app.restart(() => setSignal("offline"));
  await openEditor();
  await fillIn("Description", "Calm");

  await setSignal("online");
  await screen.findByDisplayValue("900");
  await tap("Save");

  await see("Your camp is published");
  expect(await storedIn("camps")).toMatchObject([{ priceSar: 900, description: "Calm" }]);
});
