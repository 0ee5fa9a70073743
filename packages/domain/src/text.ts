const PICTURE = String.raw`\p{Extended_Pictographic}[\uFE0F\p{Emoji_Modifier}]?`;
const KEYCAP = String.raw`[\d#*]\uFE0F\u20E3`;
const REGIONAL_FLAG = String.raw`\u{1F3F4}[\u{E0061}-\u{E007A}]{5}\u{E007F}`;
/** These are held together by characters that would be dropped as invisible anywhere else. */
const EMOJI = String.raw`${REGIONAL_FLAG}|${KEYCAP}|${PICTURE}(?:\u200D${PICTURE})*`;

/** Control characters, apart from the tab and the line breaks. */
const CONTROL = String.raw`(?![\s\u0085])\p{Cc}`;
/** U+FFFC is what dictation and pasted pictures leave behind on iOS. */
const INVISIBLE = String.raw`[\p{Default_Ignorable_Code_Point}\p{Cs}\uFFF9-\uFFFC]`;
const EMOJI_OR_UNWANTED = new RegExp(`(${EMOJI})|${CONTROL}|${INVISIBLE}`, "gu");

/** U+2800, the empty Braille cell, is drawn as a space. */
const SPACES = /[\s\u0085\u2800]+/g;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Turns Arabic-Indic and Persian digits into 0–9. */
export function latinDigits(text: string): string {
  // In both ranges, the code point's last hexadecimal digit is the value.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** What can be seen of `text`, on one line with single spaces. */
export function cleanLine(text: string): string {
  return text.replace(EMOJI_OR_UNWANTED, "$1").replace(SPACES, " ").trim();
}

/** Cleans each line, and leaves at most one blank line in a row. */
export function cleanParagraphs(text: string): string {
  const lines = text.split(LINE_BREAK).map(cleanLine);
  return lines
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Counts code points, where `length` would count most emoji twice. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Drops vowel marks, accents and the tatweel, which say nothing by themselves. */
export function withoutMarks(text: string): string {
  return text.replace(/[\p{M}\u0640]/gu, "");
}
