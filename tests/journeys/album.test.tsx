import { plainPhoto } from "../backend/helpers/images";
import { fillIn, tap } from "../helpers/actions";
import { phone } from "../helpers/device/phone";
import { deletePhoto, openAs, openAsGuest, see } from "../helpers/steps";
import { albumPhotoBy, storedIn, supervisor } from "../helpers/world";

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

test("a supervisor deletes a photo", async () => {
  await openAlbumAdmin();

  await deletePhoto("Red dunes");

  await see("No photos yet");
});
