import { act, fireEvent, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";
import {
  halfTransparentPng,
  plainPhoto,
  sidewaysPhotoWithGps,
  withSizeInHeader,
} from "../backend/helpers/images";
import { tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { SETTINGS_LINK } from "../helpers/device/system";
import {
  addPhotos,
  fillWithPhotos,
  pickPhotos,
  queuedPhotos,
  realMediaStore,
  seeTile,
  storedPhotos,
} from "../helpers/photoSteps";
import { deletePhoto, openEditorAs, see, seeNo } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
});

/** The camp's only photo, as campers download it. */
async function servedPhoto() {
  await seeTile("Photo 1 of 1 · Uploaded");
  const [{ storageKey }] = await storedPhotos(camp);
  const response = await fetch(realMediaStore(owner).urlFor(storageKey));
  return sharp(Buffer.from(await response.arrayBuffer()));
}

describe("a picked file", () => {
  async function motionPhoto() {
    return Buffer.concat([await plainPhoto(2400, 3200), Buffer.alloc(11 * 1024 * 1024)]);
  }

  async function samsungPhoto() {
    const withoutEndMarker = (await plainPhoto(64, 48)).subarray(0, -2);
    return Buffer.concat([withoutEndMarker, Buffer.from("Image_UTC_Data SEFH SEFT")]);
  }

  test.each([
    ["of 50 megapixels", () => plainPhoto(8160, 6144), { width: 1600, height: 1205 }],
    ["of 200 megapixels", () => plainPhoto(16_320, 12_240), { width: 1600, height: 1200 }],
    ["of over 10 MB", motionPhoto, { width: 1200, height: 1600 }],
    ["with a camera's trailer and no end marker", samsungPhoto, { width: 64, height: 48 }],
  ])("%s is uploaded at 1600 px or less", async (_, makeFile, size) => {
    await openEditorAs(owner, { mediaStore: realMediaStore(owner) });

    await addPhotos(await makeFile());

    expect(await (await servedPhoto()).metadata()).toMatchObject(size);
  });

  test("that is transparent gets a white background", async () => {
    await openEditorAs(owner, { mediaStore: realMediaStore(owner) });

    await addPhotos(await halfTransparentPng());

    const pixels = await (await servedPhoto()).greyscale().raw().toBuffer();
    expect(pixels.at(0)).toBeLessThan(10);
    expect(pixels.at(-1)).toBeGreaterThan(245);
  });

  test("of over 250 megapixels is refused, with the limit named", async () => {
    await openEditorAs(owner);

    await pickPhotos(await withSizeInHeader(20_000, 13_000));

    await see("A photo can have 250 megapixels and 100 MB at most.");
  });

  test("that is not a photo is left out of its batch, with the reason", async () => {
    await openEditorAs(owner);

    await addPhotos(Buffer.from("text"), await plainPhoto());

    await seeTile("Photo 1 of 1 · Uploaded");
    await see(/is not a photo/);
  });
});

describe("the limit of 20", () => {
  test("takes as many of a batch as fit, and tells the owner", async () => {
    await fillWithPhotos(owner, camp, 18);
    await openEditorAs(owner);

    await addPhotos(...Array(5).fill(await plainPhoto()));

    await see("20 / 20");
    await see(/^Only 2 of the 5 were taken/);
  });

  test("is no longer mentioned once a photo is deleted", async () => {
    await fillWithPhotos(owner, camp, 20);
    await openEditorAs(owner);
    await tap("Library");
    await see(/Delete one to add another/);

    await deletePhoto("Photo 3 of 20 · Uploaded");

    await see("19 / 20");
    await seeNo(/Delete one to add another/);
  });
});

describe("the crop screen", () => {
  test("uploads only what is inside a dragged frame", async () => {
    await openEditorAs(owner, { mediaStore: realMediaStore(owner) });
    await pickPhotos(await sidewaysPhotoWithGps());
    const frame = await screen.findByLabelText("Crop frame");
    const translationY = -Object.assign({}, ...frame.props.style).height / 2;
    const bottomCorner = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props.gesture;

    await act(async () =>
      fireGestureHandler(bottomCorner, [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: 0 },
        { translationX: 0, translationY },
      ]),
    );
    await tap("Add photo");

    const blackHalf = await servedPhoto();
    expect(await blackHalf.metadata()).toMatchObject({ width: 100, height: 100 });
    expect((await blackHalf.stats()).channels[0].mean).toBeLessThan(10);
  });

  test("can drop one photo from a batch", async () => {
    await openEditorAs(owner);
    await pickPhotos(await plainPhoto(10), await plainPhoto(20), await plainPhoto(30));

    await tap("Next photo");
    await tap("Remove this photo");
    await tap("Add 2 photos");

    await seeTile("Photo 2 of 2 · Uploaded");
    expect(await storedPhotos(camp)).toMatchObject([{ width: 10 }, { width: 30 }]);
  });

  test("adds each photo once when its button is double tapped", async () => {
    await openEditorAs(owner);
    await setSignal("offline");
    await pickPhotos(...Array(6).fill(await plainPhoto()));
    const button = await screen.findByRole("button", { name: "Add 6 photos" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await seeTile("Photo 6 of 6 · Waiting");
    expect(queuedPhotos()).toHaveLength(6);
  });

  test("asks before Back throws a camera shot away", async () => {
    phone.picks = [await plainPhoto()];
    await openEditorAs(owner);
    await tap("Camera");
    await see("Crop");

    await tap("Back");
    await tap("Discard");

    await see("0 / 20");
  });
});

describe("a denied camera permission", () => {
  beforeEach(async () => {
    phone.allows.camera = false;
    await openEditorAs(owner);
    await tap("Camera");
    await see(/needs the camera/);
  });

  test("is explained, with a link to Settings", async () => {
    await tap("Open Settings");

    expect(phone.openedLinks).toEqual([SETTINGS_LINK]);
  });

  test("is no longer mentioned once it is granted in Settings", async () => {
    phone.allows.camera = true;

    await leaveAndReturn();

    await seeNo(/needs the camera/);
  });
});
