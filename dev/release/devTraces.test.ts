import { LOGINS } from "../samples/people";
import { devTracesIn } from "./devTraces";

test("a bundle of the app and its libraries has no traces", () => {
  const files = ["/apps/mobile/App.tsx", "/node_modules/some-library/dev/index.js"];
  expect(devTracesIn(Buffer.from("name@example.com"), files)).toEqual([]);
});

test.each([LOGINS.manager.email, "http://127.0.0.1:9099", "localhost:5001", "demo-mashta"])(
  "%s in a bundle is a trace",
  (text) => {
    expect(devTracesIn(Buffer.from(`const a = "${text}";`), [])).toHaveLength(1);
  },
);

test("a fake among a bundle's files is a trace", () => {
  const fake = "/dev/fakes/fakeGeocoder.ts";
  expect(devTracesIn(Buffer.from(""), [fake])).toEqual([fake]);
});
