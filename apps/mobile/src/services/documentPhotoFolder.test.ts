import { File, Paths } from "expo-file-system";
import { openUploadQueue, queuedFileName } from "../stores/uploadQueue";
import { createDocumentPhotoFolder } from "./documentPhotoFolder";

// Under Jest, expo-file-system runs on its own in-memory mock of the native module.

async function startApp() {
  const folder = createDocumentPhotoFolder();
  return { folder, queue: await openUploadQueue(folder) };
}

function writtenFile(directory, content = "photo bytes") {
  const file = new File(directory, "picked.jpg");
  file.write(content);
  return file;
}

async function queuePhoto(queue, { uri }) {
  const photo = { campId: "camp", caption: "", width: 64, height: 48, state: "pending" };
  await queue.add([{ ...photo, id: "dunes", uri }]);
}

test("a queued photo and its file outlast a restart and a cleared cache", async () => {
  await queuePhoto((await startApp()).queue, writtenFile(Paths.cache, "photo bytes"));
  Paths.cache.list().forEach((entry) => entry.delete());

  const { folder, queue } = await startApp();

  const [{ id }] = queue.all();
  expect(await folder.open(queuedFileName(id)).text()).toBe("photo bytes");
});

test("queueing a photo deletes its temporary file", async () => {
  const temporary = writtenFile(Paths.cache);

  await queuePhoto((await startApp()).queue, temporary);

  expect(temporary.exists).toBe(false);
});

test("a file outside the cache is never deleted as temporary", async () => {
  const ownPhoto = writtenFile(Paths.document);

  createDocumentPhotoFolder().removeTemporary(ownPhoto.uri);

  expect(ownPhoto.exists).toBe(true);
});

test("dropping a photo from the queue deletes its file", async () => {
  const { folder, queue } = await startApp();
  await queuePhoto(queue, writtenFile(Paths.cache));

  queue.drop("dunes");

  expect(folder.open(queuedFileName("dunes"))).toBeNull();
});
