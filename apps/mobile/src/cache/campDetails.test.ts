import { createMemoryPhotoFolder } from "../../../../dev/fakes/memoryPhotoFolder";
import { sampleCamp } from "../../../../packages/domain/testing/samples";
import { cachedCamps, expireCampDetails } from "./campDetails";
import { openPhoneCache } from "./phoneCache";
import { keys } from "./queryKeys";

const openCache = () => openPhoneCache({ photoFolder: createMemoryPhotoFolder() });
const idsAfterRestart = async () =>
  cachedCamps((await openCache()).queryClient).map(({ campId }) => campId);

async function afterOpeningSixtyCamps() {
  const cache = await openCache();
  for (let turn = 1; turn <= 60; turn++) {
    const id = `camp-${turn}`;
    cache.queryClient.setQueryData(keys.camp(id), sampleCamp({ id }), { updatedAt: turn });
  }
  return cache;
}

test("the phone keeps the details of the last 50 camps that were opened", async () => {
  expireCampDetails(await afterOpeningSixtyCamps());

  expect(await idsAfterRestart()).toEqual(
    Array.from({ length: 50 }, (_, age) => `camp-${60 - age}`),
  );
});

test("a saved camp's details stay, however long ago it was opened", async () => {
  const cache = await afterOpeningSixtyCamps();
  cache.savedCamps.add(null, { id: "camp-1", name: "The first" });

  expireCampDetails(cache);

  expect(await idsAfterRestart()).toContain("camp-1");
});
