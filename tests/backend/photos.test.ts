import { idSchema, LIMITS, type Camp } from "@mashta/domain";
import { clearEmulators } from "../helpers/emulators";
import {
  albumPhoto,
  idsOf,
  newPhoto,
  pendingPhoto,
  publishedCamp,
  uploadedPhoto,
} from "./helpers/content";
import {
  addCopies,
  overwrite,
  storedCamp,
  storedCard,
  storedIn,
  tracesOf,
} from "./helpers/database";
import { manager, outcomeOf, supervisor, type Person } from "./helpers/people";

beforeEach(clearEmulators);

describe("a camp's photo", () => {
  let owner: Person;
  let camp: Camp;

  beforeEach(async () => {
    owner = await manager();
    camp = await publishedCamp(owner);
  });

  const settle = (photo, uploadState) => owner.settleCampPhoto({ ...idsOf(photo), uploadState });

  test("starts as pending, out of campers' sight", async () => {
    const photo = await owner.reserveCampPhoto(newPhoto(camp));

    expect(photo.uploadState).toBe("pending");
    expect(idSchema.safeParse(photo.storageKey).success).toBe(true);
    expect(await storedCamp(camp)).toMatchObject({ photoKeys: [] });
  });

  test("is the same photo when reserved again", async () => {
    const photo = await pendingPhoto(owner, camp);

    expect(await owner.reserveCampPhoto(newPhoto(camp, photo.id))).toEqual(photo);
    expect(await storedIn("photos")).toEqual([photo]);
  });

  test("becomes the cover once uploaded, whichever store holds its bytes", async () => {
    const photo = await pendingPhoto(owner, camp);

    const response = await settle(photo, "uploaded");

    expect(response).toEqual({ camp: await storedCamp(camp), photos: await storedIn("photos") });
    expect(await storedCard(camp)).toMatchObject({ coverKey: photo.storageKey });
  });

  test("cannot take another photo's storage key", async () => {
    const [{ storageKey }, photo] = [
      await pendingPhoto(owner, camp),
      await pendingPhoto(owner, camp),
    ];

    const settling = owner.settleCampPhoto({
      ...idsOf(photo),
      uploadState: "uploaded",
      storageKey,
    });

    expect(await outcomeOf(settling)).toBe("notAllowed");
  });

  test("leaves no reservation when deleted, even if the store returned its own key", async () => {
    const photo = await pendingPhoto(owner, camp);
    const storageKey = `camps/${photo.storageKey}.jpg`;
    await owner.settleCampPhoto({ ...idsOf(photo), uploadState: "uploaded", storageKey });

    await owner.deleteCampPhoto(idsOf(photo));

    expect(await tracesOf(photo.storageKey)).toEqual([]);
  });

  test("stays out of sight when it has failed", async () => {
    expect(await settle(await pendingPhoto(owner, camp), "failed")).toMatchObject({
      camp: { photoKeys: [] },
      photos: [{ uploadState: "failed" }],
    });
  });

  test("is pending under the same key when tried again after failing", async () => {
    const photo = await pendingPhoto(owner, camp);
    await settle(photo, "failed");

    await owner.reserveCampPhoto(newPhoto(camp, photo.id));

    expect(await storedIn("photos")).toEqual([photo]);
  });

  test("stays uploaded, whatever arrives late", async () => {
    const photo = await uploadedPhoto(owner, camp);

    await settle(photo, "failed");
    await owner.reserveCampPhoto(newPhoto(camp, photo.id));

    expect(await storedIn("photos")).toMatchObject([{ uploadState: "uploaded" }]);
  });

  test("keeps its place when a later one finishes first", async () => {
    const [first, second] = [await pendingPhoto(owner, camp), await uploadedPhoto(owner, camp)];

    const response = await settle(first, "uploaded");

    expect(response.camp.photoKeys).toEqual([first.storageKey, second.storageKey]);
  });

  test("is reordered as requested, with unknown ids ignored and omitted photos last", async () => {
    for (const id of ["a", "b", "c", "d"]) await uploadedPhoto(owner, camp, id);

    const response = await owner.reorderCampPhotos({
      campId: camp.id,
      photoIds: ["d", "x", "b", "d"],
      revision: 0,
    });

    expect(response.photos.map(({ id }) => id)).toEqual(["d", "b", "a", "c"]);
    expect((await storedIn("photos")).map(({ order }) => order)).toEqual([2, 1, 3, 0]);
  });

  test("has its new order on the camp and the card", async () => {
    for (const id of ["a", "b", "c", "d"]) await uploadedPhoto(owner, camp, id);

    const response = await owner.reorderCampPhotos({
      campId: camp.id,
      photoIds: ["d", "x", "b", "d"],
      revision: 0,
    });

    const keys = response.photos.map((photo) => photo.storageKey);
    expect(await storedCamp(camp)).toMatchObject({ photoKeys: keys });
    expect(await storedCard(camp)).toMatchObject({ coverKey: keys[0] });
  });

  describe("that was moved", () => {
    const moveTo = (photoIds, revision = 0) =>
      owner.reorderCampPhotos({ campId: camp.id, photoIds, revision });

    beforeEach(async () => {
      for (const id of ["a", "b", "c"]) await owner.direct.reserveCampPhoto(newPhoto(camp, id));
      await moveTo(["c", "a", "b"]);
    });

    test("accepts the same move again", async () => {
      expect(await outcomeOf(moveTo(["c", "a", "b"]))).toBe("accepted");
    });

    test("and then moved back refuses the first move when it arrives late", async () => {
      await moveTo(["a", "b", "c"], 1);

      expect(await outcomeOf(moveTo(["c", "a", "b"]))).toBe("staleRevision");
    });

    test("refuses another move that was made from the old order", async () => {
      expect(await outcomeOf(moveTo(["b", "a", "c"]))).toBe("staleRevision");
    });
  });

  test("leaves no bytes when deleted", async () => {
    const cover = await uploadedPhoto(owner, camp);

    await owner.deleteCampPhoto(idsOf(cover));

    expect(await tracesOf(cover.storageKey)).toEqual([]);
  });

  test("makes the next one the cover when it is deleted", async () => {
    const [cover, next] = [await uploadedPhoto(owner, camp), await uploadedPhoto(owner, camp)];

    await owner.deleteCampPhoto(idsOf(cover));

    expect(await storedCard(camp)).toMatchObject({ coverKey: next.storageKey });
  });

  test("can be deleted twice", async () => {
    const photo = await uploadedPhoto(owner, camp);
    const response = await owner.deleteCampPhoto(idsOf(photo));

    expect(await owner.deleteCampPhoto(idsOf(photo))).toEqual(response);
  });

  test("does not come back when settled after its deletion", async () => {
    const photo = await pendingPhoto(owner, camp);
    await owner.deleteCampPhoto(idsOf(photo));

    expect(await outcomeOf(settle(photo, "uploaded"))).toBe("photoGone");
  });

  test("cannot be reserved after its deletion", async () => {
    await owner.deleteCampPhoto({ campId: camp.id, photoId: "late" });

    expect(await outcomeOf(owner.reserveCampPhoto(newPhoto(camp, "late")))).toBe("photoGone");
  });

  describe("when the camp has 20", () => {
    let photo;

    beforeEach(async () => {
      photo = await pendingPhoto(owner, camp);
      await addCopies(`camps/${camp.id}/photos`, 19, (index) => ({ ...photo, id: `copy${index}` }));
    });

    test("is refused", async () => {
      expect(await outcomeOf(owner.reserveCampPhoto(newPhoto(camp)))).toBe("tooManyPhotos");
    });

    test("is accepted once another is deleted", async () => {
      await owner.deleteCampPhoto(idsOf(photo));

      expect(await outcomeOf(owner.reserveCampPhoto(newPhoto(camp)))).toBe("accepted");
    });
  });
});

