import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { openAsGuest, openCamp, see, seeInOrder } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

describe("among three camps", () => {
  const CAMP_NAMES = /^\w+ Camp$/;

  beforeEach(async () => {
    const owner = await manager();
    const roomy = { capacity: "40", facilities: ["twoSections"] };
    await publishedCamp(owner, {
      ...roomy,
      name: "Near Camp",
      weekendPriceSar: "800",
      location: { lat: 24.8, lng: 46.7 },
    });
    await publishedCamp(owner, { ...roomy, name: "Dear Camp", weekendPriceSar: "1200" });
    await publishedCamp(owner, {
      ...roomy,
      name: "Far Camp",
      city: "Jeddah",
      location: { lat: 21.9, lng: 39.1 },
    });
    await openAsGuest();
  });

  test("filters narrow the list, with a live count", async () => {
    await tap("Filters");
    await tap("City");
    await tap("Riyadh", "radio");
    await tap("Two sections", "checkbox");
    await fillIn("Guests", "٣٠");
    await fillIn("Highest price (SAR)", "900");
    await see("Show 2 camps");

    await tap("Thursday and Friday", "radio");
    await tap("Show 1 camp");

    await seeInOrder(CAMP_NAMES, ["Near Camp"]);
    await see("SAR 800 / night");
  });

  test("No camps match offers to clear the search and the filters", async () => {
    await fillIn("Search by camp name or number", "nowhere");
    await see("No camps match");

    await tap("Clear search and filters");

    await see("3 camps");
  });

  test("Nearest asks for location only when chosen, and shows distances", async () => {
    await tap("Sort by: Newest");
    expect(phone.wasAskedForLocation).toBe(false);

    await tap("Nearest", "radio");

    await seeInOrder(CAMP_NAMES, ["Near Camp", "Dear Camp", "Far Camp"]);
    await see("9.9 km");
  });

  test("Nearest with location denied explains, and keeps the order", async () => {
    phone.allows.location = false;
    await tap("Sort by: Newest");

    await tap("Nearest", "radio");

    await see(/not allowed to see where you are/);
    await seeInOrder(CAMP_NAMES, ["Far Camp", "Dear Camp", "Near Camp"]);
  });

  test("on the map a cluster splits, and a pin opens its camp's card", async () => {
    await see("3 camps");
    await tap("Map");

    await tap("2 camps");
    await tap("Near Camp");

    await see("No. 1 · Riyadh");
  });
});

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
