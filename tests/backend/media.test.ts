import { PHOTO_MAX_BYTES, type Camp, type CampPhoto } from "@mashta/domain";
import sharp from "sharp";
import { setSupervisor } from "../../backend/src/accounts/setSupervisor";
import { draftCamp, idsOf, newPhoto, pendingPhoto, uploadedPhoto } from "./helpers/content";
import { stored, storedCamp } from "./helpers/database";
import { suspend } from "./helpers/decisions";
import {
  canvas,
  noise,
  plainPhoto,
  sidewaysPhotoWithGps,
  withSizeInHeader,
} from "./helpers/images";
import { askMedia, download, cancelUpload, upload } from "./helpers/mediaClient";
import { manager, outcomeOf, supervisor, type Person } from "./helpers/people";
import { buildWorld, type World } from "./helpers/world";

let world: World;
let owner: Person;
let camp: Camp;
let photo: CampPhoto;
let key: string;

beforeAll(async () => {
  world = await buildWorld();
  owner = world.people.owner;
  camp = world.published.camp;
});

beforeEach(async () => {
  photo = await pendingPhoto(owner, camp);
  key = photo.storageKey;
});

afterEach(() => owner.direct.deleteCampPhoto(idsOf(photo)));

const reserveAgain = () => owner.direct.reserveCampPhoto(newPhoto(camp, photo.id));
const uploadPlainPhoto = async (sender = owner) => upload(sender, key, await plainPhoto());
const settle = () => owner.direct.settleCampPhoto({ ...idsOf(photo), uploadState: "uploaded" });
const served = async (size?: string) => sharp((await download(owner, key, size)).bytes).metadata();

async function expectNoBytes() {
  expect(await stored(`media/${key}/sizes/small`)).toBeUndefined();
  expect(await stored(`media/${key}/sizes/large`)).toBeUndefined();
}