describe("a photo of the general album", () => {
  const photoId = "dunes";
  let curator: Person;

  beforeEach(async () => {
    curator = await supervisor();
  });

  test("is not in the album while it is only reserved", async () => {
    await curator.reserveAlbumPhoto({ photoId });

    expect(await storedIn("albumPhotos")).toEqual([]);
  });

  test("is added once, though each step is repeated", async () => {
    const { storageKey } = await curator.reserveAlbumPhoto({ photoId });
    const { createdAt } = await curator.addAlbumPhoto({ photoId, caption: "Dunes" });

    expect(await curator.reserveAlbumPhoto({ photoId })).toEqual({ storageKey });
    await curator.addAlbumPhoto({ photoId, caption: "Dunes" });

    expect(await storedIn("albumPhotos")).toEqual([
      { id: photoId, storageKey, caption: "Dunes", addedBy: curator.uid, createdAt },
    ]);
  });

  test("keeps an edited caption when a late request adds it again", async () => {
    const { id, caption } = await albumPhoto(curator);
    await overwrite(`albumPhotos/${id}`, { caption: "Edited" });

    await curator.addAlbumPhoto({ photoId: id, caption });

    expect(await storedIn("albumPhotos")).toMatchObject([{ caption: "Edited" }]);
  });

  test("cannot be added without a reservation", async () => {
    expect(await outcomeOf(curator.addAlbumPhoto({ photoId, caption: "" }))).toBe("photoGone");
  });

  test("counts against the day's photos", async () => {
    await overwrite(`users/${curator.uid}`, { "today.photos": LIMITS.photosPerDay });

    expect(await outcomeOf(curator.reserveAlbumPhoto({ photoId }))).toBe("dailyPhotos");
  });

  test("is deleted with its bytes by any supervisor", async () => {
    const photo = await albumPhoto(curator);

    await (await supervisor()).deleteAlbumPhoto({ photoId: photo.id });

    expect(await tracesOf(photo.storageKey)).toEqual([]);
  });

  test("can be deleted when it is already gone", async () => {
    expect(await curator.deleteAlbumPhoto({ photoId })).toBeNull();
  });
});
