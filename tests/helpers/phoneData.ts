import { openPhoneCache } from "../../apps/mobile/src/cache/phoneCache";
import { openStores } from "../../apps/mobile/src/stores/stores";
import { createMemoryPhotoFolder } from "../../dev/fakes/memoryPhotoFolder";

/** Opens the stores and the cache as a start of the app does, with no screens and no server. */
export async function openPhoneData() {
  const stores = await openStores(createMemoryPhotoFolder());
  return { stores, ...(await openPhoneCache({}, stores)) };
}
