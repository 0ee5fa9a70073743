import { Problem } from "@mashta/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { createFakeMediaStore } from "../../dev/fakes/fakeMediaStore";
import { canvas, noise, plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { storage } from "../helpers/device/storage";
import { SETTINGS_LINK } from "../helpers/device/system";
import { holdResponse } from "../helpers/interruptions";
import {
  deletePhoto,
  openAs,
  openAsGuest,
  openCamp,
  openEditor,
  saveCampForm,
  see,
  seeNo,
  startNewCamp,
} from "../helpers/steps";
import {
  deleteCamp,
  manager,
  photoOf,
  publishedCamp,
  storedIn,
  unfinishedPhotoOf,
} from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

const storedPhotos = ({ id } = camp) => storedIn(`camps/${id}/photos`);
const queuedPhotos = () => JSON.parse(storage.get("mashta.uploadQueue")).state.photos;
const seeTile = (label: string) => screen.findByLabelText(label);

async function openItsEditor(handedIn = {}) {
  const app = await openAs(owner, handedIn);
  await openEditor();
  return app;
}

async function addPhotos(...files: Buffer[]) {
  phone.picks = files;
  await tap("Library");
  await tap(/^Add (photo|\d+ photos)$/);
}

describe("adding", () => {
  test("a large photo is uploaded with a long edge of 1600", async () => {
    const app = await openItsEditor();

    await addPhotos(await plainPhoto(2400, 3200));

    await seeTile("Photo 1 of 1 · Uploaded");
    const [photo] = await storedPhotos();
    expect(photo).toMatchObject({ width: 1200, height: 1600 });
    expect(app.mediaStore.storedKeys()).toEqual([photo.storageKey]);
  });

  test("photos picked for a new camp upload after its first save, in the chosen order", async () => {
    await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Second Camp");
    await addPhotos(await plainPhoto(10, 10), await plainPhoto(20, 20));
    await tap("Photo 2 of 2 · After saving");
    await tap("Make it the cover");

    await saveCampForm();

    await see("Saved as a draft");
    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    const photos = await storedPhotos((await storedIn("camps")).find(({ id }) => id !== camp.id));
    expect(photos.sort((a, b) => a.order - b.order)).toMatchObject([
      { width: 20, uploadState: "uploaded" },
      { width: 10, uploadState: "uploaded" },
    ]);
  });

  test("of 25 picked for an empty album, 20 are taken and the owner is told", async () => {
    await openAs(owner);
    await startNewCamp();

    await addPhotos(...Array(25).fill(await plainPhoto()));

    await see("20 / 20");
    await see(/^Only 20 of the 25 were taken/);
  });

  test("each bad file gets a message that names its cause, and only the good one is kept", async () => {
    const tooLarge = Buffer.concat([await plainPhoto(), Buffer.alloc(10 * 1024 * 1024)]);
    const tooManyPixels = await canvas(8_000, 6_300).png({ compressionLevel: 1 }).toBuffer();
    const cutShort = (await noise(200).jpeg().toBuffer()).subarray(0, 9_000);
    await openItsEditor();

    await addPhotos(tooLarge, tooManyPixels, cutShort, Buffer.from("text"), await plainPhoto());

    await see("A photo must be under 10 MB.");
    await see("A photo can have 50 megapixels at most.");
    await see(/file is cut short/);
    await see(/is not a photo/);
    await seeTile("Photo 1 of 1 · Uploaded");
    expect(await storedPhotos()).toHaveLength(1);
  });

  test("going back from cropping asks before a camera shot is thrown away", async () => {
    phone.picks = [await plainPhoto()];
    await openItsEditor();
    await tap("Camera");
    await see("Crop");

    await tap("Back");
    await tap("Discard");

    await see("0 / 20");
  });

  test("a denied camera is explained, with a link to Settings", async () => {
    phone.allows.camera = false;
    await openItsEditor();

    await tap("Camera");

    await see(/needs the camera/);
    await tap("Open Settings");
    expect(phone.openedLinks).toEqual([SETTINGS_LINK]);
  });
});

describe("the queue", () => {
  test("a photo added offline uploads by itself when the signal is back", async () => {
    await openItsEditor();
    await setSignal("offline");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");

    await setSignal("online");

    await seeTile("Photo 1 of 1 · Uploaded");
  });

  test.each(["reserveCampPhoto", "settleCampPhoto"])(
    "an upload cut off after %s ends as exactly one photo after a restart",
    async (step) => {
      const app = await openItsEditor();
      const request = holdResponse(step);
      await addPhotos(await plainPhoto());
      await request.untilArrived();

      await app.restart();

      await waitFor(() => expect(queuedPhotos()).toEqual([]));
      expect(await storedPhotos()).toMatchObject([{ uploadState: "uploaded" }]);
      expect(app.mediaStore.storedKeys()).toHaveLength(1);
    },
  );

  test("an upload cut off after its bytes arrived ends as exactly one photo after a restart", async () => {
    const store = createFakeMediaStore();
    const put = jest.fn(store.put).mockImplementationOnce(async (file, key) => {
      await store.put(file, key);
      return new Promise(() => {});
    });
    const app = await openItsEditor({ mediaStore: { ...store, put } });
    await addPhotos(await plainPhoto());
    await waitFor(() => expect(store.storedKeys()).toHaveLength(1));

    await app.restart();

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    expect(await storedPhotos()).toMatchObject([{ uploadState: "uploaded" }]);
    expect(store.storedKeys()).toHaveLength(1);
  });

  test("photos upload after a restart when their camp's first save was never answered", async () => {
    const app = await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Second Camp");
    await addPhotos(await plainPhoto());
    const request = holdResponse("saveCamp");
    await saveCampForm();
    await request.untilArrived();

    await app.restart();
    await tap("My camps");

    await waitFor(() => expect(app.mediaStore.storedKeys()).toHaveLength(1));
  });

  test("a refused photo holds up no other, and its Retry makes no duplicate", async () => {
    const store = createFakeMediaStore();
    const put = jest.fn(store.put).mockRejectedValueOnce(new Problem("imageCutShort"));
    await openItsEditor({ mediaStore: { ...store, put } });
    await addPhotos(await plainPhoto(), await plainPhoto());
    await seeTile("Photo 2 of 2 · Uploaded");

    await tap("Photo 1 of 2 · Failed");
    await tap("Retry");

    await seeTile("Photo 1 of 2 · Uploaded");
    expect(await storedPhotos()).toHaveLength(2);
  });

  test("a camp deleted meanwhile drops its queue and its files", async () => {
    const app = await openItsEditor();
    await setSignal("offline");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");
    const [{ id }] = queuedPhotos();

    await app.restart(async () => {
      await setSignal("online");
      await deleteCamp(owner, camp);
    });

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    expect(app.photoFolder.open(`upload-${id}.jpg`)).toBeNull();
  });

  test("signing out says how many photos would be lost, and asks first", async () => {
    await openItsEditor();
    await setSignal("offline");
    await addPhotos(await plainPhoto(), await plainPhoto());
    await seeNo("Crop");
    await tap("Back");
    await tap("Back");
    await tap("Profile");

    await tap("Sign out");
    await see("2 photos have not uploaded yet, and would be lost.");
    await tap("Sign out anyway");

    await see("Continue as guest");
    expect(queuedPhotos()).toEqual([]);
  });

  test("deleting a photo whose reservation was never answered frees its place", async () => {
    await openItsEditor();
    const request = holdResponse("reserveCampPhoto");
    await addPhotos(await plainPhoto());
    await request.untilArrived();

    await deletePhoto("Photo 1 of 1 · Uploading");

    await see("0 / 20");
    expect(await storedPhotos()).toEqual([]);
  });

  test("a pending photo whose file is not on this phone can be deleted", async () => {
    await unfinishedPhotoOf(owner, camp);
    await openItsEditor();

    await deletePhoto("Photo 1 of 1 · Unfinished");

    await see("0 / 20");
    expect(await storedPhotos()).toEqual([]);
  });
});

describe("showing", () => {
  test("making a photo the cover changes the camp's card", async () => {
    await photoOf(owner, camp);
    const second = await photoOf(owner, camp);
    await openItsEditor();

    await tap("Photo 2 of 2 · Uploaded");
    await tap("Make it the cover");

    await seeNo("Delete photo");
    const [{ cards }] = await storedIn("directory");
    expect(cards[camp.id].coverKey).toBe(second.storageKey);
  });

  test("campers count only the photos that are uploaded", async () => {
    await photoOf(owner, camp);
    await unfinishedPhotoOf(owner, camp);
    await photoOf(owner, camp);
    await openAsGuest();

    await openCamp();

    await see("1 / 2");
  });
});
