import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking } from "react-native";
import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { phone } from "../helpers/device/phone";
import { openAs, openAsGuest, openCamp, see, startNewCamp, valueOf } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

const DESCRIPTION = "Under the cliffs";

let owner, link;

beforeEach(async () => {
  jest
    .spyOn(Linking, "addEventListener")
    .mockImplementation((event, listener) => DeviceEventEmitter.addListener(event, listener));
  owner = await manager();
  const camp = await publishedCamp(owner, { name: "Talh Camp", description: DESCRIPTION });
  link = `mashta://camp/${camp.id}`;
});

const openLink = (url) => act(async () => DeviceEventEmitter.emit("url", { url }));

test("a link that starts the app opens its camp, with the list behind it", async () => {
  await publishedCamp(owner, { name: "Sidra Camp" });
  phone.startLink = link;

  await openApp();

  await see(DESCRIPTION);
  await tap("Back");
  await see("Sidra Camp");
});

describe("a link that arrives while the app runs", () => {
  test("opens its camp", async () => {
    await openAsGuest();

    await openLink(link);

    await see(DESCRIPTION);
  });

  test("opens over another camp, and Back returns to that camp", async () => {
    await publishedCamp(owner, { name: "Sidra Camp", description: "By the dunes" });
    await openAsGuest();
    await openCamp("Sidra Camp");

    await openLink(link);

    await see(DESCRIPTION);
    await tap("Back");
    await see("By the dunes");
  });

  test("opens over an unsaved form, which keeps what was typed", async () => {
    await openAs(owner);
    await startNewCamp();
    await fillIn("Camp name", "Half typed");

    await openLink(link);

    await see(DESCRIPTION);
    await tap("Back");
    expect(await valueOf("Camp name")).toBe("Half typed");
  });

  test("is ignored when it names no screen that links can open", async () => {
    await openApp();

    await openLink("mashta://Moderation");

    await see("Continue as guest");
  });
});
