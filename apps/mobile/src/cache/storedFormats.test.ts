import AsyncStorage from "@react-native-async-storage/async-storage";
import { openPhoneData } from "../../../../tests/helpers/phoneData";
import { keys } from "./queryKeys";
import version1 from "./storedFormats.v1.json";

// The JSON file is what phones hold. It never changes: a new format gets a file of its own.

/** Opens the rows twice, so that what a migration moved must also have been persisted. */
async function openVersion1(rows: object = version1) {
  for (const [key, value] of Object.entries(rows)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  await openPhoneData();
  return openPhoneData();
}

test.each([
  ["mashta.preferences", (stores) => stores.preferences.getState()],
  ["mashta.session", (stores) => stores.session.getState()],
  ["mashta.uploadQueue", (stores) => ({ photos: stores.uploadQueue.all() })],
  ["mashta.unsavedForms", (stores) => ({ forms: stores.unsavedForms.all() })],
])("version 1 of %s opens whole", async (key, stateOf) => {
  expect(stateOf((await openVersion1()).stores)).toMatchObject(version1[key].state);
});

describe("saved camps of version 1", () => {
  const SAVED = [{ id: "owner-1", name: "مخيم السدرة" }];

  test("they go to the account whose work the phone holds", async () => {
    expect((await openVersion1()).stores.savedCamps.of("owner")).toEqual(SAVED);
  });

  test("they go to the guest when there is no such account", async () => {
    const { stores } = await openVersion1({ "mashta.savedCamps": version1["mashta.savedCamps"] });

    expect(stores.savedCamps.of(null)).toEqual(SAVED);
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
  const { stores } = await openPhoneData();

  stores.unsavedForms.clear();

  expect(await AsyncStorage.getItem("mashta.unsavedForms.unreadable")).toBe(row);
});
