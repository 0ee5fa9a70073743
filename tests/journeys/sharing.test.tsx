import { screen } from "@testing-library/react-native";
import { tap } from "../helpers/actions";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { openAsGuest, openCamp, see } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

const FAMILY_CAMP = { weekendPriceSar: "700", capacity: "40", addressText: "Thumamah" };

describe("sharing a camp", () => {
  beforeEach(async () => {
    const owner = await manager();
    await publishedCamp(owner, FAMILY_CAMP);
    await publishedCamp(owner, { name: "Dune Camp" });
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
});

describe("the shortlist", () => {
  beforeEach(async () => {
    const owner = await manager();
    await publishedCamp(owner, FAMILY_CAMP);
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
});
