import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMemoryPhotoFolder } from "../../../../dev/fakes/memoryPhotoFolder";
import { openPhoneCache } from "./phoneCache";
import { keys } from "./queryKeys";
import version1 from "./storedFormats.v1.json";

// The JSON file is what phones hold. It never changes: a new format gets a file of its own.

/** Opens the cache twice, so that what a migration moved must also have been persisted. */
async function openVersion1(rows: object = version1) {
  for (const [key, value] of Object.entries(rows)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const services = { photoFolder: createMemoryPhotoFolder() };
  await openPhoneCache(services);
  return openPhoneCache(services);
}

test.each([
  ["mashta.preferences", (cache) => cache.preferences.getState()],
  ["mashta.session", (cache) => cache.session.getState()],
  ["mashta.uploadQueue", (cache) => ({ photos: cache.uploadQueue.all() })],
  ["mashta.unsavedForms", (cache) => ({ forms: cache.unsavedForms.all() })],
])("version 1 of %s opens whole", async (key, stateOf) => {
  expect(stateOf(await openVersion1())).toMatchObject(version1[key].state);
});

describe("saved camps of version 1", () => {
  const SAVED = [{ id: "owner-1", name: "مخيم السدرة" }];

  test("they go to the account whose work the phone holds", async () => {
    expect((await openVersion1()).savedCamps.of("owner")).toEqual(SAVED);
  });

  test("they go to the guest when there is no such account", async () => {
    const cache = await openVersion1({ "mashta.savedCamps": version1["mashta.savedCamps"] });

    expect(cache.savedCamps.of(null)).toEqual(SAVED);
  });

  test("their details are in the query cache", async () => {
    const { queryClient } = await openVersion1();

    const [{ camp }] = version1["mashta.savedCamps"].state.camps;
    expect(queryClient.getQueryData(keys.camp("owner-1"))).toMatchObject(camp);
  });
});

test.each([
  ["is damaged", "{ cut short"],
  ["has a version with no migration", '{"version":9,"state":{"forms":[]}}'],
])("a row of work that %s is backed up before it is overwritten", async (_, row) => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await AsyncStorage.setItem("mashta.unsavedForms", row);
  const cache = await openPhoneCache({ photoFolder: createMemoryPhotoFolder() });

  cache.unsavedForms.clear();

  expect(await AsyncStorage.getItem("mashta.unsavedForms.unreadable")).toBe(row);
});
