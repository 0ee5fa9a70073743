type ArabicPlural = "zero" | "one" | "two" | "few" | "many" | "other";

/** Every English key, with all six forms wherever English has a plural. */
export type InArabic<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPlural}` : Key
  ]: Texts[Key] extends string ? string : InArabic<Texts[Key]>;
};
