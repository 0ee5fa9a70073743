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
