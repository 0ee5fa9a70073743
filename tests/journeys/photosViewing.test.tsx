import { act, waitFor } from "@testing-library/react-native";
import { plainPhoto } from "../backend/helpers/images";
import { tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { skipSeconds } from "../helpers/interruptions";
import {
  addPhotos,
  fillWithPhotos,
  imagesOf,
  realMediaStore,
  seeTile,
  storedPhotos,
  swipeToPhoto,
} from "../helpers/photoSteps";
import { openAsGuest, openCamp, openEditorAs, see, seeNo } from "../helpers/steps";
import {
  albumPhotoBy,
  draftCamp,
  manager,
  photoOf,
  publishedCamp,
  supervisor,
  unfinishedPhotoOf,
} from "../helpers/world";

let owner;

beforeEach(async () => {
  owner = await manager();
});

describe("a camp's page", () => {
  beforeEach(async () => {
    const camp = await publishedCamp(owner);
    await fillWithPhotos(owner, camp, 5);
    await unfinishedPhotoOf(owner, camp);
    await openApp({ mediaStore: realMediaStore(owner) });
    await tap("Continue as guest");
    await openCamp();
  });

  test("counts only the photos that are uploaded", async () => {
    await see("1 / 5");
  });

  test("has a grid from which any photo opens in full screen", async () => {
    await tap("All photos");

    await tap("Photo 4 of 5");

    await see("4 / 5");
  });

  test("says so in full screen when a photo cannot be loaded", async () => {
    await tap("Photo 1 of 5");

    await act(async () => imagesOf("key0").forEach(({ props }) => props.onError()));

    await see("This photo could not be loaded. Check your signal.");
  });

  test("shows the photo last seen when full screen closes", async () => {
    await tap("Photo 1 of 5");
    await swipeToPhoto(4);

    await tap("Close");

    await see("4 / 5");
  });
});

test("a camp known only by its card does not claim to have one photo", async () => {
  await fillWithPhotos(owner, await publishedCamp(owner), 2);
  await openAsGuest();
  await see("Sidra Camp");
  await setSignal("offline");

  await tap(/^Sidra Camp/);

  await see("Call");
  await seeNo("1 / 1");
});

describe("a photo that failed to load", () => {
  async function browse() {
    await openApp({ mediaStore: realMediaStore(owner) });
    await tap("Continue as guest");
  }

  /** Fails every image of this photo. Returns a check that each was replaced by a new one. */
  async function failToLoad({ storageKey }) {
    await waitFor(() => expect(imagesOf(storageKey)).not.toHaveLength(0));
    const failed = imagesOf(storageKey).map(({ instance }) => instance);
    await act(async () => failed.forEach(({ props }) => props.onError({ error: "No connection" })));

    return function expectNewImages() {
      const fresh = imagesOf(storageKey).filter(({ instance }) => !failed.includes(instance));
      expect(fresh.length).toBe(failed.length);
    };
  }

  test("in the list and on a camp's page loads again on reconnecting", async () => {
    const photo = await photoOf(owner, await publishedCamp(owner));
    await browse();
    await openCamp();
    await setSignal("offline");
    const expectNewImages = await failToLoad(photo);

    await setSignal("online");

    expectNewImages();
  });

  test("in the album loads again even if the phone never knew that it was offline", async () => {
    const photo = await albumPhotoBy(await supervisor(), "Red dunes");
    await browse();
    await tap("Album");
    const expectNewImages = await failToLoad(photo);

    await skipSeconds(15);

    expectNewImages();
  });
});

describe("a draft's photo", () => {
  let image;

  beforeEach(async () => {
    const camp = await draftCamp(owner);
    await openEditorAs(owner, { mediaStore: realMediaStore(owner) });
    await addPhotos(await plainPhoto());
    await seeTile("Photo 1 of 1 · Uploaded");
    const [{ storageKey }] = await storedPhotos(camp);
    image = await waitFor(() => imagesOf(storageKey)[0].props);
  });

  test("is requested with a token that the server accepts", async () => {
    const { uri, headers } = image.source;

    expect((await fetch(uri, { headers })).status).toBe(200);
    expect((await fetch(uri)).status).toBe(404);
  });

  test("stays out of the disk cache", () => {
    expect(image.cachePolicy).toBe("memory");
  });
});
