import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMemoryPhotoFolder } from "../../../../dev/fakes/memoryPhotoFolder";
import { openPhoneCache } from "./phoneCache";
import version1 from "./storedFormats.v1.json";

// The JSON file is what phones hold. It never changes: a new format gets a file of its own.

async function openVersion1() {
  for (const [key, value] of Object.entries(version1)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  return openPhoneCache(createMemoryPhotoFolder());
}

test.each([
  ["mashta.preferences", (cache) => cache.preferences.getState()],
  ["mashta.session", (cache) => cache.session.getState()],
  ["mashta.savedCamps", (cache) => ({ camps: cache.savedCamps.all() })],
  ["mashta.uploadQueue", (cache) => ({ photos: cache.uploadQueue.all() })],
  ["mashta.unsavedForms", (cache) => ({ forms: cache.unsavedForms.all() })],
])("version 1 of %s opens whole", async (key, stateOf) => {
  expect(stateOf(await openVersion1())).toEqual(version1[key].state);
});
