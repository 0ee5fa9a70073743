import { sampleCamp } from "../testing/samples";
import { earnedStatus } from "./publishing";

test.each([{ name: "" }, { priceSar: null }, { phone: "" }, { city: "" }, { lat: null }])(
  "a camp with %j is a draft",
  (blank) => {
    expect(earnedStatus(sampleCamp(blank))).toBe("draft");
  },
);

test("a price of 0 is enough to publish", () => {
  expect(earnedStatus(sampleCamp({ priceSar: 0 }))).toBe("published");
});
