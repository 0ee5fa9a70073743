import type { CampForm } from "@mashta/domain";
import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { linkingModule } from "../helpers/device/system";
import { reconnectAndExpectRequest, skipSeconds } from "../helpers/interruptions";
import { openAsGuest, openCamp, see, seeNo } from "../helpers/steps";
import { manager, publishedCamp, setCampPaused } from "../helpers/world";

const NO_APP = "No app on this phone can open this.";

async function openCampWith(fields: Partial<CampForm> = {}) {
  await publishedCamp(await manager(), fields);
  await openAsGuest();
  await openCamp(fields.name?.split(" ")[0]);
}

function failNextLink() {
  jest.spyOn(linkingModule, "openURL").mockRejectedValueOnce(new Error("Unable to open URL"));
}

function ancestorsOf(element) {
  return element.parent ? [element.parent, ...ancestorsOf(element.parent)] : [];
}

describe("a camp's page", () => {
  test("says which days each price is for", async () => {
    await openCampWith({ weekendPriceSar: "700" });

    expect(screen.root).toHaveTextContent(/WeekdaysSAR 350 \/\snightThu and FriSAR 700 \/\snight/);
  });

  test("shows the capacity under a label of its own", async () => {
    await openCampWith({ capacity: "40" });

    expect(screen.root).toHaveTextContent(/CapacityUp to 40 guests/);
  });

  test("says when the owner updated it", async () => {
    await openCampWith();

    await see("Updated by the owner just now");
  });

  test("advises beside the phone number against sending money first", async () => {
    await openCampWith();

    const phoneRow = within(screen.getByRole("link", { name: "Call 050 000 0001" }));
    expect(phoneRow.getByText("Check the camp before sending money.")).toBeOnTheScreen();
  });

  test("keeps a phone number in an Arabic description in order", async () => {
    await openCampWith({ description: "للحجز 055 123 4567" });

    expect(screen.getByText("للحجز \u2066055 123 4567\u2069")).toBeOnTheScreen();
  });

  test("has Report, Call, WhatsApp and Directions outside the part that scrolls", async () => {
    await openCampWith();

    const scrollsAway = (name) =>
      ancestorsOf(screen.getByRole("button", { name })).some(
        ({ type }) => type === "RCTScrollView",
      );
    const names = [/^Report/, "Call", "WhatsApp", "Directions", "Coordinates"];
    expect(names.filter(scrollsAway)).toEqual(["Coordinates"]);
  });

  test("opens the dialler from the phone number", async () => {
    await openCampWith();

    await tap("Call 050 000 0001", "link");

    expect(phone.openedLinks).toEqual(["tel:+966500000001"]);
  });

  test("gives WhatsApp the camp's name as text, whatever signs it holds", async () => {
    await openCampWith({ name: "Sand & Stars #1?" });

    await tap("WhatsApp");

    const link = new URL(phone.openedLinks[0]);
    expect(link.pathname).toBe("/966500000001");
    expect(link.searchParams.get("text")).toContain("Sand & Stars #1? (No. 1)");
  });

  test("copies the coordinates from behind the map", async () => {
    await openCampWith();

    await tap("Coordinates");
    await tap("Copy coordinates");

    await see("Coordinates copied");
    expect(phone.clipboard).toBe("25.10000, 46.70000");
  });

  test("says so when no app opens a link", async () => {
    await openCampWith();
    failNextLink();

    await tap("WhatsApp");

    await see(NO_APP);
  });
});

describe("on iOS", () => {
  test.each([
    ["Google Maps", "https://www.google.com/maps/dir/?api=1&destination=25.100000,46.700000"],
    ["Apple Maps", "https://maps.apple.com/?daddr=25.100000,46.700000"],
  ])("Directions offers %s", async (mapApp, link) => {
    await openCampWith();

    await tap("Directions");
    await tap(mapApp);

    expect(phone.openedLinks).toEqual([link]);
  });

  test("cancelling a call shows no error", async () => {
    await openCampWith();
    failNextLink();

    await tap("Call");
    await skipSeconds(1);

    expect(linkingModule.openURL).toHaveBeenCalledWith("tel:+966500000001");
    expect(screen.queryByText(NO_APP)).toBeNull();
  });
});

describe("on Android", () => {
  let platform;
  beforeEach(async () => {
    await openCampWith();
    platform = jest.replaceProperty(Platform, "OS", "android");
  });
  afterEach(() => platform.restore());

  test("Directions opens a geo: link at the pin", async () => {
    await tap("Directions");

    expect(phone.openedLinks).toEqual(["geo:25.100000,46.700000?q=25.100000,46.700000"]);
  });

  test("a device with no dialler says so", async () => {
    failNextLink();

    await tap("Call");

    await see(NO_APP);
  });
});

describe("a camp that was never opened before", () => {
  async function openWithSignal(signal: "offline" | "hanging") {
    await publishedCamp(await manager(), { weekendPriceSar: "700", description: "By the dunes" });
    await openAsGuest();
    await see("Sidra Camp");
    await setSignal(signal);
    await tap(/^Sidra Camp/);
  }

  test("is shown from its card before any response arrives", async () => {
    await openWithSignal("hanging");

    await see("SAR 700 / night");
  });

  test("can be called with no signal", async () => {
    await openWithSignal("offline");

    await tap("Call");

    expect(phone.openedLinks).toEqual(["tel:+966500000001"]);
  });

  test("says what has not loaded, until the signal brings it", async () => {
    await openWithSignal("offline");
    await see(/have not loaded yet/);

    await reconnectAndExpectRequest("/camps/");

    await see("By the dunes");
    await seeNo(/have not loaded yet/);
  });
});

describe("a toast", () => {
  beforeEach(async () => {
    await openCampWith();
    failNextLink();
    await tap("WhatsApp");
  });

  test("takes its own strip of the page, so that it covers no control", async () => {
    const toast = await screen.findByRole("status");

    const page = ancestorsOf(toast).find(({ type }) => type === "View");
    expect(toast).not.toHaveStyle({ position: "absolute" });
    expect(within(page).getByRole("button", { name: "Call" })).toBeOnTheScreen();
  });

  test("shows above an open sheet", async () => {
    await tap("Directions");

    const sheet = ancestorsOf(await screen.findByText("Google Maps")).find(
      ({ type }) => type === "Modal",
    );
    expect(within(sheet).getByText(NO_APP)).toBeOnTheScreen();
  });
});

test("a paused camp is only said to be not listed now", async () => {
  const owner = await manager();
  const camp = await publishedCamp(owner);
  await openAsGuest();
  await see("Sidra Camp");
  await setCampPaused(owner, camp, true);

  await tap(/^Sidra Camp/);

  await see("This camp is not listed now");
  await seeNo(/paused|available|removed|supervisor/i);
});

test("a link whose id is a path opens no other document", async () => {
  phone.startLink = "mashta://camp/..%2Fdirectory%2F0";

  await openApp();

  await see("This camp is not listed now");
});

test("a screen that throws while rendering is replaced by a page with a way back", async () => {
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
