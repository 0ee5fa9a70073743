import { Problem } from "@mashta/domain";
import { waitFor, within } from "@testing-library/react-native";
import { queuedFileName } from "../../apps/mobile/src/stores/uploadQueue";
import { createFakeMediaStore } from "../../dev/fakes/fakeMediaStore";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import {
  holdRequest,
  holdResponse,
  reconnectAndExpectRequest,
  respondWithStatus,
  skipSeconds,
} from "../helpers/interruptions";
import {
  addPhotos,
  fillWithPhotos,
  queuedPhotos,
  realMediaStore,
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
import { deleteCamp, manager, publishedCamp, storedIn, unfinishedPhotoOf } from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

describe("the queue", () => {
  test("a photo added offline uploads by itself when the signal is back", async () => {
    await openEditorAs(owner);
    await setSignal("offline");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");

    await reconnectAndExpectRequest("reserveCampPhoto");

    await seeTile("Photo 1 of 1 · Uploaded");
  });

  test("a photo uploads by itself even if the phone never knew that it was offline", async () => {
    await openEditorAs(owner);
    await setSignal("failing");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");

    await setSignal("online");
    await skipSeconds(15);

    await seeTile("Photo 1 of 1 · Uploaded");
  });

  test("offline, photos that were never loaded still count toward the limit of 20", async () => {
    await fillWithPhotos(owner, camp, 19);
    await openAs(owner);
    await tap("My camps");
    await see("Published");
    await setSignal("offline");
    await tap(/^Sidra Camp/);

    await addPhotos(...Array(3).fill(await plainPhoto()));

    await seeTile("Photo 20 of 20 · Waiting");
    await see(/^Only 1 of the 3/);
  });

  test.each(["reserveCampPhoto", "settleCampPhoto"])(
    "an upload cut off after %s ends as exactly one photo after a restart",
    async (step) => {
      const app = await openEditorAs(owner);
      const request = holdResponse(step);
      await addPhotos(await plainPhoto());
      await request.untilArrived();

      await app.restart();

      await waitFor(() => expect(queuedPhotos()).toEqual([]));
      expect(await storedPhotos(camp)).toMatchObject([{ uploadState: "uploaded" }]);
      expect(app.mediaStore.storedKeys()).toHaveLength(1);
    },
  );

  test("an upload cut off after its bytes arrived ends as exactly one photo after a restart", async () => {
    const store = createFakeMediaStore();
    const put = jest.fn(store.put).mockImplementationOnce(async (file, key) => {
      await store.put(file, key);
      return new Promise(() => {});
    });
    const app = await openEditorAs(owner, { mediaStore: { ...store, put } });
    await addPhotos(await plainPhoto());
    await waitFor(() => expect(store.storedKeys()).toHaveLength(1));

    await app.restart();

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    expect(await storedPhotos(camp)).toMatchObject([{ uploadState: "uploaded" }]);
    expect(store.storedKeys()).toHaveLength(1);
  });

  test("photos upload after a restart when the response to their camp's first save was lost", async () => {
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

  test("a camp deleted meanwhile drops its queue and its files", async () => {
    const app = await openEditorAs(owner);
    await setSignal("offline");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");
    const [{ id }] = queuedPhotos();

    await app.restart(async () => {
      await setSignal("online");
      await deleteCamp(owner, camp);
    });

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    expect(app.photoFolder.open(queuedFileName(id))).toBeNull();
  });

  describe("signing out with two photos waiting", () => {
    beforeEach(async () => {
      await openEditorAs(owner);
      await setSignal("offline");
      await addPhotos(await plainPhoto(), await plainPhoto());
      await seeNo("Crop");
      await tap("Back");
      await tap("Back");
      await tap("Profile");
      await tap("Sign out");
    });

    test("asks first, and says how many would be lost", async () => {
      await see("2 photos have not uploaded yet, and would be lost.");
    });

    test("empties the queue once the owner agrees", async () => {
      await tap("Sign out anyway");

      await see("Continue as guest");
      expect(queuedPhotos()).toEqual([]);
    });
  });

  test("deleting a photo whose reservation got no response frees its place", async () => {
    await openEditorAs(owner);
    const request = holdResponse("reserveCampPhoto");
    await addPhotos(await plainPhoto());
    await request.untilArrived();

    await deletePhoto("Photo 1 of 1 · Uploading");

    await see("0 / 20");
    expect(await storedPhotos(camp)).toEqual([]);
  });

  test("a stalled reservation does not bring a deleted photo back", async () => {
    await openEditorAs(owner);
    const stalled = holdRequest("reserveCampPhoto");
    await addPhotos(await plainPhoto());
    await deletePhoto("Photo 1 of 1 · Uploading");
    await see("0 / 20");

    await stalled.release();

    expect(await storedPhotos(camp)).toEqual([]);
  });

  test("a late response does not show a deleted photo again", async () => {
    await fillWithPhotos(owner, camp, 1);
    await openEditorAs(owner);
    const late = holdResponse("settleCampPhoto");
    await addPhotos(await plainPhoto());
    await late.untilArrived();
    await deletePhoto("Photo 1 of 2 · Uploaded");
    await see("1 / 20");

    await late.release();

    await waitFor(() => expect(queuedPhotos()).toEqual([]));
    await skipSeconds(1);
    await see("1 / 20");
  });

  test("a pending photo whose file is not on this phone can be deleted", async () => {
    await unfinishedPhotoOf(owner, camp);
    await openEditorAs(owner);

    await deletePhoto("Photo 1 of 1 · Unfinished");

    await see("0 / 20");
    expect(await storedPhotos(camp)).toEqual([]);
  });
});

describe("a failed upload", () => {
  function storeThatFailsOnce(error: Error) {
    const store = createFakeMediaStore();
    return { ...store, put: jest.fn(store.put).mockRejectedValueOnce(error) };
  }

  test.each([
    ["/media/", 429],
    ["reserveCampPhoto", 500],
  ])("after %s responds with %i is a server error that Retry gets past", async (path, status) => {
    await openEditorAs(owner, { mediaStore: realMediaStore(owner) });
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const outage = respondWithStatus(path, status);
    await addPhotos(await plainPhoto());
    await tap("Photo 1 of 1 · Failed");
    await see(/^The server had a problem/);
    outage.stop();

    await tap("Retry");

    await seeTile("Photo 1 of 1 · Uploaded");
    expect(await storedPhotos(camp)).toHaveLength(1);
  });

  test("of the first photo makes the next one the cover", async () => {
    await openEditorAs(owner, { mediaStore: storeThatFailsOnce(new Problem("imageCutShort")) });

    await addPhotos(await plainPhoto(), await plainPhoto());

    expect(within(await seeTile("Photo 2 of 2 · Uploaded")).queryByText("Cover")).not.toBeNull();
    expect(within(await seeTile("Photo 1 of 2 · Failed")).queryByText("Cover")).toBeNull();
  });

  test("says so when its file is no longer on the phone", async () => {
    const app = await openEditorAs(owner);
    await setSignal("offline");
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Waiting");
    app.photoFolder.remove(queuedFileName(queuedPhotos()[0].id));

    await setSignal("online");

    await tap("Photo 1 of 1 · Failed");
    await see(/file is no longer on the phone/);
  });

  test("is logged when its cause is unexpected", async () => {
    const cause = new Error("The disk is unreadable.");
    await openEditorAs(owner, { mediaStore: storeThatFailsOnce(cause) });
    const log = jest.spyOn(console, "warn").mockImplementation(() => {});

    await addPhotos(await plainPhoto());

    await seeTile("Photo 1 of 1 · Failed");
    expect(log.mock.calls.flat()).toContain(cause);
    log.mockRestore();
  });
});

describe("a MediaStore with keys of its own", () => {
  let store;

  beforeEach(async () => {
    store = createFakeMediaStore();
    const put = (file, key) => store.put(file, `camps/${key}.jpg`);
    await openEditorAs(owner, { mediaStore: { ...store, put } });
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Uploaded");
  });

  test("has the key that it returned stored with the camp", async () => {
    expect(await storedIn("camps")).toMatchObject([{ photoKeys: store.storedKeys() }]);
  });

  test("loses a photo that its owner deletes", async () => {
    await deletePhoto("Photo 1 of 1 · Uploaded");

    await waitFor(() => expect(store.storedKeys()).toEqual([]));
  });
});
