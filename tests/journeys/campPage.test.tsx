import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { openAsGuest, openCamp, see, seeInOrder } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

describe("on a camp's page", () => {
  beforeEach(async () => {
    await publishedCamp(await manager(), { name: "Sand & Stars #1?" });
    await openAsGuest();
    await openCamp("Sand");
  });

  test("the phone number opens the dialler", async () => {
    await tap("Call 050 000 0001", "link");

    expect(phone.openedLinks).toEqual(["tel:+966500000001"]);
  });

  test("Directions opens the map app at the pin", async () => {
    await tap("Directions");

    expect(phone.openedLinks).toEqual(["https://maps.apple.com/?daddr=25.100000,46.700000"]);
  });

  test("WhatsApp gets the camp's name as text, whatever signs it holds", async () => {
    await tap("WhatsApp");

    const link = new URL(phone.openedLinks[0]);
    expect(link.pathname).toBe("/966500000001");
    expect(link.searchParams.get("text")).toContain("Sand & Stars #1? (No. 1)");
  });

  test("Share sends the name, number, price and a map link", async () => {
    await tap("Share");

    expect(phone.sharedTexts[0].split("\n")).toEqual([
      "Sand & Stars #1?, No. 1 on Mashta",
      "SAR 350 /\u00A0night",
      "https://www.google.com/maps/search/?api=1&query=25.100000,46.700000",
    ]);
  });

  test("the coordinates can be copied", async () => {
    await tap("Copy coordinates");

    await see("Coordinates copied");
    expect(phone.clipboard).toBe("25.10000, 46.70000");
  });
});

test("a camp's page is drawn from its card before any answer comes", async () => {
  await publishedCamp(await manager(), { weekendPriceSar: "700" });
  await openAsGuest();
  await see("Sidra Camp");
  await setSignal("hanging");

  await tap(/^Sidra Camp/);

  await see("SAR 700 / night");
});

test("a mashta:// link opens its camp, with the list behind it", async () => {
  const camp = await publishedCamp(await manager());
  phone.startLink = `mashta://camp/${camp.id}`;

  await openApp();

  await see("050 000 0001");
  await tap("Back");
  await see("1 camp");
});

test("a link whose id is a path opens no other document", async () => {
  phone.startLink = "mashta://camp/..%2Fdirectory%2F0";

  await openApp();

  await see("This camp is no longer listed");
});

test("a screen that throws while drawing gives a page with a way back", async () => {
  const reported = jest.spyOn(console, "error").mockImplementation(() => {});
  const SmallMap = () => {
    throw new Error("The map is broken");
  };
  await publishedCamp(await manager());
  await openApp({ maps: { SmallMap } });
  await tap("Continue as guest");

  await tap(/^Sidra Camp/);

  await see("This page could not be shown");
  await tap("Back to camps");
  await see("1 camp");
  reported.mockRestore();
});
