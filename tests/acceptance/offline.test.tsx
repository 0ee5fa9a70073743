import { tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { countRequests, skipSeconds } from "../helpers/interruptions";
import { openAs, see } from "../helpers/steps";
import { camper, manager, publishedCamp } from "../helpers/world";

test("check 12, offline: the cached list shows with the banner, and a review is refused with Retry", async () => {
  await publishedCamp(await manager());
  const app = await openAs(await camper());
  await see("Sidra Camp");

  await app.restart(() => setSignal("offline"));

  await see("Sidra Camp");
  await see("Offline");
  await tap(/^Sidra Camp/);
  await tap("Write review");
  await tap("4 stars", "radio");
  await tap("Save");
  await see("Could not connect. Check your signal and try again.");

  const saves = countRequests("saveReview");
  await setSignal("online");
  await skipSeconds(5);
  await tap("Retry");

  await see("Your review is saved");
  expect(saves.count).toBe(1);
});
