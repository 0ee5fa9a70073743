import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleCard } from "../../../../packages/domain/testing/samples";
import { findCard, isComplete, openDirectory } from "./directory";

const card = sampleCard({ changeCount: 2 });

async function openWithPageOfEarlierRelease() {
  const page = { fields: "id,name", version: "v1", isFetched: true, cards: [card] };
  await AsyncStorage.setItem("mashta.directoryPage.0", JSON.stringify(page));
  return (await openDirectory()).store.getState();
}

test("a page stored when cards had other fields is still shown", async () => {
  expect(findCard(await openWithPageOfEarlierRelease(), card.id)).toEqual(card);
});

test("a page stored when cards had other fields no longer matches the server's version", async () => {
  expect((await openWithPageOfEarlierRelease()).pages[0].version).not.toBe("v1");
});

test("an older card does not replace a newer one", async () => {
  const directory = await openDirectory();
  directory.setCard(card);

  directory.setCard({ ...card, changeCount: 1, name: "Its old name" });

  expect(findCard(directory.store.getState(), card.id)).toEqual(card);
});

test("a card from a save does not stand in for its unfetched page", async () => {
  const directory = await openDirectory();
  await directory.setIndex({ pageIds: ["0"], updatedAt: 0 });

  directory.setCard(card);

  expect(isComplete(directory.store.getState())).toBe(false);
});
