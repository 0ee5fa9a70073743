import { computerHost } from "./address";

test.each(["127.0.0.1", "localhost"])("Android's emulator reaches %s as 10.0.2.2", (metroHost) => {
  expect(computerHost(metroHost, "android")).toBe("10.0.2.2");
});

test("the iOS simulator shares the computer's loopback", () => {
  expect(computerHost("127.0.0.1", "ios")).toBe("127.0.0.1");
});

test.each(["android", "ios"])("an %s phone on Wi-Fi uses Metro's address", (platform) => {
  expect(computerHost("192.168.1.20", platform)).toBe("192.168.1.20");
});
