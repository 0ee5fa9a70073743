import { screen } from "@testing-library/react-native";
import { t } from "i18next";
import { fillIn, signIn, tap } from "../helpers/actions";
import { phone } from "../helpers/device/phone";
import { dropRequests, holdResponse } from "../helpers/interruptions";
import { openAs, openAsGuest, see, seeInOrder, seeNo, signOut, valueOf } from "../helpers/steps";
import { camper, campsOnTwoPages, manager, publishedCamp } from "../helpers/world";

const SEARCH = "Search by camp name, place or number";
const CAMP_NAMES = /^\w+ Camp$/;
const NEWEST_FIRST = ["Far Camp", "Dear Camp", "Near Camp"];

async function threeCamps() {
  const owner = await manager();
  await publishedCamp(owner, {
    name: "Near Camp",
    weekendPriceSar: "800",
    capacity: "40",
    facilities: ["قسمين"],
    location: { lat: 24.8, lng: 46.7 },
  });
  await publishedCamp(owner, {
    name: "Dear Camp",
    weekendPriceSar: "1200",
    capacity: "40",
    city: "Al Uyaynah",
    addressText: "Al Thumamah",
  });
  await publishedCamp(owner, {
    name: "Far Camp",
    city: "Jeddah",
    location: { lat: 21.9, lng: 39.1 },
  });
}

async function choose(subject: "City" | "Day" | "Sort by", option: string) {
  await tap(new RegExp(`^${subject}: `));
  await tap(option, "radio");
}

async function requireTwoSections() {
  await tap("Filters");
  await tap("Two sections", "checkbox");
  await tap("Show 1 camp");
}

