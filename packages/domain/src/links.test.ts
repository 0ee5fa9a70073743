import fc from "fast-check";
import { anySpot, forAll } from "../testing/properties";
import { appleMapsLink, geoLink, googleMapsLink, mailLink, whatsAppLink } from "./links";
import { parseMapLink } from "./mapLink";

const anyMessage = fc.string({
  unit: fc.oneof(fc.constantFrom(...'&#?=%+<>" \n'), fc.string({ unit: "grapheme", maxLength: 1 })),
});

test("a WhatsApp link has the number without its plus sign", () => {
  expect(new URL(whatsAppLink("+966551234567", "Hello")).pathname).toBe("/966551234567");
});

test("any message stays one parameter of a WhatsApp link", () => {
  forAll(anyMessage, (message) => {
    const { searchParams } = new URL(whatsAppLink("+966551234567", message));
    expect([...searchParams]).toEqual([["text", message]]);
  });
});

test("any subject stays one parameter of a mail link", () => {
  forAll(anyMessage, (subject) => {
    const { searchParams } = new URL(mailLink("contact@example.test", subject));
    expect([...searchParams]).toEqual([["subject", subject]]);
  });
});

test.each([
  ["Google Maps", googleMapsLink],
  ["Apple Maps", appleMapsLink],
  ["geo:", geoLink],
])("the %s link leads to the spot that it was made for", (_name, linkTo) => {
  forAll(anySpot, (spot) => expect(parseMapLink(linkTo(spot))).toEqual(spot));
});
