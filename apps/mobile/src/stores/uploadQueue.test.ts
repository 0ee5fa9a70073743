import { createMemoryPhotoFolder } from "../../../../dev/fakes/memoryPhotoFolder";
import { openUploadQueue, queuedFileName } from "./uploadQueue";

const newPhoto = (id) => ({ id, uri: "data:,", campId: null, caption: "", state: "pending" });

describe("a batch whose second file cannot be copied", () => {
  let folder, queue, failure;

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    folder = createMemoryPhotoFolder();
    const add = jest.fn().mockImplementationOnce(folder.add).mockRejectedValue(new Error("Full"));
    queue = await openUploadQueue({ ...folder, add });

    failure = await queue.add([newPhoto("first"), newPhoto("second")]).catch((error) => error);
  });

  test("fails with a problem that names the phone's storage", () => {
    expect(failure.code).toBe("storageFailed");
  });

  test("leaves nothing of its first photo", () => {
    expect(queue.all()).toEqual([]);
    expect(folder.open(queuedFileName("first"))).toBeNull();
  });
});
