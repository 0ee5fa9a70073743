import { cleanLine, latinDigits } from "./text";

/** Marks with a width of their own. Decomposing one would leave a space inside the word. */
const SPACING_MARKS = /[\u00B4\uFC5E-\uFC63\uFE70-\uFE7F]/g;
const MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
const DASHES = /\p{Pd}/gu;

/** The form in which names are compared, so that every usual spelling of a name is the same. */
export function normalizeName(text: string): string {
  // Decomposing sorts each run of marks, which takes quadratic time, so they go before it too.
  const unmarked = text.replace(SPACING_MARKS, "").replace(MARKS_AND_TATWEEL, "");
  // Decomposing undoes presentation forms, and splits a hamza or an accent from its letter.
  const decomposed = unmarked.normalize("NFKD");
  const unified = latinDigits(decomposed)
    .toLowerCase()
    .replace(MARKS_AND_TATWEEL, "")
    .replace(APOSTROPHES, "")
    .replace(DASHES, " ")
    .replace(/[ٱٲٳ]/g, "ا")
    .replace(/[ةۃہھە]/g, "ه")
    .replace(/[ىیے]/g, "ي")
    .replace(/ک/g, "ك");
  return cleanLine(unified);
}
