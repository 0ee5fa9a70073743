import { tap } from "../helpers/actions";
import { fillWithPhotos } from "../helpers/photoSteps";
import { deletePhoto, openEditorAs, see } from "../helpers/steps";
import { manager, publishedCamp, storedIn } from "../helpers/world";

test("check 11, photo limit and delete: a 21st is refused, and a delete leaves 19", async () => {
  const owner = await manager();
  const camp = await publishedCamp(owner);
  await fillWithPhotos(owner, camp, 20);
  await openEditorAs(owner);
  await see("20 / 20");

  await tap("Library");
  await see("A camp can have 20 photos at most. Delete one to add another.");

  await deletePhoto("Photo 3 of 20 · Uploaded");
  await see("19 / 20");
  expect(await storedIn(`camps/${camp.id}/photos`)).toHaveLength(19);
});