describe("an upload", () => {
  test("is served as WebP at 1600 px, or at 480 px when asked for small", async () => {
    await upload(owner, key, await plainPhoto(1600, 800));

    expect(await served()).toMatchObject({ format: "webp", width: 1600, height: 800 });
    expect(await served("small")).toMatchObject({ format: "webp", width: 480, height: 240 });
  });

  test.each(["jpeg", "png", "webp"])("may be a small %s, which is not enlarged", async (format) => {
    await upload(owner, key, await canvas(64, 48).toFormat(format).toBuffer());

    expect(await served()).toMatchObject({ width: 64, height: 48 });
  });

  test("needs no Content-Type", async () => {
    expect((await askMedia(owner, "PUT", key, await plainPhoto())).status).toBe(200);
  });

  test.each(["small", "large"])("comes back %s, upright and with no GPS data", async (size) => {
    await upload(owner, key, await sidewaysPhotoWithGps());

    const picture = sharp((await download(owner, key, size)).bytes);
    const { width, height, exif, xmp } = await picture.metadata();
    const [topRight] = await picture
      .extract({ left: 90, top: 9, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect({ width, height, exif, xmp }).toEqual({ width: 100, height: 200 });
    expect(topRight).toBeLessThan(20);
  });

  test("that is too detailed for a document is stored at 1080 px", async () => {
    await upload(owner, key, await noise(1600).jpeg({ quality: 95 }).toBuffer());

    expect(await served()).toMatchObject({ width: 1080, height: 1080 });
  });

  test("succeeds when repeated, and keeps the first picture", async () => {
    await upload(owner, key, await plainPhoto(64, 48));

    expect((await upload(owner, key, await plainPhoto(10, 10))).status).toBe(200);
    expect(await served()).toMatchObject({ width: 64 });
  });

  test.each([1, 2, 3])("that starts over after step %i ends as one photo", async (stepsDone) => {
    const steps = [reserveAgain, uploadPlainPhoto, settle];

    for (const step of [...steps.slice(0, stepsDone), ...steps]) await step();

    expect(await storedCamp(camp)).toMatchObject({
      photoKeys: [world.published.photo.storageKey, key],
    });
    expect((await download(world.people.guest, key)).status).toBe(200);
  });
});

describe("a bad file", () => {
  const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  async function firstHalfOf(format: string) {
    const file = await noise(200).toFormat(format).toBuffer();
    return file.subarray(0, file.length / 2);
  }

  test.each([
    ["10 MB", "imageTooLarge", async () => Buffer.concat([await plainPhoto()], PHOTO_MAX_BYTES)],
    ["1601 px high", "imageTooManyPixels", () => plainPhoto(64, 1601)],
    ["10,000,000 px wide by its header", "imageTooManyPixels", () => withSizeInHeader(1e7, 5)],
    ["half a JPEG", "imageCutShort", () => firstHalfOf("jpeg")],
    ["half a PNG", "imageCutShort", () => firstHalfOf("png")],
    ["half a WebP", "imageCutShort", () => firstHalfOf("webp")],
    ["half a header", "imageCutShort", async () => (await plainPhoto()).subarray(0, 20)],
    ["text", "notAnImage", () => Buffer.from("not a photo")],
    ["an SVG", "notAnImage", () => Buffer.from(SVG)],
    ["empty", "notAnImage", () => Buffer.alloc(0)],
  ])("that is %s gets %s and leaves no bytes", async (_, problem, makeFile) => {
    const { status, outcome } = await upload(owner, key, await makeFile());

    expect([status, outcome]).toEqual([400, problem]);
    await expectNoBytes();
  });
});

describe.each([
  ["a guest", "signInRequired", () => world.people.guest],
  ["a broken token", "signInRequired", () => ({ idToken: "not-a-token" })],
  ["another manager", "notAllowed", () => world.people.otherManager],
  ["a supervisor", "notAllowed", () => world.people.supervisor],
  [
    "a deleted account",
    "signInRequired",
    async () => {
      const user = await manager();
      await user.direct.deleteAccount({});
      return user;
    },
  ],
])("%s", (_, problem, stranger) => {
  test("cannot put the owner's key", async () => {
    expect((await uploadPlainPhoto(await stranger())).outcome).toBe(problem);
    await expectNoBytes();
  });

  test("cannot remove the owner's key", async () => {
    await uploadPlainPhoto();

    expect((await cancelUpload(await stranger(), key)).outcome).toBe(problem);
    expect((await download(owner, key)).status).toBe(200);
  });
});

test.each(["unreserved", "a/sizes/large", "a%2Fb", ""])(
  "nothing can be put at %j",
  async (path) => {
    expect((await upload(owner, path, await plainPhoto())).outcome).toBe("photoGone");
  },
);

test("somebody who is no longer a supervisor cannot use their key of the album", async () => {
  const curator = await supervisor();
  const { storageKey } = await curator.direct.reserveAlbumPhoto({ photoId: "late" });
  await setSupervisor(curator.email, false);

  expect((await upload(curator, storageKey, await plainPhoto())).outcome).toBe("notAllowed");
});

describe("a suspended owner", () => {
  let suspended: Person, uploaded: CampPhoto, pending: CampPhoto;

  beforeAll(async () => {
    suspended = await manager();
    const draft = await draftCamp(suspended);
    uploaded = await uploadedPhoto(suspended, draft);
    pending = await pendingPhoto(suspended, draft);
    await suspend(world.people.supervisor, suspended);
  });

  test("can still fetch their own private photo", async () => {
    expect((await download(suspended, uploaded.storageKey)).status).toBe(200);
  });

  test("cannot finish an upload", async () => {
    const { outcome } = await upload(suspended, pending.storageKey, await plainPhoto());

    expect(outcome).toBe("accountSuspended");
  });
});

describe("cancelling an upload", () => {
  beforeEach(() => uploadPlainPhoto());

  test("drops its bytes", async () => {
    await cancelUpload(owner, key);

    await expectNoBytes();
  });

  test("succeeds when repeated", async () => {
    await cancelUpload(owner, key);

    expect((await cancelUpload(owner, key)).status).toBe(200);
  });

  test("keeps a late call from showing the photo without bytes", async () => {
    await cancelUpload(owner, key);

    expect(await outcomeOf(settle())).toBe("photoGone");
  });

  test("leaves the photo free to be tried again", async () => {
    await cancelUpload(owner, key);

    await reserveAgain();

    expect((await uploadPlainPhoto()).status).toBe(200);
  });

  test("makes the next upload of that photo count toward the daily limit", async () => {
    const photosToday = async () => (await stored(`users/${owner.uid}`)).today.photos;
    const before = await photosToday();
    await cancelUpload(owner, key);

    await reserveAgain();

    expect(await photosToday()).toBe(before + 1);
  });

  test("is refused once the photo is uploaded", async () => {
    await settle();

    expect((await cancelUpload(owner, key)).outcome).toBe("notAllowed");
    expect((await download(owner, key)).status).toBe(200);
  });

  test("is refused for a photo in the general album", async () => {
    const { outcome } = await cancelUpload(world.people.supervisor, world.albumPhoto.storageKey);

    expect(outcome).toBe("notAllowed");
  });
});

describe("fetching", () => {
  async function whoGets(storageKey: string) {
    const viewers = [];
    for (const [name, person] of Object.entries(world.people)) {
      const { outcome } = await download(person, storageKey);
      if (outcome === "accepted") viewers.push(name);
      else expect(outcome).toBe("photoGone");
    }
    return viewers;
  }

  test("a published camp's photo is open to all", async () => {
    expect(await whoGets(world.published.photo.storageKey)).toEqual(Object.keys(world.people));
  });

  test("a photo of the general album is open to all", async () => {
    expect(await whoGets(world.albumPhoto.storageKey)).toEqual(Object.keys(world.people));
  });

  test("a draft's photo is open to its owner alone", async () => {
    expect(await whoGets(world.draft.photo.storageKey)).toEqual(["owner"]);
  });

  test("a hidden camp's photo is open to its owner and supervisors", async () => {
    const viewers = await whoGets(world.hidden.photo.storageKey);

    expect(viewers).toEqual(["owner", "supervisor", "otherSupervisor"]);
  });

  test("a pending photo is open to its owner alone", async () => {
    await uploadPlainPhoto();

    expect(await whoGets(key)).toEqual(["owner"]);
  });

  test("a public photo works with a stale token too", async () => {
    const { status } = await download({ idToken: "stale" }, world.published.photo.storageKey);

    expect(status).toBe(200);
  });

  test("a photo may be cached by the phone, but not by a shared cache", async () => {
    const { headers } = await download(world.people.guest, world.published.photo.storageKey);

    expect(headers).toMatchObject({
      "cache-control": "private, max-age=31536000, immutable",
      "content-type": "image/webp",
      "x-content-type-options": "nosniff",
    });
  });

  test("a photo that is not there yet gets a response that is not cached", async () => {
    const { status, headers } = await download(owner, key);

    expect([status, headers["cache-control"]]).toEqual([404, "no-store"]);
  });

  test("an unknown size is refused", async () => {
    expect((await download(owner, key, "huge")).outcome).toBe("invalidInput");
  });
});
