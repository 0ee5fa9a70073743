import { anySpot, anyText, forAll } from "../testing/properties";
import { followableLinkIn, parseMapLink, whyNotAMapLink } from "./mapLink";

const CAMP = { lat: 25.2125, lng: 46.6375 };
const GOOGLE = "https://www.google.com/maps";

test.each([
  `${GOOGLE}/@25.2125,46.6375,14z`,
  `${GOOGLE}/search/25.2125,+46.6375?entry=tts`,
  `${GOOGLE}/search/?api=1&query=25.2125%2c46.6375`,
  `${GOOGLE}/place/25%C2%B012'45.0%22N+46%C2%B038'15.0%22E`,
  `${GOOGLE}/place/%D8%B3%D9/@25.2125,46.6375,9z`,
  `${GOOGLE}?q=loc:25.2125,46.6375`,
  `${GOOGLE}?q=25.2125, 46.6375`,
  `${GOOGLE}?q=Sidra@25.2125,46.6375`,
  "google.com.sa/maps?q=25.2125,46.6375",
  "https://maps.apple.com/?q=Sidra&ll=25.2125,46.6375",
  "https://maps.apple.com/place?name=Sidra&coordinate=25.2125,46.6375",
  "https://waze.com/ul?ll=25.2125%2C46.6375&navigate=yes",
  "https://www.openstreetmap.org/#map=12/25.2125/46.6375",
  "geo:25.2125,46.6375,610;u=20",
  "N25 12.750 E46 38.250",
  "N25°12.750 E046°38.250",
  "lat: 25.2125, lng: 46.6375",
  "خط العرض 25.2125 خط الطول 46.6375",
  "geo:0,0?q=25.2125,46.6375(Sidra)",
])("the link %s gives its spot", (link) => {
  expect(parseMapLink(link)).toEqual(CAMP);
});

test.each([
  `${GOOGLE}/place/Sidra/@24.1,45.1,9z/data=!8m2!3d25.2125!4d46.6375!16s`,
  `${GOOGLE}/place/Sidra/data=!8m2!3d24.1!4d45.1!3m5!8m2!3d25.2125!4d46.6375`,
  `${GOOGLE}/place/25.2125,46.6375/@24.1,45.1,9z`,
  `${GOOGLE}?ll=24.1,45.1&q=25.2125,46.6375`,
  "https://maps.apple.com/?sll=24.1,45.1&ll=25.2125,46.6375",
  "https://www.openstreetmap.org/?mlat=25.2125&mlon=46.6375#map=9/24.1/45.1",
  "geo:24.1,45.1?q=25.2125,46.6375",
])("the marked spot wins over the other one in %s", (link) => {
  expect(parseMapLink(link)).toEqual(CAMP);
});

test.each([
  `${GOOGLE}/dir/?api=1&origin=24.1,45.1&destination=25.2125,46.6375`,
  `${GOOGLE}/dir/24.1,45.1/25.2125,46.6375/@24.6,45.8,9z`,
  `${GOOGLE}/dir//25.2125,46.6375`,
  `${GOOGLE}/dir/24.1,45.1/'25.2125,46.6375'/@24.6,45.8,9z`,
  `${GOOGLE}/dir/24.1,45.1/Sidra/@24.6,45.8,9z/data=!2m2!1d46.6375!2d25.2125`,
  "https://maps.apple.com/?saddr=24.1,45.1&daddr=25.2125,46.6375",
  "https://waze.com/live-map/directions?from=ll.24.1,45.1&to=ll.25.2125,46.6375",
])("the route %s gives its end", (link) => {
  expect(parseMapLink(link)).toEqual(CAMP);
});

test.each([
  "25.2125,46.6375",
  "25.2125 46.6375",
  "(25.2125, 46.6375)",
  "\u200F٢٥٫٢١٢٥، ٤٦٫٦٣٧٥",
  "N25.2125 E46.6375",
  "25.2125° n, 46.6375° e",
  "25.2125° شمالاً، 46.6375° شرقاً",
  `25°12'45"N46°38'15"E`,
  "25° 12’ 45” N, 46° 38’ 15” E",
  "N 25°12.75′ E 46°38.25′",
])("the coordinates %j give their spot", (typed) => {
  expect(parseMapLink(typed)).toEqual(CAMP);
});

