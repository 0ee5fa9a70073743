import { fireEvent, screen } from "@testing-library/react-native";
import { colors } from "../../apps/mobile/src/theme";
import { fillIn, tap } from "../helpers/actions";
import { holdRequest } from "../helpers/interruptions";
import {
  openAs,
  openCamp,
  openCampAs,
  openEditor,
  openEditorAs,
  saveCampForm,
  see,
  seeNo,
  startNewCamp,
  valueOf,
} from "../helpers/steps";
import { draftCamp, hide, manager, publishedCamp, setCampPaused, storedIn } from "../helpers/world";

const FEATURE = "What makes your camp special?";

let owner;

beforeEach(async () => {
  owner = await manager();
});

describe("a blank form", () => {
  beforeEach(async () => {
    await openAs(owner);
    await startNewCamp();
  });

  test("it opens without a warning", async () => {
    const summary = await screen.findByText(/A name is enough for a draft/);

    expect(summary).toHaveStyle({ color: colors.secondary });
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("the description's placeholder asks for what campers want to know", async () => {
    const { placeholder } = (await screen.findByLabelText("Description")).props;

    expect(placeholder).toMatch(/leaving times, security deposit, holiday prices.* road/);
  });
});

describe("a new camp", () => {
  beforeEach(async () => {
    await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Sidra Camp");
  });

  async function savedCamps() {
    await tap("Save draft");
    await see("Saved as a draft");
    return storedIn("camps");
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

  test("a pasted list of facilities becomes one entry each", async () => {
    await fillIn("Another facility", "حارس، دفايات, 1,500 m² lawn،");

    expect(await savedCamps()).toMatchObject([
      { facilities: ["guard", "heaters", "1,500 m² lawn"] },
    ]);
  });

  test("a feature that was typed but not added is saved too", async () => {
    await fillIn(FEATURE, "Dune view");

    expect(await savedCamps()).toMatchObject([{ features: ["Dune view"] }]);
  });

  test("a typed feature that is too long stops the save", async () => {
    await fillIn(FEATURE, "a".repeat(61));

    await tap("Save draft");

    await see("Enter 1 to 60 characters.");
    expect(await storedIn("camps")).toEqual([]);
  });

  test("a second tap on Save draft makes no second camp", async () => {
    const save = screen.getByRole("button", { name: "Save draft" });
    // The emulator can fail one of two simultaneous writes to a camp, so these land in turn.
    const firstSave = holdRequest("saveCamp");

    fireEvent.press(save);
    fireEvent.press(save);

    await see("Saved as a draft");
    await firstSave.release();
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

  test("a discarded camp is not in My camps", async () => {
    await tap("Back");
    await tap("Discard");

    await see("You have no camps yet");
  });
});

describe("a published camp", () => {
  let camp;

  beforeEach(async () => {
    camp = await publishedCamp(owner);
  });

  async function openItsEditor() {
    await openEditorAs(owner);
    await see("Edit camp");
  }

  test.each([
    ["published", () => undefined],
    ["hidden", () => hide(camp)],
    ["paused", () => setCampPaused(owner, camp, true)],
  ])("once it is %s, the editor offers Save and says nothing of publishing", async (_, change) => {
    await change();

    await openItsEditor();

    await see("Save");
    await seeNo(/\bpublish\b/i);
  });

  test("saving it while it is paused leaves it paused", async () => {
    await setCampPaused(owner, camp, true);
    await openItsEditor();

    await fillIn("Price (SAR)", "425");
    await tap("Save");

    await see("Saved. The listing is still paused.");
    expect(await storedIn("camps")).toMatchObject([{ status: "draft", priceSar: 425 }]);
  });

  test("an edit shows in the list and on the camp without a refresh", async () => {
    await openCampAs(owner);
    await tap("Back");
    await openEditor();

    await fillIn("Price (SAR)", "425");
    await tap("Save");

    await see("Add camp");
    await tap("Back");
    await see(/SAR 425/);
    await openCamp();
    await see(/SAR 425/);
  });

  test("a field that is typed back to its saved value is no change", async () => {
    await openItsEditor();
    await fillIn("Price (SAR)", "425");
    await fillIn("Price (SAR)", "٣٥٠");

    await tap("Back");

    await see("Add camp");
  });

  describe("saving it with a required field cleared", () => {
    beforeEach(async () => {
      await openItsEditor();
      await fillIn("Phone", "");
      await tap("Save draft");
    });

    test("warns that it becomes a draft", async () => {
      await see("Without a phone it becomes a draft that only you can see.");
    });

    test("takes it off the list once the owner agrees", async () => {
      await tap("Save as draft");

      await see("Needs a phone");
      await tap("Back");
      await see("No camps yet");
    });
  });

  test("viewing it as a visitor with unsaved changes says that they are not shown", async () => {
    await openItsEditor();
    await fillIn("Price (SAR)", "425");

    await tap("View as a visitor");

    await see(/SAR 350/);
    await see("These are the saved details, without your latest changes");
  });

  test("deleting asks first, and takes the camp off every screen", async () => {
    await openItsEditor();

    await tap("Delete camp");
    await tap("Delete");

    await see("You have no camps yet");
    await tap("Back");
    await see("No camps yet");
  });
});

describe("while a supervisor has hidden another of the owner's camps", () => {
  beforeEach(async () => {
    await hide(await publishedCamp(owner, { name: "Hidden Camp" }));
  });

  async function completeADraft() {
    await draftCamp(owner, { priceSar: "350", city: "Riyadh", location: { lat: 25, lng: 46 } });
    await openEditorAs(owner);
    await fillIn("Phone", "0551234567");
  }

  test("a complete draft speaks of a review, and does not promise to publish", async () => {
    await completeADraft();

    await see(/A supervisor may review/);
    await seeNo("Publish");
  });

  test("saving a complete draft says that it is waiting for review", async () => {
    await completeADraft();

    await saveCampForm();

    await see("Saved. Waiting for review by a supervisor.");
  });

  test("a waiting camp says so in My camps", async () => {
    await publishedCamp(owner);
    await openAs(owner);

    await tap("My camps");

    await see("Waiting for review");
  });

  test("a waiting camp says so in the editor", async () => {
    await publishedCamp(owner);

    await openEditorAs(owner);

    await see("Waiting for review · No. 2");
  });
});

test("a published camp warns that changes may wait, once another camp is hidden", async () => {
  await publishedCamp(owner);
  await hide(await publishedCamp(owner, { name: "Hidden Camp" }));
  await openAs(owner);

  await openEditor();

  await see(/may take this camp off the list until a supervisor reviews it/);
});
