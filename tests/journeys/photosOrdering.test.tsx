import { waitFor } from "@testing-library/react-native";
import { reorderCampPhotos } from "../../apps/mobile/src/api/photosApi";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import {
  dropRequests,
  holdResponse,
  loseResponse,
  skipSeconds,
  stall,
} from "../helpers/interruptions";
import {
  addPhotos,
  fillWithPhotos,
  queuedPhotos,
  seeTile,
  storedPhotos,
} from "../helpers/photoSteps";
import {
  deletePhoto,
  openAs,
  openEditorAs,
  saveCampForm,
  see,
  seeNo,
  startNewCamp,
} from "../helpers/steps";
import { manager, photoOf, publishedCamp, setCampPaused, storedIn } from "../helpers/world";

const untilSheetCloses = () => seeNo("Delete photo");

describe("a saved camp", () => {
  let owner, camp;

  beforeEach(async () => {
    owner = await manager();
    camp = await publishedCamp(owner);
  });

  const storedIds = async () => (await storedPhotos(camp)).map(({ id }) => id);

  test("says in its editor that photo changes apply at once", async () => {
    await openEditorAs(owner);

    await see("Photo changes apply at once, without Save.");
  });

  test("gets its new cover without being saved", async () => {
    const [first, second] = await fillWithPhotos(owner, camp, 2);
    await openEditorAs(owner);

    await tap("Photo 2 of 2 · Uploaded");
    await tap("Make it the cover");

    await untilSheetCloses();
    expect(await storedIn("camps")).toMatchObject([
      { photoKeys: [second.storageKey, first.storageKey] },
    ]);
  });

  test("has its 15th photo moved to second place in two taps", async () => {
    await fillWithPhotos(owner, camp, 15);
    const ids = await storedIds();
    await openEditorAs(owner);

    await tap("Photo 15 of 15 · Uploaded");
    await tap("Move to position 2");

    await untilSheetCloses();
    expect(await storedIds()).toEqual([ids[0], ids[14], ...ids.slice(1, 14)]);
  });

  test("offers a photo's moves as soon as its photos have loaded", async () => {
    await fillWithPhotos(owner, camp, 2);
    const slow = holdResponse('"collectionId":"photos"');
    await openEditorAs(owner);
    await tap("Photo 2 of 2 · Not loaded");

    await slow.release();

    await see("Make it the cover");
  });

  test("keeps a later move when an earlier one arrives after it", async () => {
    const [a, b, c] = await fillWithPhotos(owner, camp, 3);
    await openEditorAs(owner);
    await tap("Photo 3 of 3 · Uploaded");
    const stalled = await stall("reorderCampPhotos", () => tap("Make it the cover"));
    await tap("Move to position 2");
    await untilSheetCloses();

    await stalled.release();

    expect(await storedIds()).toEqual([a.id, c.id, b.id]);
  });

  test("shows the order from another phone instead of overwriting it", async () => {
    const [, , c] = await fillWithPhotos(owner, camp, 3);
    await openEditorAs(owner);
    await tap("Photo 2 of 3 · Uploaded");
    await reorderCampPhotos(owner, { campId: camp.id, photoIds: [c.id], revision: 0 });

    await tap("Make it the cover");

    await see(/has changed/);
    await see("Photo 3 of 3");
  });

  test("refuses a move while the phone has the camp's new order but not its photos'", async () => {
    const [, , c] = await fillWithPhotos(owner, camp, 3);
    await openEditorAs(owner);
    await seeTile("Photo 2 of 3 · Uploaded");
    await reorderCampPhotos(owner, { campId: camp.id, photoIds: [c.id], revision: 0 });
    await setCampPaused(owner, camp, true);
    dropRequests('"collectionId":"photos"');
    await skipSeconds(61);
    await leaveAndReturn();
    await see(/^This listing is paused/);
    await tap("Photo 2 of 3 · Uploaded");

    await tap("Make it the cover");

    await see(/has changed/);
  });

  describe("that another phone filled while a photo waited", () => {
    beforeEach(async () => {
      await fillWithPhotos(owner, camp, 19);
      await openEditorAs(owner);
      await seeTile("Photo 19 of 19 · Uploaded");
      await photoOf(owner, camp);
      await addPhotos(await plainPhoto());
      await seeTile(/Failed$/);
    });

    test("can still be reordered with its 21 tiles", async () => {
      // The response to this first move brings the other phone's photo.
      await tap(/^Photo 2 of/);
      await tap("Make it the cover");
      await tap("Photo 3 of 21 · Uploaded");

      await tap("Make it the cover");

      await untilSheetCloses();
      expect((await storedIds()).slice(0, 3)).toEqual(["photo2", "photo1", "photo0"]);
    });

    test("takes that photo once another is deleted", async () => {
      await deletePhoto(/^Photo 1 of/);

      await waitFor(() => expect(queuedPhotos()).toEqual([]));
      expect(await storedIds()).toHaveLength(20);
    });
  });
});

describe("a new camp", () => {
  beforeEach(async () => {
    await openAs(await manager());
    await startNewCamp();
    await fillIn("Camp name", "Sidra Camp");
    await addPhotos(await plainPhoto(10), await plainPhoto(20));
  });

  async function storedWidths() {
    const [camp] = await storedIn("camps");
    return (await storedPhotos(camp)).map(({ width }) => width);
  }

  test("uploads its photos after its first save, in the chosen order", async () => {
    await tap("Photo 2 of 2 · After saving");
    await tap("Make it the cover");

    await saveCampForm();

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    expect(await storedWidths()).toEqual([20, 10]);
  });

  test("can get a new cover after the response to its first save was lost", async () => {
    await loseResponse("saveCamp", saveCampForm);

    await tap("Photo 2 of 2 · Uploaded");
    await tap("Make it the cover");

    await untilSheetCloses();
    expect(await storedWidths()).toEqual([20, 10]);
  });
});
