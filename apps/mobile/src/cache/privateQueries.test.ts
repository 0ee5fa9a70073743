import { sampleCamp } from "../../../../packages/domain/testing/samples";
import { openPhoneData } from "../../../../tests/helpers/phoneData";
import { endSession, startSession } from "../stores/accountSwitch";
import { keys } from "./queryKeys";

const queryKey = keys.camp("owner-1");
let stores, queryClient;

beforeEach(async () => {
  ({ stores, queryClient } = await openPhoneData());
  startSession(stores, "owner");
});

test("a published camp stays cached after sign-out", () => {
  const camp = queryClient.setQueryData(queryKey, sampleCamp({ status: "published" }));

  endSession(stores, "signOut");

  expect(queryClient.getQueryData(queryKey)).toEqual(camp);
});

test.each(["draft", "hidden"])("a %s camp leaves the cache on sign-out", (status) => {
  queryClient.setQueryData(queryKey, sampleCamp({ status }));

  endSession(stores, "signOut");

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test("a draft whose read ends after sign-out is not cached", async () => {
  const queryFn = async () => sampleCamp({ status: "draft" });
  const slowRead = queryClient.query({ queryKey, queryFn });

  endSession(stores, "signOut");

  await Promise.allSettled([slowRead]);
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
