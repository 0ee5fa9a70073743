import { screen, waitFor } from "@testing-library/react-native";
import { getApps } from "firebase/app";
import { getAuth } from "firebase/auth";
import version1 from "../../apps/mobile/src/cache/storedFormats.v1.json";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { storage } from "../helpers/device/storage";
import { PASSWORD } from "../helpers/emulators";
import {
  holdRequest,
  holdResponse,
  loseResponse,
  OUTCOME_UNKNOWN,
  skipSeconds,
  stall,
} from "../helpers/interruptions";
import { addPhotos } from "../helpers/photoSteps";
import {
  openAs,
  openEditor,
  openEditorAs,
  saveCampForm,
  see,
  seeNo,
  startNewCamp,
  valueOf,
} from "../helpers/steps";
import { deleteCamp, editCamp, manager, photoOf, publishedCamp, storedIn } from "../helpers/world";

let owner, app;

beforeEach(async () => {
  owner = await manager();
});

/** As Auth does when it finds its token revoked. The app's client is the last one made. */
function endSignIn() {
  return getAuth(getApps().at(-1)).signOut();
}

describe("a saved camp", () => {
  let camp;

  beforeEach(async () => {
    camp = await publishedCamp(owner, { phone: "0500000001" });
    app = await openEditorAs(owner);
  });

  test("a stalled save that lands late does not undo the corrected one", async () => {
    await fillIn("Phone", "0551111111");
    const stalled = await stall("saveCamp", saveCampForm);
    await fillIn("Phone", "0552222222");
    await tap("Retry");
    await see("Your changes are saved");

    await stalled.release();

    expect(await storedIn("camps")).toMatchObject([{ phone: "+966552222222" }]);
  });

  test("when the stalled save lands first, the correction stays in the form to save", async () => {
    await fillIn("Phone", "0551111111");
    const stalled = await stall("saveCamp", saveCampForm);
    await fillIn("Phone", "0552222222");
    const retry = holdRequest("saveCamp");
    await tap("Retry");

    await stalled.release();
    await retry.release();

    await see(/Changed since you began editing: phone \(0551111111\)/);
    await tap("Save");
    await see("Your changes are saved");
    expect(await storedIn("camps")).toMatchObject([{ phone: "+966552222222" }]);
  });

  test("a field that is typed back after a stalled save still counts as touched", async () => {
    await fillIn("Phone", "0551111111");
    const stalled = await stall("saveCamp", saveCampForm);
    await fillIn("Phone", "0500000001");
    const retry = holdRequest("saveCamp");
    await tap("Retry");

    await stalled.release();
    await retry.release();

    await see(/Changed since you began editing/);
    expect(await valueOf("Phone")).toBe("0500000001");
  });

  test("Retry succeeds when the stalled save has already stored the same details", async () => {
    await fillIn("Price (SAR)", "٤٢٥");
    const stalled = await stall("saveCamp", saveCampForm);
    const retry = holdRequest("saveCamp");
    await tap("Retry");

    await stalled.release();
    await retry.release();

    await see("Add camp");
    expect(await storedIn("camps")).toMatchObject([{ priceSar: 425, revision: 2 }]);
  });

  test("another phone's new price is shown, and the next Save keeps both changes", async () => {
    await fillIn("Description", "Calm");
    await editCamp(owner, camp, { priceSar: "900" });

    await tap("Save");

    await see(/Changed since you began editing: price \(900\)/);
    expect(await valueOf("Price (SAR)")).toBe("900");
    await tap("Save");
    await see("Your changes are saved");
    expect(await storedIn("camps")).toMatchObject([{ priceSar: 900, description: "Calm" }]);
  });

  test("going back after a save with no response says that it may still go through", async () => {
    await fillIn("Description", "Calm");
    await stall("saveCamp", saveCampForm);

    await tap("Back");

    await see(/cannot tell whether your last save went through, and it still may/);
  });

  test("going back after a save that was refused offline says that it is not saved", async () => {
    await fillIn("Description", "Calm");
    await setSignal("offline");
    await tap("Save");
    await see(/Could not connect/);

    await tap("Back");

    await see(/Your changes to the details are not saved/);
  });

  test("unsaved changes come back after the app is killed, a half-typed tag too", async () => {
    await fillIn("Phone", "05512");
    await fillIn("What makes your camp special?", "Dune v");

    await app.restart();

    await openEditor();
    await see("Your unsaved changes are back: phone, features");
    expect(await valueOf("Phone")).toBe("05512");
    expect(await valueOf("What makes your camp special?")).toBe("Dune v");
  });

  test("changes that are kept for later are marked on the camp's card", async () => {
    await fillIn("Description", "Calm");

    await tap("Back");
    await tap("Keep for later");

    await see("Has unsaved changes");
  });

  test("a restored form says which newer value it would replace", async () => {
    await fillIn("Price (SAR)", "400");
    await skipSeconds(60);

    await app.restart(() => editCamp(owner, camp, { priceSar: "900" }));

    await openEditor();
    await see(/Changed since you began editing: price \(900\)/);
    expect(await valueOf("Price (SAR)")).toBe("400");
  });

  test("a deletion whose response was lost finishes once the camp is found gone", async () => {
    await fillIn("Description", "Calm");
    await tap("Delete camp");

    await loseResponse("deleteCamp", () => tap("Delete"));

    await see("You have no camps yet");
  });

  test("a stalled deletion that lands late does not destroy a later save", async () => {
    await tap("Delete camp");
    const deletion = await stall("deleteCamp", () => tap("Delete"));
    await tap("Cancel");
    await fillIn("Description", "Calm");
    await tap("Save");
    await see("Your changes are saved");

    await deletion.release();

    expect(await storedIn("camps")).toMatchObject([{ description: "Calm" }]);
  });

  test("after the sign-in has ended, Save asks to sign in, and then works", async () => {
    await fillIn("Description", "Calm");
    await endSignIn();

    await tap("Save");

    await see(/Your sign-in has ended/);
    await tap("Sign in");
    await fillIn("E-mail", owner.email);
    await fillIn("Password", PASSWORD);
    await tap("Sign in");
    await tap("Save");
    await see("Your changes are saved");
    expect(await storedIn("camps")).toMatchObject([{ description: "Calm" }]);
  });

  describe("that was deleted from another phone", () => {
    beforeEach(async () => {
      await fillIn("Description", "Calm");
      await deleteCamp(owner, camp);
      await tap("Save");
    });

    test("saving says that the camp is gone", async () => {
      await see("This camp is gone");

      await tap("Back");
      await tap("Discard");
      await see("You have no camps yet");
    });

    test("what was typed stays on the phone until the owner decides about it", async () => {
      await see("This camp is gone");

      await app.restart();

      await openEditor();
      await tap("Use these details for a new camp");
      expect(await valueOf("Description")).toBe("Calm");
    });

    test("what was typed can become a new camp", async () => {
      await tap("Use these details for a new camp");
      await tap("Publish");

      await see("Your camp is published");
      expect(await storedIn("camps")).toMatchObject([{ campNumber: 2, description: "Calm" }]);
    });
  });
});

