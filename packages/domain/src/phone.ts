import { cleanLine, latinDigits } from "./text";

const LABEL = /^(?:tel|phone|mobile|(?:ال)?جوال|واتساب|للتواصل) ?:?/i;
const SEPARATORS = /[ ().,،\p{Pd}\u2212]/gu;
const SAUDI_MOBILE = /^(?:\+966|00966|966)?0?(5\d{8})$/;
/** In right-to-left text, people type the plus last so that it shows on the left. */
const PLUS_TYPED_LAST = /^(\d+)\+$/;

/** A Saudi mobile number in its stored form, "+9665" and eight digits. */
export function parsePhone(text: string): string | null {
  const dialled = latinDigits(cleanLine(text))
    .replace(LABEL, "")
    .replace(SEPARATORS, "")
    .replace(PLUS_TYPED_LAST, "+$1");
  const national = SAUDI_MOBILE.exec(dialled)?.[1];
  return national ? `+966${national}` : null;
}

/** A stored number as it is written inside the country: "051 234 5678". */
export function formatLocalPhone(phone: string): string {
  return phone.replace(/^\+966(\d{2})(\d{3})(\d{4})$/, "0$1 $2 $3");
}
