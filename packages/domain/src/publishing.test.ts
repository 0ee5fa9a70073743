import { sampleCamp } from "../testing/samples";
import { statusOf } from "./publishing";

test.each([{ name: "" }, { priceSar: null }, { phone: "" }, { city: "" }, { lat: null }])(
  "a camp with %j is a draft",
  (blank) => {
    expect(statusOf(sampleCamp(blank))).toBe("draft");
  },
);

test("a price of 0 is enough to publish", () => {
  expect(statusOf(sampleCamp({ priceSar: 0 }))).toBe("published");
});

test("a paused camp is a draft", () => {
  expect(statusOf(sampleCamp({ paused: true }))).toBe("draft");
});

test.each([{ paused: true }, { phone: "" }])("a hidden camp with %j is still hidden", (fields) => {
  expect(statusOf(sampleCamp({ ...fields, hiddenBy: "hold" }))).toBe("hidden");
});

test("a hidden camp that is being deleted is a draft", () => {
  expect(statusOf(sampleCamp({ hiddenBy: "supervisor", deleting: true }))).toBe("draft");
});
