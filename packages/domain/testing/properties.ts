import fc from "fast-check";

/** Seeded, so that every run tries the same values. */
export function forAll<Value>(values: fc.Arbitrary<Value>, check: (value: Value) => void) {
  fc.assert(fc.property(values, check), { seed: 1447, numRuns: 300 });
}

const awkwardCharacter = fc.constantFrom(
  ..." \t\r\n\0\u00A0\u200B\u200D\u200F\u202B\uFE0F\uFEFF\u064E\u0640أإةىئﻻİé'-٣7👩🔥❤",
  "\uD83D",
);

/** Any Unicode, with plenty of what trips up text handling. */
export const anyText = fc.string({
  unit: fc.oneof(awkwardCharacter, fc.string({ unit: "binary", maxLength: 1 })),
  size: "medium",
});

function degrees(limit: number) {
  return fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
}

export const anySpot = fc.record({ lat: degrees(90), lng: degrees(180) });

export function inArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩".charAt(Number(digit)));
}
