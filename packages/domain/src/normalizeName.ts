import { cleanLine, latinDigits, withoutMarks } from "./text";

/** Marks with a width of their own. Decomposing one would leave a space inside the word. */
const SPACING_MARKS = /[\u00B4\uFC5E-\uFC63\uFE70-\uFE7F]/g;
/** Signs such as ﷺ that stand for a phrase. Decomposing would make each up to 18 characters. */
const PHRASE_SIGNS = /[\uFDFA\uFDFB\u3200-\u33FF]/g;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
/** As in "V.I.P". */
const DOTS_IN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const PUNCTUATION_AND_EMOJI = /[\p{P}\p{S}]/gu;
/** These are written both apart and joined: "عبد الله" and "عبدالله", "Al Ula" and "AlUla". */
const JOINING_WORDS = /(?<=^| )(عبد|ابو|al) /g;

/** The form in which names are compared, so that every usual spelling of a name is the same. */
export function normalizeName(text: string): string {
  // Decomposing sorts each run of marks, which takes quadratic time, so they go before it too.
  const unmarked = withoutMarks(text.replace(SPACING_MARKS, "").replace(PHRASE_SIGNS, " "));
  // Decomposing undoes presentation forms, and splits a hamza or an accent from its letter.
  const decomposed = unmarked.normalize("NFKD");
  const unified = withoutMarks(latinDigits(decomposed).toLowerCase())
    .replace(APOSTROPHES, "")
    .replace(DOTS_IN_INITIALS, "")
    .replace(PUNCTUATION_AND_EMOJI, " ")
    .replace(/[ٱٲٳ]/g, "ا")
    .replace(/[ةۃہھە]/g, "ه")
    .replace(/[ىیے]/g, "ي")
    .replace(/ک/g, "ك");
  return cleanLine(unified).replace(/يء+/g, "ي").replace(JOINING_WORDS, "$1");
}
