import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { deleteAlbumPhoto } from "../../apps/mobile/src/api/albumApi";
import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { dropRequests } from "../helpers/interruptions";
import { addPhotos, swipeToPhoto } from "../helpers/photoSteps";
import { deletePhoto, openAs, openAsGuest, see } from "../helpers/steps";
import { albumPhotoBy, overwrite, storedIn, supervisor } from "../helpers/world";

let curator;

beforeEach(async () => {
  curator = await supervisor();
  await albumPhotoBy(curator, "Red dunes");
});

async function openAlbumAdmin() {
  await openAs(curator);
  await tap("Album");
  await tap("Album admin");
}

test("a guest opens an album photo full screen", async () => {
  await openAsGuest();
  await tap("Album");

  await tap("Red dunes");

  await see("1 / 1");
});

describe("full screen, in an album of 25 photos,", () => {
  beforeEach(async () => {
    const [photo] = await storedIn("albumPhotos");
    for (let createdAt = 1; createdAt <= 24; createdAt++) {
      const id = `older${createdAt}`;
      await overwrite(`albumPhotos/${id}`, {
        ...photo,
        id,
        storageKey: id,
        caption: "",
        createdAt,
      });
    }
    await openAsGuest();
    await tap("Album");
    await tap("Red dunes");
    await see("1 / 20+");
  });

  test("goes on past the first 20", async () => {
    await swipeToPhoto(20);

    await see("20 / 25");
  });

  test("scrolls the grid behind it to the photo last seen", async () => {
    const grid = screen.UNSAFE_getAllByType(FlatList).at(-1).instance;
    const scrollToRow = jest.spyOn(grid, "scrollToIndex");

    await swipeToPhoto(13);

    expect(scrollToRow).toHaveBeenLastCalledWith(expect.objectContaining({ index: 6 }));
  });

  test("offers Retry when the next photos cannot be fetched", async () => {
    const outage = dropRequests("albumPhotos");
    await swipeToPhoto(20);
    await see(/^Could not connect/);
    outage.stop();

    await tap("Retry");

    await see("20 / 25");
  });
});

test("a supervisor who picks too many is told how many go in at a time", async () => {
  await openAlbumAdmin();
  await setSignal("offline");

  await addPhotos(...Array(21).fill(await plainPhoto()));

  await see("Only 20 of the 21 were taken: add up to 20 at a time.");
});

test("a supervisor adds a photo with a caption", async () => {
  phone.picks = [await plainPhoto()];
  await openAlbumAdmin();

  await tap("Camera");
  await fillIn("Caption", "First rain");
  await tap("Add photo");

  await see("First rain");
  expect(await storedIn("albumPhotos")).toHaveLength(2);
});

test("a supervisor edits a caption", async () => {
  await openAlbumAdmin();

  await tap("Red dunes");
  await tap("Edit caption");
  await fillIn("Caption", "Dunes at dusk");
  await tap("Save");

  await see("Dunes at dusk");
  expect(await storedIn("albumPhotos")).toMatchObject([{ caption: "Dunes at dusk" }]);
});

test("a caption for a photo that was deleted elsewhere says that it is gone", async () => {
  await openAlbumAdmin();
  await tap("Red dunes");
  await tap("Edit caption");
  const [{ id }] = await storedIn("albumPhotos");
  await deleteAlbumPhoto(curator, id);

  await tap("Save");

  await see("This photo is no longer there.");
});

test("a supervisor deletes a photo", async () => {
  await openAlbumAdmin();

  await deletePhoto("Red dunes");

  await see("No photos yet");
});