test("Discard after changing the cover says that photo changes have already applied", async () => {
  const camp = await publishedCamp(owner);
  await photoOf(owner, camp);
  const second = await photoOf(owner, camp);
  await openEditorAs(owner);
  await fillIn("Description", "Calm");
  await tap(/^Photo 2 of 2/);
  await tap("Make it the cover");
  await seeNo("Make it the cover");

  await tap("Back");

  await see(/Photo changes apply at once, and Discard does not undo them/);
  await tap("Discard");
  const [{ photoKeys, description }] = await storedIn("camps");
  expect([photoKeys[0], description]).toEqual([second.storageKey, ""]);
});

describe("a new camp", () => {
  beforeEach(async () => {
    app = await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Sidra Camp");
  });

  async function addAPhoto() {
    await addPhotos(await plainPhoto());
    await screen.findByLabelText(/^Photo 1 of 1/);
  }

  test("it cannot be left during its first save", async () => {
    const request = holdRequest("saveCamp");
    await tap("Save draft");
    await request.untilHeld();

    await tap("Back");

    await see(/Still saving/);
    await see("New camp");
    await request.release();
    await see("Saved as a draft");
  });

  test("after a lost response, the editor learns that the camp exists", async () => {
    await loseResponse("saveCamp", saveCampForm);

    await see("Draft · No. 1");
    await see("Saved as a draft");
    await seeNo(OUTCOME_UNKNOWN);
  });

  test("Discard after a stalled save keeps the camp from appearing later", async () => {
    const stalled = await stall("saveCamp", saveCampForm);
    await tap("Back");
    await see(/We cannot tell whether this camp was saved/);
    await tap("Discard");
    await see("You have no camps yet");

    await stalled.release();

    expect(await storedIn("camps")).toEqual([]);
  });

  test("when Discard cannot reach the server, a camp that lands still gets its photo", async () => {
    await addAPhoto();
    const stalled = await stall("saveCamp", saveCampForm);
    await setSignal("offline");
    await tap("Back");
    await tap("Discard");
    await see(/Could not connect/);
    await tap("Keep for later");

    await stalled.release();
    await setSignal("online");

    await waitFor(async () =>
      expect(await storedIn("camps")).toMatchObject([{ photoKeys: [expect.any(String)] }]),
    );
  });

  test("Discard deletes a camp whose stalled save has landed unnoticed", async () => {
    const stalled = await stall("saveCamp", saveCampForm);
    const deletion = holdRequest("deleteCamp");
    await tap("Back");
    await tap("Discard");

    await stalled.release();
    await deletion.release();

    await see("You have no camps yet");
    expect(await storedIn("camps")).toEqual([]);
  });

  test("after a Discard that lands late, the details and photo can become a new camp", async () => {
    await addAPhoto();
    await stall("saveCamp", saveCampForm);
    await tap("Back");
    const deletion = await stall("deleteCamp", () => tap("Discard"));
    await tap("Keep editing");
    await deletion.release();

    await saveCampForm();
    await tap("Use these details for a new camp");

    expect(await valueOf("Camp name")).toBe("Sidra Camp");
    await screen.findByLabelText(/^Photo 1 of 1/);
  });

  test("Keep for later lists it in My camps, with its photo", async () => {
    await addAPhoto();
    await tap("Back");

    await tap("Keep for later");

    await tap(/^Sidra Camp/);
    await screen.findByLabelText(/^Photo 1 of 1/);
  });

  test("Add camp opens a blank form while another is kept for later", async () => {
    await tap("Back");
    await tap("Keep for later");

    await tap("Add camp");

    expect(await valueOf("Camp name")).toBe("");
  });

  test("after a failed save and a restart, it is listed in My camps as not sent", async () => {
    await setSignal("offline");
    await tap("Save draft");
    await see(/Could not connect/);

    await app.restart();

    await tap("My camps");
    await see("Sidra Camp");
    await see("Not sent yet. It is only on this phone.");
  });

  test("killed during its save, it is listed in My camps with an unknown outcome", async () => {
    const request = holdRequest("saveCamp");
    await tap("Save draft");
    await request.untilHeld();

    await app.restart();

    await tap("My camps");
    await see("We cannot tell whether your last save went through.");
  });

  test("killed after its save landed, it is listed as saved", async () => {
    const response = holdResponse("saveCamp");
    await tap("Save draft");
    await response.untilArrived();

    await app.restart();

    await tap("My camps");
    await see("Draft");
    await seeNo(/unsaved|cannot tell|Not sent/);
  });
});

test("a camp that is missing from an outdated cached list is not treated as deleted", async () => {
  app = await openAs(owner);
  await tap("My camps");
  await see("You have no camps yet");
  const camp = await publishedCamp(owner);
  const forms = [{ campId: camp.id, isNew: false, changes: { name: "Renamed Camp" } }];
  await app.restart(() => {
    storage.set("mashta.unsavedForms", JSON.stringify({ version: 1, state: { forms } }));
    return setSignal("offline");
  });

  await openEditor("Renamed Camp");

  expect(await valueOf("Camp name")).toBe("Renamed Camp");
  await setSignal("online");
  await see("Published · No. 1");
});

test("an unsaved form in the first stored format opens whole", async () => {
  app = await openAs(owner);

  await app.restart(() =>
    storage.set("mashta.unsavedForms", JSON.stringify(version1["mashta.unsavedForms"])),
  );

  await openEditor("مخ");
  expect([await valueOf("Price (SAR)"), await valueOf("Phone")]).toEqual(["٣٥", "055"]);
  expect(screen.getByRole("radio", { name: "Per day" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Kitchen" })).toBeChecked();
  await see("Change location");
});
