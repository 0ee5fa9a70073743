import { fireEvent, screen } from "@testing-library/react-native";
import { once } from "node:events";
import { createServer } from "node:http";
import { fillIn, tap } from "../helpers/actions";
import { phoneFetch } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { holdRequest, skipSeconds } from "../helpers/interruptions";
import {
  openAs,
  openEditorAs,
  saveCampForm,
  see,
  seeNo,
  startNewCamp,
  tapMapCentre,
  valueOf,
} from "../helpers/steps";
import { manager, publishedCamp, storedIn } from "../helpers/world";

async function pasteLocation(text: string) {
  await tap(/^(Set|Change) location$/);
  await fillIn("Paste coordinates or a map link", text);
}

async function savedCamps() {
  await saveCampForm();
  await see("Add camp");
  return storedIn("camps");
}

async function openNewCamp() {
  await openAs(await manager());
  await startNewCamp();
  await fillIn("Camp name", "Sidra Camp");
}

describe("a new camp's pin", () => {
  beforeEach(openNewCamp);

  test("a pasted map link sets the pin, and suggests the city and the address", async () => {
    await pasteLocation("https://maps.google.com/?q=25.57,47.17");
    await see("1 كم من رماح");
    await tap("Confirm location");

    expect(await savedCamps()).toMatchObject([
      { lat: 25.57, lng: 47.17, city: "رماح", addressText: "1 كم من رماح" },
    ]);
  });

  test("when no address is found, the pin is kept", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await pasteLocation("20.5, 51.5");
    await see(/No address found/);
    await tap("Confirm location");

    expect(await savedCamps()).toMatchObject([{ lat: 20.5, lng: 51.5, addressText: "" }]);
  });

  test("a pin in Dubai suggests no city", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await pasteLocation("25.2048, 55.2708");
    await tap("Confirm location");

    expect(await savedCamps()).toMatchObject([{ lng: 55.2708, city: "" }]);
  });

  test("a suggested address never replaces a typed one", async () => {
    await fillIn("Address", "Past the fuel station");

    await pasteLocation("25.57, 47.17");
    await see("1 كم من رماح");
    await tap("Confirm location");

    expect(await valueOf("Address")).toBe("Past the fuel station");
  });

  test("going back with a pin that is not confirmed asks first", async () => {
    await pasteLocation("25.57, 47.17");

    await tap("Back");

    await see(/The pin that you placed is not confirmed/);
    await tap("Discard");
    await see("Set location");
  });

  test("with location denied the picker takes a tap, and offers no Centre on me", async () => {
    phone.allows.location = false;
    await tap("Set location");
    await tap("Allow location");
    await see("Open Settings");

    await tapMapCentre();

    await see("24.71360, 46.67530");
    await seeNo("Centre on me");
  });

  test("allowing location centres the map on the phone", async () => {
    phone.position = { lat: 26.1, lng: 44 };
    await tap("Set location");

    await tap("Allow location");

    await see("Centre on me");
    await tapMapCentre();
    await see("26.10000, 44.00000");
  });
});

test("moving a saved camp's pin offers the new city and address", async () => {
  const owner = await manager();
  await publishedCamp(owner, { addressText: "43 كم من الرياض" });
  await openEditorAs(owner);
  await pasteLocation("21.54, 39.17");
  await see(/كم من جدة/);
  await tap("Confirm location");

  await tap("Use “Jeddah”");
  await tap(/^Use “\d+ كم من جدة”$/);

  expect(await savedCamps()).toMatchObject([
    { city: "جدة", addressText: expect.stringContaining("جدة") },
  ]);
});

describe("a short link", () => {
  /** Where each link redirects. Every address that is not a short link is the stand-in's own. */
  const REDIRECTS = {
    "/pin": "/maps/search/25.57,+47.17?entry=tts",
    "/place": "/maps/place/Sidra+Camp/data=!4m2!3m1!1s0x3e2f:0x1",
    "/twice": "https://maps.app.goo.gl/pin",
    "/loop": "https://maps.app.goo.gl/loop",
  };
  const standIn = createServer(({ url, headers }, response) => {
    const location = REDIRECTS[url] && new URL(REDIRECTS[url], `http://${headers.host}`).href;
    response.writeHead(location ? 302 : 404, location && { location }).end();
  });
  let requested: string[];

  beforeAll(() => once(standIn.listen(0, "127.0.0.1"), "listening"));
  afterAll(() => standIn.close().closeAllConnections());

  // The emulators use HTTP. Every HTTPS request goes to the stand-in, so no real host is contacted.
  beforeEach(async () => {
    requested = [];
    globalThis.fetch = (url, init) => {
      const { protocol, pathname } = new URL(String(url));
      if (protocol !== "https:") return phoneFetch(url, init);
      expect(init.redirect).toBe("manual");
      requested.push(String(url));
      return phoneFetch(`http://127.0.0.1:${standIn.address().port}${pathname}`, init);
    };
    await openNewCamp();
  });

  test("a shared pin is placed, with one request to the short link alone", async () => {
    await pasteLocation("Sidra Camp\nhttps://maps.app.goo.gl/pin?g_st=iw");

    await see("25.57000, 47.17000");
    expect(requested).toEqual(["https://maps.app.goo.gl/pin"]);
  });

  test("one that leads to another short link is followed on", async () => {
    await pasteLocation("https://maps.app.goo.gl/twice");

    await see("25.57000, 47.17000");
  });

  test("a named place with no coordinates says how to drop a pin", async () => {
    await pasteLocation("https://maps.app.goo.gl/place");

    await see(/touch and hold the camp's spot to drop a pin/);
  });

  test.each(["expired", "loop"])("one that leads nowhere says so (%s)", async (code) => {
    await pasteLocation(`https://maps.app.goo.gl/${code}`);

    await see(/This short link holds no coordinates/);
  });

  test("one from any other host is not requested", async () => {
    await pasteLocation("https://bit.ly/pin");

    await see(/This short link holds no coordinates/);
    expect(requested).toEqual([]);
  });

  describe("that gets no response for 15 seconds", () => {
    beforeEach(async () => {
      const request = holdRequest("/pin");
      await pasteLocation("https://maps.app.goo.gl/pin");
      await request.untilHeld();
      await skipSeconds(15);
    });

    test("the picker says that it could not connect", async () => {
      await see(/Could not connect/);
    });

    test("it can be tried again", async () => {
      await tap("Show on map");

      await see("25.57000, 47.17000");
    });
  });

  test("Confirm does not take the earlier pin while the link is opening", async () => {
    await pasteLocation("24.7136, 46.6753");
    const request = holdRequest("/pin");
    await fillIn("Paste coordinates or a map link", "https://maps.app.goo.gl/pin");
    await see("Opening the link…");

    fireEvent.press(screen.getByLabelText("Confirm location"));
    await request.release();

    await see("25.57000, 47.17000");
  });

  test("a late response does not move a pin that was placed by hand meanwhile", async () => {
    const request = holdRequest("/pin");
    await pasteLocation("https://maps.app.goo.gl/pin");
    await see("Opening the link…");
    await tapMapCentre();

    await request.release();
    await skipSeconds(1);

    await see("24.71360, 46.67530");
  });
});

test("Confirm refuses a mistyped longitude, instead of taking the half-typed one", async () => {
  await openNewCamp();
  await pasteLocation("24.7136, 46");
  await fillIn("Paste coordinates or a map link", "24.7136, 466");

  await tap("Confirm location");

  await screen.findByRole("alert");
  await see("Confirm location");
});
