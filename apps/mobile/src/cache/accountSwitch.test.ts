import { createMemoryPhotoFolder } from "../../../../dev/fakes/memoryPhotoFolder";
import { sampleCamp } from "../../../../packages/domain/testing/samples";
import { endSession, startSession } from "./accountSwitch";
import { openPhoneCache } from "./phoneCache";
import { keys } from "./queryKeys";

async function signedInWithUnsavedForm() {
  const cache = await openPhoneCache({ photoFolder: createMemoryPhotoFolder() });
  startSession(cache, "owner");
  cache.unsavedForms.put({ campId: "owner-1", isNew: true, changes: { name: "Half typed" } });
  return cache;
}

test("unsent work waits for a person whose sign-in expired", async () => {
  const cache = await signedInWithUnsavedForm();

  endSession(cache, "expiry");
  startSession(cache, "owner");

  expect(cache.unsavedForms.all()).toHaveLength(1);
});

test("unsent work never passes to another account", async () => {
  const cache = await signedInWithUnsavedForm();

  endSession(cache, "expiry");
  startSession(cache, "another");

  expect(cache.unsavedForms.all()).toEqual([]);
});

test.each([
  ["published", true],
  ["draft", false],
  ["hidden", false],
])("whether a %s camp stays cached after sign-out: %s", async (status, stays) => {
  const cache = await signedInWithUnsavedForm();
  cache.queryClient.setQueryData(keys.camp("owner-1"), sampleCamp({ status }));

  endSession(cache, "signOut");

  expect(cache.queryClient.getQueryData(keys.camp("owner-1")) !== undefined).toBe(stays);
});

test("a draft whose read ends after sign-out is not cached", async () => {
  const cache = await signedInWithUnsavedForm();
  const queryKey = keys.camp("owner-1");
  const slowRead = cache.queryClient.query({
    queryKey,
    queryFn: async () => sampleCamp({ status: "draft" }),
  });

  endSession(cache, "signOut");

  await Promise.allSettled([slowRead]);
  expect(cache.queryClient.getQueryData(queryKey)).toBeUndefined();
});
