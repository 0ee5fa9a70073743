import { screen } from "@testing-library/react-native";
import { tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { openAsGuest, openCamp, see, seeNo } from "../helpers/steps";
import { manager, publishedCamp, setCampPaused } from "../helpers/world";

const FAMILY_CAMP = { weekendPriceSar: "700", capacity: "40", addressText: "Thumamah" };

describe("sharing a camp", () => {
  beforeEach(async () => {
    await publishedCamp(await manager(), FAMILY_CAMP);
    await openAsGuest();
    await openCamp();
    await tap("Share");
  });

  test("sends both prices, the capacity, the phone and a link", () => {
    expect(phone.sharedTexts[0].split("\n")).toEqual([
      "Sidra Camp (No. 1)",
      "Riyadh · Up to 40 guests",
      "Weekdays: SAR 350 /\u00A0night",
      "Thu and Fri: SAR 700 /\u00A0night",
      "Phone: 0500000001",
      expect.stringMatching(/^http.+\/pages\/en\/camp\/1$/),
    ]);
  });

  test("sends a link that opens the camp's web page", async () => {
    const link = phone.sharedTexts[0].split("\n").at(-1);

    const response = await fetch(link);

    expect(await response.text()).toContain("<title>Sidra Camp (No. 1) · Mashta</title>");
  });
});

describe("the shortlist", () => {
  let owner, sidraCamp;

  async function unlistSidraCamp() {
    await setCampPaused(owner, sidraCamp, true);
    await leaveAndReturn();
    await see("Not listed now");
  }

  beforeEach(async () => {
    owner = await manager();
    sidraCamp = await publishedCamp(owner, FAMILY_CAMP);
    await publishedCamp(owner, { name: "Dune Camp", phone: "0500000002" });
    await openAsGuest();
    await tap("Save Sidra Camp");
    await tap("Save Dune Camp");
    await tap("Saved");
  });

  test("shows a camp's area, capacity, rating and both prices in its row", async () => {
    await see("Thumamah");

    expect(screen.root).toHaveTextContent(
      /No\. 1 · RiyadhThumamah\W*Up to 40 guests\W*—\W*SAR 350 \/\snightWeekdaysSAR 700 \/\snightThu and Fri/,
    );
  });

  test("calls a camp from its row, with no signal", async () => {
    await setSignal("offline");

    await tap("Call Dune Camp");

    expect(phone.openedLinks).toEqual(["tel:+966500000002"]);
  });

  test("is shared as one message with every camp", async () => {
    await tap("Share list");

    expect(phone.sharedTexts).toHaveLength(1);
    const [heading, ...camps] = phone.sharedTexts[0].split("\n\n");
    expect(heading).toBe("My shortlist on Mashta");
    expect(camps.sort()).toEqual([
      expect.stringMatching(/^Dune Camp \(No\. 2\).+0500000002.+camp\/2$/s),
      expect.stringMatching(/^Sidra Camp \(No\. 1\).+SAR 700.+camp\/1$/s),
    ]);
  });

  test("is shared without a camp that is not listed now", async () => {
    await unlistSidraCamp();

    await tap("Share list");

    expect(phone.sharedTexts[0].match(/\w+ Camp/g)).toEqual(["Dune Camp"]);
  });

  test("lets a camp that is not listed now be removed", async () => {
    await unlistSidraCamp();

    await tap("Remove Sidra Camp from saved");

    await tap("Back");
    await tap("Saved");
    await see("Share list");
    await seeNo("Sidra Camp");
  });
});
