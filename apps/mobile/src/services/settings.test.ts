import { readSettings } from "./settings";

test("a release without its settings stops and names one that is missing", () => {
  expect(readSettings).toThrow("The setting EXPO_PUBLIC_FIREBASE_API_KEY is missing");
});