describe("a guest among three camps", () => {
  let app;

  beforeEach(async () => {
    await threeCamps();
    app = await openAsGuest();
    await see("3 camps");
  });

  test("finds a camp by its area", async () => {
    await fillIn(SEARCH, "camps in thumamah");

    await seeInOrder(CAMP_NAMES, ["Dear Camp"]);
  });

  test("gets the camps around a city too, and is told so", async () => {
    await choose("City", "Riyadh");

    await seeInOrder(CAMP_NAMES, ["Dear Camp", "Near Camp"]);
    await see("In Riyadh and within 80 km of it");
  });

  test("sees beside each city how many camps it gives with the other filters", async () => {
    await requireTwoSections();

    await tap("City: All cities");

    expect(await screen.findByRole("radio", { name: "Riyadh" })).toHaveTextContent(/1 camp$/);
  });

  test("has the chosen city again after a restart", async () => {
    await choose("City", "Riyadh");

    await app.restart();

    await seeInOrder(CAMP_NAMES, ["Dear Camp", "Near Camp"]);
  });

  test("has the newest camps first again after a restart", async () => {
    await choose("Sort by", "Nearest");
    await see("9.9 km");

    await app.restart();

    await seeInOrder(CAMP_NAMES, NEWEST_FIRST);
  });

  test("sees the chosen day's price on a card, with its days", async () => {
    await choose("Day", "Thursday and Friday");

    const card = await screen.findByRole("button", { name: /^Near Camp/ });
    expect(card).toHaveTextContent(/SAR 800 \/\snight\s?Thu and Fri/);
  });

  test("narrows the list by the chosen day's price, with a live count", async () => {
    await choose("Day", "Thursday and Friday");
    await tap("Filters");

    await fillIn("Guests", "٣٠");
    await see("Show 2 camps");
    await fillIn("Highest price (SAR)", "900");
    await tap("Show 1 camp");

    await seeInOrder(CAMP_NAMES, ["Near Camp"]);
  });

  test("finds the facilities under headings", async () => {
    await tap("Filters");

    await seeInOrder(/^(Essentials|Families|Reachable by saloon car|Fire and cooking|Kitchen)$/, [
      "Essentials",
      "Families",
      "Reachable by saloon car",
      "Fire and cooking",
      "Kitchen",
    ]);
  });

  test("keeps the city when clearing the filter sheet", async () => {
    await choose("City", "Riyadh");
    await requireTwoSections();
    await tap("Filters");

    await tap("Clear");

    await see("Show 2 camps");
  });

  test("can clear a search that no camps match", async () => {
    await fillIn(SEARCH, "nowhere");
    await see("No camps match");

    await tap("Clear search and filters");

    await see("3 camps");
  });

  test("is offered all cities when the match is outside the chosen one", async () => {
    await choose("City", "Riyadh");
    await fillIn(SEARCH, "Far Camp (No. 3)");

    await tap("Show all cities");

    await seeInOrder(CAMP_NAMES, ["Far Camp"]);
  });

  test("is not asked for location just for opening the sort menu", async () => {
    await tap("Sort by: Newest");

    expect(phone.wasAskedForLocation).toBe(false);
  });

  test("sees distances when sorting by Nearest", async () => {
    await choose("Sort by", "Nearest");

    await seeInOrder(CAMP_NAMES, ["Near Camp", "Dear Camp", "Far Camp"]);
    await see("9.9 km");
  });

  test("who denies location is told why the order stays", async () => {
    phone.allows.location = false;

    await choose("Sort by", "Nearest");

    await see(/not allowed to see where you are/);
    await seeInOrder(CAMP_NAMES, NEWEST_FIRST);
  });

  test("keeps the search after signing in", async () => {
    await fillIn(SEARCH, "dear");
    await see("1 camp");
    await tap("Profile");

    await signIn(await camper());

    await seeInOrder(CAMP_NAMES, ["Dear Camp"]);
  });

  describe("on the map", () => {
    beforeEach(() => tap("Map"));

    test("splits a cluster into its pins", async () => {
      await tap("2 camps");

      expect(await screen.findByRole("button", { name: "Near Camp" })).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Dear Camp" })).toBeOnTheScreen();
    });

    test("opens a pin's card with the days of its price", async () => {
      await tap("2 camps");

      await tap("Near Camp");

      const card = await screen.findByRole("button", { name: /No\. 1 · Riyadh/ });
      expect(card).toHaveTextContent(/SAR 350 \/\snight\s?Weekdays/);
    });

    test("filters the pins", async () => {
      await requireTwoSections();

      await screen.findByRole("button", { name: "Near Camp" });
      expect(screen.queryByRole("button", { name: "Far Camp" })).toBeNull();
    });

    test("is taken to the city just chosen", async () => {
      await tap("2 camps");

      await choose("City", "Jeddah");

      expect(await screen.findByRole("button", { name: "Far Camp" })).toBeOnTheScreen();
    });

    test("is told when no camps match", async () => {
      await tap("Filters");
      await fillIn("Guests", "500");

      await tap("Show 0 camps");

      await see("No camps match");
    });
  });
});

test("after a sign-out, the next person sees nothing of what the last one looked for", async () => {
  await threeCamps();
  await openAs(await camper());
  await choose("Sort by", "Nearest");
  await choose("City", "Riyadh");
  await fillIn(SEARCH, "dear");
  await see("1 camp");

  await signOut();
  await tap("Continue as guest");

  await seeInOrder(CAMP_NAMES, NEWEST_FIRST);
  await seeNo(/km/);
  expect(await valueOf(SEARCH)).toBe("");
});

describe("before the last page of camps is in", () => {
  const LAST_PAGE = "/directory/0";

  beforeEach(async () => {
    await campsOnTwoPages(await manager(), { facilities: ["twoSections"] });
  });

  test.each(["list", "map"])("an empty %s says that camps are still loading", async (view) => {
    holdResponse(LAST_PAGE);
    await openAsGuest();
    await see("New Camp");
    if (view === "map") await tap("Map");

    await tap("Filters");
    await tap("Two sections", "checkbox");
    await tap("Show camps");

    await see("Camps are still loading…");
    await seeNo(/No camps/);
  });

  test("a load that has stopped says so, and Retry finishes it", async () => {
    const outage = dropRequests(LAST_PAGE);
    await openAsGuest();
    await see("Some camps have not loaded yet.");
    outage.stop();

    await tap("Retry");

    await see("2 camps");
    await seeNo(/not loaded|still loading/);
  });
});

test("No camps yet invites an owner to list one", async () => {
  await openAsGuest();

  await see("No camps yet");

  await see(t("auth.listCamp"));
});
