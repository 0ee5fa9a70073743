import sharp from "sharp";
import { createFakeMediaStore } from "../../dev/fakes/fakeMediaStore";
import { plainPhoto } from "../backend/helpers/images";
import { setSignal } from "../helpers/device/network";
import { respondWithStatus } from "../helpers/interruptions";
import { realMediaStore } from "../helpers/photoSteps";
import { manager, publishedCamp, unfinishedPhotoOf } from "../helpers/world";

describe.each([
  ["the real MediaStore", realMediaStore, () => setSignal("failing")],
  ["the fake MediaStore", createFakeMediaStore, (store) => (store.reachable = false)],
])("%s", (_, createStore, cutOff) => {
  let owner, store, key;

  beforeEach(async () => {
    owner = await manager();
    store = createStore(owner);
    key = (await unfinishedPhotoOf(owner, await publishedCamp(owner))).storageKey;
  });

  const photo = async (width = 64) => new Blob([await plainPhoto(width, 48)]);

  /** The width of the picture at the key's address, or null where there is none. */
  async function servedWidth() {
    const headers = { Authorization: `Bearer ${await owner.auth.currentUser.getIdToken()}` };
    const response = await fetch(store.urlFor(key), { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    return response.ok && bytes.length > 0 ? (await sharp(bytes).metadata()).width : null;
  }

  test("put returns the storage key, whose address serves the photo", async () => {
    expect(await store.put(await photo(64), key)).toBe(key);
    expect(await servedWidth()).toBe(64);
  });

  test("a second put succeeds and changes nothing", async () => {
    await store.put(await photo(64), key);

    await store.put(await photo(32), key);

    expect(await servedWidth()).toBe(64);
  });

  test("remove takes the photo away, and can be repeated", async () => {
    await store.put(await photo(64), key);

    await store.remove(key);
    await store.remove(key);

    expect(await servedWidth()).toBeNull();
  });

  test.each([
    ["notAnImage", Buffer.from("plain text")],
    ["imageTooLarge", Buffer.alloc(10 * 1024 * 1024)],
  ])("a bad file is refused as %s", async (code, file) => {
    await expect(store.put(new Blob([file]), key)).rejects.toMatchObject({ code });
  });

  test("with no response, put fails as timed out", async () => {
    await cutOff(store);

    await expect(store.put(await photo(), key)).rejects.toMatchObject({ code: "timedOut" });
  });
});

test.each([429, 500, 503])("the real MediaStore reports a %i as a server error", async (status) => {
  const store = realMediaStore(await manager());
  respondWithStatus("/media/", status);

  await expect(store.put(new Blob([]), "key")).rejects.toMatchObject({ code: "serverError" });
});