test.each(["-12.5, -70.25", "12°30'S 70°15'W"])("%s is south and west", (typed) => {
  expect(parseMapLink(typed)).toEqual({ lat: -12.5, lng: -70.25 });
});

test.each([
  `مخيم 7، 40 شخص\n\u200E${GOOGLE}?q=25.2125,46.6375\n900 ريال`,
  `We are here (${GOOGLE}?q=25.2125,46.6375).`,
  `Come to "${GOOGLE}?q=25.2125,46.6375"!`,
  `الموقع:${GOOGLE}?q=25.2125,46.6375📍`,
  `${GOOGLE}?q=25.2125,46.6375، 900 ريال`,
  `https://maps.app.goo.gl/sample or ${GOOGLE}?q=25.2125,46.6375`,
  "الإحداثيات: 25.2125, 46.6375 بعد المحطة",
  "📍25.2125, 46.6375",
  "مخيم 7 25.2125 46.6375",
])("the spot is found in the message %j", (message) => {
  expect(parseMapLink(message)).toEqual(CAMP);
});

describe.each([
  [
    "mapLinkShort",
    [
      "حياكم https://maps.app.goo.gl/sample",
      "goo.gl/maps/sample",
      "https://maps.apple/p/sample",
      "https://waze.com/ul/hsample",
    ],
  ],
  [
    "mapLinkUnreadable",
    [
      "",
      "25.2125",
      "25,21",
      "95.2125, 46.6375",
      "25.2125, 186.6375",
      "1025.2125, 46.6375",
      "25°72'N 46°38'E",
      "46.6375°E, 25.2125°N",
      "مخيم 7، 40 شخص",
      "geo:0,0?q=Sidra",
      `${GOOGLE}/place/Sidra`,
      `${GOOGLE}?q=12+34+Street`,
      `${GOOGLE}/dir/24.1234,45.1234/Sidra/@24.6,45.8,9z`,
      `${GOOGLE}/dir/24.1234,45.1234//@24.6,45.8,9z`,
      `${GOOGLE}/dir/?api=1&origin=24.1234,45.1234&destination=Sidra`,
    ],
  ],
])("%s", (problem, texts) => {
  test.each(texts)("is why %j gives no spot", (text) => {
    expect([parseMapLink(text), whyNotAMapLink(text)]).toEqual([null, problem]);
  });
});

test.each(["", "geo:", `${GOOGLE}?q=`, `${GOOGLE}/@`])(
  "any spot after %j is read back",
  (start) => {
    forAll(anySpot, (spot) =>
      expect(parseMapLink(`${start}${spot.lat.toFixed(6)},${spot.lng.toFixed(6)}`)).toEqual(spot),
    );
  },
);

test("a link is found whatever text surrounds it", () => {
  forAll(anyText, (text) =>
    expect(parseMapLink(`${text} ${GOOGLE}?q=25.2125,46.6375 ${text}`)).toEqual(CAMP),
  );
});

test.each([
  ["https://maps.app.goo.gl/Qw3_r-Ty?g_st=iw", "https://maps.app.goo.gl/Qw3_r-Ty"],
  ["الموقع:\u200Fhttps://maps.app.goo.gl/Qw3rTy.", "https://maps.app.goo.gl/Qw3rTy"],
  ["HTTP://Maps.App.Goo.gl/Qw3rTy", "https://maps.app.goo.gl/Qw3rTy"],
  ["goo.gl/maps/Qw3rTy", "https://goo.gl/maps/Qw3rTy"],
  ["https://maps.apple/p/Qw3.r~Ty", "https://maps.apple/p/Qw3.r~Ty"],
])("%j is followed as %s", (text, link) => {
  expect(followableLinkIn(text)).toBe(link);
});

test.each([
  "https://maps.app.goo.gl/",
  "https://goo.gl/Qw3rTy",
  "https://bit.ly/Qw3rTy",
  "https://maps.app.goo.gl.example.test/Qw3rTy",
  "https://maps.app.goo.gl@example.test/Qw3rTy",
  "https://not-maps.app.goo.gl/Qw3rTy",
])("%s is not followed", (text) => {
  expect(followableLinkIn(text)).toBeNull();
});

test("no text around a short link changes the host that is contacted", () => {
  forAll(anyText, (text) => {
    const link = followableLinkIn(`${text} maps.app.goo.gl/a${text}`);
    expect(new URL(link).origin).toBe("https://maps.app.goo.gl");
  });
});
