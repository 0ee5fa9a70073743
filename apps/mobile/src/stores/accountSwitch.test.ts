import { openPhoneData } from "../../../../tests/helpers/phoneData";
import { endSession, startSession } from "./accountSwitch";

async function expiredWithUnsavedForm() {
  const { stores } = await openPhoneData();
  startSession(stores, "owner");
  stores.unsavedForms.put({ campId: "owner-1", isNew: true, changes: { name: "Half typed" } });
  endSession(stores, "expiry");
  return stores;
}

test("unsaved work waits for a person whose sign-in expired", async () => {
  const stores = await expiredWithUnsavedForm();

  startSession(stores, "owner");

  expect(stores.unsavedForms.all()).toHaveLength(1);
});

test("unsaved work never passes to another account", async () => {
  const stores = await expiredWithUnsavedForm();

  startSession(stores, "another");

  expect(stores.unsavedForms.all()).toEqual([]);
});
