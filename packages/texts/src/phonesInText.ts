import { leftToRight } from "./format";

const DIGIT = String.raw`\p{Nd}`;
const GAP = "[ ().-]{0,3}";
const ZERO = "[0٠۰]";
const COUNTRY_CODE = String.raw`(?:\+ ?|${ZERO}{2} ?)?(?:966|٩٦٦|۹۶۶)`;

const digits = (count: number) => `(?:${GAP}${DIGIT}){${count}}`;

const INTERNATIONAL = `${COUNTRY_CODE}(?:${GAP}${ZERO})?${digits(9)}`;
const LOCAL = `${ZERO}${digits(9)}`;
const BUSINESS_LINE = `(?:9200|٩٢٠٠)${digits(5)}`;
const PHONE = new RegExp(
  `(?<!${DIGIT})(?:${INTERNATIONAL}|${LOCAL}|${BUSINESS_LINE})(?!${DIGIT})`,
  "gu",
);

/**
 * For showing what users wrote. Arabic text lays groups of digits out from right to left, so
 * "055 123 4567" would read "4567 123 055". Other numbers, such as "300 - 500", are left alone.
 * No-break spaces keep the number on one line.
 */
export function withPhonesInOrder(text: string): string {
  return text.replace(PHONE, (phone) => leftToRight(phone.replaceAll(" ", "\u00A0")));
}
