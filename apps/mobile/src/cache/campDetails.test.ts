import { sampleCamp } from "../../../../packages/domain/testing/samples";
import { openPhoneData } from "../../../../tests/helpers/phoneData";
import { cachedCamps, expireCampDetails } from "./campDetails";
import { keys } from "./queryKeys";

let queryClient, directory;

beforeEach(async () => {
  ({ queryClient, directory } = await openPhoneData());
  for (let turn = 1; turn <= 60; turn++) {
    const id = `camp-${turn}`;
    queryClient.setQueryData(keys.camp(id), sampleCamp({ id }), { updatedAt: turn });
  }
});

async function idsAfterRestart() {
  return cachedCamps((await openPhoneData()).queryClient).map(({ campId }) => campId);
}

test("the phone keeps the details of the last 50 camps that were opened", async () => {
  expireCampDetails(queryClient, directory, new Set());

  expect(await idsAfterRestart()).toEqual(
    Array.from({ length: 50 }, (_, age) => `camp-${60 - age}`),
  );
});

test("a saved camp's details stay, however long ago it was opened", async () => {
  expireCampDetails(queryClient, directory, new Set(["camp-1"]));

  expect(await idsAfterRestart()).toContain("camp-1");
});
