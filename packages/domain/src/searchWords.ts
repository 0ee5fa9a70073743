import { normalizeName } from "./normalizeName";
import { cleanLine, withoutMarks } from "./text";

/** "The", "in the" and "for the". Normalizing attaches the English "Al" too. */
const ARTICLE = /^(?:ال|بال|لل|al(?=..))/;
/** "In", as in بجدة. */
const ATTACHED_IN = /^ب(?=...)/;
/** "On". Once normalized, it cannot be told from the name Ali. */
const ON = /(?:^| )على(?= |$)/g;
const ALI = "علي";

/** Words that say nothing about which camp is meant. */
const FILLERS = new Set([
  ..."مخيم مخيما مخيمات كشته ايجار افضل ابي ابغي ابغا".split(" "),
  ..."في ب من قرب قريب قريبه عند حول حي بر منطقه".split(" "),
  ..."camp camps campsite campsites camping best for rent in at on of near the al".split(" "),
]);

export function withoutArticle(word: string): string {
  return word.replace(ARTICLE, "");
}

/** The normalized words and numbers of `text`, without fillers. */
export function keywordsOf(text: string): string[] {
  const normalized = normalizeName(cleanLine(withoutMarks(text)).replace(ON, ""));
  const words = normalized.match(/\d+|[^\d ]+/g) ?? [];
  return words.filter((word) => !FILLERS.has(withoutArticle(word)));
}

/** A final ى, which normalizing turns into ي, sounds like ا: الغضى is الغضا. Ali is not العلا. */
function withOtherEnding(stem: string): string {
  const other = stem.replace(/[اي]$/, (last) => (last === "ا" ? "ي" : "ا"));
  return other === ALI ? stem : other;
}

/** ظ and ض sound alike in Saudi speech, and "park" is written both متنزه and منتزه. */
const SOUND_ALIKES = [
  ["ظ", "ض"],
  ["منتزه", "متنزه"],
] as const;

function spellingsOf(stem: string): string[] {
  const others = SOUND_ALIKES.flatMap(([a, b]) => [stem.replace(a, b), stem.replace(b, a)]);
  return [...new Set([stem, ...others])];
}

type TextTest = (normalizedText: string) => boolean;

/** Normalized text has no punctuation, so `start` is safe inside a pattern. */
function wordTest(start: string, end = ""): TextTest {
  const pattern = new RegExp(`(?:^|[ \\d])(?:[وب]?ال|لل|al)?${start}${end}`);
  // `includes` rules out most camps, and is faster than the pattern.
  return (text) => text.includes(start) && pattern.test(text);
}

function either(first: TextTest, second: TextTest): TextTest {
  return (text) => first(text) || second(text);
}

/** Tests for a whole number, or for a word that starts with any spelling of `keyword`. */
export function spellingTest(keyword: string): TextTest {
  if (/^\d/.test(keyword)) {
    return (text) => text.includes(keyword) && text.split(" ").includes(keyword);
  }
  const stem = withoutArticle(keyword);
  const tests = spellingsOf(stem).map((spelling) => wordTest(spelling));
  if (stem === keyword && ATTACHED_IN.test(stem)) tests.push(wordTest(stem.slice(1)));
  const other = withOtherEnding(stem);
  if (other !== stem && keyword !== ALI) tests.push(wordTest(other, "(?: |$)"));
  return tests.reduce(either);
}
